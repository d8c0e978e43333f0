import { openAbsenceOf } from '../absence/absence';
import { isWithin, type CalendarDate } from '../calendar/dates';
import { chronologically, HOUR_MINUTES, latest, minutesBetween } from '../calendar/instants';
import { LONG_SHIFT_MINUTES, workedMinutesOf, type ClockEntry } from '../clock/entry';
import type { DayContext, TimeRecords } from './days';
import type { PeriodDetail } from './period';

/** Something worth a second look before a report is locked. None of them blocks it. */
export type Remark = { date: CalendarDate } & (
  | { kind: 'daysToCome'; days: number }
  | { kind: 'emptyDay' }
  | { kind: 'longShift'; minutes: number }
  | { kind: 'shortRest'; minutes: number }
  | { kind: 'openAbsence'; absenceId: string }
);

const DAILY_REST_MINUTES = 11 * HOUR_MINUTES;
const LONGEST_WORKING_DAY_MINUTES = 13 * HOUR_MINUTES;
const LONGEST_BREAK_MINUTES = 3 * HOUR_MINUTES;

function shortRests(entries: readonly ClockEntry[]): Remark[] {
  const remarks: Remark[] = [];
  const inOrder = [...entries].sort((a, b) => chronologically(a.inAt, b.inAt));
  let firstOfDay = inOrder[0];
  for (const [index, entry] of inOrder.entries()) {
    const lastOut = inOrder[index - 1]?.outAt;
    if (!lastOut || !firstOfDay || entry.date === firstOfDay.date) continue;
    const minutes = minutesBetween(lastOut, entry.inAt);
    // A night worker's break after midnight starts a new date, but not a new working day.
    const isNightBreak =
      minutes <= LONGEST_BREAK_MINUTES &&
      minutesBetween(firstOfDay.inAt, entry.inAt) < LONGEST_WORKING_DAY_MINUTES;
    if (isNightBreak) continue;
    if (minutes < DAILY_REST_MINUTES) remarks.push({ kind: 'shortRest', date: entry.date, minutes });
    firstOfDay = entry;
  }
  return remarks;
}

/** `records` may reach back before the period, so that rest is judged on its first day too. */
export function remarksOn(
  period: PeriodDetail,
  records: TimeRecords,
  { calendar, now }: DayContext,
): Remark[] {
  const today = calendar.dateOf(now);
  const remarks = shortRests(records.entries).filter(({ date }) => isWithin(date, period));

  for (const { date, expectedMinutes, absences } of period.days) {
    const isEmpty = absences.length === 0 && !period.entries.some((entry) => entry.date === date);
    if (date <= today && expectedMinutes && isEmpty) remarks.push({ kind: 'emptyDay', date });
  }
  for (const entry of period.entries) {
    const minutes = workedMinutesOf(entry);
    if (minutes >= LONG_SHIFT_MINUTES) remarks.push({ kind: 'longShift', date: entry.date, minutes });
  }
  const open = openAbsenceOf(period.absences);
  if (open) {
    const date = latest(calendar.dateOf(open.fromAt), period.start);
    remarks.push({ kind: 'openAbsence', date, absenceId: open.id });
  }
  const toCome = period.days.filter(({ date }) => date > today);
  if (toCome[0]) remarks.push({ kind: 'daysToCome', date: toCome[0].date, days: toCome.length });

  return remarks.sort((a, b) => chronologically(a.date, b.date));
}
