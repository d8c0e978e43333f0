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

const EMPLOYEE_DAYS_AT_A_TIME = 750;
const MAX_EMPLOYEES_AT_A_TIME = 100;

/** Everyone's rows by employee number, for so few people at a time that memory stays level. */
export async function* rowsByEmployee(
  db: Database,
  company: Company,
  range: DateRange,
  rowsOf: (employee: ExportedEmployee) => Promise<Cell[][]>,
): AsyncGenerator<Cell[][]> {
  const days = daysBetween(range.start, range.end) + 1;
  const count = Math.min(MAX_EMPLOYEES_AT_A_TIME, Math.ceil(EMPLOYEE_DAYS_AT_A_TIME / days));
  let previous: Promise<Cell[][][]> = Promise.resolve([]);
  for (let after: string | undefined = ''; after !== undefined;) {
    const staff: ExportedEmployee[] = await db
      .selectFrom('employees')
      .select([...EMPLOYEE_COLUMNS, ...NAME_COLUMNS, 'externalId'])
      .where('companyId', '=', company.id)
      .where('employeeNumber', '>', after)
      .orderBy('employeeNumber')
      .limit(count)
      .execute();
    after = staff[count - 1]?.employeeNumber;
    // The database works on this part while the one before is written. A fault is thrown in its turn.
    const part = Promise.all(staff.map(rowsOf));
    part.catch(() => {});
    // SQLite never waits, so other requests must be given their turn.
    await nextTurn();
    const rows = (await previous).flat();
    if (rows.length > 0) yield rows;
    previous = part;
  }
  yield (await previous).flat();
}
