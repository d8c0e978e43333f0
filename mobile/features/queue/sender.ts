import type { QueryClient } from '@tanstack/react-query';
import { LARGEST_CLOCK_BATCH } from '@timecard/domain';

import { ConnectionNeeded } from '@/services/connection-needed';
import { Observable } from '@/services/observable';

import type { Lane } from './action-kind';
import { deliverRun, firstRun, type DeliverySetup } from './delivery';
import type { QueueItem } from './item';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
// Settling stores the queue and the cache and redraws the screen, so a backlog is settled in batches.
const LARGEST_BATCH = LARGEST_CLOCK_BATCH;
const SETTLED_SINGLY = 4;

export interface SenderSetup extends DeliverySetup {
  queries: QueryClient;
  /** Stores the cached queries, so that an accepted action is still seen after a restart. */
  saveQueries: () => Promise<void>;
}

/** Sends one lane's items in order, one request at a time, until they are all accepted or stuck. */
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
    return this.sendable().length > 0;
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
    for (let items = this.sendable(); items[0] && !this.stopped; items = this.sendable()) {
      const hold = queue.holdOn(items[0]);
      if (hold) {
        await hold;
        continue;
      }
      const accepted = new Map<QueueItem, unknown>();
      const batch = items.slice(0, Math.min(LARGEST_BATCH, Math.max(1, items.length - SETTLED_SINGLY)));
      try {
        await this.deliver(batch, accepted, touched);
      } finally {
        await this.settle(accepted);
      }
    }
  }

  /** Sends the items in order, for as long as each is accepted and the next is unchanged and ready. */
  private async deliver(
    batch: QueueItem[],
    accepted: Map<QueueItem, unknown>,
    touched: Set<string>,
  ): Promise<void> {
    const { queue } = this.setup;
    while (!this.stopped) {
      const ready = firstRun(batch.slice(accepted.size), queue);
      if (ready.length === 0) return;

      const { results, refusals } = await deliverRun(ready, this.setup);
      results.forEach((result, index) => accepted.set(ready[index]!, result));
      const refused = new Map(refusals.map(({ index, ...refusal }) => [ready[index]!, refusal]));
      if (refused.size > 0 && !this.stopped) await queue.markFailed(refused);
      this.failedTries = 0;
      for (const item of [...ready.slice(0, results.length), ...refused.keys()])
        for (const key of queue.kindOf(item).touches) touched.add(key);
      if (refused.size > 0) return;
    }
  }

  /** Moves accepted items from the queue to the cache. Until then, a new try gets the same answers. */
  private async settle(accepted: Map<QueueItem, unknown>): Promise<void> {
    const { queue, queries, saveQueries } = this.setup;
    // After a sign-out the items stay for their owner.
    if (this.stopped || accepted.size === 0) return;
    const items = [...accepted.keys()];
    // A read that began before these writes would bring back the state without them.
    const keys = new Set(items.flatMap((item) => queue.kindOf(item).touches));
    await Promise.all([...keys].map((key) => queries.cancelQueries({ queryKey: [key] })));
    for (const [item, result] of accepted) queue.kindOf(item).settle(queries, result);
    await saveQueries();
    await queue.remove(items);
  }

  private sendable(): QueueItem[] {
    const { queue } = this.setup;
    return queue.items.get().filter((item) => queue.kindOf(item).lane === this.lane && !queue.isStuck(item));
  }

  private retryLater(retryAfterMs: number): void {
    const backoff = Math.min(FIRST_RETRY_MS * 2 ** this.failedTries++, LONGEST_RETRY_MS);
    // Spread out, since a whole site regains its signal at the same moment.
    const delay = Math.max(backoff * (0.5 + Math.random() / 2), Math.min(retryAfterMs, LONGEST_RETRY_MS));
    this.retryTimer = setTimeout(() => void this.flush(), delay);
  }
}
