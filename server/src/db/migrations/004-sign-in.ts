import { ofEmployee, primaryKey, required, type Migration } from '../columns';

export const createSignIn: Migration = async ({ schema }, { text }) => {
  await schema
    .createTable('passwords')
    .addColumn('employeeId', text, (column) => ofEmployee(column).primaryKey())
    .addColumn('passwordHash', text, required)
    .execute();

  await schema
    .createTable('invitations')
    .addColumn('tokenHash', text, primaryKey)
    .addColumn('employeeId', text, ofEmployee)
    .addColumn('expiresAt', text, required)
    .execute();
  await schema.createIndex('invitationsByEmployee').on('invitations').column('employeeId').execute();

  await schema
    .createTable('signInAttempts')
    .addColumn('emailHash', text, primaryKey)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', text, required)
    .execute();

  await schema
    .createTable('oidcRecords')
    .addColumn('idHash', text, primaryKey)
    .addColumn('model', text, required)
    .addColumn('payload', 'json', required)
    .addColumn('employeeId', text, (column) => column.references('employees.id').onDelete('cascade'))
    .addColumn('grantId', text)
    .addColumn('rotations', 'integer')
    .addColumn('spentAt', text)
    .addColumn('expiresAt', text, required)
    .execute();
  await schema.createIndex('oidcRecordsByGrant').on('oidcRecords').column('grantId').execute();
  await schema.createIndex('oidcRecordsByEmployee').on('oidcRecords').column('employeeId').execute();

  await schema
    .createTable('serverSecrets')
    .addColumn('name', text, primaryKey)
    .addColumn('value', text, required)
    .execute();
};
