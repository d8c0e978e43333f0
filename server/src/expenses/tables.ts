import type { Expense, Trip } from '@timecard/domain';

export interface ExpenseTables {
  expenses: Expense;
  trips: Trip;
}
