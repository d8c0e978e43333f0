import { addMinutes, DAY_MINUTES, Refusal, type Instant } from '@timecard/domain';

import type { Company } from '../companies/company';
import { findEmployee, hasLeft } from '../companies/staff';
import type { EmployeeRow } from '../companies/tables';
import { rowSet, storeRows } from '../db/bulk';
import type { Database } from '../db/database';
import type { Services } from '../services';
import { hashSecret } from './bearer';
import { forgetAttempts } from './credentials';
import { activeIdentity, type Identity } from './identities';
import { hashPassword } from './passwords';
import { newSecret } from './secrets';
import { endSessionsOf } from './sessions';

export const INVITATION_DAYS = 14;
export const INVITATION_PATH = '/auth/invitation';

export interface Invitation {
  workEmail: string;
  link: string;
  expiresAt: Instant;
}

export interface InviteResult {
  items: Invitation[];
  skipped: { workEmail: string; reason: 'has_password' | 'left' }[];
}

/** Links for those named, or for all staff, who still need a password. Earlier links keep working. */
export async function invite(
  { db, now }: Services,
  company: Company,
  publicUrl: string,
  named?: string[],
): Promise<InviteResult> {
  const ids: string[] = [];
  for (const name of named ?? []) ids.push((await findEmployee(db, company, name)).id);
  const staff = await db
    .selectFrom('employees')
    .leftJoin('passwords', 'passwords.employeeId', 'employees.id')
    .select(['id', 'workEmail', 'employmentEnd', 'passwords.employeeId as withPassword'])
    .where('companyId', '=', company.id)
    .$if(named !== undefined, (query) => query.where('id', 'in', ids))
    .orderBy('workEmail')
    .execute();

  const expiresAt = addMinutes(now(), INVITATION_DAYS * DAY_MINUTES);
  const result: InviteResult = { items: [], skipped: [] };
  const rows = [];
  for (const { id, workEmail, employmentEnd, withPassword } of staff) {
    if (hasLeft(employmentEnd, company, now())) result.skipped.push({ workEmail, reason: 'left' });
    else if (withPassword) result.skipped.push({ workEmail, reason: 'has_password' });
    else {
      const token = newSecret();
      rows.push({ tokenHash: hashSecret(token), employeeId: id, expiresAt });
      result.items.push({ workEmail, link: `${publicUrl}${INVITATION_PATH}/${token}`, expiresAt });
    }
  }
  await storeRows(db, [rowSet('invitations', rows)]);
  return result;
}

/** The old password, older links and every session stop working at once. */
export async function resetPassword(
  services: Services,
  company: Company,
  publicUrl: string,
  employee: EmployeeRow,
): Promise<Invitation> {
  if (hasLeft(employee.employmentEnd, company, services.now())) {
    throw new Refusal('employment_ended', {
      en: `The employment ended on ${employee.employmentEnd}, so there is no account to reset.`,
      sv: `Anställningen upphörde ${employee.employmentEnd}, så det finns inget konto att återställa.`,
    });
  }
  for (const table of ['invitations', 'passwords'] as const) {
    await services.db.deleteFrom(table).where('employeeId', '=', employee.id).execute();
  }
  await endSessionsOf(services.db, employee.id);
  return (await invite(services, company, publicUrl, [employee.workEmail])).items[0]!;
}

export async function inviteeWith(services: Services, token: string): Promise<Identity | undefined> {
  const invitation = await services.db
    .selectFrom('invitations')
    .select('employeeId')
    .where('tokenHash', '=', hashSecret(token))
    .where('expiresAt', '>', services.now())
    .executeTakeFirst();
  const identity = invitation && (await activeIdentity(services, invitation.employeeId));
  return identity?.passwordHash === null ? identity : undefined;
}

/** Gives a password to someone who has none. False if another link was used first. */
export async function setFirstPassword(
  db: Database,
  { id, workEmail }: Pick<Identity, 'id' | 'workEmail'>,
  password: string,
): Promise<boolean> {
  const stored = await db
    .insertInto('passwords')
    .values({ employeeId: id, passwordHash: await hashPassword(password) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('employeeId')
    .executeTakeFirst();
  await db.deleteFrom('invitations').where('employeeId', '=', id).execute();
  await forgetAttempts(db, workEmail);
  return stored !== undefined;
}
