import { CLAIM_STATUSES, type Claim, type Expense, type Trip } from '@timecard/domain';

import type { EmployeeName } from '../companies/staff';
import { NAME_FIELDS } from '../employees/shapes';
import {
  DATE,
  ID,
  INSTANT,
  INTEGER,
  MONEY,
  noted,
  oneOf,
  orNull,
  record,
  TEXT,
  type Fields,
} from '../http/shapes';

const CLAIM_FIELDS: Fields<Claim> = {
  id: ID,
  employeeId: ID,
  status: oneOf(CLAIM_STATUSES),
  returnNote: TEXT,
  submittedAt: orNull(INSTANT),
  decidedAt: orNull(INSTANT),
};

const EXPENSE_FIELDS: Fields<Expense> = {
  ...CLAIM_FIELDS,
  date: DATE,
  merchant: TEXT,
  amount: noted(MONEY, 'With VAT.'),
  currency: TEXT,
  vatAmount: MONEY,
  category: TEXT,
  description: TEXT,
  receiptImageId: noted(orNull(ID), 'The fileId of the receipt.'),
};

const TRIP_FIELDS: Fields<Trip> = {
  ...CLAIM_FIELDS,
  departAt: INSTANT,
  returnAt: INSTANT,
  destination: TEXT,
  country: TEXT,
  purpose: TEXT,
  travelMinutes: INTEGER,
};

export const EXPENSE = record<Expense>('Expense', EXPENSE_FIELDS);
export const TRIP = record<Trip>('Trip', TRIP_FIELDS);
export const EXPENSE_LINE = record<Expense & EmployeeName>('ExpenseLine', {
  ...EXPENSE_FIELDS,
  ...NAME_FIELDS,
});
export const TRIP_LINE = record<Trip & EmployeeName>('TripLine', { ...TRIP_FIELDS, ...NAME_FIELDS });
