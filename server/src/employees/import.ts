import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Language } from '@timecard/domain';

import type { Company } from '../companies/company';
import { rowSet, storeRows } from '../db/bulk';
import { isPostgres, type Database } from '../db/database';
import type { Services } from '../services';
import { checkRows, clashesOf, FaultyRows, type CheckedRow } from './check';
import { merge, STORED_COLUMNS, type StoredEmployee } from './merge';
import type { RowFault, StaffField, StaffRow } from './staff-record';

const BATCH_SIZE = 1000;

export interface ImportOptions {
  dryRun?: boolean;
  language?: Language;
  /** Faults already found in the file, to be reported with the rest. */
  knownFaults?: RowFault[];
  onProgress?: (step: 'Checked' | 'Saved', done: number, total: number) => void;
}

export interface ImportResult {
  created: number;
  updated: number;
  unchanged: number;
  /** For each field, how many stored employees it changed for. */
  changedFields: Partial<Record<StaffField, number>>;
  /** Values that were left as the employees themselves entered them. */
  keptOwnEdits: number;
}

async function inBatches<Item>(items: Item[], work: (batch: Item[], done: number) => unknown): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await work(items.slice(start, start + BATCH_SIZE), Math.min(start + BATCH_SIZE, items.length));
    await nextTurn();
  }
}

/** The staff by number. With `locking`, only those, held against their own edits until the transaction ends. */
async function staffOf(
  db: Database,
  company: Company,
  locking?: string[],
): Promise<Map<string, StoredEmployee>> {
  const rows = await db
    .selectFrom('employees')
    .select(STORED_COLUMNS)
    .where('companyId', '=', company.id)
    .$if(!!locking, (query) => query.where('employeeNumber', 'in', locking!))
    .$if(!!locking && isPostgres(db), (query) => query.forNoKeyUpdate())
    .execute();
  return new Map(rows.map((row) => [row.employeeNumber, row]));
}

function planOf(
  rows: CheckedRow[],
  staff: Map<string, StoredEmployee>,
): { result: ImportResult; due: CheckedRow[] } {
  const result: ImportResult = { created: 0, updated: 0, unchanged: 0, changedFields: {}, keptOwnEdits: 0 };
  const due = rows.filter(({ record }) => {
    const stored = staff.get(record.employeeNumber);
    const { changed, kept } = merge(stored, record);
    result[!stored ? 'created' : changed.length > 0 ? 'updated' : 'unchanged']++;
    result.keptOwnEdits += kept.length;
    if (stored)
      for (const field of changed) result.changedFields[field] = (result.changedFields[field] ?? 0) + 1;
    return changed.length > 0;
  });
  return { result, due };
}

/** Frees the addresses that change, so that one can pass from one person to another in the same import. */
async function releaseEmails(
  trx: Database,
  rows: CheckedRow[],
  staff: Map<string, StoredEmployee>,
): Promise<void> {
  const ids = rows.flatMap(({ record }) => {
    const stored = staff.get(record.employeeNumber);
    return stored && stored.workEmail !== record.workEmail ? [stored.id] : [];
  });
  await inBatches(ids, async (batch) => {
    await trx
      .updateTable('employees')
      .set((eb) => ({ workEmail: eb.ref('id') }))
      .where('id', 'in', batch)
      .execute();
    // A link sent to the wrong address must not open the account.
    await trx.deleteFrom('invitations').where('employeeId', 'in', batch).execute();
  });
}

async function save(trx: Database, company: Company, batch: CheckedRow[], now: string): Promise<void> {
  const locked = await staffOf(
    trx,
    company,
    batch.map(({ record }) => record.employeeNumber),
  );
  const rows = batch.map(({ record }) => {
    const stored = locked.get(record.employeeNumber);
    const { id, createdAt } = stored ?? { id: randomUUID(), createdAt: now };
    return { id, companyId: company.id, createdAt, ...merge(stored, record).values };
  });
  await storeRows(trx, [rowSet('employees', rows, ['id'])]);
}

/** Adds and updates employees by their numbers: all of them, or none. Those not listed stay as they are. */
export async function importStaff(
  { db, now }: Services,
  company: Company,
  rows: StaffRow[],
  { dryRun, language = 'en', knownFaults = [], onProgress }: ImportOptions = {},
): Promise<ImportResult> {
  const sound: CheckedRow[] = [];
  const faults = [...knownFaults];
  const unreadCells = new Set(knownFaults.map(({ row, field }) => `${row} ${field}`));
  await inBatches(rows, (batch, done) => {
    const checked = checkRows(batch, language);
    sound.push(...checked.sound);
    faults.push(...checked.faults.filter(({ row, field }) => !unreadCells.has(`${row} ${field}`)));
    onProgress?.('Checked', done, rows.length);
  });

  return db.transaction().execute(async (trx) => {
    // Imports of one company take turns.
    await trx
      .updateTable('companies')
      .set((eb) => ({ version: eb.ref('version') }))
      .where('id', '=', company.id)
      .execute();
    const staff = await staffOf(trx, company);
    const allFaults = faults.concat(clashesOf(sound, staff, language));
    if (allFaults.length > 0) throw new FaultyRows(allFaults);

    const { result, due } = planOf(sound, staff);
    if (dryRun) return result;
    await releaseEmails(trx, due, staff);
    await inBatches(due, async (batch, done) => {
      await save(trx, company, batch, now());
      onProgress?.('Saved', done, due.length);
    });
    return result;
  });
}
