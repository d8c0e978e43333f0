export * from './claim';
export * from './expense';
export * from './trip';
