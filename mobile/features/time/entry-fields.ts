import {
  attempt,
  calendarDate,
  endDateOf,
  instantOfTyped,
  minuteOf,
  Refusal,
  text,
  typedOf,
  type Calendar,
  type CalendarDate,
  type EntryEdit,
  type EntryValues,
  type Instant,
  type TimeOfDay,
  type TypedTime,
} from '@timecard/domain';
import { object } from 'yup';

/** An entry as its form holds it. The days of `start` and `end` come from `date` and `endDate`. */
export interface EntryFields {
  date: CalendarDate;
  start: TypedTime;
  /** Its time is empty for an open entry. */
  end: TypedTime;
  /** Empty while the end's day follows from the two times. */
  endDate: CalendarDate;
  comment: string;
}

/** The two times are checked by their own fields. */
export const entryFieldsSchema = object({ date: calendarDate().required(), comment: text() });

export function blankFields(date: CalendarDate): EntryFields {
  return { date, start: { date, time: '' }, end: { date, time: '' }, endDate: '', comment: '' };
}

export function fieldsOf({ inAt, outAt, comment }: EntryValues, calendar: Calendar): EntryFields {
  const start = typedOf(inAt, calendar);
  const fields = { ...blankFields(start.date), start, comment };
  if (outAt === null) return fields;
  const end = typedOf(outAt, calendar);
  return { ...fields, end, endDate: end.date === endDateOf(start, end.time) ? '' : end.date };
}

/** Empty while the date that it depends on is. */
export const endDayOf = ({ date, start, endDate }: EntryFields, time: TimeOfDay): CalendarDate =>
  endDate || (date && endDateOf({ date, time: start.time }, time));

/** What the fields stand for, or undefined while a time is missing or unclear. */
export function valuesOf(fields: EntryFields, calendar: Calendar): EntryValues | undefined {
  const instantOf = (typed: TypedTime, date: CalendarDate): Instant | undefined => {
    if (date === '' || typed.time === '') return undefined;
    const instant = attempt(() => instantOfTyped({ ...typed, date }, calendar));
    return instant instanceof Refusal ? undefined : instant;
  };
  const { start, end, comment } = fields;
  const inAt = instantOf(start, fields.date);
  const outAt = end.time === '' ? null : instantOf(end, endDayOf(fields, end.time));
  return inAt === undefined || outAt === undefined ? undefined : { inAt, outAt, comment };
}

/** Only what differs as shown, so that an untouched time keeps its seconds. */
export function changesOf(before: EntryValues, after: EntryValues): EntryEdit {
  const shown = (instant: Instant | null): number | null => (instant === null ? null : minuteOf(instant));
  return {
    ...(shown(after.inAt) !== shown(before.inAt) && { inAt: after.inAt }),
    ...(shown(after.outAt) !== shown(before.outAt) && { outAt: after.outAt }),
    ...(after.comment !== before.comment && { comment: after.comment }),
  };
}
