import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { Claim } from '@timecard/domain';

import { allPages } from '../api/all-pages';
import type { Api } from '../api/client';
import type { QueueItem, Shown } from '../queue/item';
import { Overlay, withRecord } from '../queue/overlay';
import { patchQuery } from '../queue/patch-query';
import type { Account } from '../session/account';
import { getPage } from './calls';

type Apply<Record> = (
  record: Record | undefined,
  item: QueueItem,
  account: Account,
) => Record | null | undefined;

/** The expenses, or the trips: the server's list, and what the queue does to it. */
export class ClaimList<Record extends Claim> {
  constructor(
    /** Its query key, and its path in the API. */
    readonly name: 'expenses' | 'trips',
    private readonly apply: Apply<Record>,
  ) {}

  query(api: Api): UseQueryOptions<Record[]> {
    return {
      queryKey: [this.name],
      queryFn: ({ signal }) => allPages((cursor) => getPage<Record>(api, `/${this.name}`, cursor, signal)),
    };
  }

  store(queries: QueryClient, record: Record): void {
    patchQuery<Record[]>(queries, [this.name], (records = []) => withRecord(records, record));
  }

  forget(queries: QueryClient, gone: Record): void {
    patchQuery<Record[]>(queries, [this.name], (records = []) => records.filter(({ id }) => id !== gone.id));
  }

  overlay(
    account: Account,
    records: readonly Record[] | undefined,
    items: readonly QueueItem[],
  ): Overlay<Record> {
    const overlay = new Overlay(records ?? [], account.queue, (record, item) =>
      this.apply(record, item, account),
    );
    for (const item of items) overlay.apply(item);
    return overlay;
  }

  /** The record as a screen shows it now. */
  find(account: Account, id: string): Shown<Record> | undefined {
    const records = account.queries.getQueryData<Record[]>([this.name]);
    return this.overlay(account, records, account.queue.items.get()).shown.get(id);
  }
}
