import type { QueryClient } from '@tanstack/react-query';
import type { PlacedRefusal } from '@timecard/domain';

import type { ReceiptFiles } from '@/services/receipt-files';

import type { Api } from '../api/client';
import type { Action, QueueItem } from './item';

/** Order is kept within a lane, so a slow receipt never holds up a sick report. */
export type Lane = 'time' | 'money';

export interface Verdicts {
  /** The answers to the first items of a request. */
  results: unknown[];
  refusals: PlacedRefusal[];
}

interface ActionSpec<Input, Result> {
  /** Stored with each item, so it never changes. */
  kind: string;
  lane: Lane;
  /** It makes its record, so every later action on that record depends on it. */
  creates?: boolean;
  /** It needs only its record to exist, and passes other failed actions on that record. */
  independent?: boolean;
  /** It hands over what the earlier actions on its record built, so it is discarded with any of them. */
  concludes?: boolean;
  /** Bookkeeping: not shown as unsent, and dropped if refused. */
  quiet?: boolean;
  send(api: Api, item: QueueItem<Input>, receipts: ReceiptFiles): Promise<Result>;
  /** Sends a run of items in one request. Kinds that have the same function share a run. */
  sendTogether?: (api: Api, items: readonly QueueItem[]) => Promise<Verdicts>;
  /** Puts the server's answer into the cached queries, before the item leaves the queue. */
  settle(queries: QueryClient, result: Result): void;
  /** The query keys that `settle` writes to and that are fetched again afterwards. */
  touches: readonly string[];
  /** Frees what the item held, such as a file, once it has been sent, replaced or discarded. */
  release?(item: QueueItem<Input>, remaining: readonly QueueItem[], receipts: ReceiptFiles): Promise<void>;
}

export interface ActionKind<Input = unknown, Result = unknown> extends ActionSpec<Input, Result> {
  of(recordId: string, input: Input): Action<Input>;
  matches(item: QueueItem): item is QueueItem<Input>;
}

export function defineAction<Input, Result>(spec: ActionSpec<Input, Result>): ActionKind<Input, Result> {
  return {
    ...spec,
    of: (recordId, input) => ({ kind: spec.kind, recordId, input }),
    matches: (item): item is QueueItem<Input> => item.kind === spec.kind,
  };
}
