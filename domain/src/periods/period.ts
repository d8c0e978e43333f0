import type { AbsenceRequest } from '../absence/absence';
import {
  addDays,
  daysBetween,
  isoWeekOf,
  weekdayOf,
  type CalendarDate,
  type DateRange,
} from '../calendar/dates';
import { capitalised, formatDays, monthName } from '../calendar/format';
import type { Instant } from '../calendar/instants';
import type { ClockEntry } from '../clock/entry';
import type { Language } from '../language';
import type { Day } from './days';

export const PERIOD_LENGTHS = ['week', 'month'] as const;
export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

export const PERIOD_STATUSES = ['open', 'complete', 'approved', 'reopened'] as const;
export type PeriodStatus = (typeof PERIOD_STATUSES)[number];

/** What is stored of a period. One that nothing is stored for is `UNTOUCHED_PERIOD`. */
export interface PeriodState {
  status: PeriodStatus;
  completedAt: Instant | null;
  /** HR's note with the last approval or reopening. */
  note: string;
  reopenRequestedAt: Instant | null;
  reopenRequestNote: string;
}

export const UNTOUCHED_PERIOD: PeriodState = {
  status: 'open',
  completedAt: null,
  note: '',
  reopenRequestedAt: null,
  reopenRequestNote: '',
};

/** A period as `GET /periods` lists it. Its id is its first day. */
export interface TimePeriod extends DateRange, PeriodState {
  id: CalendarDate;
  employeeId: string;
  dueDate: CalendarDate;
  totalMinutes: number;
  totalHours: number;
}

/** A period as `GET /periods/{id}` answers it. */
export interface PeriodDetail extends TimePeriod {
  entries: ClockEntry[];
  absences: AbsenceRequest[];
  days: Day[];
}

/** What `GET /periods/current` answers. The open entry may belong to an earlier period. */
export interface CurrentPeriod extends PeriodDetail {
  openEntry: ClockEntry | null;
}

export function periodOf(date: CalendarDate, length: PeriodLength): DateRange {
  if (length === 'week') {
    const start = addDays(date, -weekdayOf(date));
    return { start, end: addDays(start, 6) };
  }
  const start = `${date.slice(0, 8)}01`;
  return { start, end: addDays(`${addDays(start, 31).slice(0, 8)}01`, -1) };
}

export const periodBefore = ({ start }: DateRange, length: PeriodLength): DateRange =>
  periodOf(addDays(start, -1), length);

export const periodAfter = ({ end }: DateRange, length: PeriodLength): DateRange =>
  periodOf(addDays(end, 1), length);

export const isLockedStatus = (status: PeriodStatus): boolean =>
  status === 'complete' || status === 'approved';

/** `September 2026` or `Week 53, 28 Dec – 3 Jan` */
export function formatPeriod(period: DateRange, language: Language): string {
  if (daysBetween(period.start, period.end) > 6) {
    return `${capitalised(monthName(period.start, language))} ${period.start.slice(0, 4)}`;
  }
  return `${{ en: 'Week', sv: 'Vecka' }[language]} ${isoWeekOf(period.start)}, ${formatDays(period, language)}`;
}
