export * from './calendar';
export * from './dates';
export * from './format';
export * from './instants';
export * from './offset-changes';
export * from './typed-times';
