import type { DeletionRequest, Payslip, Profile } from '@timecard/domain';
import type { Generated, JSONColumnType } from 'kysely';

export interface ProfileTables {
  /** The sections that only the employee fills in. The others are columns of `employees`. */
  profiles: {
    employeeId: string;
    salary: JSONColumnType<Profile['salary']>;
    union: JSONColumnType<Profile['union']>;
    children: JSONColumnType<Profile['children']>;
    nextOfKin: JSONColumnType<Profile['nextOfKin']>;
  };
  payslips: Payslip;
  /** `number` orders one person's requests. */
  deletionRequests: DeletionRequest & { number: Generated<number> };
}
