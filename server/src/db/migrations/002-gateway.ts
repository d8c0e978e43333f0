import { ofEmployee, primaryKey, required, type Migration } from '../columns';

export const createGateway: Migration = async ({ schema }, { text, serialKey }) => {
  await schema
    .createTable('accessTokens')
    .addColumn('tokenHash', text, primaryKey)
    .addColumn('employeeId', text, ofEmployee)
    .addColumn('grantId', text, required)
    .addColumn('authTime', text, required)
    .addColumn('expiresAt', text, required)
    .execute();
  await schema.createIndex('accessTokensByGrant').on('accessTokens').column('grantId').execute();

  await schema
    .createTable('apiKeys')
    .addColumn('id', text, primaryKey)
    .addColumn('companyId', text, (column) => column.notNull().references('companies.id'))
    .addColumn('name', text, required)
    .addColumn('keyHash', text, (column) => column.notNull().unique())
    .addColumn('createdAt', text, required)
    .addColumn('revokedAt', text)
    .execute();

  await schema
    .createTable('idempotencyKeys')
    .addColumn('employeeId', text, required)
    .addColumn('key', text, required)
    .addColumn('fingerprint', text, required)
    .addColumn('result', text, required)
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('idempotencyKeysByOwner', ['employeeId', 'key'])
    .execute();

  // No foreign key: on PostgreSQL it would make every write lock the company's row.
  await schema
    .createTable('changes')
    .addColumn('id', serialKey)
    .addColumn('companyId', text, required)
    .addColumn('position', 'bigint', (column) => column.notNull().defaultTo(0))
    .addColumn('employeeId', text, required)
    .addColumn('type', text, required)
    .addColumn('action', text, required)
    .addColumn('recordId', text, required)
    .addColumn('record', 'json', required)
    .addColumn('by', text, required)
    .addColumn('at', text, required)
    .execute();
  await schema.createIndex('changesInOrder').on('changes').columns(['companyId', 'position', 'id']).execute();

  await schema
    .createTable('feeds')
    .addColumn('companyId', text, primaryKey)
    .addColumn('lastPosition', 'bigint', required)
    .execute();
};
