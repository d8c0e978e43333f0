import { Refusal } from '../refusal';
import type { Calendar, TimeOfDay } from './calendar';
import { addDays, type CalendarDate } from './dates';
import { formatDay } from './format';
import type { Instant } from './instants';

/** Which of the two is meant, when a clock change repeats a time. */
export type Occurrence = 'first' | 'second';

export interface TypedTime {
  date: CalendarDate;
  time: TimeOfDay;
  occurrence?: Occurrence;
}

/** The instant that a typed date and time stand for. Never guesses around a clock change. */
export function instantOfTyped({ date, time, occurrence }: TypedTime, calendar: Calendar): Instant {
  const [first, second] = calendar.instantsAt(date, time);
  if (first === undefined) {
    throw new Refusal('time_skipped', {
      en: `There was no ${time} on ${formatDay(date, 'en')}: the clocks went forward past it.`,
      sv: `Klockan ${time} fanns inte den ${formatDay(date, 'sv')}: klockan ställdes fram förbi den tiden.`,
    });
  }
  if (second !== undefined && occurrence === undefined) {
    throw new Refusal('time_repeated', {
      en: `${time} came twice on ${formatDay(date, 'en')}, when the clocks went back. Which one do you mean?`,
      sv: `Klockan ${time} inföll två gånger den ${formatDay(date, 'sv')}, när klockan ställdes tillbaka. Vilken menar du?`,
    });
  }
  return occurrence === 'second' ? (second ?? first) : first;
}

/** What a form starts from for a stored instant. */
export function typedOf(instant: Instant, calendar: Calendar): TypedTime {
  const typed = { date: calendar.dateOf(instant), time: calendar.timeOf(instant) };
  const [, second] = calendar.instantsAt(typed.date, typed.time);
  return second === undefined ? typed : { ...typed, occurrence: instant < second ? 'first' : 'second' };
}

/** An end time earlier than the start means the next day. */
export const endDateOf = (start: TypedTime, endTime: TimeOfDay): CalendarDate =>
  endTime < start.time ? addDays(start.date, 1) : start.date;
