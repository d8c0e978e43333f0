import type { CalendarDate, EntryChange, PeriodState } from '@timecard/domain';

export interface PeriodRow extends PeriodState {
  employeeId: string;
  start: CalendarDate;
  completedBy: EntryChange['by'] | null;
  /** An absence in it has arrived or changed since it was completed. */
  absenceChanged: boolean;
}

export interface PeriodTables {
  periods: PeriodRow;
}
