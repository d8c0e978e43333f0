import {
  Refusal,
  type ClockAction,
  type ClockBatch,
  type ClockBatchAnswer,
  type ClockEntry,
  type Language,
  type PlacedRefusal,
} from '@timecard/domain';

import type { Author, Write } from '../writes/write';
import type { Writer } from '../writes/writer';
import { recordClockAction } from './actions';

// Thrown to drop what a rule has staged. Nobody is told of it.
const WOULD_PASS = new Refusal('would_pass', { en: '', sv: '' });

async function judgeOnly(write: Write, action: ClockAction): Promise<never> {
  await recordClockAction(write, action);
  throw WOULD_PASS;
}

/**
 * Stores the actions in order until one is refused, since the sender may mend that one and must keep
 * the order. Refusals come in runs, as in a locked month, so the rest of the run is reported too.
 */
export async function recordClockBatch(
  writer: Writer,
  { actions }: ClockBatch,
  authorFor: (action: ClockAction, idempotencyKey: string) => Author,
  language: Language,
): Promise<ClockBatchAnswer> {
  const entries: ClockEntry[] = [];
  const refusals: PlacedRefusal[] = [];
  const neverStarted = new Set<string>();
  for (const [index, { idempotencyKey, ...action }] of actions.entries()) {
    if (action.id && neverStarted.has(action.id)) continue;
    const rule = refusals.length === 0 ? recordClockAction : judgeOnly;
    try {
      const entry = await writer.grouped(authorFor(action, idempotencyKey), (write) => rule(write, action));
      // Stored by an earlier try, which ends the run too.
      if (refusals.length > 0) break;
      entries.push(entry);
    } catch (error) {
      if (error === WOULD_PASS) break;
      if (!(error instanceof Refusal)) throw error;
      refusals.push({ index, ...error.toBody(language) });
      if (action.id && action.inAt) neverStarted.add(action.id);
    }
  }
  return { entries, refusals };
}
