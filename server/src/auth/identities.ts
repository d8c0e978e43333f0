import { hasLeft } from '../companies/staff';
import type { Services } from '../services';

/** Someone's account with one company. One email can have several. */
export interface Identity {
  id: string;
  firstName: string;
  workEmail: string;
  companyName: string;
  passwordHash: string | null;
  hasLeft: boolean;
}

export async function identitiesWith(
  { db, now, companies }: Services,
  column: 'id' | 'workEmail',
  value: string,
): Promise<Identity[]> {
  const rows = await db
    .selectFrom('employees')
    .innerJoin('companies', 'companies.id', 'employees.companyId')
    .leftJoin('passwords', 'passwords.employeeId', 'employees.id')
    .select(['employees.id', 'firstName', 'workEmail', 'employmentEnd', 'passwordHash'])
    .select(['companyId', 'version', 'companies.name as companyName'])
    .where(`employees.${column}`, '=', value)
    .orderBy('companies.name')
    .execute();
  return Promise.all(
    rows.map(async ({ companyId, version, employmentEnd, ...identity }) => ({
      ...identity,
      hasLeft: hasLeft(employmentEnd, await companies.atVersion(db, companyId, version), now()),
    })),
  );
}

export const activeIdentity = async (services: Services, id: string): Promise<Identity | undefined> =>
  (await identitiesWith(services, 'id', id)).find((identity) => !identity.hasLeft);
