import type { Calendar } from '../calendar/calendar';
import { addDays, daysBetween, type CalendarDate } from '../calendar/dates';
import { latest, minutesBetween, type Instant } from '../calendar/instants';
import { isLongShift, type ClockEntry } from '../clock/entry';
import type { AbsenceRequest } from './absence';

const STRAIGHT_AFTER_MINUTES = 60;

/** 1 on the day it began. */
export const dayNumberOf = ({ fromAt }: AbsenceRequest, calendar: Calendar, now: Instant): number =>
  Math.max(0, daysBetween(calendar.dateOf(fromAt), calendar.dateOf(now))) + 1;

/** The end that "I'm back" gives on the day it began. Undefined where the last day must be asked for. */
export function endWithoutAsking(
  absence: AbsenceRequest,
  calendar: Calendar,
  now: Instant,
): Instant | undefined {
  const isPlain = absence.clockedInAt === null && dayNumberOf(absence, calendar, now) === 1;
  return isPlain ? latest(absence.fromAt, now) : undefined;
}

/** The day before the employee came back, but never one before the absence. */
export const likelyLastDayOf = (absence: AbsenceRequest, calendar: Calendar, now: Instant): CalendarDate =>
  latest(calendar.dateOf(absence.fromAt), addDays(calendar.dateOf(absence.clockedInAt ?? now), -1));

/** The midnight after the last day away, or the clock-in if that was on the same day. */
export function endAfterLastDay(absence: AbsenceRequest, lastDay: CalendarDate, calendar: Calendar): Instant {
  const { clockedInAt } = absence;
  return clockedInAt && calendar.dateOf(clockedInAt) === lastDay ? clockedInAt : calendar.endOfDay(lastDay);
}

/** The shift that reporting this absence clocked out of, until its end is changed. */
export const shiftEndedBy = <Entry extends ClockEntry>(
  { fromAt }: AbsenceRequest,
  entries: readonly Entry[],
): Entry | undefined => entries.find(({ outAt }) => outAt === fromAt);

/** A very long shift that only an absence report ended was most likely left running by mistake. */
export const awaitsRealEnd = (
  entry: ClockEntry,
  absences: readonly AbsenceRequest[],
  now: Instant,
): boolean =>
  !entry.lengthConfirmed &&
  isLongShift(entry, now) &&
  absences.some((absence) => shiftEndedBy(absence, [entry]));

/** The shift that can simply go on, when the report that ended it is withdrawn straight after. */
export function shiftToResume(
  absence: AbsenceRequest,
  entries: readonly ClockEntry[],
  now: Instant,
): ClockEntry | undefined {
  const isStraightAfter =
    absence.toAt === null && minutesBetween(absence.fromAt, now) <= STRAIGHT_AFTER_MINUTES;
  const hasWorkedSince = entries.some(({ inAt }) => inAt >= absence.fromAt);
  return isStraightAfter && !hasWorkedSince ? shiftEndedBy(absence, entries) : undefined;
}
