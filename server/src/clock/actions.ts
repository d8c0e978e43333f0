import {
  absenceEndedByClockIn,
  closeEntry,
  editEntry,
  notFound,
  presentOf,
  removeEntry,
  startEntry,
  withoutCoordinates,
  type ClockAction,
  type ClockContext,
  type ClockEntry,
  type EntryChange,
  type EntryEdit,
  type EntryValues,
  type Instant,
} from '@timecard/domain';
import { v7 as timeOrderedId } from 'uuid';

import { openAbsences } from '../absences/queries';
import { stageAbsence } from '../absences/store';
import { rowSet } from '../db/bulk';
import { lockOn } from '../periods/queries';
import { idTaken, type SoleWrite, type Write } from '../writes/write';
import { entriesInTheWay, entryById, entryHistory, openEntry } from './queries';

const ANNOUNCED: Record<EntryChange['kind'], string> = {
  in: 'clocked_in',
  out: 'clocked_out',
  add: 'added',
  edit: 'edited',
  delete: 'deleted',
};

const valuesOf = (entry: ClockEntry | null): EntryValues | null =>
  entry && { inAt: entry.inAt, outAt: entry.outAt, comment: entry.comment };

/** Stages the entry with its line of history and its line in HR's feed. */
function stage(
  write: Write,
  kind: EntryChange['kind'],
  before: ClockEntry | null,
  entry: ClockEntry,
): ClockEntry {
  const after = kind === 'delete' ? null : entry;
  if (after) write.store(rowSet('clockEntries', [after], before ? ['id'] : undefined));
  const change = { kind, by: write.by, at: write.now, before: valuesOf(before), after: valuesOf(after) };
  write.store(rowSet('entryChanges', [{ entryId: entry.id, employeeId: entry.employeeId, ...change }]));
  write.announce({ type: 'entry', action: ANNOUNCED[kind], recordId: entry.id, record: entry });
  return entry;
}

const contextOf = (
  write: Write,
  entries: ClockEntry[],
  isLocked: ClockContext['isLocked'],
): ClockContext => ({
  employeeId: write.employee.id,
  employmentStart: write.employee.employmentStart,
  calendar: write.company.calendar,
  entries,
  isLocked,
  ...presentOf(write.now, write.phoneTime),
});

async function ownEntry({ read, employee }: Write, id: string): Promise<ClockEntry> {
  const [entry] = await read(entryById, { id });
  if (entry?.employeeId !== employee.id) throw notFound();
  return entry;
}

async function start(write: Write, action: ClockAction & { inAt: Instant }): Promise<ClockEntry> {
  const { read, company, employee } = write;
  const id = action.id ?? timeOrderedId();
  const [history, open, inTheWay, isLocked, [away]] = await Promise.all([
    action.id ? read(entryHistory, { entryId: id }) : [],
    read(openEntry, { employeeId: employee.id }),
    entriesInTheWay(read, employee.id, action.inAt),
    lockOn(write, [company.calendar.dateOf(action.inAt)]),
    openAbsences(read, employee.id),
  ]);
  if (history.length > 0) throw idTaken();
  const entry = startEntry({ ...action, id }, contextOf(write, [...inTheWay, ...open], isLocked));
  stage(write, entry.outAt === null ? 'in' : 'add', null, entry);
  const ended = away && absenceEndedByClockIn(away, entry, company.calendar);
  if (ended) stageAbsence(write, 'ended', { ...away, ...ended, endedBy: write.by });
  return entry;
}

async function close(write: Write, action: ClockAction & { outAt: Instant }): Promise<ClockEntry> {
  const entries = action.id
    ? [await ownEntry(write, action.id)]
    : await write.read(openEntry, { employeeId: write.employee.id });
  // A period with an open entry can't have been locked.
  const entry = closeEntry(
    action,
    contextOf(write, entries, () => false),
  );
  return stage(write, 'out', entries[0]!, entry);
}

/** In, Out or a whole entry. */
export function recordClockAction(write: Write, sent: ClockAction): Promise<ClockEntry> {
  const action = write.company.settings.locationOnClock === 'off' ? withoutCoordinates(sent) : sent;
  const { inAt, outAt } = action;
  return inAt ? start(write, { ...action, inAt }) : close(write, { ...action, outAt: outAt! });
}

/** HR closes the open entry of someone who can't. */
export const closeEntryFor = (write: Write, outAt: Instant): Promise<ClockEntry> =>
  close(write, { outAt, source: 'edited' });

export async function correctEntry(write: Write, id: string, edit: EntryEdit): Promise<ClockEntry> {
  const { read, company, employee } = write;
  const before = await ownEntry(write, id);
  const inAt = edit.inAt ?? before.inAt;
  const [open, inTheWay, isLocked] = await Promise.all([
    read(openEntry, { employeeId: employee.id }),
    entriesInTheWay(read, employee.id, inAt),
    lockOn(write, [before.date, company.calendar.dateOf(inAt)]),
  ]);
  const entry = editEntry(id, edit, contextOf(write, [before, ...inTheWay, ...open], isLocked));
  return stage(write, 'edit', before, entry);
}

export async function deleteEntry(write: SoleWrite, id: string): Promise<ClockEntry> {
  const stored = await ownEntry(write, id);
  const entry = removeEntry(id, contextOf(write, [stored], await lockOn(write, [stored.date])));
  await write.trx.deleteFrom('clockEntries').where('id', '=', id).execute();
  return stage(write, 'delete', entry, entry);
}
