import type { Instant } from '../calendar/instants';

export const DELETION_STATUSES = ['pending', 'granted', 'declined'] as const;

/** An employee's wish to have their data erased. Nothing is erased until HR grants it. */
export interface DeletionRequest {
  id: string;
  employeeId: string;
  status: (typeof DELETION_STATUSES)[number];
  requestedAt: Instant;
  decidedAt: Instant | null;
  decisionNote: string;
}
