import { readFile, stat } from 'node:fs/promises';

import { withCompany, type CompanyOption } from '../cli/session';
import { printable } from '../cli/table';
import { FaultyRows } from './check';
import { importStaff, type ImportOptions, type ImportResult } from './import';
import { readStaffFile, type ReadOptions } from './staff-file/read';
import type { RowFault } from './staff-record';

export type ImportFlags = CompanyOption & ReadOptions & { dryRun?: boolean };

const MAX_FILE_MB = 50;
const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;
const PROGRESS_EVERY_ROWS = 10_000;

async function bytesOf(file: string): Promise<Buffer> {
  if ((await stat(file)).size > MAX_FILE_BYTES)
    throw new Error(`The file is larger than ${MAX_FILE_MB} MB. Split it.`);
  return readFile(file);
}

const showProgress: ImportOptions['onProgress'] = (step, done, total) => {
  if (total > 1000 && (done % PROGRESS_EVERY_ROWS === 0 || done === total))
    console.error(`${step} ${done} of ${total} rows`);
};

const warn = (line: string): void => console.error(printable(line));

const lineOf = ({ row, field, message }: RowFault): string =>
  `Row ${row}${field ? `, ${field}` : ''}: ${message}`;

function report(
  { created, updated, unchanged, changedFields, keptOwnEdits }: ImportResult,
  dryRun?: boolean,
): void {
  console.log(
    `${dryRun ? 'Dry run, nothing saved: ' : ''}${created} created, ${updated} updated, ${unchanged} unchanged.`,
  );
  const changes = Object.entries(changedFields).map(([field, count]) => `${field} (${count})`);
  if (changes.length > 0) console.log(`Changed: ${changes.join(', ')}.`);
  if (keptOwnEdits > 0) console.log(`Values kept as the employees entered them: ${keptOwnEdits}.`);
}

export async function importFile(file: string, flags: ImportFlags): Promise<void> {
  const { rows, faults, ignoredColumns } = readStaffFile(await bytesOf(file), flags);
  if (ignoredColumns.length > 0) warn(`Ignored columns: ${ignoredColumns.join(', ')}`);
  await withCompany(flags, async (services, company) => {
    try {
      const options = { dryRun: flags.dryRun, knownFaults: faults, onProgress: showProgress };
      report(await importStaff(services, company, rows, options), flags.dryRun);
    } catch (error) {
      if (error instanceof FaultyRows) error.faults.map(lineOf).forEach(warn);
      throw error;
    }
  });
}
