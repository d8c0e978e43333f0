import { completePeriod, isWithin, Refusal, type PeriodDetail, type TimePeriod } from '@timecard/domain';

import { ConnectionNeeded } from '@/services/connection-needed';

import { patchQuery } from '../queue/patch-query';
import type { Account } from '../session/account';
import { cachedSettings, calendarOf } from '../settings/query';
import { postCompletion, postReopenRequest } from './calls';
import { DUE_PERIODS, PERIOD, PERIOD_LIST, type CachedPeriod } from './period-cache';

/** Throws the refusal that completing would meet, as far as the phone can tell. */
export function checkCompletable({ timeBook, queries, now }: Account, period: TimePeriod): void {
  const { entries, counted } = timeBook.get();
  // A failed edit may have tried to move its entry out of the period, or into it.
  const inPeriod = new Set(
    [...entries, ...counted.entries].filter(({ date }) => isWithin(date, period)).map(({ id }) => id),
  );
  const failed = entries.find(({ id, syncState }) => syncState === 'failed' && inPeriod.has(id));
  if (failed) {
    throw new Refusal(
      'entry_failed',
      {
        en: 'An entry in this period was refused. Correct or discard it first.',
        sv: 'Ett pass i perioden har nekats. Rätta eller släng det först.',
      },
      { refId: failed.id },
    );
  }
  completePeriod(period, undefined, {
    calendar: calendarOf(cachedSettings(queries)),
    now: now(),
    entries: counted.entries,
  });
}

async function changePeriod({ queries }: Account, change: Promise<PeriodDetail>): Promise<void> {
  try {
    const { days, absences, ...period } = await change;
    await queries.cancelQueries({ queryKey: [PERIOD, period.id] });
    patchQuery<CachedPeriod>(queries, [PERIOD, period.id], (cached) => ({
      ...period,
      openEntry: cached?.openEntry,
    }));
    patchQuery<TimePeriod[]>(queries, [DUE_PERIODS], (due = []) => due.filter(({ id }) => id !== period.id));
  } finally {
    // A refusal or a lost reply means that the phone's picture may be out of date.
    for (const key of [PERIOD, DUE_PERIODS, PERIOD_LIST]) void queries.invalidateQueries({ queryKey: [key] });
  }
}

/** Sends the queue, then locks the period if the server's total is the one that was shown. */
export async function markComplete(account: Account, confirmed: TimePeriod): Promise<void> {
  const sender = account.senders.time;
  await sender.flush();
  if (sender.hasUnsent()) throw new ConnectionNeeded();
  checkCompletable(account, confirmed);
  await changePeriod(account, postCompletion(account.api, confirmed.id, confirmed.totalMinutes));
}

export const askToReopen = (account: Account, { id }: TimePeriod, note: string): Promise<void> =>
  changePeriod(account, postReopenRequest(account.api, id, note));
