export * from './absence';
export * from './changes';
export * from './counting';
export * from './refusals';
export * from './rules';
export * from './schemas';
