export * from './absence';
export * from './changes';
export * from './coming-back';
export * from './counting';
export * from './refusals';
export * from './rules';
export * from './schemas';
