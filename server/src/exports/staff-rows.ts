import { setImmediate as nextTurn } from 'node:timers/promises';

import { daysBetween, type DateRange } from '@timecard/domain';

import type { Company } from '../companies/company';
import { EMPLOYEE_COLUMNS, NAME_COLUMNS, type Employee, type EmployeeName } from '../companies/staff';
import type { EmployeeRow } from '../companies/tables';
import type { Database } from '../db/database';
import type { Cell } from './csv';

export type ExportedEmployee = Employee & EmployeeName & Pick<EmployeeRow, 'externalId'>;

export const STAFF_COLUMNS = ['employeeNumber', 'externalId', 'firstName', 'lastName'] as const;

export const staffCells = (employee: ExportedEmployee): Cell[] => STAFF_COLUMNS.map((name) => employee[name]);

const EMPLOYEE_DAYS_AT_A_TIME = 1500;

/** Everyone's rows by employee number, for so few people at a time that memory stays level. */
export async function* rowsByEmployee(
  db: Database,
  company: Company,
  range: DateRange,
  rowsOf: (employee: ExportedEmployee) => Promise<Cell[][]>,
): AsyncGenerator<Cell[][]> {
  const count = Math.min(100, Math.ceil(EMPLOYEE_DAYS_AT_A_TIME / (daysBetween(range.start, range.end) + 1)));
  for (let after: string | undefined = ''; after !== undefined;) {
    const staff: ExportedEmployee[] = await db
      .selectFrom('employees')
      .select([...EMPLOYEE_COLUMNS, ...NAME_COLUMNS, 'externalId'])
      .where('companyId', '=', company.id)
      .where('employeeNumber', '>', after)
      .orderBy('employeeNumber')
      .limit(count)
      .execute();
    yield (await Promise.all(staff.map(rowsOf))).flat();
    after = staff[count - 1]?.employeeNumber;
    // SQLite never waits, so other requests must be given their turn.
    await nextTurn();
  }
}
