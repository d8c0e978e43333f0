import { addDays, twoDigits, utcDateOf, type CalendarDate } from './dates';
import { DAY_MS, MINUTE_MS, toInstant, type Instant } from './instants';

/** A time of day as `HH:mm`. */
export type TimeOfDay = string;

/** From this instant on, the zone is so many minutes ahead of UTC. */
export interface OffsetChange {
  from: Instant;
  offsetMinutes: number;
}

/**
 * A company's days and times of day. It reads a table of offset changes and never Intl,
 * whose time zones are unreliable on phones, so the app and the server always agree.
 */
export class Calendar {
  private readonly changes: { from: number; offsetMinutes: number }[];
  private readonly dayStarts = new Map<CalendarDate, Instant>();

  constructor(offsetChanges: readonly OffsetChange[]) {
    this.changes = offsetChanges.map((change) => ({ ...change, from: Date.parse(change.from) }));
  }

  offsetAt(instant: Instant): number {
    return this.changeAt(Date.parse(instant)).offsetMinutes;
  }

  dateOf(instant: Instant): CalendarDate {
    return utcDateOf(this.wallClockOf(instant));
  }

  timeOf(instant: Instant): TimeOfDay {
    return toInstant(this.wallClockOf(instant)).slice(11, 16);
  }

  /** The instant as the company's clocks showed it, such as `2026-10-25T02:30:00.000+02:00`. */
  withOffset(instant: Instant): string {
    const ms = Date.parse(instant);
    const { offsetMinutes } = this.changeAt(ms);
    // Exports call this for every row, and `toISOString` would take a tenth of their time.
    const shown = new Date(ms + offsetMinutes * MINUTE_MS);
    const time = [shown.getUTCHours(), shown.getUTCMinutes(), shown.getUTCSeconds()].map(twoDigits).join(':');
    const fraction = `${shown.getUTCMilliseconds()}`.padStart(3, '0');
    return `${utcDateOf(shown.getTime())}T${time}.${fraction}${formatOffset(offsetMinutes)}`;
  }

  /** None where a clock change skips the time, and two where one repeats it. */
  instantsAt(date: CalendarDate, time: TimeOfDay): Instant[] {
    const wallClock = Date.parse(`${date}T${time}:00Z`);
    const offsets = new Set([-DAY_MS, DAY_MS].map((shift) => this.changeAt(wallClock + shift).offsetMinutes));
    return [...offsets]
      .filter((offset) => this.changeAt(wallClock - offset * MINUTE_MS).offsetMinutes === offset)
      .map((offset) => toInstant(wallClock - offset * MINUTE_MS));
  }

  startOfDay(date: CalendarDate): Instant {
    let start = this.dayStarts.get(date);
    if (start === undefined) {
      // Where a clock change skips midnight, the day starts at that change.
      start = this.instantsAt(date, '00:00')[0] ?? toInstant(this.changeAt(Date.parse(date) + DAY_MS).from);
      this.dayStarts.set(date, start);
    }
    return start;
  }

  /** The first instant that no longer belongs to the day. */
  endOfDay(date: CalendarDate): Instant {
    return this.startOfDay(addDays(date, 1));
  }

  isStartOfDay(instant: Instant): boolean {
    return this.startOfDay(this.dateOf(instant)) === instant;
  }

  /** The last day touched by a half-open span that ends at this instant. */
  lastDayBefore(end: Instant): CalendarDate {
    return this.dateOf(toInstant(Date.parse(end) - 1));
  }

  private wallClockOf(instant: Instant): number {
    const ms = Date.parse(instant);
    return ms + this.changeAt(ms).offsetMinutes * MINUTE_MS;
  }

  private changeAt(ms: number): { from: number; offsetMinutes: number } {
    let low = 0;
    let high = this.changes.length - 1;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (this.changes[middle]!.from <= ms) low = middle;
      else high = middle - 1;
    }
    return this.changes[low]!;
  }
}

export function formatOffset(offsetMinutes: number): string {
  const size = Math.abs(offsetMinutes);
  return `${offsetMinutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}
