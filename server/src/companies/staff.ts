import {
  Refusal,
  schedulesInForce,
  text,
  type CalendarDate,
  type Instant,
  type WorkPlan,
} from '@timecard/domain';
import { object } from 'yup';

import type { Database } from '../db/database';
import type { Company } from './company';
import type { EmployeeRow } from './tables';

/** The columns that the rules need of an employee, read with every request. */
export const EMPLOYEE_COLUMNS = [
  'employees.id',
  'employees.companyId',
  'employees.employmentStart',
  'employees.employmentEnd',
  'employees.schedules',
  'employees.createdAt',
] as const;

export type Employee = Pick<
  EmployeeRow,
  'id' | 'companyId' | 'employmentStart' | 'employmentEnd' | 'schedules' | 'createdAt'
>;

/** Whose records these are. */
export interface Account {
  employee: Employee;
  company: Company;
}

/** How HR's lists and exports name a person. */
export const NAME_COLUMNS = [
  'employees.employeeNumber',
  'employees.firstName',
  'employees.lastName',
  'employees.workEmail',
] as const;

export type EmployeeName = Pick<EmployeeRow, 'employeeNumber' | 'firstName' | 'lastName' | 'workEmail'>;

export const nameOf = ({ employeeNumber, firstName, lastName, workEmail }: EmployeeName): EmployeeName => ({
  employeeNumber,
  firstName,
  lastName,
  workEmail,
});

export const workPlanOf = ({ employee, company }: Account): WorkPlan => ({
  employmentStart: employee.employmentStart,
  employmentEnd: employee.employmentEnd,
  schedules: schedulesInForce(company.schedules, employee.schedules),
  holidays: company.holidays,
});

export const hasLeft = (employmentEnd: CalendarDate | null, company: Company, now: Instant): boolean =>
  employmentEnd !== null && employmentEnd < company.calendar.dateOf(now);

/** The path of HR's routes about one person. */
export const employeeParams = object({
  employee: text(254)
    .required()
    .meta({ jsonSchema: { description: 'A work email, an employee number or an id.' } }),
});

export const emailKeyOf = (typed: string): string => typed.trim().toLowerCase().normalize('NFC');

/** Finds someone by work email in any case, employee number or id. */
export async function findEmployee(db: Database, company: Company, typed: string): Promise<EmployeeRow> {
  const name = typed.trim();
  const ways = [
    ['workEmail', emailKeyOf(name)],
    ['employeeNumber', name],
    ['id', name],
  ] as const;
  for (const [column, value] of ways) {
    const employee = await db
      .selectFrom('employees')
      .selectAll()
      .where('companyId', '=', company.id)
      .where(column, '=', value)
      .executeTakeFirst();
    if (employee) return employee;
  }
  throw new Refusal(
    'not_found',
    { en: `There is no employee "${name}".`, sv: `Det finns ingen medarbetare "${name}".` },
    {},
    404,
  );
}

export const fullNameOf = ({ firstName, lastName }: EmployeeName): string => `${firstName} ${lastName}`;
