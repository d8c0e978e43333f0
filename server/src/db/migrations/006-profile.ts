import { ofEmployee, primaryKey, required, type Migration } from '../columns';

export const createProfile: Migration = async ({ schema }, { text, serialKey }) => {
  await schema
    .createTable('profiles')
    .addColumn('employeeId', text, (column) => ofEmployee(column).primaryKey())
    .addColumn('salary', 'json', required)
    .addColumn('union', 'json', required)
    .addColumn('children', 'json', required)
    .addColumn('nextOfKin', 'json', required)
    .execute();

  await schema
    .createTable('payslips')
    .addColumn('id', text, primaryKey)
    .addColumn('employeeId', text, ofEmployee)
    .addColumn('payDate', text, required)
    .addColumn('periodLabel', text, required)
    .addColumn('netAmount', text, required)
    .addColumn('currency', text, required)
    .addColumn('fileId', text, required)
    .addUniqueConstraint('payslipsByOwner', ['employeeId', 'payDate', 'periodLabel'])
    .execute();
  await schema.createIndex('payslipsByPayDate').on('payslips').columns(['payDate', 'id']).execute();

  await schema
    .createTable('deletionRequests')
    .addColumn('number', serialKey)
    .addColumn('id', text, (column) => column.notNull().unique())
    .addColumn('employeeId', text, ofEmployee)
    .addColumn('status', text, required)
    .addColumn('requestedAt', text, required)
    .addColumn('decidedAt', text)
    .addColumn('decisionNote', text, required)
    .execute();
  await schema.createIndex('deletionsByOwner').on('deletionRequests').column('employeeId').execute();
};
