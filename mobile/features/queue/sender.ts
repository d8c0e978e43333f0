import type { QueryClient } from '@tanstack/react-query';
import { Refusal } from '@timecard/domain';

import { Observable } from '@/services/observable';
import type { ReceiptFiles } from '@/services/receipt-files';

import type { Api } from '../api/client';
import { ConnectionNeeded } from '@/services/connection-needed';

import type { Lane } from './action-kind';
import type { QueueItem } from './item';
import type { Queue } from './queue';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

export interface SenderSetup {
  queue: Queue;
  api: Api;
  queries: QueryClient;
  receipts: ReceiptFiles;
  /** Stores the cached queries, so that an accepted action is still seen after a restart. */
  saveQueries: () => Promise<void>;
}

/** Sends one lane's items in order, one at a time, until they are all accepted or stuck. */
export class LaneSender {
  /** The last try got no verdict from the server. */
  readonly stalled = new Observable(false);
  private run?: Promise<void>;
  private askedAgain = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failedTries = 0;
  private stopped = false;

  constructor(
    private readonly lane: Lane,
    private readonly setup: SenderSetup,
  ) {}

  /** Tries at once, whatever the backoff. Resolves when nothing more can be sent for now. */
  flush(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.askedAgain = true;
    return (this.run ??= this.runUntilIdle());
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retryTimer);
  }

  hasUnsent(): boolean {
    return this.nextItem() !== undefined;
  }

  private async runUntilIdle(): Promise<void> {
    const touched = new Set<string>();
    let retryAfterMs: number | undefined;
    do {
      // A reconnect during a doomed try earns another one straight after it.
      this.askedAgain = false;
      retryAfterMs = await this.drain(touched).then(
        () => undefined,
        (error: unknown) => (error instanceof ConnectionNeeded ? error.retryAfterMs : 0),
      );
    } while (this.askedAgain);
    this.run = undefined;
    if (this.stopped) return;

    this.stalled.set(retryAfterMs !== undefined);
    if (retryAfterMs !== undefined) this.retryLater(retryAfterMs);
    for (const key of touched) void this.setup.queries.invalidateQueries({ queryKey: [key] });
  }

  private async drain(touched: Set<string>): Promise<void> {
    const { queue } = this.setup;
    for (let item = this.nextItem(); item && !this.stopped; item = this.nextItem()) {
      const hold = queue.holdOn(item);
      if (hold) {
        await hold;
        continue;
      }
      await this.deliver(item);
      this.failedTries = 0;
      for (const key of queue.kindOf(item).touches) touched.add(key);
    }
  }

  private async deliver(item: QueueItem): Promise<void> {
    const { queue, api, queries, receipts, saveQueries } = this.setup;
    const kind = queue.kindOf(item);
    let result: unknown;
    try {
      result = await kind.send(api, item, receipts);
    } catch (error) {
      if (!(error instanceof Refusal) || this.stopped) throw error;
      return kind.quiet ? queue.remove(item) : queue.markFailed(item, error.toBody('en'));
    }
    // After a sign-out the item stays, and its owner's next try gets the same answer.
    if (this.stopped) return;
    // A read that began before this write would bring back the state without it.
    await Promise.all(kind.touches.map((key) => queries.cancelQueries({ queryKey: [key] })));
    kind.settle(queries, result);
    await saveQueries();
    await queue.remove(item);
  }

  private nextItem(): QueueItem | undefined {
    const { queue } = this.setup;
    return queue.items.get().find((item) => queue.kindOf(item).lane === this.lane && !queue.isStuck(item));
  }

  private retryLater(retryAfterMs: number): void {
    const backoff = Math.min(FIRST_RETRY_MS * 2 ** this.failedTries++, LONGEST_RETRY_MS);
    // Spread out, since a whole site regains its signal at the same moment.
    const delay = Math.max(backoff * (0.5 + Math.random() / 2), Math.min(retryAfterMs, LONGEST_RETRY_MS));
    this.retryTimer = setTimeout(() => void this.flush(), delay);
  }
}
