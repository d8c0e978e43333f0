import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { Calendar, type Settings } from '@timecard/domain';

import type { Api } from '../api/client';

export const SETTINGS = 'settings';

export const settingsQuery = (api: Api): UseQueryOptions<Settings> => ({
  queryKey: [SETTINGS],
  queryFn: ({ signal }) => api.call({ url: '/settings', proof: 'offsetChanges', signal }),
});

/** The signed-in screens open only once the settings are there, and they are kept for offline use. */
export const cachedSettings = (queries: QueryClient): Settings => queries.getQueryData<Settings>([SETTINGS])!;

const calendars = new WeakMap<Settings['offsetChanges'], Calendar>();

export function calendarOf({ offsetChanges }: Settings): Calendar {
  if (!calendars.has(offsetChanges)) calendars.set(offsetChanges, new Calendar(offsetChanges));
  return calendars.get(offsetChanges)!;
}
