import { blankByDefault, primaryKey, required, type Migration } from '../columns';

export const createCompanies: Migration = async ({ schema }, { text }) => {
  await schema
    .createTable('companies')
    .addColumn('id', text, primaryKey)
    .addColumn('version', 'integer', required)
    .addColumn('name', text, (column) => column.notNull().unique())
    .addColumn('timeZone', text, required)
    .addColumn('country', text, required)
    .addColumn('locationOnClock', text, required)
    .addColumn('periodLength', text, required)
    .addColumn('currencyDefault', text, required)
    .addColumn('reportDueDays', 'integer', required)
    .addColumn('absenceReasons', 'json', required)
    .addColumn('retiredAbsenceReasons', 'json', required)
    .addColumn('expenseCategories', 'json', required)
    .addColumn('schedules', 'json', required)
    .addColumn('holidays', 'json', required)
    .addColumn('createdAt', text, required)
    .execute();

  await schema
    .createTable('employees')
    .addColumn('id', text, primaryKey)
    .addColumn('companyId', text, (column) => column.notNull().references('companies.id'))
    .addColumn('externalId', text, blankByDefault)
    .addColumn('employeeNumber', text, required)
    .addColumn('firstName', text, required)
    .addColumn('lastName', text, required)
    .addColumn('workEmail', text, (column) => column.notNull().unique())
    .addColumn('personalIdNumber', text, blankByDefault)
    .addColumn('birthDate', text)
    .addColumn('title', text, blankByDefault)
    .addColumn('department', text, blankByDefault)
    .addColumn('managerName', text, blankByDefault)
    .addColumn('employmentStart', text, required)
    .addColumn('employmentEnd', text)
    .addColumn('schedules', 'json', (column) => column.notNull().defaultTo('[]'))
    .addColumn('createdAt', text, required)
    .addUniqueConstraint('employeesByNumber', ['companyId', 'employeeNumber'])
    .execute();
};
