import { hash } from 'node:crypto';

import type { Instant } from '@timecard/domain';

import type { Company } from '../companies/company';
import { EMPLOYEE_COLUMNS, hasLeft, type Account } from '../companies/staff';
import { lookup } from '../db/lookups';
import type { Services } from '../services';

/** Tokens and keys are long and random, so a fast hash keeps them safe at rest. */
export const hashSecret = (secret: string): string => hash('sha256', secret, 'base64url');

export interface SignedIn extends Account {
  /** When the password was last typed. */
  authTime: Instant;
}

const tokenOwner = lookup(['tokenHash'], (db, { tokenHash }) =>
  db
    .selectFrom('accessTokens')
    .innerJoin('employees', 'employees.id', 'accessTokens.employeeId')
    .innerJoin('companies', 'companies.id', 'employees.companyId')
    .select([...EMPLOYEE_COLUMNS, 'companies.version', 'accessTokens.authTime', 'accessTokens.expiresAt'])
    .where('tokenHash', '=', tokenHash),
);

export async function signedInWith(services: Services, token: string): Promise<SignedIn | undefined> {
  const [found] = await services.read(tokenOwner, { tokenHash: hashSecret(token) });
  const now = services.now();
  if (!found || found.expiresAt <= now) return undefined;
  const { version, authTime, expiresAt, ...employee } = found;
  const company = await services.companies.atVersion(services.db, employee.companyId, version);
  return hasLeft(employee.employmentEnd, company, now) ? undefined : { employee, company, authTime };
}

const keyOwner = lookup(['keyHash'], (db, { keyHash }) =>
  db
    .selectFrom('apiKeys')
    .innerJoin('companies', 'companies.id', 'apiKeys.companyId')
    .select(['companies.id', 'companies.version'])
    .where('keyHash', '=', keyHash)
    .where('revokedAt', 'is', null),
);

export async function companyWithKey(services: Services, key: string): Promise<Company | undefined> {
  const [found] = await services.read(keyOwner, { keyHash: hashSecret(key) });
  return found && services.companies.atVersion(services.db, found.id, found.version);
}
