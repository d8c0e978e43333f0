import { notifyManager, type QueryClient } from '@tanstack/react-query';
import {
  absenceEndedByClockIn,
  chronologically,
  openAbsenceOf,
  withClockIns,
  type AbsenceRequest,
  type ClockEntry,
  type Settings,
  type TimeRecords,
} from '@timecard/domain';

import { cachedAbsences } from '../absence/absence-cache';
import { applyToAbsence } from '../absence/queued';
import type { Shown } from '../queue/item';
import { Overlay } from '../queue/overlay';
import type { Queue } from '../queue/queue';
import { cachedSettings, calendarOf } from '../settings/query';
import { cachedPeriods, entriesOf, type CachedPeriod } from './period-cache';
import { applyToEntry, entryStart } from './queued';

/** All that the phone knows of the employee's time: the last server state with the queue on top. */
export interface TimeBook {
  /** Oldest first, failed ones included. */
  entries: Shown<ClockEntry>[];
  /** Latest first, failed ones included. */
  absences: Shown<AbsenceRequest>[];
  /** What totals and rules go by: nothing that the server has refused. */
  counted: TimeRecords;
  /** The shift that Out would close. A failed In still offers Out. */
  openEntry: Shown<ClockEntry> | undefined;
  periods: CachedPeriod[];
}

const byStart = (a: ClockEntry, b: ClockEntry): number => chronologically(a.inAt, b.inAt);

function timeBookOf(
  periods: CachedPeriod[],
  storedAbsences: AbsenceRequest[],
  settings: Settings,
  queue: Queue,
  employeeId: string,
): TimeBook {
  const calendar = calendarOf(settings);
  const entries = new Overlay(entriesOf(periods), queue, (entry, item) =>
    applyToEntry(entry, item, employeeId, calendar),
  );
  const absences = new Overlay(storedAbsences, queue, (absence, item) =>
    applyToAbsence(absence, item, employeeId),
  );

  for (const item of queue.items.get()) {
    entries.apply(item);
    absences.apply(item);
    const started = entryStart.matches(item) && !item.refusal && entries.counted.get(item.recordId);
    const open = started && openAbsenceOf([...absences.counted.values()]);
    if (open)
      absences.apply(
        item,
        (absence) => absence && absenceEndedByClockIn(absence, started, calendar),
        open.id,
      );
  }

  const countedEntries = [...entries.counted.values()].sort(byStart);
  const inAts = countedEntries.map(({ inAt }) => inAt);
  const shownEntries = [...entries.shown.values()].sort(byStart);
  return {
    entries: shownEntries,
    absences: [...absences.shown.values()]
      .map((absence) => withClockIns(absence, inAts))
      .sort((a, b) => chronologically(b.fromAt, a.fromAt)),
    counted: {
      entries: countedEntries,
      absences: [...absences.counted.values()].map((absence) => withClockIns(absence, inAts)),
    },
    openEntry: shownEntries.filter(({ outAt }) => outAt === null).pop(),
    periods,
  };
}

export interface TimeBookSource {
  get(): TimeBook;
  subscribe(listener: () => void): () => void;
}

/** The book is derived, never stored: it is worked out again only when one of its sources changes. */
export function watchTimeBook(queries: QueryClient, queue: Queue, employeeId: string): TimeBookSource {
  let last: { sources: unknown[]; book: TimeBook } | undefined;
  return {
    get() {
      const [periods, absences, settings] = [
        cachedPeriods(queries),
        cachedAbsences(queries),
        cachedSettings(queries),
      ];
      const sources = [periods.length, queue.items.get(), absences, settings, ...periods];
      if (!last || sources.some((source, index) => source !== last?.sources[index])) {
        last = { sources, book: timeBookOf(periods, absences ?? [], settings, queue, employeeId) };
      }
      return last.book;
    },
    subscribe(listener) {
      // Told afterwards, so that many changes to the cache cost one new book.
      const afterwards = notifyManager.batchCalls(listener);
      const stops = [
        queue.items.subscribe(listener),
        queries.getQueryCache().subscribe(({ type }) => type === 'updated' && afterwards()),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
