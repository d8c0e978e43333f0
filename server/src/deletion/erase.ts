import { sql } from 'kysely';

import { isPostgres, type Database } from '../db/database';
import { DatabaseAway } from '../db/errors';
import { PROFILE_CHANGE, SHARED_COLUMNS, storeOwnValues } from '../profile/store';

const NO_COORDINATES = { inLat: null, inLng: null, outLat: null, outLng: null };
const BLANKS: Record<string, unknown> = { ...NO_COORDINATES, comment: '' };
const PRIVATE_COLUMNS = ['mobilePhone', 'privateEmail', ...SHARED_COLUMNS.address];

/** A stored copy as JSON text without its comments and coordinates, or undefined if it had none. */
function scrubbed(copy: unknown): string | undefined {
  const text = JSON.stringify(copy, (name, value: unknown) =>
    Object.hasOwn(BLANKS, name) ? BLANKS[name] : value,
  );
  return text === JSON.stringify(copy) ? undefined : text;
}

async function eraseRecords(trx: Database, employeeId: string): Promise<void> {
  // Stored as the employee's own blanks, so that the next import does not bring them back.
  await storeOwnValues(trx, employeeId, Object.fromEntries(PRIVATE_COLUMNS.map((name) => [name, ''])));
  await trx.deleteFrom('profiles').where('employeeId', '=', employeeId).execute();
  // An absence that HR never received is a draft, or a draft that was thrown away.
  await trx
    .deleteFrom('absences')
    .where('employeeId', '=', employeeId)
    .where('receivedAt', 'is', null)
    .execute();
  await trx
    .deleteFrom('expenses')
    .where('employeeId', '=', employeeId)
    .where('status', '=', 'draft')
    .execute();
  await trx.deleteFrom('files').where('employeeId', '=', employeeId).where('ownerOnly', '=', true).execute();
  await trx
    .updateTable('clockEntries')
    .set({ ...NO_COORDINATES, comment: '' })
    .where('employeeId', '=', employeeId)
    .execute();
  await trx.updateTable('absences').set({ comment: '' }).where('employeeId', '=', employeeId).execute();
}

async function eraseFromHistory(trx: Database, employeeId: string): Promise<void> {
  const lines = await trx
    .selectFrom('entryChanges')
    .select(['id', 'before', 'after'])
    .where('employeeId', '=', employeeId)
    .execute();
  for (const line of lines) {
    const values = { before: scrubbed(line.before), after: scrubbed(line.after) };
    if (values.before ?? values.after)
      await trx.updateTable('entryChanges').set(values).where('id', '=', line.id).execute();
  }
}

async function eraseFromFeed(trx: Database, employeeId: string): Promise<void> {
  await trx
    .deleteFrom('changes')
    .where('employeeId', '=', employeeId)
    .where('type', '=', PROFILE_CHANGE)
    .where('action', '!=', 'personal')
    .execute();
  const lines = await trx
    .selectFrom('changes')
    .select(['id', 'record'])
    .where('employeeId', '=', employeeId)
    .execute();
  for (const line of lines) {
    const record = scrubbed(line.record);
    if (record) await trx.updateTable('changes').set({ record }).where('id', '=', line.id).execute();
  }
}

/** The keys of records that stay are kept, so that a phone which resends an action does not double it. */
async function eraseFromAnswers(trx: Database, employeeId: string): Promise<void> {
  const answers = await trx
    .selectFrom('idempotencyKeys')
    .select(['key', 'result'])
    .where('employeeId', '=', employeeId)
    .execute();
  for (const { key, result } of answers) {
    const record = JSON.parse(result) as { id?: string; status?: string; receivedAt?: string | null } | null;
    const which = { employeeId, key };
    // A profile's sections are the answers without an id.
    const stays = record?.id !== undefined && record.status !== 'draft' && record.receivedAt !== null;
    const rest = stays && scrubbed(record);
    if (!stays)
      await trx
        .deleteFrom('idempotencyKeys')
        .where((eb) => eb.and(which))
        .execute();
    else if (rest)
      await trx
        .updateTable('idempotencyKeys')
        .set({ result: rest })
        .where((eb) => eb.and(which))
        .execute();
  }
}

/** Erases what the employer need not keep, with every copy of it. The employee must be locked. */
export async function erasePersonalData(trx: Database, employeeId: string): Promise<void> {
  for (const erase of [eraseRecords, eraseFromHistory, eraseFromFeed, eraseFromAnswers])
    await erase(trx, employeeId);
}

/** SQLite leaves old values in free pages and in its log, until the file is rebuilt and the log emptied. */
export async function purgeFreeSpace(db: Database): Promise<void> {
  if (isPostgres(db)) return;
  await sql`vacuum`.execute(db);
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  if (rows[0]?.busy)
    throw new DatabaseAway(new Error('Another process holds the log. Grant the request again.'));
}
