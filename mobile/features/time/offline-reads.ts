import { periodBefore, periodOf } from '@timecard/domain';

import { absencesQuery } from '../absence/absence-cache';
import type { Account } from '../session/account';
import { calendarOf, settingsQuery } from '../settings/query';
import { duePeriodsQuery, periodQuery } from './period-cache';

/** Reads what the clock and the absence report must know before they can work offline. */
export async function readWhatOfflineNeeds({ api, queries, now }: Account): Promise<void> {
  const settings = await queries.fetchQuery(settingsQuery(api));
  const current = periodOf(calendarOf(settings).dateOf(now()), settings.periodLength);
  await Promise.all([
    queries.fetchQuery(periodQuery(api, current.start, true)),
    queries.fetchQuery(absencesQuery(api)),
    queries.prefetchQuery(periodQuery(api, periodBefore(current, settings.periodLength).start, false)),
    queries.prefetchQuery(duePeriodsQuery(api)),
  ]);
}
