import type { AbsenceRequest, EntryChange } from '@timecard/domain';

/** What is kept about a request for HR alone. */
export interface AbsenceMarks {
  /** It arrived or changed when a period that it touches was already complete. */
  changedAfterCompletion: boolean;
  /** Who filled the end of an open absence. */
  endedBy: EntryChange['by'] | null;
}

export interface AbsenceRow extends Omit<AbsenceRequest, 'clockedInAt'>, AbsenceMarks {
  versionReadByHr: number | null;
}

export interface AbsenceTables {
  absences: AbsenceRow;
}
