import { addMinutes, DAY_MINUTES } from '@timecard/domain';

import type { Services } from '../services';

/** A phone may resend an action after a long leave, and must then get its first answer. */
const IDEMPOTENCY_KEY_DAYS = 400;

const EXPIRING_TABLES = ['accessTokens', 'oidcRecords', 'invitations', 'signInAttempts'] as const;

/** Removes what can no longer be used. Any number of nodes may do this at once. */
export async function removeExpired({ db, now }: Services): Promise<void> {
  for (const table of EXPIRING_TABLES) await db.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', addMinutes(now(), -IDEMPOTENCY_KEY_DAYS * DAY_MINUTES))
    .execute();
}
