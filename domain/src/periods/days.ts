import type { AbsenceRequest } from '../absence/absence';
import { absenceOnDay, countedSpansOf, type AbsenceSpan } from '../absence/counting';
import type { Calendar } from '../calendar/calendar';
import { datesIn, type CalendarDate, type DateRange } from '../calendar/dates';
import { earliest, minutesBetween, type Instant } from '../calendar/instants';
import { workedMinutesOf, type ClockEntry } from '../clock/entry';
import { scheduledMinutesOn, type WorkPlan } from './schedule';

/** One employee's time, or the part of it that touches the days asked about. */
export interface TimeRecords {
  entries: readonly ClockEntry[];
  absences: readonly AbsenceRequest[];
}

export interface DayContext {
  calendar: Calendar;
  plan: WorkPlan;
  now: Instant;
}

/** The part of an absence that counts on one day. */
export interface DayAbsence extends AbsenceSpan {
  wholeDay: boolean;
  /** What it takes off the day's schedule; null without a schedule. */
  minutes: number | null;
}

export interface Day {
  date: CalendarDate;
  workedMinutes: number;
  /** The schedule less absence; null without a schedule. */
  expectedMinutes: number | null;
  absences: DayAbsence[];
}

function dayOf(date: CalendarDate, workedMinutes: number, spans: AbsenceSpan[], context: DayContext): Day {
  const scheduled = scheduledMinutesOn(date, context.plan);
  let taken = 0;
  const absences = absenceOnDay(spans, date, context.calendar).map((part): DayAbsence => {
    if (scheduled === null) return { ...part, minutes: null };
    const share = (minutes: number): number => Math.round((minutes * part.percent) / 100);
    const left = Math.max(0, scheduled - workedMinutes - taken);
    const minutes = part.wholeDay
      ? share(scheduled)
      : Math.min(share(minutesBetween(part.fromAt, part.toAt)), left);
    taken += minutes;
    return { ...part, minutes };
  });
  return { date, workedMinutes, expectedMinutes: scheduled === null ? null : scheduled - taken, absences };
}

export function daysOf(range: DateRange, records: TimeRecords, context: DayContext): Day[] {
  const worked = new Map<CalendarDate, number>();
  for (const entry of records.entries) {
    worked.set(entry.date, (worked.get(entry.date) ?? 0) + workedMinutesOf(entry));
  }
  const { calendar, now, plan } = context;
  // A leaver can no longer say "I'm back", so an open absence stops counting with the employment.
  const present = plan.employmentEnd ? earliest(now, calendar.endOfDay(plan.employmentEnd)) : now;
  const spans = countedSpansOf(records.absences, calendar, present);
  return datesIn(range).map((date) => dayOf(date, worked.get(date) ?? 0, spans, context));
}

interface Balance {
  workedMinutes: number;
  expectedMinutes: number;
  differenceMinutes: number;
}

/** Worked against expected up to yesterday, or null where no day has a schedule. */
export function balanceOf(days: readonly Day[], today: CalendarDate): Balance | null {
  const planned = days.filter((day) => day.expectedMinutes !== null);
  if (planned.length === 0) return null;
  let workedMinutes = 0;
  let expectedMinutes = 0;
  for (const day of planned.filter(({ date }) => date < today)) {
    workedMinutes += day.workedMinutes;
    expectedMinutes += day.expectedMinutes ?? 0;
  }
  return { workedMinutes, expectedMinutes, differenceMinutes: workedMinutes - expectedMinutes };
}
