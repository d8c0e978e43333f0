import type { EntryChange, Instant } from '@timecard/domain';
import type { Generated, JSONColumnType } from 'kysely';

export type ChangeType = 'entry' | 'period' | 'absence' | 'expense' | 'trip' | 'profile' | 'deletionRequest';

/** What a write tells the HR system. */
export interface Announcement {
  type: ChangeType;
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
