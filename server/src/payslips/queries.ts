import { calendarDate, text, type Page, type Payslip } from '@timecard/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { InferType } from 'yup';

import type { Company } from '../companies/company';
import { findEmployee, NAME_COLUMNS, type EmployeeName } from '../companies/staff';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { cursorOf, limitOf, pageOf, pageQuery, type PageQuery } from '../http/paging';

export const companyPayslipQuery = pageQuery.shape({ employee: text(254), payDate: calendarDate() });

async function latestFirst<Row extends Payslip>(
  list: SelectQueryBuilder<Tables, 'payslips', Row>,
  query: PageQuery,
): Promise<Page<Row>> {
  const limit = limitOf(query);
  const last = cursorOf(query, 2);
  const rest = last
    ? list.where((eb) => eb(eb.refTuple('payDate', 'payslips.id'), '<', eb.tuple(last[0]!, last[1]!)))
    : list;
  const rows = await rest
    .orderBy('payDate', 'desc')
    .orderBy('payslips.id', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, ({ payDate, id }) => [payDate, id]);
}

export const ownPayslipPage = (db: Database, employeeId: string, query: PageQuery): Promise<Page<Payslip>> =>
  latestFirst(db.selectFrom('payslips').selectAll().where('employeeId', '=', employeeId), query);

export async function companyPayslipPage(
  db: Database,
  company: Company,
  query: InferType<typeof companyPayslipQuery>,
): Promise<Page<Payslip & EmployeeName>> {
  const owner = query.employee === undefined ? undefined : await findEmployee(db, company, query.employee);
  const list = db
    .selectFrom('payslips')
    .innerJoin('employees', 'employees.id', 'payslips.employeeId')
    .selectAll('payslips')
    .select(NAME_COLUMNS)
    .where('companyId', '=', company.id)
    .$if(!!owner, (all) => all.where('employeeId', '=', owner!.id))
    .$if(!!query.payDate, (all) => all.where('payDate', '=', query.payDate!));
  return latestFirst<Payslip & EmployeeName>(list, query);
}
