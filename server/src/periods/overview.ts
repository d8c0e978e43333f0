import {
  isReportDue,
  periodOf,
  timePeriodOf,
  totalMinutesOf,
  type DateRange,
  type Page,
  type PeriodStatus,
  type TimePeriod,
} from '@timecard/domain';
import { sql, type SqlBool } from 'kysely';

import { daysKey, shiftsOnDays } from '../clock/queries';
import type { Company } from '../companies/company';
import { EMPLOYEE_COLUMNS, NAME_COLUMNS, nameOf, type Employee, type EmployeeName } from '../companies/staff';
import { cursorOf, limitOf, pageOf, type PageQuery } from '../http/paging';
import type { Services } from '../services';
import { firstReportDayOf } from './lists';
import { periodRowOf } from './queries';
import { ownerOf } from './reports';
import type { PeriodRow } from './tables';

/** One person's report as HR's lists show it. */
export interface ReportLine
  extends TimePeriod, EmployeeName, Pick<PeriodRow, 'completedBy' | 'absenceChanged'> {
  /** HR is waiting for it. */
  due: boolean;
}

async function lineOf(
  { read, now }: Services,
  company: Company,
  employee: Employee & EmployeeName,
  period: DateRange,
): Promise<ReportLine> {
  const [row, shifts] = await Promise.all([
    periodRowOf(read, employee.id, period),
    read(shiftsOnDays, daysKey(employee.id, period)),
  ]);
  const report = timePeriodOf(period, row, totalMinutesOf(shifts), ownerOf({ employee, company }));
  const due = isReportDue(report, {
    today: company.calendar.dateOf(now()),
    accountCreatedOn: firstReportDayOf({ employee, company }),
    hasEntries: shifts.length > 0,
  });
  return {
    ...nameOf(employee),
    ...report,
    due,
    completedBy: row.completedBy,
    absenceChanged: row.absenceChanged,
  };
}

/** Everyone who was employed in a period or has a report for it, by employee number. */
export async function reportsIn(
  services: Services,
  company: Company,
  period: DateRange,
  query: PageQuery & { status?: PeriodStatus },
): Promise<Page<ReportLine>> {
  const [after = ''] = cursorOf(query, 1) ?? [];
  const limit = limitOf(query);
  const staff = await services.db
    .selectFrom('employees')
    .leftJoin('periods', (join) =>
      join.onRef('employeeId', '=', 'employees.id').on('start', '=', period.start),
    )
    .select([...EMPLOYEE_COLUMNS, ...NAME_COLUMNS])
    .where('companyId', '=', company.id)
    .where('employeeNumber', '>', after)
    .where(({ or, and, eb }) =>
      or([
        eb('status', 'is not', null),
        and([
          eb('employmentStart', '<=', period.end),
          or([eb('employmentEnd', 'is', null), eb('employmentEnd', '>=', period.start)]),
        ]),
      ]),
    )
    .$if(query.status !== undefined, (all) => all.where(sql`coalesce(status, 'open')`, '=', query.status))
    .orderBy('employeeNumber')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageOf(staff, limit, ({ employeeNumber }) => [employeeNumber]);
  return {
    items: await Promise.all(items.map((employee) => lineOf(services, company, employee, period))),
    nextCursor,
  };
}

/** The locked reports that employees have asked to have reopened, oldest request first. */
export async function reopenRequests(
  services: Services,
  company: Company,
  query: PageQuery,
): Promise<Page<ReportLine>> {
  const cursor = cursorOf(query, 3) ?? ['', '', ''];
  const limit = limitOf(query);
  const requests = await services.db
    .selectFrom('periods')
    .innerJoin('employees', 'employees.id', 'employeeId')
    .select([...EMPLOYEE_COLUMNS, ...NAME_COLUMNS, 'start', 'reopenRequestedAt'])
    .where('companyId', '=', company.id)
    .where('reopenRequestedAt', 'is not', null)
    .where(sql<SqlBool>`("reopenRequestedAt", "employeeId", start) > (${sql.join(cursor)})`)
    .orderBy('reopenRequestedAt')
    .orderBy('employeeId')
    .orderBy('start')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageOf(requests, limit, (row) => [row.reopenRequestedAt!, row.id, row.start]);
  const lines = items.map((row) =>
    lineOf(services, company, row, periodOf(row.start, company.settings.periodLength)),
  );
  return { items: await Promise.all(lines), nextCursor };
}
