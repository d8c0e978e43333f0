import type { Calendar } from '../calendar/calendar';
import type { CalendarDate } from '../calendar/dates';
import { minuteOf } from '../calendar/instants';
import { notFound } from '../refusal';
import { closedEntry, editedEntry, startedEntry } from './changes';
import { openEntryOf, type ClockEntry } from './entry';
import { isInFuture, type Present } from './phone-clock';
import {
  alreadyClockedIn,
  alreadyClockedOut,
  beforeEmployment,
  dayLocked,
  endNotAfterStart,
  entryClash,
  notClockedIn,
  timeInFuture,
} from './refusals';
import type { ClockAction, EntryEdit } from './schemas';

export interface ClockContext extends Present {
  employeeId: string;
  employmentStart: CalendarDate;
  calendar: Calendar;
  /** At least the open entry, the entry that is named, and those that end after the new start. */
  entries: readonly ClockEntry[];
  isLocked: (date: CalendarDate) => boolean;
}

// An open entry blocks all later time, so that its Out can never be refused for a clash.
const lastMinuteOf = ({ outAt }: ClockEntry): number => (outAt === null ? Infinity : minuteOf(outAt));

const overlap = (a: ClockEntry, b: ClockEntry): boolean =>
  minuteOf(a.inAt) < lastMinuteOf(b) && minuteOf(b.inAt) < lastMinuteOf(a);

function checkTimes({ inAt, outAt }: ClockEntry, { now, calendar }: ClockContext): void {
  if (outAt !== null && outAt <= inAt) throw endNotAfterStart(inAt, calendar);
  if (isInFuture(inAt, now)) throw timeInFuture('inAt', inAt, calendar);
  if (outAt !== null && isInFuture(outAt, now)) throw timeInFuture('outAt', outAt, calendar);
}

function checkUnlocked({ date }: ClockEntry, context: ClockContext): void {
  if (context.isLocked(date)) throw dayLocked(date);
}

function checkWhole(entry: ClockEntry, context: ClockContext, before?: ClockEntry): void {
  checkTimes(entry, context);
  // What is recorded can be corrected, also after HR has moved the employment's start past it.
  if (entry.date < context.employmentStart && entry.date !== before?.date) {
    throw beforeEmployment('inAt', context.employmentStart);
  }
  checkUnlocked(entry, context);
  const others = context.entries.filter((other) => other.id !== entry.id);
  const open = openEntryOf(others);
  if (open && entry.outAt === null) throw alreadyClockedIn(open, context.calendar);
  const clash = others.find((other) => overlap(entry, other));
  if (clash) throw entryClash(clash, context.calendar);
}

function entryNamed(id: string, context: ClockContext): ClockEntry {
  const entry = context.entries.find((candidate) => candidate.id === id);
  if (!entry) throw notFound();
  return entry;
}

const markedForSkew = (entry: ClockEntry, { clockSkewMinutes }: Present): ClockEntry =>
  clockSkewMinutes ? { ...entry, clockSkewMinutes } : entry;

/** In, or a whole entry. */
export function startEntry(
  action: ClockAction & { id: string; inAt: string },
  context: ClockContext,
): ClockEntry {
  const entry = startedEntry(action, context.employeeId, context.calendar);
  checkWhole(entry, context);
  return markedForSkew(entry, context);
}

/** Out. It is recorded however long the shift has been. */
export function closeEntry(action: ClockAction & { outAt: string }, context: ClockContext): ClockEntry {
  const open = action.id === undefined ? openEntryOf(context.entries) : entryNamed(action.id, context);
  if (!open) throw notClockedIn();
  if (open.outAt !== null) throw alreadyClockedOut(open.id, open.outAt, context.calendar);
  const entry = closedEntry(open, action);
  checkTimes(entry, context);
  return markedForSkew(entry, context);
}

export function editEntry(id: string, edit: EntryEdit, context: ClockContext): ClockEntry {
  const before = entryNamed(id, context);
  checkUnlocked(before, context);
  const entry = editedEntry(before, edit, context.calendar);
  checkWhole(entry, context, before);
  return entry;
}

/** Returns the entry, once it is clear that it may be deleted. */
export function removeEntry(id: string, context: ClockContext): ClockEntry {
  const entry = entryNamed(id, context);
  checkUnlocked(entry, context);
  return entry;
}
