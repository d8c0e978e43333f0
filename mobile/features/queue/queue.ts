import { Refusal, type Instant, type RefusalBody } from '@timecard/domain';

import type { KeyValueStore } from '@/services/key-value-store';
import type { ReceiptFiles } from '@/services/receipt-files';
import { StoredValue } from '@/services/stored-value';

import type { ActionKind } from './action-kind';
import type { Action, QueueItem } from './item';

type Items = readonly QueueItem[];

export interface QueueSetup {
  storage: KeyValueStore;
  storageKey: string;
  receipts: ReceiptFiles;
  kinds: readonly ActionKind[];
  /** Runs on every change, to turn failed items into something that the server may accept. */
  repair: (items: Items, newKey: () => string) => Items;
  newId: () => string;
  now: () => Instant;
}

export interface AddOptions {
  /** Stuck items that the new actions correct. */
  replacing?: Items;
  /** More input for the first action, such as a position. Sending waits for it; storing does not. */
  lateInput?: Promise<object | null>;
}

export const notStored = (): Refusal =>
  new Refusal('not_stored', {
    en: 'This could not be saved on the phone. Free some space and try again.',
    sv: 'Det gick inte att spara på telefonen. Frigör utrymme och försök igen.',
  });

/** One employee's actions that the server has not accepted yet, oldest first. */
export class Queue {
  readonly items: StoredValue<Items>;
  private readonly holds = new Map<string, Promise<void>>();

  constructor(private readonly setup: QueueSetup) {
    this.items = new StoredValue<Items>(setup.storage, setup.storageKey, { version: 1, empty: [] });
  }

  kindOf({ kind }: Action): ActionKind {
    return this.setup.kinds.find((candidate) => candidate.kind === kind)!;
  }

  /** The failed item that this one depends on, and so waits with. */
  blockerOf(item: QueueItem, items: Items = this.items.get()): QueueItem | undefined {
    for (const earlier of items) {
      if (earlier.key === item.key) break;
      if (!earlier.refusal || earlier.recordId !== item.recordId) continue;
      if (this.kindOf(earlier).creates || !this.kindOf(item).independent) return earlier;
    }
    return undefined;
  }

  /** Failed, or waiting with a failed item. Such an item is never on its way, so it can be replaced. */
  isStuck(item: QueueItem, items?: Items): boolean {
    return item.refusal !== undefined || this.blockerOf(item, items) !== undefined;
  }

  stuckOn(recordId: string): QueueItem[] {
    return this.items.get().filter((item) => item.recordId === recordId && this.isStuck(item));
  }

  /** Resolves once the actions are stored, all or none. Only then may a screen confirm them. */
  async add(actions: readonly Action[], { replacing = [], lateInput }: AddOptions = {}): Promise<void> {
    const createdAt = this.setup.now();
    const added = actions.map((action): QueueItem => ({ ...action, key: this.setup.newId(), createdAt }));
    if (lateInput && added[0]) this.holdFor(added[0].key, lateInput);
    await this.change((items) => {
      const isReplaced = (item: QueueItem): boolean =>
        replacing.some(({ key }) => key === item.key) && this.isStuck(item, items);
      // A correction takes the place of what it corrects, ahead of anything that was done later.
      const place = items.findIndex(isReplaced);
      const kept = items.filter((item) => !isReplaced(item));
      return place < 0 ? [...kept, ...added] : [...kept.slice(0, place), ...added, ...kept.slice(place)];
    });
  }

  sendAgain({ key }: QueueItem): Promise<void> {
    return this.changeItem(key, ({ refusal, ...item }) => item);
  }

  /** What would go with a failed item: nothing can be done to a record that was never made. */
  discardedWith(failed: QueueItem): QueueItem[] {
    const stuck = this.stuckOn(failed.recordId);
    if (this.kindOf(failed).creates) return stuck;
    return [failed, ...stuck.filter((item) => item.key !== failed.key && this.kindOf(item).concludes)];
  }

  discard(failed: QueueItem): Promise<void> {
    return this.add([], { replacing: this.discardedWith(failed) });
  }

  /** For changes that the server ignores when it compares two tries, such as coordinates. */
  amend(change: (item: QueueItem) => QueueItem): Promise<void> {
    return this.change((items) => items.map(change));
  }

  holdOn({ key }: QueueItem): Promise<void> | undefined {
    return this.holds.get(key);
  }

  /** A quiet item is dropped instead. */
  markFailed(refused: ReadonlyMap<QueueItem, RefusalBody>): Promise<void> {
    const refusals = new Map([...refused].map(([{ key }, refusal]) => [key, refusal]));
    return this.change((items) =>
      items.flatMap((item) => {
        const refusal = refusals.get(item.key);
        if (!refusal) return item;
        return this.kindOf(item).quiet ? [] : { ...item, refusal };
      }),
    );
  }

  remove(done: Items): Promise<void> {
    const keys = new Set(done.map(({ key }) => key));
    return this.change((items) => items.filter(({ key }) => !keys.has(key)));
  }

  private holdFor(key: string, lateInput: Promise<object | null>): void {
    const hold = lateInput
      .then(async (late) => {
        if (late)
          await this.changeItem(key, (item) => ({ ...item, input: { ...(item.input as object), ...late } }));
      })
      .catch(() => undefined)
      .finally(() => this.holds.delete(key));
    this.holds.set(key, hold);
  }

  private changeItem(key: string, change: (item: QueueItem) => QueueItem): Promise<void> {
    return this.amend((item) => (item.key === key ? change(item) : item));
  }

  private async change(next: (items: Items) => Items): Promise<void> {
    let before: Items = [];
    await this.items
      .change((items) => this.setup.repair(next((before = items)), this.setup.newId))
      .catch(() => {
        throw notStored();
      });
    const remaining = this.items.get();
    const keys = new Set(remaining.map(({ key }) => key));
    for (const gone of before.filter(({ key }) => !keys.has(key))) {
      this.kindOf(gone)
        .release?.(gone, remaining, this.setup.receipts)
        .catch(() => undefined);
    }
  }
}
