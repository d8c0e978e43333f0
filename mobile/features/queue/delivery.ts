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

/** Sends the first item, with as many of the next as can share its request. Throws if no verdict comes. */
export async function deliverFirst(items: readonly QueueItem[], setup: DeliverySetup): Promise<Verdicts> {
  const { queue, api, receipts } = setup;
  const { send, sendTogether } = queue.kindOf(items[0]!);
  const end = items.findIndex((item) => queue.kindOf(item).sendTogether !== sendTogether);
  const run = end < 0 ? items : items.slice(0, end);

  if (!sendTogether || run.length === 1) {
    return send(api, items[0]!, receipts).then(
      (result) => ({ results: [result], refusals: [] }),
      (error: unknown) => ({ results: [], refusals: [{ index: 0, ...refusalIn(error) }] }),
    );
  }
  return sendTogether(api, run).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    // A request that is too large, or has one malformed item, is no verdict on the others.
    return deliverFirst(run.slice(0, Math.ceil(run.length / 2)), setup);
  });
}
