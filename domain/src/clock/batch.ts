import { array, object, type InferType } from 'yup';

import type { RefusalBody } from '../refusal';
import { idempotencyKey } from '../values/schemas';
import type { ClockEntry } from './entry';
import { clockActionSchema } from './schemas';

export const LARGEST_CLOCK_BATCH = 100;

/** Clock actions in the order they were done, each with the key that it would have if sent alone. */
export const clockBatchSchema = object({
  actions: array(clockActionSchema.shape({ idempotencyKey: idempotencyKey().required() }).required())
    .min(1)
    .max(LARGEST_CLOCK_BATCH)
    .required(),
});

export type ClockBatch = InferType<typeof clockBatchSchema>;

export interface PlacedRefusal extends RefusalBody {
  /** The refused action's place in its request, from 0. */
  index: number;
}

export interface ClockBatchAnswer {
  /** One for each action from the first, as far as they were accepted. */
  entries: ClockEntry[];
  /** Of the next action, and of those after it that are refused too. */
  refusals: PlacedRefusal[];
}
