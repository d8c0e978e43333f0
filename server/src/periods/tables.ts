import type { CalendarDate, EntryChange, PeriodState } from '@timecard/domain';

export interface PeriodRow extends PeriodState {
  employeeId: string;
  start: CalendarDate;
  completedBy: EntryChange['by'] | null;
}

export interface PeriodTables {
  periods: PeriodRow;
}
