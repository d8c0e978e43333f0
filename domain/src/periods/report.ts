import { addDays, isWithin, type CalendarDate, type DateRange } from '../calendar/dates';
import { hoursOf } from '../calendar/instants';
import { daysOf, type DayContext, type TimeRecords } from './days';
import type { PeriodDetail, PeriodState, TimePeriod } from './period';

export interface ReportOwner {
  employeeId: string;
  reportDueDays: number;
}

export function timePeriodOf(
  { start, end }: DateRange,
  { status, completedAt, note, reopenRequestedAt, reopenRequestNote }: PeriodState,
  totalMinutes: number,
  { employeeId, reportDueDays }: ReportOwner,
): TimePeriod {
  return {
    id: start,
    employeeId,
    start,
    end,
    status,
    completedAt,
    note,
    reopenRequestedAt,
    reopenRequestNote,
    dueDate: addDays(end, reportDueDays),
    totalMinutes,
    totalHours: hoursOf(totalMinutes),
  };
}

/** A period's whole report. The server answers with it, and the app builds it over its queue. */
export function periodDetailOf(
  range: DateRange,
  state: PeriodState,
  records: TimeRecords,
  context: DayContext & ReportOwner,
): PeriodDetail {
  const entries = records.entries.filter((entry) => isWithin(entry.date, range));
  const days = daysOf(range, { entries, absences: records.absences }, context);
  const counted = new Set(days.flatMap((day) => day.absences.map((part) => part.absenceId)));
  const absences = records.absences.filter((absence) => counted.has(absence.id));
  const totalMinutes = days.reduce((total, day) => total + day.workedMinutes, 0);
  return { ...timePeriodOf(range, state, totalMinutes, context), entries, absences, days };
}

/** Whether HR is waiting for this report. */
export function isReportDue(
  period: DateRange & Pick<PeriodState, 'status'>,
  {
    today,
    accountCreatedOn,
    hasEntries,
  }: { today: CalendarDate; accountCreatedOn: CalendarDate; hasEntries: boolean },
): boolean {
  if (period.status === 'reopened') return true;
  return period.status === 'open' && period.end < today && (period.end >= accountCreatedOn || hasEntries);
}
