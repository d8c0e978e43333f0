import { Refusal, type RefusalBody } from '@timecard/domain';

import type { ReceiptFiles } from '@/services/receipt-files';

import type { Api } from '../api/client';
import type { Verdicts } from './action-kind';
import type { QueueItem } from './item';
import type { Queue } from './queue';

export interface DeliverySetup {
  queue: Queue;
  api: Api;
  receipts: ReceiptFiles;
}

function refusalIn(error: unknown): RefusalBody {
  if (error instanceof Refusal) return error.toBody('en');
  throw error;
}

/** The first items, as far as they are unchanged, ready and can share one request. */
export function firstRun(items: readonly QueueItem[], queue: Queue): readonly QueueItem[] {
  const together = items[0] && queue.kindOf(items[0]).sendTogether;
  const end = items.findIndex((item, index) => {
    const shares = index === 0 || (together && queue.kindOf(item).sendTogether === together);
    return !shares || queue.holdOn(item) || !queue.items.get().includes(item);
  });
  return end < 0 ? items : items.slice(0, end);
}

/** Gets a verdict on at least the first item of a run, or throws. */
export async function deliverRun(run: readonly QueueItem[], setup: DeliverySetup): Promise<Verdicts> {
  const { queue, api, receipts } = setup;
  const { send, sendTogether } = queue.kindOf(run[0]!);
  if (!sendTogether || run.length === 1) {
    return send(api, run[0]!, receipts).then(
      (result) => ({ results: [result], refusals: [] }),
      (error: unknown) => ({ results: [], refusals: [{ index: 0, ...refusalIn(error) }] }),
    );
  }
  return sendTogether(api, run).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    // A request that is too large, or has one malformed item, is no verdict on the others.
    return deliverRun(run.slice(0, Math.ceil(run.length / 2)), setup);
  });
}
