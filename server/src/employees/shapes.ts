import type { Invitation, InviteResult } from '../auth/invitations';
import type { EmployeeName } from '../companies/staff';
import {
  DATE,
  ID,
  INSTANT,
  INTEGER,
  listOf,
  noted,
  objectOf,
  oneOf,
  optional,
  orNull,
  record,
  REFUSAL_FIELDS,
  TEXT,
  type Fields,
} from '../http/shapes';
import type { ImportResult } from './import';
import type { ListedEmployee } from './staff';
import type { RowFault } from './staff-record';

export const NAME_FIELDS: Fields<EmployeeName> = {
  employeeNumber: TEXT,
  firstName: TEXT,
  lastName: TEXT,
  workEmail: TEXT,
};

export const LISTED_EMPLOYEE = record<ListedEmployee>('ListedEmployee', {
  id: ID,
  ...NAME_FIELDS,
  employmentStart: DATE,
  employmentEnd: orNull(DATE),
  externalId: TEXT,
  birthDate: orNull(DATE),
  title: TEXT,
  department: TEXT,
  managerName: TEXT,
  workPhone: TEXT,
  mobilePhone: TEXT,
  privateEmail: TEXT,
  street: TEXT,
  postalCode: TEXT,
  city: TEXT,
  country: TEXT,
  account: oneOf(['not_invited', 'invited', 'active', 'left']),
});

export const IMPORT_RESULT = record<ImportResult>('ImportResult', {
  created: INTEGER,
  updated: INTEGER,
  unchanged: INTEGER,
  changedFields: {
    type: 'object',
    additionalProperties: INTEGER,
    description: 'For each field, how many stored employees it changed for.',
  },
  keptOwnEdits: noted(INTEGER, 'Values that were left as the employees entered them.'),
});

export const IMPORT_REFUSAL = record('ImportRefusal', {
  ...REFUSAL_FIELDS,
  faults: optional(
    listOf(
      objectOf<RowFault>({
        row: noted(INTEGER, 'The first item is 1.'),
        field: optional(TEXT),
        message: TEXT,
      }),
    ),
  ),
});

export const INVITATION = record<Invitation>('Invitation', {
  workEmail: TEXT,
  link: TEXT,
  expiresAt: INSTANT,
});

export const INVITE_RESULT = objectOf<InviteResult>({
  items: listOf(INVITATION),
  skipped: listOf(
    objectOf<InviteResult['skipped'][number]>({ workEmail: TEXT, reason: oneOf(['has_password', 'left']) }),
  ),
});
