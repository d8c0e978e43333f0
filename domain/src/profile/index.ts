export * from './deletion';
export * from './payslip';
export * from './profile';
export * from './rules';
export * from './schemas';
