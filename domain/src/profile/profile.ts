import type { CalendarDate } from '../calendar/dates';
import type { Instant } from '../calendar/instants';

/** The names are the employee's to edit, and the rest is HR's. */
export interface EmployeeDetails {
  id: string;
  companyId: string;
  externalId: string;
  firstName: string;
  lastName: string;
  personalIdNumber: string;
  birthDate: CalendarDate | null;
  employeeNumber: string;
  title: string;
  department: string;
  managerName: string;
  employmentStart: CalendarDate;
}

export interface ContactInfo {
  employeeId: string;
  workPhone: string;
  mobilePhone: string;
  privateEmail: string;
  workEmail: string;
}

export interface Address {
  employeeId: string;
  street: string;
  postalCode: string;
  city: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
}

export interface SalaryPayment {
  employeeId: string;
  bankName: string;
  clearingNumber: string;
  accountNumber: string;
  updatedAt: Instant | null;
}

export interface TradeUnion {
  employeeId: string;
  unionName: string;
  memberSince: CalendarDate | null;
}

export interface Child {
  id: string;
  employeeId: string;
  name: string;
  birthDate: CalendarDate;
}

export interface NextOfKin {
  id: string;
  employeeId: string;
  name: string;
  relation: string;
  phone: string;
}

/** What `GET /me` answers, with masks, and what HR reads without them. Text that was never given is empty. */
export interface Profile {
  employee: EmployeeDetails;
  contact: ContactInfo;
  address: Address;
  salary: SalaryPayment;
  union: TradeUnion;
  children: Child[];
  nextOfKin: NextOfKin[];
}
