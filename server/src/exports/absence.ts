import { daysOf, type DateRange, type Instant } from '@timecard/domain';

import { absencesOnDays } from '../absences/queries';
import { daysKey, entriesOnDays } from '../clock/queries';
import type { Company } from '../companies/company';
import { workPlanOf } from '../companies/staff';
import type { Read } from '../db/lookups';
import type { Cell, CsvExport } from './csv';
import { rowsByEmployee, STAFF_COLUMNS, staffCells, type ExportedEmployee } from './staff-rows';

async function absenceRows(
  read: Read,
  company: Company,
  range: DateRange,
  now: Instant,
  employee: ExportedEmployee,
): Promise<Cell[][]> {
  const { calendar } = company;
  const absences = await absencesOnDays(read, employee.id, range, calendar);
  if (absences.length === 0) return [];
  // Part of a day counts for at most what work has left of the schedule.
  const entries = await read(entriesOnDays, daysKey(employee.id, range));
  const days = daysOf(
    range,
    { entries, absences },
    { calendar, now, plan: workPlanOf({ employee, company }) },
  );
  return days.flatMap(({ date, absences: parts }) =>
    parts.map((part) => {
      const absence = absences.find(({ id }) => id === part.absenceId)!;
      return [
        absence.id,
        ...staffCells(employee),
        date,
        absence.reasonCode,
        absence.status,
        calendar.withOffset(part.fromAt),
        calendar.withOffset(part.toAt),
        part.wholeDay,
        part.percent,
        part.minutes,
        absence.toAt === null,
        absence.endedBy,
        absence.changedAfterCompletion,
        absence.comment,
      ];
    }),
  );
}

export const ABSENCE_EXPORT: CsvExport = {
  name: 'absence',
  summary: 'A row for each of these days that a pending, approved or registered absence touches',
  columns: [
    'id',
    ...STAFF_COLUMNS,
    'date',
    'reasonCode',
    'status',
    'fromAt',
    'toAt',
    'wholeDay',
    'partDayPercent',
    'minutes',
    'open',
    'endedBy',
    'changedAfterCompletion',
    'comment',
  ],
  rows({ db, read, now }, company, range) {
    const present = now();
    return rowsByEmployee(db, company, range, (employee) =>
      absenceRows(read, company, range, present, employee),
    );
  },
};
