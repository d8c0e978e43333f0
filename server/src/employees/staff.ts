import { invalidInput, type CalendarDate, type Page } from '@timecard/domain';

import type { Company } from '../companies/company';
import { hasLeft } from '../companies/staff';
import type { EmployeeRow } from '../companies/tables';
import { sortedPage, type PageQuery } from '../http/paging';
import type { Services } from '../services';
import { ENDS_BEFORE_START, STAFF_FIELDS } from './staff-record';

const LISTED_FIELDS = STAFF_FIELDS.filter((field) => field !== 'personalIdNumber');

export interface ListedEmployee extends Pick<EmployeeRow, 'id' | (typeof LISTED_FIELDS)[number]> {
  account: 'not_invited' | 'invited' | 'active' | 'left';
}

export async function listStaff(
  { db, now }: Services,
  company: Company,
  query: PageQuery,
): Promise<Page<ListedEmployee>> {
  const list = db
    .selectFrom('employees')
    .leftJoin('passwords', 'passwords.employeeId', 'employees.id')
    .select(['id', ...LISTED_FIELDS, 'passwords.employeeId as withPassword'])
    .select((eb) =>
      eb
        .selectFrom('invitations')
        .select((invitations) => invitations.fn.max('expiresAt').as('last'))
        .whereRef('invitations.employeeId', '=', 'employees.id')
        .as('invitedUntil'),
    )
    .where('companyId', '=', company.id);
  const { items, nextCursor } = await sortedPage(list, query, ['employeeNumber']);

  const present = now();
  const staff = items.map(({ withPassword, invitedUntil, ...employee }): ListedEmployee => {
    if (hasLeft(employee.employmentEnd, company, present)) return { ...employee, account: 'left' };
    if (withPassword) return { ...employee, account: 'active' };
    return { ...employee, account: invitedUntil && invitedUntil > present ? 'invited' : 'not_invited' };
  });
  return { items: staff, nextCursor };
}

/** Sets the last day on which someone can sign in, or with null takes it back. Their records stay. */
export async function setEmploymentEnd(
  { db }: Services,
  employee: EmployeeRow,
  employmentEnd: CalendarDate | null,
): Promise<void> {
  if (employmentEnd && employmentEnd < employee.employmentStart)
    throw invalidInput(ENDS_BEFORE_START, 'employmentEnd');
  await db.updateTable('employees').set({ employmentEnd }).where('id', '=', employee.id).execute();
}
