import type { CalendarDate } from '../calendar/dates';
import {
  addMinutes,
  chronologically,
  earliest,
  HOUR_MINUTES,
  latest,
  minutesBetween,
  startOfMinute,
  type Instant,
} from '../calendar/instants';
import { daysOf, type Day, type DayContext, type TimeRecords } from '../periods/days';
import { LONG_SHIFT_MINUTES, workedMinutesOf, type ClockEntry } from './entry';

// What a form starts from. Nothing here is ever stored without the employee's own Save.

interface SuggestedTimes {
  inAt: Instant;
  outAt: Instant;
}

const FIRST_START = '08:00';
const FULL_DAY_MINUTES = 8 * HOUR_MINUTES;
const SHORTEST_HABIT_MINUTES = 15;

const byStart = (a: Pick<ClockEntry, 'inAt'>, b: Pick<ClockEntry, 'inAt'>): number =>
  chronologically(a.inAt, b.inAt);

/** The shifts of the last day worked before this one. A slip or a forgotten Out is no habit. */
function usualShifts(date: CalendarDate, entries: readonly ClockEntry[]): ClockEntry[] {
  const earlier = entries
    .filter((entry) => {
      const minutes = workedMinutesOf(entry);
      return entry.date < date && minutes >= SHORTEST_HABIT_MINUTES && minutes < LONG_SHIFT_MINUTES;
    })
    .sort(byStart);
  return earlier.filter((entry) => entry.date === earlier.at(-1)?.date);
}

const dayOf = (date: CalendarDate, records: TimeRecords, context: DayContext): Day =>
  daysOf({ start: date, end: date }, records, context)[0]!;

const minutesLeftOn = ({ expectedMinutes, workedMinutes }: Day): number =>
  Math.max(0, (expectedMinutes ?? 0) - workedMinutes);

/** The stretches that begin on the day, and that neither an entry, time off nor the future takes. */
function freeStretches(day: Day, entries: readonly ClockEntry[], context: DayContext): SuggestedTimes[] {
  const now = startOfMinute(context.now);
  const timeOff = day.absences
    .filter(({ wholeDay, percent }) => !wholeDay && percent === 100)
    .map(({ fromAt, toAt }) => ({ inAt: fromAt, outAt: toAt }));
  const free: SuggestedTimes[] = [];
  let from = context.calendar.startOfDay(day.date);
  for (const { inAt, outAt } of [...entries, ...timeOff, { inAt: now, outAt: null }].sort(byStart)) {
    free.push({ inAt: from, outAt: startOfMinute(inAt) });
    if (outAt === null) break;
    from = latest(from, startOfMinute(outAt));
  }
  return free.filter(({ inAt, outAt }) => inAt < outAt && inAt < context.calendar.endOfDay(day.date));
}

/** Times that a new entry can be saved with as they are, or undefined where the day has no room. */
export function suggestedTimes(
  date: CalendarDate,
  records: TimeRecords,
  context: DayContext,
): SuggestedTimes | undefined {
  const { calendar } = context;
  const day = dayOf(date, records, context);
  const free = freeStretches(day, records.entries, context);
  const at = (time: string): Instant => calendar.instantsAt(date, time)[0] ?? calendar.startOfDay(date);
  const startingAt = (inAt: Instant, minutes: number): SuggestedTimes | undefined => {
    const stretch = free.find((candidate) => candidate.inAt <= inAt && inAt < candidate.outAt);
    return stretch && calendar.dateOf(inAt) === date
      ? { inAt, outAt: earliest(addMinutes(inAt, minutes), stretch.outAt) }
      : undefined;
  };

  const own = records.entries.filter((entry) => entry.date === date);
  for (const usual of usualShifts(date, records.entries)) {
    const minutes = workedMinutesOf(usual);
    const times = startingAt(at(calendar.timeOf(usual.inAt)), minutes);
    // Beside other entries only a whole shift will do, not the minutes before one that began late.
    if (times && (own.length === 0 || minutesBetween(times.inAt, times.outAt) * 2 > minutes)) return times;
  }

  const minutes = minutesLeftOn(day) || (own.length > 0 ? HOUR_MINUTES : FULL_DAY_MINUTES);
  const wanted = own.map(({ inAt }) => inAt).reduce(latest, own[0]?.inAt ?? at(FIRST_START));
  const next = free.find(({ outAt }) => outAt > wanted);
  const last = free.at(-1);
  return (
    (next && startingAt(latest(next.inAt, wanted), minutes)) ??
    (last && startingAt(latest(last.inAt, addMinutes(last.outAt, -HOUR_MINUTES)), HOUR_MINUTES))
  );
}

/** When a shift whose Out was forgotten probably ended: as the day's target was met, else as usual. */
export function suggestedEnd(entry: ClockEntry, records: TimeRecords, context: DayContext): Instant {
  const entries = records.entries.filter(({ id }) => id !== entry.id);
  // An absence reported since says nothing of how long this shift was meant to be.
  const absences = records.absences.filter(({ toAt }) => toAt !== null);
  const usual = usualShifts(entry.date, entries).at(-1);
  const minutes =
    minutesLeftOn(dayOf(entry.date, { entries, absences }, context)) ||
    (usual ? workedMinutesOf(usual) : FULL_DAY_MINUTES);
  return startOfMinute(earliest(addMinutes(entry.inAt, minutes), entry.outAt ?? context.now));
}
