import type { Migration } from '../columns';
import { createCompanies } from './001-companies';
import { createGateway } from './002-gateway';
import { createTime } from './003-time';

/** Applied in this order. A released migration is never changed. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-companies': createCompanies,
  '002-gateway': createGateway,
  '003-time': createTime,
};
