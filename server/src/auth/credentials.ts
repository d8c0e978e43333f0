import { addMinutes, MINUTE_MS } from '@timecard/domain';

import { emailKeyOf } from '../companies/staff';
import type { Database } from '../db/database';
import type { Services } from '../services';
import { hashSecret } from './bearer';
import { identitiesWith, type Identity } from './identities';
import { passwordMatches } from './passwords';

const MAX_ATTEMPTS = 10;
const WINDOW_MINUTES = 15;

type Verdict =
  | { outcome: 'accepted'; identities: Identity[] }
  | { outcome: 'throttled'; minutes: number }
  | { outcome: 'wrong' | 'left' };

/** Counts the attempt before it is judged, so that parallel guesses on any node share one allowance. */
async function minutesToWait({ db, now }: Services, emailHash: string): Promise<number> {
  const present = now();
  await db
    .deleteFrom('signInAttempts')
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '<=', present)
    .execute();
  const { count, expiresAt } = await db
    .insertInto('signInAttempts')
    .values({ emailHash, count: 1, expiresAt: addMinutes(present, WINDOW_MINUTES) })
    .onConflict((conflict) =>
      conflict.column('emailHash').doUpdateSet((eb) => ({ count: eb('signInAttempts.count', '+', 1) })),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return count > MAX_ATTEMPTS ? Math.ceil((Date.parse(expiresAt) - Date.parse(present)) / MINUTE_MS) : 0;
}

export async function forgetAttempts(db: Database, workEmail: string): Promise<void> {
  await db.deleteFrom('signInAttempts').where('emailHash', '=', hashSecret(workEmail)).execute();
}

/** An unknown email is answered, throttled and timed just like a wrong password. */
export async function checkCredentials(
  services: Services,
  email: string,
  password: string,
): Promise<Verdict> {
  const workEmail = emailKeyOf(email);
  const emailHash = hashSecret(workEmail);
  const minutes = await minutesToWait(services, emailHash);
  if (minutes > 0) return { outcome: 'throttled', minutes };

  const candidates = await identitiesWith(services, 'workEmail', workEmail);
  const hashes = candidates.length > 0 ? candidates.map(({ passwordHash }) => passwordHash) : [null];
  const matches = await Promise.all(hashes.map((passwordHash) => passwordMatches(password, passwordHash)));
  const proven = candidates.filter((_, index) => matches[index]);
  if (proven.length === 0) return { outcome: 'wrong' };

  // Only this attempt is given back: one company's password must not buy guesses at another's.
  await services.db
    .updateTable('signInAttempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('emailHash', '=', emailHash)
    .execute();
  const identities = proven.filter(({ hasLeft }) => !hasLeft);
  return identities.length > 0 ? { outcome: 'accepted', identities } : { outcome: 'left' };
}
