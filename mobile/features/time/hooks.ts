import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  isWithin,
  periodBefore,
  periodDetailOf,
  periodOf,
  UNTOUCHED_PERIOD,
  type CalendarDate,
  type ClockEntry,
  type DayContext,
  type EntryChange,
  type PeriodDetail,
  type TimePeriod,
} from '@timecard/domain';
import { useContext, useMemo } from 'react';

import type { Loadable } from '@/components/states';
import { useNow } from '@/hooks/use-now';

import { absencesQuery } from '../absence/absence-cache';
import type { Shown } from '../queue/item';
import { useAccount } from '../session/context';
import { TimeBookContext } from '../session/records';
import { useCalendar, useSettings } from '../settings/hooks';
import { getEntryHistory, getPeriods } from './calls';
import { duePeriodsQuery, PERIOD_LIST, periodQuery } from './period-cache';
import { ENTRY_HISTORY } from './queued';
import type { TimeBook } from './time-book';

export const useTimeBook = (): TimeBook => useContext(TimeBookContext)!;

export function useDayContext(): DayContext {
  const [calendar, plan, now] = [useCalendar(), useSettings(), useNow()];
  return useMemo(() => ({ calendar, plan, now }), [calendar, plan, now]);
}

export const useToday = (): CalendarDate => useCalendar().dateOf(useNow());

/** Mounted once while signed in: keeps fresh what has to open offline. */
export function useOfflineReads(): void {
  const { api } = useAccount();
  const { periodLength } = useSettings();
  const current = periodOf(useToday(), periodLength);
  useQuery(periodQuery(api, current.start, true));
  useQuery(periodQuery(api, periodBefore(current, periodLength).start, false));
  useQuery(absencesQuery(api));
}

/** A period with the queue on top. Its entries include failed ones, which its totals leave out. */
export interface Report extends PeriodDetail {
  entries: Shown<ClockEntry>[];
}

/** The period that holds the date. The current one opens even if it began while the phone was offline. */
export function useReport(date: CalendarDate): Loadable<Report> {
  const { api, employeeId } = useAccount();
  const { periodLength, reportDueDays } = useSettings();
  const context = useDayContext();
  const book = useTimeBook();
  const { start, end } = periodOf(date, periodLength);
  const isCurrent = isWithin(context.calendar.dateOf(context.now), { start, end });
  const { error, refetch } = useQuery(periodQuery(api, start, isCurrent));

  const data = useMemo(() => {
    const range = { start, end };
    const stored = book.periods.find((period) => period.start === start && !period.partial);
    if (!stored && !isCurrent) return undefined;
    const owner = { ...context, employeeId, reportDueDays };
    return {
      ...periodDetailOf(range, stored ?? UNTOUCHED_PERIOD, book.counted, owner),
      entries: book.entries.filter((entry) => isWithin(entry.date, range)),
    };
  }, [book, context, employeeId, end, isCurrent, reportDueDays, start]);
  return { data, error, refetch };
}

/** The reports that HR is waiting for. */
export const useDuePeriods = (): UseQueryResult<TimePeriod[]> => useQuery(duePeriodsQuery(useAccount().api));

/** Every period back to the start of the employment, newest first. */
export function usePeriodList(): UseInfiniteQueryResult<TimePeriod[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [PERIOD_LIST],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam, signal }) => getPeriods(api, { cursor: pageParam }, signal),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useEntryHistory(id: string): UseQueryResult<EntryChange[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [ENTRY_HISTORY, id],
    queryFn: async () => (await getEntryHistory(api, id)).items,
  });
}
