import type { Instant } from '@timecard/domain';

export interface WriteTables {
  idempotencyKeys: {
    employeeId: string;
    key: string;
    fingerprint: string;
    /** The first answer, as JSON text. */
    result: string;
    createdAt: Instant;
  };
}
