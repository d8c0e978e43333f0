import type { CreateTableBuilder } from 'kysely';

import { ofEmployee, primaryKey, required, type Migration } from '../columns';

export const createExpenses: Migration = async ({ schema }, { text, blob }) => {
  await schema
    .createTable('files')
    .addColumn('id', text, primaryKey)
    .addColumn('employeeId', text, ofEmployee)
    .addColumn('name', text, required)
    .addColumn('contentType', text, required)
    .addColumn('ownerOnly', 'boolean', required)
    .addColumn('createdAt', text, required)
    // Last, so that SQLite reads the other columns without passing through it.
    .addColumn('content', blob, required)
    .execute();
  await schema.createIndex('filesByOwner').on('files').column('employeeId').execute();

  const claims = (table: string): CreateTableBuilder<string, string> =>
    schema
      .createTable(table)
      .addColumn('id', text, primaryKey)
      .addColumn('employeeId', text, ofEmployee)
      .addColumn('status', text, required)
      .addColumn('returnNote', text, required)
      .addColumn('submittedAt', text)
      .addColumn('decidedAt', text);

  await claims('expenses')
    .addColumn('date', text, required)
    .addColumn('merchant', text, required)
    .addColumn('amount', text, required)
    .addColumn('currency', text, required)
    .addColumn('vatAmount', text, required)
    .addColumn('category', text, required)
    .addColumn('description', text, required)
    .addColumn('receiptImageId', text)
    .execute();

  await claims('trips')
    .addColumn('departAt', text, required)
    .addColumn('returnAt', text, required)
    .addColumn('destination', text, required)
    .addColumn('country', text, required)
    .addColumn('purpose', text, required)
    .addColumn('travelMinutes', 'integer', required)
    .execute();

  for (const [table, when] of Object.entries({ expenses: 'date', trips: 'departAt' })) {
    await schema.createIndex(`${table}ByOwner`).on(table).columns(['employeeId', when, 'id']).execute();
    await schema.createIndex(`${table}ByTime`).on(table).columns([when, 'id']).execute();
    await schema.createIndex(`${table}ByStatus`).on(table).columns(['status', when, 'id']).execute();
  }
};
