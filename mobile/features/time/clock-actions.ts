import {
  editedEntry,
  editEntry,
  isLockedStatus,
  isWithin,
  notFound,
  removeEntry,
  startEntry,
  type ClockContext,
  type ClockEntry,
  type EntryEdit,
  type EntryValues,
} from '@timecard/domain';

import type { Action } from '../queue/item';
import { mergedEdit } from '../queue/merged-edit';
import type { Account } from '../session/account';
import { cachedSettings, calendarOf } from '../settings/query';
import { entryClose, entryDelete, entryEdit, entryStart, strippedOfCoordinates } from './queued';

export interface Position {
  lat: number;
  lng: number;
}

/** Starts looking for a fresh position. It may answer late or never. */
export type Locate = () => Promise<Position | null>;

const POSITION_WAIT_MS = 4000;

function soonOrNever(position: Promise<Position | null>): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, POSITION_WAIT_MS, null);
    position.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

/** A tap is always stored, even where a refusal is expected. False for the second half of a double tap. */
async function storeTap(
  account: Account,
  actionAt: (tappedAt: string) => Action,
  locate?: Locate,
): Promise<boolean> {
  const stored = await account.taps.once(async (tappedAt) => {
    await account.queue.add([actionAt(tappedAt)], { lateInput: locate && soonOrNever(locate()) });
    return true;
  });
  return stored ?? false;
}

export const clockIn = (account: Account, locate?: Locate): Promise<boolean> =>
  storeTap(account, (inAt) => entryStart.of(account.newId(), { inAt }), locate);

export const clockOut = (account: Account, entryId: string, locate?: Locate): Promise<boolean> =>
  storeTap(account, (outAt) => entryClose.of(entryId, { outAt }), locate);

export const stripQueuedCoordinates = ({ queue }: Account): Promise<void> =>
  queue.amend(strippedOfCoordinates);

function clockContextOf({ employeeId, queries, timeBook, now }: Account): ClockContext {
  const settings = cachedSettings(queries);
  const { counted, periods } = timeBook.get();
  return {
    employeeId,
    employmentStart: settings.employmentStart,
    calendar: calendarOf(settings),
    now: now(),
    entries: counted.entries,
    isLocked: (date) => periods.some((period) => isWithin(date, period) && isLockedStatus(period.status)),
  };
}

function shownEntry({ timeBook }: Account, id: string): ClockEntry {
  const entry = timeBook.get().entries.find((candidate) => candidate.id === id);
  if (!entry) throw notFound();
  return entry;
}

/** Checks a new entry by the server's own rule, and returns the action that would store it. */
export function planNewEntry(account: Account, values: EntryValues): Action {
  const id = account.newId();
  startEntry({ ...values, id }, clockContextOf(account));
  // With no end it would otherwise pass for a tap on the clock.
  return entryStart.of(id, { ...values, source: 'edited' });
}

/** The same for an edit. Where the entry has stuck actions, the one action stands for them too. */
export function planEntryEdit(account: Account, id: string, edit: EntryEdit): Action {
  const context = clockContextOf(account);
  const wanted = editedEntry(shownEntry(account, id), edit, context.calendar);
  const { inAt, outAt, comment, source } = wanted;
  const stuck = account.queue.stuckOn(id);

  if (stuck.some(entryStart.matches)) {
    const position = { lat: wanted.inLat, lng: wanted.inLng, outLat: wanted.outLat, outLng: wanted.outLng };
    const input = { inAt, outAt, comment, source, ...position };
    startEntry({ ...input, id }, context);
    return entryStart.of(id, input);
  }
  const input = mergedEdit(stuck, edit);
  editEntry(id, input, context);
  return entryEdit.of(id, input);
}

export const addEntry = async (account: Account, values: EntryValues): Promise<void> =>
  account.queue.add([planNewEntry(account, values)]);

/** Also how a failed entry is corrected. */
export const changeEntry = async (account: Account, id: string, edit: EntryEdit): Promise<void> =>
  account.queue.add([planEntryEdit(account, id, edit)], { replacing: account.queue.stuckOn(id) });

export async function dropEntry(account: Account, id: string): Promise<void> {
  const replacing = account.queue.stuckOn(id);
  if (replacing.some(entryStart.matches)) return account.queue.add([], { replacing });
  removeEntry(id, clockContextOf(account));
  return account.queue.add([entryDelete.of(id, null)], { replacing });
}
