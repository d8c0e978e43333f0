import type { Database } from '../db/database';

// The grant goes before its access tokens. A refresh stores its token and then looks for the grant,
// so a token that is being issued meanwhile is caught by one of the two.
async function endWhere(db: Database, column: 'grantId' | 'employeeId', value: string): Promise<number> {
  const removed = await db.deleteFrom('oidcRecords').where(column, '=', value).returning('model').execute();
  await db.deleteFrom('accessTokens').where(column, '=', value).execute();
  return removed.filter(({ model }) => model === 'Grant').length;
}

/** Ends one sign-in with all its tokens. */
export const endSession = (db: Database, grantId: string): Promise<number> =>
  endWhere(db, 'grantId', grantId);

/** Signs someone out everywhere, and says how many sign-ins that was. Call it outside any transaction. */
export const endSessionsOf = (db: Database, employeeId: string): Promise<number> =>
  endWhere(db, 'employeeId', employeeId);
