import {
  countedEndOf,
  earliest,
  isCounted,
  isLockedStatus,
  latest,
  periodOf,
  type AbsenceRequest,
  type DateRange,
} from '@timecard/domain';

import { rowSet } from '../db/bulk';
import { storedPeriods } from '../periods/queries';
import type { Write } from '../writes/write';
import { NO_END } from './queries';
import type { MarkedAbsence } from './tables';

/** Stages a request, and tells HR unless it has never left the drafts. */
export function stageAbsence(
  write: Write,
  action: string,
  absence: MarkedAbsence,
  { isNew = false } = {},
): MarkedAbsence {
  const { clockedInAt, ...row } = absence;
  write.store(rowSet('absences', [row], isNew ? undefined : ['id']));
  if (absence.receivedAt !== null)
    write.announce({ type: 'absence', action, recordId: absence.id, record: absence });
  return absence;
}

/** What a request claims of a period, as text to compare. */
function claimOn(period: DateRange, absence: AbsenceRequest | undefined, { company, now }: Write): string {
  if (!absence || !isCounted(absence)) return '';
  const { calendar } = company;
  const isOngoing = absence.toAt === null && absence.clockedInAt === null;
  const from = latest(absence.fromAt, calendar.startOfDay(period.start));
  const to = earliest(
    isOngoing ? NO_END : countedEndOf(absence, calendar, now),
    calendar.endOfDay(period.end),
  );
  return from < to ? [from, to, absence.reasonCode, absence.partDayPercent].join() : '';
}

/** Marks the request, and each locked period in which the change makes a difference. */
export async function markedIfLate(
  write: Write,
  before: AbsenceRequest | undefined,
  after: MarkedAbsence,
): Promise<MarkedAbsence> {
  const { calendar, settings } = write.company;
  const firstDay = calendar.dateOf(earliest(after.fromAt, before?.fromAt ?? after.fromAt));
  const { start } = periodOf(firstDay, settings.periodLength);
  const affected = (await storedPeriods(write.read, write.employee.id, { start, end: NO_END })).filter(
    (row) => {
      const period = periodOf(row.start, settings.periodLength);
      return isLockedStatus(row.status) && claimOn(period, before, write) !== claimOn(period, after, write);
    },
  );
  if (affected.length === 0) return after;
  write.store(
    rowSet(
      'periods',
      affected.map((row) => ({ ...row, absenceChanged: true })),
      ['employeeId', 'start'],
    ),
  );
  return { ...after, changedAfterCompletion: true };
}
