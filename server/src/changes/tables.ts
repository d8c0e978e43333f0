import type { EntryChange, Instant } from '@timecard/domain';
import type { Generated, JSONColumnType } from 'kysely';

/** What a write tells the HR system. */
export interface Announcement {
  /** The kind of record, such as `entry`, `period` or `absence`. */
  type: string;
  /** What happened to it, such as `completed`. */
  action: string;
  recordId: string;
  /** The record as the write left it. */
  record: object;
}

export interface ChangeTables {
  changes: Omit<Announcement, 'record'> & {
    id: Generated<number>;
    companyId: string;
    /** The place in the company's feed; 0 until a reader has numbered it. */
    position: Generated<number>;
    employeeId: string;
    record: JSONColumnType<object>;
    by: EntryChange['by'];
    at: Instant;
  };
  feeds: { companyId: string; lastPosition: number };
}
