import type { Instant, RefusalBody } from '@timecard/domain';

export type SyncState = 'local' | 'synced' | 'failed';

/** Something the employee did to one record. */
export interface Action<Input = unknown> {
  kind: string;
  recordId: string;
  input: Input;
}

/** An action that the server has not accepted yet. This is the stored format. */
export interface QueueItem<Input = unknown> extends Action<Input> {
  /** Its idempotency key. */
  key: string;
  createdAt: Instant;
  /** Present once the server has refused it, which makes it `failed` rather than `local`. */
  refusal?: RefusalBody;
}

/** A record as a screen shows it: the server's, with the queued actions on top. */
export type Shown<Record> = Record & { syncState: SyncState; refusal?: RefusalBody };
