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
import { sql } from 'kysely';

import { daysKey, selectEntriesOnDays, shiftsOnDays } from '../clock/queries';
import type { Company } from '../companies/company';
import { EMPLOYEE_COLUMNS, NAME_COLUMNS, nameOf, type Employee, type EmployeeName } from '../companies/staff';
import { sortedPage, type PageQuery } from '../http/paging';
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

/** Everyone who was employed in a period, or has a report or time in it, by employee number. */
export async function reportsIn(
  services: Services,
  company: Company,
  period: DateRange,
  query: PageQuery & { status?: PeriodStatus },
): Promise<Page<ReportLine>> {
  const { start, end, after, before } = daysKey('', period);
  const days = { start: sql.val(start), end: sql.val(end), after: sql.val(after), before: sql.val(before) };
  const firstEntry = selectEntriesOnDays(services.db, {
    ...days,
    employeeId: sql.ref<string>('employees.id'),
  })
    .select('inAt')
    .limit(sql.lit(1));
  const staff = services.db
    .selectFrom('employees')
    .leftJoin('periods', (join) =>
      join.onRef('employeeId', '=', 'employees.id').on('start', '=', period.start),
    )
    .select([...EMPLOYEE_COLUMNS, ...NAME_COLUMNS])
    .where('companyId', '=', company.id)
    .where(({ or, and, eb }) =>
      or([
        eb('status', 'is not', null),
        and([
          eb('employmentStart', '<=', period.end),
          or([eb('employmentEnd', 'is', null), eb('employmentEnd', '>=', period.start)]),
        ]),
        eb(firstEntry, 'is not', null),
      ]),
    )
    .$if(query.status !== undefined, (all) => all.where(sql`coalesce(status, 'open')`, '=', query.status));
  const { items, nextCursor } = await sortedPage(staff, query, ['employeeNumber']);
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
  const requests = services.db
    .selectFrom('periods')
    .innerJoin('employees', 'employees.id', 'employeeId')
    .select([...EMPLOYEE_COLUMNS, ...NAME_COLUMNS, 'start', 'reopenRequestedAt'])
    .where('companyId', '=', company.id)
    .where('reopenRequestedAt', 'is not', null);
  const { items, nextCursor } = await sortedPage(requests, query, [
    'reopenRequestedAt',
    'employees.id',
    'start',
  ]);
  const lines = items.map((row) =>
    lineOf(services, company, row, periodOf(row.start, company.settings.periodLength)),
  );
  return { items: await Promise.all(lines), nextCursor };
}
