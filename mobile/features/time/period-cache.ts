import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import {
  isWithin,
  periodOf,
  UNTOUCHED_PERIOD,
  type CalendarDate,
  type ClockEntry,
  type DateRange,
  type PeriodState,
  type TimePeriod,
} from '@timecard/domain';

import type { Api } from '../api/client';
import { patchQuery } from '../queue/patch-query';
import { cachedSettings } from '../settings/query';
import { getCurrentPeriod, getPeriod, getPeriods } from './calls';

export const PERIOD = 'period';
export const DUE_PERIODS = 'due-periods';
export const PERIOD_LIST = 'period-list';

/** The server's entries of a period. Its days and totals are worked out with the queue on top. */
export interface CachedPeriod extends DateRange, PeriodState {
  entries: ClockEntry[];
  /** Only a period that was read as the current one knows it. */
  openEntry?: ClockEntry | null;
  /** Never read from the server: it holds only what this phone has sent. */
  partial?: boolean;
}

export function periodQuery(api: Api, id: CalendarDate, isCurrent: boolean): UseQueryOptions<CachedPeriod> {
  return {
    queryKey: [PERIOD, id],
    async queryFn({ signal }) {
      const current = isCurrent ? await getCurrentPeriod(api, signal) : undefined;
      // Around midnight the phone and the server may disagree on which period is current.
      const { days, absences, ...period } = current?.id === id ? current : await getPeriod(api, id, signal);
      return { ...period, openEntry: current?.openEntry };
    },
  };
}

export const duePeriodsQuery = (api: Api): UseQueryOptions<TimePeriod[]> => ({
  queryKey: [DUE_PERIODS],
  queryFn: async ({ signal }) => (await getPeriods(api, { due: true }, signal)).items,
});

/** Every period in the cache, the most recently read last. */
export function cachedPeriods(queries: QueryClient): CachedPeriod[] {
  return queries
    .getQueryCache()
    .findAll({ queryKey: [PERIOD] })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as CachedPeriod | undefined) ?? []);
}

function patchPeriods(queries: QueryClient, patch: (period: CachedPeriod) => CachedPeriod): void {
  for (const period of cachedPeriods(queries))
    patchQuery(queries, [PERIOD, period.start], () => patch(period));
}

export function uncacheEntry(queries: QueryClient, { id }: ClockEntry): void {
  patchPeriods(queries, (period) => ({
    ...period,
    entries: period.entries.filter((entry) => entry.id !== id),
    openEntry: period.openEntry?.id === id ? null : period.openEntry,
  }));
}

export function cacheEntry(queries: QueryClient, entry: ClockEntry): void {
  const range = periodOf(entry.date, cachedSettings(queries).periodLength);
  const unread: CachedPeriod = { ...range, ...UNTOUCHED_PERIOD, entries: [], partial: true };
  if (!queries.getQueryData([PERIOD, range.start])) patchQuery(queries, [PERIOD, range.start], () => unread);

  patchPeriods(queries, (period) => {
    const others = period.entries.filter(({ id }) => id !== entry.id);
    const wasOpen = period.openEntry?.id === entry.id;
    const knowsOpenEntry = period.openEntry !== undefined;
    return {
      ...period,
      entries: isWithin(entry.date, period) ? [...others, entry] : others,
      openEntry: knowsOpenEntry && entry.outAt === null ? entry : wasOpen ? null : period.openEntry,
    };
  });
}

/** The server's entries as the cached periods tell them. Where two disagree, the later read wins. */
export function entriesOf(periods: readonly CachedPeriod[]): ClockEntry[] {
  const entries = new Map<string, ClockEntry>();
  for (const { entries: own, openEntry, ...range } of periods) {
    for (const [id, entry] of entries) {
      const closedSince = openEntry !== undefined && entry.outAt === null;
      if (closedSince || (!range.partial && isWithin(entry.date, range))) entries.delete(id);
    }
    for (const entry of openEntry ? [...own, openEntry] : own) entries.set(entry.id, entry);
  }
  return [...entries.values()];
}
