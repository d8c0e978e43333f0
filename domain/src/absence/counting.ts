import type { Calendar } from '../calendar/calendar';
import type { CalendarDate } from '../calendar/dates';
import { chronologically, earliest, latest, type Instant } from '../calendar/instants';
import { isCounted, type AbsenceRequest } from './absence';

/** A half-open stretch of time that counts as one absence. */
export interface AbsenceSpan {
  absenceId: string;
  fromAt: Instant;
  toAt: Instant;
  percent: number;
}

/** Where an absence stops counting: its end, else the day the employee clocked in again, else now. */
export function countedEndOf(absence: AbsenceRequest, calendar: Calendar, now: Instant): Instant {
  const { fromAt, toAt, clockedInAt } = absence;
  if (toAt !== null) return toAt;
  if (clockedInAt === null) return latest(fromAt, now);
  const dayBack = calendar.startOfDay(calendar.dateOf(clockedInAt));
  return dayBack > fromAt ? dayBack : clockedInAt;
}

/**
 * The counted absences as spans that never overlap, in order. Two requests overlap only when
 * an open one has run across a booked one, so the one that starts later keeps its time.
 */
export function countedSpansOf(
  absences: readonly AbsenceRequest[],
  calendar: Calendar,
  now: Instant,
): AbsenceSpan[] {
  let spans: AbsenceSpan[] = [];
  for (const absence of absences.filter(isCounted).sort((a, b) => chronologically(a.fromAt, b.fromAt))) {
    const { id: absenceId, fromAt, partDayPercent: percent } = absence;
    const toAt = countedEndOf(absence, calendar, now);
    if (toAt <= fromAt) continue;
    const before = spans.map((span) => ({ ...span, toAt: earliest(span.toAt, fromAt) }));
    const after = spans.map((span) => ({ ...span, fromAt: latest(span.fromAt, toAt) }));
    spans = [...before, { absenceId, fromAt, toAt, percent }, ...after].filter(
      (span) => span.fromAt < span.toAt,
    );
  }
  return spans;
}

/** The spans that touch a day, clipped to it. */
export function absenceOnDay(
  spans: readonly AbsenceSpan[],
  date: CalendarDate,
  calendar: Calendar,
): (AbsenceSpan & { wholeDay: boolean })[] {
  if (spans.length === 0) return [];
  const start = calendar.startOfDay(date);
  const end = calendar.endOfDay(date);
  return spans
    .filter(({ fromAt, toAt }) => fromAt < end && start < toAt)
    .map((span) => ({
      ...span,
      fromAt: latest(span.fromAt, start),
      toAt: earliest(span.toAt, end),
      wholeDay: span.fromAt <= start && end <= span.toAt,
    }));
}
