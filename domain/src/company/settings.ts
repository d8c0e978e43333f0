import type { AbsenceReason } from '../absence/absence';
import type { OffsetChange } from '../calendar/calendar';
import type { CalendarDate } from '../calendar/dates';
import type { PeriodLength } from '../periods/period';
import type { WorkPlan } from '../periods/schedule';

export const LOCATION_MODES = ['off', 'optional'] as const;

export interface CompanySettings {
  companyId: string;
  companyName: string;
  /** IANA name. */
  timeZone: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  locationOnClock: (typeof LOCATION_MODES)[number];
  periodLength: PeriodLength;
  currencyDefault: string;
  /** A report is to be completed within this many days of its period's end. */
  reportDueDays: number;
  absenceReasons: AbsenceReason[];
  /** No longer offered, but still named by older requests. */
  retiredAbsenceReasons: AbsenceReason[];
  expenseCategories: string[];
}

export interface Employment {
  employmentStart: CalendarDate;
  employmentEnd: CalendarDate | null;
}

/** What `GET /settings` answers: all that one employee's app needs to run the rules offline. */
export interface Settings extends CompanySettings, WorkPlan {
  offsetChanges: OffsetChange[];
}
