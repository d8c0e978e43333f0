import { periodOf, workedMinutesOf, type DateRange } from '@timecard/domain';
import { sql, type AliasedRawBuilder } from 'kysely';

import { DAYS_KEY, daysKey, selectEntriesOnDays } from '../clock/queries';
import type { Company } from '../companies/company';
import { lookup, type Read } from '../db/lookups';
import { storedPeriods } from '../periods/queries';
import type { Cell, CsvExport } from './csv';
import { rowsByEmployee, STAFF_COLUMNS, staffCells, type ExportedEmployee } from './staff-rows';

const ofLastChange = <Name extends 'at' | 'by'>(column: Name): AliasedRawBuilder<string | null, Name> =>
  sql<string | null>`case when source = 'edited' then (
    select ${sql.id(column)} from "entryChanges" where "entryId" = "clockEntries".id order by id desc limit 1
  ) end`.as(column);

const markedEntries = lookup(DAYS_KEY, (db, key) =>
  selectEntriesOnDays(db, key)
    .select(['id', 'date', 'inAt', 'outAt', 'source', 'clockSkewMinutes', 'comment'])
    .select([ofLastChange('at'), ofLastChange('by')]),
);

async function entryRows(
  read: Read,
  { calendar, settings }: Company,
  range: DateRange,
  employee: ExportedEmployee,
): Promise<Cell[][]> {
  const [entries, periods] = await Promise.all([
    read(markedEntries, daysKey(employee.id, range)),
    storedPeriods(read, employee.id, { ...range, start: periodOf(range.start, settings.periodLength).start }),
  ]);
  const person = staffCells(employee);
  let period = periodOf(range.start, settings.periodLength);
  return entries.map((entry) => {
    if (entry.date < period.start || entry.date > period.end)
      period = periodOf(entry.date, settings.periodLength);
    return [
      entry.id,
      ...person,
      entry.date,
      calendar.withOffset(entry.inAt),
      entry.outAt && calendar.withOffset(entry.outAt),
      workedMinutesOf(entry),
      period.start,
      periods.find(({ start }) => start === period.start)?.status ?? 'open',
      entry.source,
      entry.at && calendar.withOffset(entry.at),
      entry.by,
      entry.clockSkewMinutes,
      entry.comment,
    ];
  });
}

export const TIME_EXPORT: CsvExport = {
  name: 'time',
  summary: 'A row for each clock entry that began on these days',
  columns: [
    'id',
    ...STAFF_COLUMNS,
    'date',
    'inAt',
    'outAt',
    'minutes',
    'period',
    'periodStatus',
    'source',
    'editedAt',
    'editedBy',
    'clockSkewMinutes',
    'comment',
  ],
  rows: ({ db, read }, company, range) =>
    rowsByEmployee(db, company, range, (employee) => entryRows(read, company, range, employee)),
};
