import type { Calendar } from '../calendar/calendar';
import { formatDay, formatDays, formatMoment, formatSpan } from '../calendar/format';
import type { Instant } from '../calendar/instants';
import type { Labelled, Language } from '../language';

export interface AbsenceReason extends Labelled {
  code: string;
  /** Such a reason needs an end, so it can't be reported on the spot. */
  requiresDates: boolean;
  allowsPartDay: boolean;
}

export const ABSENCE_STATUSES = [
  'draft',
  'pending',
  'approved',
  'rejected',
  'withdrawn',
  'registered',
] as const;
export type AbsenceStatus = (typeof ABSENCE_STATUSES)[number];

/** The statuses that count in totals and exports, and that block overlapping requests. */
export const COUNTED_STATUSES: readonly AbsenceStatus[] = ['pending', 'approved', 'registered'];

export interface AbsenceRequest {
  id: string;
  employeeId: string;
  reasonCode: string;
  fromAt: Instant;
  /** The first instant back; null while the absence is open. */
  toAt: Instant | null;
  partDayPercent: number;
  comment: string;
  status: AbsenceStatus;
  decidedAt: Instant | null;
  decisionNote: string;
  /** The employee has opened HR's decision. */
  decisionSeen: boolean;
  /** When the employer was told. Null for a draft, withdrawn or not, which HR never sees. */
  receivedAt: Instant | null;
  /** Grows with each edit, so that HR decides on what it has read. */
  version: number;
  /** The first clock-in during an open full-time absence. Derived by `withClockIns`, never stored. */
  clockedInAt: Instant | null;
}

export const isCounted = ({ status }: AbsenceRequest): boolean => COUNTED_STATUSES.includes(status);

export const isOpenAbsence = (absence: AbsenceRequest): boolean =>
  absence.toAt === null && isCounted(absence);

export const openAbsenceOf = <Absence extends AbsenceRequest>(
  absences: readonly Absence[],
): Absence | undefined => absences.find(isOpenAbsence);

export const isEditableAbsence = ({ status }: AbsenceRequest): boolean =>
  status === 'draft' || status === 'pending';

type Times = Pick<AbsenceRequest, 'fromAt' | 'toAt'>;

/** `3–5 Jun`, `29 Sep 11:00 – 1 Oct`, `14 Sep 09:00–11:00` or `from 29 Sep 11:00` */
export function formatAbsenceTimes({ fromAt, toAt }: Times, calendar: Calendar, language: Language): string {
  const firstDay = calendar.dateOf(fromAt);
  const start = calendar.isStartOfDay(fromAt)
    ? formatDay(firstDay, language)
    : formatMoment(fromAt, calendar, language);
  if (toAt === null) return `${{ en: 'from', sv: 'från' }[language]} ${start}`;
  if (toAt === fromAt || !calendar.isStartOfDay(toAt)) return formatSpan(fromAt, toAt, calendar, language);
  const lastDay = calendar.lastDayBefore(toAt);
  if (calendar.isStartOfDay(fromAt)) return formatDays({ start: firstDay, end: lastDay }, language);
  return lastDay === firstDay ? `${start}–24:00` : `${start} – ${formatDay(lastDay, language)}`;
}
