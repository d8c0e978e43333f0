import type { CalendarDate, CompanySettings, Holiday, Instant, Schedule } from '@timecard/domain';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

type Plain =
  'timeZone' | 'country' | 'locationOnClock' | 'periodLength' | 'currencyDefault' | 'reportDueDays';

interface CompanyTable extends Pick<CompanySettings, Plain> {
  id: string;
  /** Grows with every change, so that each process knows when its copy is old. */
  version: number;
  name: string;
  absenceReasons: JSONColumnType<CompanySettings['absenceReasons']>;
  retiredAbsenceReasons: JSONColumnType<CompanySettings['absenceReasons']>;
  expenseCategories: JSONColumnType<string[]>;
  schedules: JSONColumnType<Schedule[]>;
  holidays: JSONColumnType<Holiday[]>;
  createdAt: Instant;
}

interface EmployeeTable {
  id: string;
  companyId: string;
  externalId: Generated<string>;
  employeeNumber: string;
  firstName: string;
  lastName: string;
  /** In lower case, and unique in the company. It is the name to sign in with. */
  workEmail: string;
  personalIdNumber: Generated<string>;
  birthDate: CalendarDate | null;
  title: Generated<string>;
  department: Generated<string>;
  managerName: Generated<string>;
  employmentStart: CalendarDate;
  employmentEnd: CalendarDate | null;
  workPhone: Generated<string>;
  mobilePhone: Generated<string>;
  privateEmail: Generated<string>;
  street: Generated<string>;
  postalCode: Generated<string>;
  city: Generated<string>;
  country: Generated<string>;
  /** The columns that the employee has changed, which imports then leave alone. */
  editedFields: JSONColumnType<string[], string | undefined>;
  /** The employee's own, which replace the company's. */
  schedules: JSONColumnType<Schedule[], string | undefined>;
  createdAt: Instant;
}

export interface CompanyTables {
  companies: CompanyTable;
  employees: EmployeeTable;
}

export type CompanyRow = Selectable<CompanyTable>;
export type EmployeeRow = Selectable<EmployeeTable>;
