import { Refusal, type EntryChange, type Instant } from '@timecard/domain';

import type { Announcement } from '../changes/tables';
import type { Account } from '../companies/staff';
import type { RowSet } from '../db/bulk';
import type { Database } from '../db/database';
import type { Read } from '../db/lookups';

/** Who asks for a change to one employee's records. */
export interface Author {
  employeeId: string;
  by: EntryChange['by'];
  idempotency?: { key: string; fingerprint: string };
  /** The phone's own clock as it sent the request. */
  phoneTime?: Instant;
}

/** What a rule works with while the employee is locked. The account is read under that lock. */
export interface Write extends Account, Pick<Author, 'by' | 'phoneTime'> {
  /** When the request arrived. */
  now: Instant;
  /** Does not see what this write has staged. */
  read: Read;
  /** Stages rows, which are stored if the rule returns. */
  store: (rows: RowSet) => void;
  /** Stages a line of HR's changes feed. Never for a draft. */
  announce: (change: Announcement) => void;
}

/** A write with a transaction to itself, which a refusal rolls back. */
export interface SoleWrite extends Write {
  trx: Database;
}

export const idTaken = (): Refusal =>
  new Refusal(
    'id_taken',
    { en: 'This id is already in use.', sv: 'Detta id används redan.' },
    { field: 'id' },
    409,
  );
