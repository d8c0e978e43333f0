import type { QueryClient } from '@tanstack/react-query';
import {
  closedEntry,
  editedEntry,
  ENTRY_CLASH_CODES,
  startedEntry,
  withoutCoordinates,
  type Calendar,
  type ClockAction,
  type ClockEntry,
  type EntryEdit,
  type Instant,
} from '@timecard/domain';

import { ABSENCES, cacheReturnByClockIn } from '../absence/absence-cache';
import type { Api } from '../api/client';
import { defineAction, type ActionKind, type Verdicts } from '../queue/action-kind';
import type { QueueItem } from '../queue/item';
import { deleteEntry, postClockAction, postClockBatch, putEntry } from './calls';
import { cacheEntry, DUE_PERIODS, PERIOD, PERIOD_LIST, uncacheEntry } from './period-cache';

export const ENTRY_HISTORY = 'entry-history';

const onEntries = {
  lane: 'time',
  touches: [PERIOD, DUE_PERIODS, PERIOD_LIST, ENTRY_HISTORY, ABSENCES],
  settle: cacheEntry,
} as const;

const clockActionOf = ({ recordId, input }: QueueItem): ClockAction => ({
  ...(input as ClockAction),
  id: recordId,
});

const onTheClock = {
  ...onEntries,
  send: (api: Api, item: QueueItem): Promise<ClockEntry> =>
    postClockAction(api, clockActionOf(item), item.key),
  async sendTogether(api: Api, items: readonly QueueItem[]): Promise<Verdicts> {
    const actions = items.map((item) => ({ ...clockActionOf(item), idempotencyKey: item.key }));
    const { entries, refusals } = await postClockBatch(api, { actions });
    return { results: entries, refusals };
  },
};

/** In, or with `outAt` a whole entry. */
export const entryStart = defineAction<ClockAction & { inAt: Instant }, ClockEntry>({
  ...onTheClock,
  kind: 'entry.start',
  creates: true,
  settle(queries: QueryClient, entry: ClockEntry) {
    cacheEntry(queries, entry);
    cacheReturnByClockIn(queries, entry);
  },
});

export const entryClose = defineAction<ClockAction & { outAt: Instant }, ClockEntry>({
  ...onTheClock,
  kind: 'entry.close',
  independent: true,
});

export const entryEdit = defineAction<EntryEdit, ClockEntry>({
  ...onEntries,
  kind: 'entry.edit',
  send: (api, { recordId, input, key }) => putEntry(api, recordId, input, key),
});

export const entryDelete = defineAction<null, ClockEntry>({
  ...onEntries,
  kind: 'entry.delete',
  independent: true,
  send: (api, { recordId, key }) => deleteEntry(api, recordId, key),
  settle: uncacheEntry,
});

export const ENTRY_ACTIONS: ActionKind[] = [entryStart, entryClose, entryEdit, entryDelete];

export function applyToEntry(
  entry: ClockEntry | undefined,
  item: QueueItem,
  employeeId: string,
  calendar: Calendar,
): ClockEntry | null | undefined {
  // The server may have it already, if only the reply was lost.
  if (entryStart.matches(item))
    return entry ?? startedEntry({ ...item.input, id: item.recordId }, employeeId, calendar);
  if (!entry) return undefined;
  if (entryClose.matches(item)) return closedEntry(entry, item.input);
  if (entryEdit.matches(item)) return editedEntry(entry, item.input, calendar);
  return entryDelete.matches(item) ? null : undefined;
}

export function strippedOfCoordinates(item: QueueItem): QueueItem {
  const hasPosition = entryStart.matches(item) || entryClose.matches(item);
  return hasPosition ? { ...item, input: withoutCoordinates(item.input) } : item;
}

/**
 * An open entry clashes with everything after it, while the whole shift may fit well. So an In that
 * was refused for a clash is joined with its Out, as soon as there is one, and tried again.
 */
export function joinRefusedIns(items: readonly QueueItem[], newKey: () => string): readonly QueueItem[] {
  for (const start of items) {
    if (!ENTRY_CLASH_CODES.includes(start.refusal?.code ?? '')) continue;
    if (!entryStart.matches(start) || start.input.outAt) continue;
    const close = items.find((item) => item !== start && item.recordId === start.recordId);
    if (!close || !entryClose.matches(close)) continue;

    const { outAt, lat: outLat, lng: outLng } = close.input;
    const input = { source: 'app' as const, ...start.input, outAt, outLat, outLng };
    const whole = { ...entryStart.of(start.recordId, input), key: newKey(), createdAt: start.createdAt };
    const joined = items.filter((item) => item !== close).map((item) => (item === start ? whole : item));
    return joinRefusedIns(joined, newKey);
  }
  return items;
}
