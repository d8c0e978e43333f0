import { sql } from 'kysely';

import { ofEmployee, primaryKey, required, type Migration } from '../columns';

const createEntries: Migration = async ({ schema }, { text, serialKey }) => {
  await schema
    .createTable('clockEntries')
    .addColumn('id', text, primaryKey)
    .addColumn('employeeId', text, ofEmployee)
    .addColumn('date', text, required)
    .addColumn('inAt', text, required)
    .addColumn('outAt', text)
    .addColumn('inLat', 'double precision')
    .addColumn('inLng', 'double precision')
    .addColumn('outLat', 'double precision')
    .addColumn('outLng', 'double precision')
    .addColumn('source', text, required)
    .addColumn('comment', text, required)
    .addColumn('clockSkewMinutes', 'integer')
    .addColumn('lengthConfirmed', 'boolean', required)
    .execute();
  await schema
    .createIndex('entriesByStart')
    .on('clockEntries')
    .columns(['employeeId', 'inAt', 'outAt'])
    .execute();
  await schema
    .createIndex('oneOpenEntry')
    .unique()
    .on('clockEntries')
    .column('employeeId')
    .where(sql.ref('outAt'), 'is', null)
    .execute();

  // Outlives a deleted entry.
  await schema
    .createTable('entryChanges')
    .addColumn('id', serialKey)
    .addColumn('entryId', text, required)
    .addColumn('employeeId', text, required)
    .addColumn('kind', text, required)
    .addColumn('by', text, required)
    .addColumn('at', text, required)
    .addColumn('before', 'json')
    .addColumn('after', 'json')
    .execute();
  await schema.createIndex('changesByEntry').on('entryChanges').column('entryId').execute();
};

const createPeriods: Migration = ({ schema }, { text }) =>
  schema
    .createTable('periods')
    .addColumn('employeeId', text, ofEmployee)
    .addColumn('start', text, required)
    .addColumn('status', text, required)
    .addColumn('completedAt', text)
    .addColumn('completedBy', text)
    .addColumn('note', text, required)
    .addColumn('reopenRequestedAt', text)
    .addColumn('reopenRequestNote', text, required)
    .addColumn('absenceChanged', 'boolean', required)
    .addPrimaryKeyConstraint('periodsByOwner', ['employeeId', 'start'])
    .execute();

const createAbsences: Migration = async ({ schema }, { text }) => {
  await schema
    .createTable('absences')
    .addColumn('id', text, primaryKey)
    .addColumn('employeeId', text, ofEmployee)
    .addColumn('reasonCode', text, required)
    .addColumn('fromAt', text, required)
    .addColumn('toAt', text)
    .addColumn('partDayPercent', 'integer', required)
    .addColumn('comment', text, required)
    .addColumn('status', text, required)
    .addColumn('decidedAt', text)
    .addColumn('decisionNote', text, required)
    .addColumn('decisionSeen', 'boolean', required)
    .addColumn('receivedAt', text)
    .addColumn('version', 'integer', required)
    .addColumn('changedAfterCompletion', 'boolean', required)
    .addColumn('endedBy', text)
    .execute();
  await schema.createIndex('absencesByEnd').on('absences').columns(['employeeId', 'toAt']).execute();

  await schema
    .createTable('absenceReadings')
    .addColumn('absenceId', text, primaryKey)
    .addColumn('version', 'integer', required)
    .execute();
};

export const createTime: Migration = async (db, types) => {
  for (const create of [createEntries, createPeriods, createAbsences]) await create(db, types);
};
