import type {
  Address,
  Child,
  ContactInfo,
  EmployeeDetails,
  NextOfKin,
  Profile,
  ProfileSection,
  SalaryPayment,
  TradeUnion,
} from '@timecard/domain';

import { NAME_FIELDS } from '../employees/shapes';
import {
  DATE,
  ID,
  INSTANT,
  INTEGER,
  listOf,
  noted,
  orNull,
  pageWith,
  record,
  TEXT,
  type Shape,
} from '../http/shapes';
import type { ProfileChange } from './changes';

const EMPLOYEE = record<EmployeeDetails>('Employee', {
  id: ID,
  companyId: ID,
  externalId: TEXT,
  firstName: TEXT,
  lastName: TEXT,
  personalIdNumber: noted(TEXT, "Masked, except on HR's routes."),
  birthDate: orNull(DATE),
  employeeNumber: TEXT,
  title: TEXT,
  department: TEXT,
  managerName: TEXT,
  employmentStart: DATE,
});

const CHILD = record<Child>('Child', { id: ID, employeeId: ID, name: TEXT, birthDate: DATE });
const KIN = record<NextOfKin>('NextOfKin', {
  id: ID,
  employeeId: ID,
  name: TEXT,
  relation: TEXT,
  phone: TEXT,
});

const PLAIN_SECTIONS = {
  contact: record<ContactInfo>('ContactInfo', {
    employeeId: ID,
    workPhone: TEXT,
    mobilePhone: TEXT,
    privateEmail: TEXT,
    workEmail: TEXT,
  }),
  address: record<Address>('Address', {
    employeeId: ID,
    street: TEXT,
    postalCode: TEXT,
    city: TEXT,
    country: TEXT,
  }),
  salary: record<SalaryPayment>('SalaryPayment', {
    employeeId: ID,
    bankName: TEXT,
    clearingNumber: TEXT,
    accountNumber: noted(TEXT, "Masked, except on HR's routes."),
    updatedAt: orNull(INSTANT),
  }),
  union: record<TradeUnion>('TradeUnion', { employeeId: ID, unionName: TEXT, memberSince: orNull(DATE) }),
};

export const PROFILE = record<Profile>('Profile', {
  employee: EMPLOYEE,
  ...PLAIN_SECTIONS,
  children: listOf(CHILD),
  nextOfKin: listOf(KIN),
});

export const SECTIONS: Record<ProfileSection, object> = {
  personal: record('PersonalDetails', { employeeId: ID, firstName: TEXT, lastName: TEXT }),
  ...PLAIN_SECTIONS,
  children: pageWith(CHILD),
  nextOfKin: pageWith(KIN),
};

export const ANY_SECTION: Shape<object> = { anyOf: Object.values(SECTIONS) };

export const PROFILE_CHANGE_LINE = record<ProfileChange>('ProfileChange', {
  id: INTEGER,
  employeeId: ID,
  ...NAME_FIELDS,
  section: TEXT,
  values: noted(ANY_SECTION, 'The whole section as it was saved.'),
  at: INSTANT,
});
