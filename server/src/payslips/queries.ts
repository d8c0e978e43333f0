import { calendarDate, text, type Page, type Payslip } from '@timecard/domain';
import type { InferType } from 'yup';

import type { Company } from '../companies/company';
import { findEmployee, NAME_COLUMNS, type EmployeeName } from '../companies/staff';
import type { Database } from '../db/database';
import { pageQuery, sortedPage, type PageQuery } from '../http/paging';

export const companyPayslipQuery = pageQuery.shape({ employee: text(254), payDate: calendarDate() });

const ORDER = ['payDate', 'payslips.id'];

export const ownPayslipPage = (db: Database, employeeId: string, query: PageQuery): Promise<Page<Payslip>> =>
  sortedPage(
    db.selectFrom('payslips').selectAll().where('employeeId', '=', employeeId),
    query,
    ORDER,
    'desc',
  );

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
  return sortedPage(list, query, ORDER, 'desc');
}
