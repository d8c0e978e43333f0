import { array, object, type InferType } from 'yup';

import type { RefusalBody } from '../refusal';
import { text } from '../values/schemas';
import type { ClockEntry } from './entry';
import { clockActionSchema } from './schemas';

export const LARGEST_CLOCK_BATCH = 100;

/** Clock actions in the order they were done, each with the key that it would have if sent alone. */
export const clockBatchSchema = object({
  actions: array(clockActionSchema.shape({ idempotencyKey: text(200).min(1).required() }).required())
    .min(1)
    .max(LARGEST_CLOCK_BATCH)
    .required(),
});

export type ClockBatch = InferType<typeof clockBatchSchema>;

export interface ClockBatchAnswer {
  /** One for each action from the first, as far as they were accepted. */
  entries: ClockEntry[];
  /** Of the next action, and of those after it that are refused too. `index` is the place in `actions`. */
  refusals: (RefusalBody & { index: number })[];
}
