/** A moment as ISO 8601. Stored records always hold the UTC form, which sorts as text. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

export const toInstant = (moment: number | string | Date): Instant => new Date(moment).toISOString();

/** The minute that a clock shows for an instant, counted from 1970. */
export const minuteOf = (instant: Instant): number => Math.floor(Date.parse(instant) / MINUTE_MS);

/** The distance between two minutes as shown, so that rows add up by hand. */
export const minutesBetween = (from: Instant, to: Instant): number => minuteOf(to) - minuteOf(from);

export const addMinutes = (instant: Instant, minutes: number): Instant =>
  toInstant(Date.parse(instant) + minutes * MINUTE_MS);

export const startOfMinute = (instant: Instant): Instant => toInstant(minuteOf(instant) * MINUTE_MS);

export const earliest = (a: string, b: string): string => (a < b ? a : b);
export const latest = (a: string, b: string): string => (a > b ? a : b);

/** Orders UTC instants or calendar dates, oldest first. */
export const chronologically = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Hours with two decimals. Always derived from a total of whole minutes, never summed. */
export const hoursOf = (minutes: number): number => Math.round((minutes * 100) / HOUR_MINUTES) / 100;
