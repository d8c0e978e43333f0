import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { absenceEndedByClockIn, openAbsenceOf, type AbsenceRequest, type ClockEntry } from '@timecard/domain';

import { allPages } from '../api/all-pages';
import type { Api } from '../api/client';
import { patchQuery } from '../queue/patch-query';
import { withRecord } from '../queue/overlay';
import { cachedSettings, calendarOf } from '../settings/query';
import { getAbsences } from './calls';

export const ABSENCES = 'absences';

export const absencesQuery = (api: Api): UseQueryOptions<AbsenceRequest[]> => ({
  queryKey: [ABSENCES],
  queryFn: ({ signal }) => allPages((cursor) => getAbsences(api, cursor, signal)),
});

export const cachedAbsences = (queries: QueryClient): AbsenceRequest[] | undefined =>
  queries.getQueryData<AbsenceRequest[]>([ABSENCES]);

export function cacheAbsence(queries: QueryClient, absence: AbsenceRequest): void {
  patchQuery<AbsenceRequest[]>(queries, [ABSENCES], (absences = []) => withRecord(absences, absence));
}

/** The server ends a same-day absence along with the In, but answers with the entry alone. */
export function cacheReturnByClockIn(queries: QueryClient, entry: ClockEntry): void {
  const open = openAbsenceOf(cachedAbsences(queries) ?? []);
  const ended = open && absenceEndedByClockIn(open, entry, calendarOf(cachedSettings(queries)));
  if (ended) cacheAbsence(queries, ended);
}
