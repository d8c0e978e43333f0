import {
  isLockedStatus,
  isWithin,
  periodOf,
  UNTOUCHED_PERIOD,
  type CalendarDate,
  type DateRange,
} from '@timecard/domain';
import { sql } from 'kysely';

import { lookup, type Read } from '../db/lookups';
import type { Write } from '../writes/write';
import type { PeriodRow } from './tables';

const periodsStarting = lookup(['employeeId', 'start', 'end'], (db, { employeeId, start, end }) =>
  db
    .selectFrom('periods')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .where('start', '>=', start)
    .where('start', '<=', end),
);

export const firstReport = lookup(['employeeId'], (db, { employeeId }) =>
  db
    .selectFrom('periods')
    .select('start')
    .where('employeeId', '=', employeeId)
    .orderBy('start')
    .limit(sql.lit(1)),
);

/** What is stored of the periods that start on these days. */
export const storedPeriods = (
  read: Read,
  employeeId: string,
  { start, end }: DateRange,
): Promise<PeriodRow[]> => read(periodsStarting, { employeeId, start, end });

export const untouchedPeriod = (employeeId: string, start: CalendarDate): PeriodRow => ({
  employeeId,
  start,
  ...UNTOUCHED_PERIOD,
  completedBy: null,
  absenceChanged: false,
});

export async function periodRowOf(read: Read, employeeId: string, period: DateRange): Promise<PeriodRow> {
  const [stored] = await storedPeriods(read, employeeId, period);
  return stored ?? untouchedPeriod(employeeId, period.start);
}

/** Tells, of these days only, whether each lies in a locked period. */
export async function lockOn(
  { read, employee, company }: Write,
  dates: CalendarDate[],
): Promise<(date: CalendarDate) => boolean> {
  const periods = dates.map((date) => periodOf(date, company.settings.periodLength));
  const rows = await Promise.all(periods.map((period) => periodRowOf(read, employee.id, period)));
  return (date) =>
    periods.some((period, index) => isWithin(date, period) && isLockedStatus(rows[index]!.status));
}
