export * from './batch';
export * from './changes';
export * from './entry';
export * from './phone-clock';
export * from './refusals';
export * from './rules';
export * from './schemas';
export * from './suggestions';
