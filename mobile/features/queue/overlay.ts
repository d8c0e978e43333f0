import type { QueueItem, Shown } from './item';
import type { Queue } from './queue';

/** The record after the item, null if it is deleted, or undefined if the item is not about it. */
export type ApplyItem<Record> = (record: Record | undefined, item: QueueItem) => Record | null | undefined;

/** Records with the queued actions applied on top, in the order they were done. */
export class Overlay<Record extends { id: string }> {
  /** What the server will hold once the queue is sent: no stuck action counts. */
  readonly counted: Map<string, Record>;
  /** What the employee did, stuck actions included. */
  readonly shown: Map<string, Shown<Record>>;

  constructor(
    records: Iterable<Record>,
    private readonly queue: Queue,
    private readonly applyItem: ApplyItem<Record>,
  ) {
    this.counted = new Map([...records].map((record) => [record.id, record]));
    this.shown = new Map([...this.counted].map(([id, record]) => [id, { ...record, syncState: 'synced' }]));
  }

  apply(item: QueueItem, applyItem: ApplyItem<Record> = this.applyItem, id: string = item.recordId): void {
    const before = this.shown.get(id);
    const after = applyItem(before, item);
    if (after === undefined) return;
    const isStuck = this.queue.isStuck(item);
    if (after === null && !isStuck) {
      this.shown.delete(id);
      this.counted.delete(id);
      return;
    }

    const refusal = before?.refusal ?? item.refusal;
    const unsent = this.queue.kindOf(item).quiet ? (before?.syncState ?? 'synced') : 'local';
    const record = after ?? before;
    if (record) this.shown.set(id, { ...record, refusal, syncState: refusal ? 'failed' : unsent });
    const counted = isStuck ? undefined : applyItem(this.counted.get(id), item);
    if (counted) this.counted.set(id, counted);
  }
}

/** The list with this record in place of its earlier self. */
export const withRecord = <Record extends { id: string }>(
  records: readonly Record[],
  record: Record,
): Record[] => [...records.filter(({ id }) => id !== record.id), record];
