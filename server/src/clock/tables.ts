import type { ClockEntry, EntryChange, EntryValues } from '@timecard/domain';
import type { Generated, JSONColumnType } from 'kysely';

export interface ClockTables {
  clockEntries: ClockEntry;
  entryChanges: Omit<EntryChange, 'before' | 'after'> & {
    id: Generated<number>;
    entryId: string;
    employeeId: string;
    before: JSONColumnType<EntryValues | null, string | null>;
    after: JSONColumnType<EntryValues | null, string | null>;
  };
}
