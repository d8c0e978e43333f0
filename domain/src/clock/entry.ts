import type { CalendarDate } from '../calendar/dates';
import { DAY_MINUTES, HOUR_MINUTES, minutesBetween, type Instant } from '../calendar/instants';

export const ENTRY_SOURCES = ['app', 'edited'] as const;

export interface ClockEntry {
  id: string;
  employeeId: string;
  /** The company's day at `inAt`. The whole shift belongs to it. */
  date: CalendarDate;
  inAt: Instant;
  outAt: Instant | null;
  inLat: number | null;
  inLng: number | null;
  outLat: number | null;
  outLng: number | null;
  source: (typeof ENTRY_SOURCES)[number];
  comment: string;
  /** How far ahead the phone's clock was, where it was more than a few minutes off. */
  clockSkewMinutes: number | null;
  /** The employee has said that this very long shift is right. */
  lengthConfirmed: boolean;
}

export type EntryValues = Pick<ClockEntry, 'inAt' | 'outAt' | 'comment'>;

export const AUTHORS = ['employee', 'hr'] as const;

/** One line of an entry's history. */
export interface EntryChange {
  kind: 'in' | 'out' | 'add' | 'edit' | 'delete';
  by: (typeof AUTHORS)[number];
  /** When the server received it. */
  at: Instant;
  before: EntryValues | null;
  after: EntryValues | null;
}

export const LONG_SHIFT_MINUTES = 16 * HOUR_MINUTES;

type Shift = Pick<ClockEntry, 'inAt' | 'outAt'>;

/** An open entry counts only once it is closed. */
export const workedMinutesOf = ({ inAt, outAt }: Shift): number =>
  outAt === null ? 0 : minutesBetween(inAt, outAt);

export const totalMinutesOf = (entries: readonly Shift[]): number =>
  entries.reduce((total, entry) => total + workedMinutesOf(entry), 0);

/** The length so far, which for an open entry reaches to the present. */
export const elapsedMinutesOf = ({ inAt, outAt }: Shift, now: Instant): number =>
  Math.max(0, minutesBetween(inAt, outAt ?? now));

/** Long enough for the clock card to offer "Forgot to clock out?". */
export const isLongShift = (entry: Shift, now: Instant): boolean =>
  elapsedMinutesOf(entry, now) >= LONG_SHIFT_MINUTES;

/** So long that the app prompts until the shift is corrected or confirmed. */
export const needsLengthCheck = (entry: ClockEntry, now: Instant): boolean =>
  !entry.lengthConfirmed && elapsedMinutesOf(entry, now) > DAY_MINUTES;

export const openEntryOf = <Entry extends Shift>(entries: readonly Entry[]): Entry | undefined =>
  entries.find((entry) => entry.outAt === null);
