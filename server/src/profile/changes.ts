import { calendarDate, type Instant, type Page } from '@timecard/domain';
import type { InferType } from 'yup';

import type { Company } from '../companies/company';
import { NAME_COLUMNS, type EmployeeName } from '../companies/staff';
import type { Database } from '../db/database';
import { limitOf, pageOf, pageQuery, serialCursorOf } from '../http/paging';
import { PROFILE_CHANGE } from './store';

export const profileChangeQuery = pageQuery.shape({ since: calendarDate() });

export interface ProfileChange extends EmployeeName {
  id: number;
  employeeId: string;
  section: string;
  /** The whole section as it was saved. */
  values: object;
  at: Instant;
}

export async function profileChangePage(
  db: Database,
  company: Company,
  query: InferType<typeof profileChangeQuery>,
): Promise<Page<ProfileChange>> {
  const limit = limitOf(query);
  const before = serialCursorOf(query);
  const rows = await db
    .selectFrom('changes')
    .innerJoin('employees', 'employees.id', 'changes.employeeId')
    .select(['changes.id', 'employeeId', ...NAME_COLUMNS, 'action as section', 'record as values', 'at'])
    .where('changes.companyId', '=', company.id)
    .where('type', '=', PROFILE_CHANGE)
    .$if(before !== undefined, (list) => list.where('changes.id', '<', before!))
    .$if(!!query.since, (list) => list.where('at', '>=', company.calendar.startOfDay(query.since!)))
    .orderBy('changes.id', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, ({ id }) => [`${id}`]);
}
