export * from './days';
export * from './period';
export * from './remarks';
export * from './report';
export * from './rules';
export * from './schedule';
export * from './schemas';
