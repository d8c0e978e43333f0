import type { Payslip } from '@timecard/domain';

import type { EmployeeName } from '../companies/staff';
import { NAME_FIELDS } from '../employees/shapes';
import { DATE, ID, MONEY, oneOf, record, TEXT, type Fields } from '../http/shapes';
import type { Published } from './publish';

const FIELDS: Fields<Payslip> = {
  id: ID,
  employeeId: ID,
  payDate: DATE,
  periodLabel: TEXT,
  netAmount: MONEY,
  currency: TEXT,
  fileId: ID,
};

export const PAYSLIP = record<Payslip>('Payslip', FIELDS);
export const PAYSLIP_LINE = record<Payslip & EmployeeName>('PayslipLine', { ...FIELDS, ...NAME_FIELDS });
export const PUBLISHED = record<Published>('PublishedPayslip', {
  ...FIELDS,
  outcome: oneOf(['created', 'replaced', 'unchanged']),
});
