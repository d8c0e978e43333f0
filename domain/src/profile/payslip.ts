import type { CalendarDate } from '../calendar/dates';
import type { Money } from '../money/money';

export interface Payslip {
  id: string;
  employeeId: string;
  payDate: CalendarDate;
  periodLabel: string;
  netAmount: Money;
  currency: string;
  fileId: string;
}
