import type { Calendar } from '../calendar/calendar';
import { toInstant } from '../calendar/instants';
import type { ClockEntry } from './entry';
import type { ClockAction, EntryEdit } from './schemas';

// What each action does to an entry, with no checks: the app shows a queued action this way
// even when it expects a refusal. `rules.ts` adds the checks.

/** The entry that an In, or a whole entry, makes. */
export function startedEntry(
  action: ClockAction & { id: string; inAt: string },
  employeeId: string,
  calendar: Calendar,
): ClockEntry {
  const outAt = action.outAt ? toInstant(action.outAt) : null;
  return {
    id: action.id,
    employeeId,
    date: calendar.dateOf(action.inAt),
    inAt: toInstant(action.inAt),
    outAt,
    inLat: action.lat ?? null,
    inLng: action.lng ?? null,
    outLat: outAt === null ? null : (action.outLat ?? null),
    outLng: outAt === null ? null : (action.outLng ?? null),
    source: action.source ?? (outAt === null ? 'app' : 'edited'),
    comment: action.comment ?? '',
    clockSkewMinutes: null,
    lengthConfirmed: false,
  };
}

export function closedEntry(entry: ClockEntry, action: ClockAction & { outAt: string }): ClockEntry {
  return {
    ...entry,
    outAt: toInstant(action.outAt),
    outLat: action.lat ?? null,
    outLng: action.lng ?? null,
    source: action.source === 'edited' ? 'edited' : entry.source,
    comment: action.comment ?? entry.comment,
    lengthConfirmed: false,
  };
}

export function editedEntry(entry: ClockEntry, edit: EntryEdit, calendar: Calendar): ClockEntry {
  const inAt = toInstant(edit.inAt ?? entry.inAt);
  const outAt = edit.outAt === undefined ? entry.outAt : edit.outAt && toInstant(edit.outAt);
  const moved = inAt !== entry.inAt || outAt !== entry.outAt;
  return {
    ...entry,
    ...(outAt === null && { outLat: null, outLng: null }),
    date: calendar.dateOf(inAt),
    inAt,
    outAt,
    source: moved ? 'edited' : entry.source,
    comment: edit.comment ?? entry.comment,
    lengthConfirmed: edit.lengthConfirmed ?? (entry.lengthConfirmed && !moved),
  };
}
