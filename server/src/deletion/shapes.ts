import { DELETION_STATUSES, type DeletionRequest } from '@timecard/domain';

import type { EmployeeName } from '../companies/staff';
import { NAME_FIELDS } from '../employees/shapes';
import { ID, INSTANT, oneOf, orNull, record, TEXT, type Fields } from '../http/shapes';

const FIELDS: Fields<DeletionRequest> = {
  id: ID,
  employeeId: ID,
  status: oneOf(DELETION_STATUSES),
  requestedAt: INSTANT,
  decidedAt: orNull(INSTANT),
  decisionNote: TEXT,
};

export const DELETION = record<DeletionRequest>('DeletionRequest', FIELDS);
export const DELETION_LINE = record<DeletionRequest & EmployeeName>('DeletionLine', {
  ...FIELDS,
  ...NAME_FIELDS,
});
