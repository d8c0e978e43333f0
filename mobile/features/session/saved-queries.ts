import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { chronologically } from '@timecard/domain';

import type { KeyValueStore } from '@/services/key-value-store';
import { StoredValue } from '@/services/stored-value';

import { ABSENCES } from '../absence/absence-cache';
import { SETTINGS } from '../settings/query';
import { DUE_PERIODS, PERIOD } from '../time/period-cache';

interface SavedQuery {
  key: QueryKey;
  data: unknown;
  updatedAt: number;
}

// Only what clocking and absence need offline. No profile or payslip is ever stored.
const SAVED_KEYS: unknown[] = [SETTINGS, ABSENCES, DUE_PERIODS, PERIOD];
const SAVED_PERIODS = 3;

const isSaved = ({ queryKey, state }: Query): boolean =>
  SAVED_KEYS.includes(queryKey[0]) && state.data !== undefined;

function snapshotOf(queries: QueryClient): SavedQuery[] {
  const saved = queries.getQueryCache().getAll().filter(isSaved);
  const olderPeriods = saved
    .filter(({ queryKey }) => queryKey[0] === PERIOD)
    .sort((a, b) => chronologically(String(b.queryKey[1]), String(a.queryKey[1])))
    .slice(SAVED_PERIODS);
  return saved
    .filter((query) => !olderPeriods.includes(query))
    .map(({ queryKey, state }) => ({ key: queryKey, data: state.data, updatedAt: state.dataUpdatedAt }));
}

/** Keeps the last server state on the phone, for however long it is offline. */
export class SavedQueries {
  private readonly stored: StoredValue<SavedQuery[]>;
  private changed = false;
  private stopWatching?: () => void;

  constructor(
    private readonly queries: QueryClient,
    storage: KeyValueStore,
    key: string,
  ) {
    this.stored = new StoredValue<SavedQuery[]>(storage, key, { version: 1, empty: [] });
  }

  async restore(): Promise<void> {
    await this.stored.load();
    for (const { key, data, updatedAt } of this.stored.get())
      this.queries.setQueryData(key, data, { updatedAt });
    // What was restored is shown at once, and read again however young it is.
    void this.queries.invalidateQueries();
    this.stopWatching = this.queries.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success' || !isSaved(event.query as Query))
        return;
      this.changed = true;
      void this.save();
    });
  }

  /** The server has all of this too, so a failed write is left for the next one to make up. */
  readonly save = (): Promise<void> =>
    this.stored
      .change((saved) => {
        if (!this.changed) return saved;
        this.changed = false;
        return snapshotOf(this.queries);
      })
      .catch(() => {
        this.changed = true;
      });

  async stop(): Promise<void> {
    this.stopWatching?.();
    await this.stored.idle();
    this.changed = false;
  }
}
