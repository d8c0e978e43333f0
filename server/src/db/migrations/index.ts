import type { Migration } from '../columns';
import { createCompanies } from './001-companies';
import { createGateway } from './002-gateway';
import { createTime } from './003-time';
import { createSignIn } from './004-sign-in';
import { createExpenses } from './005-expenses';
import { createProfile } from './006-profile';

/** Applied in this order. A released migration is never changed. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-companies': createCompanies,
  '002-gateway': createGateway,
  '003-time': createTime,
  '004-sign-in': createSignIn,
  '005-expenses': createExpenses,
  '006-profile': createProfile,
};
