import type { AbsenceRequest, EntryChange } from '@timecard/domain';

/** What is kept about a request for HR alone. */
interface AbsenceMarks {
  /** It arrived or changed when a period that it touches was already complete. */
  changedAfterCompletion: boolean;
  /** Who filled the end of an open absence. */
  endedBy: EntryChange['by'] | null;
}

/** A request as HR sees it. */
export type MarkedAbsence = AbsenceRequest & AbsenceMarks;

export interface AbsenceTables {
  absences: Omit<MarkedAbsence, 'clockedInAt'>;
  /** The version of each pending request that HR last read. */
  absenceReadings: { absenceId: string; version: number };
}
