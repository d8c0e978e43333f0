import type { Page } from '@timecard/domain';
import { sql, type Selectable } from 'kysely';

import type { Database } from '../db/database';
import { badCursor, limitOf, type PageQuery } from '../http/paging';
import type { ChangeTables } from './tables';

export interface Change extends Omit<Selectable<ChangeTables['changes']>, 'id' | 'companyId'> {
  employeeNumber: string | null;
}

/** Its cursor is never null: it is where to go on from, now or later. */
export interface FeedPage extends Page<Change> {
  nextCursor: string;
  hasMore: boolean;
}

/**
 * Gives committed changes their places, and returns the last place given. Writers insert without
 * one, so they never wait for each other, and a slow commit lands after every cursor handed out.
 */
function numberChanges(db: Database, companyId: string, after: number, count: number): Promise<number> {
  return db.transaction().execute(async (trx) => {
    // Readers take turns through this row.
    const { lastPosition } = await trx
      .insertInto('feeds')
      .values({ companyId, lastPosition: 0 })
      .onConflict((conflict) => conflict.column('companyId').doUpdateSet({ companyId }))
      .returning('lastPosition')
      .executeTakeFirstOrThrow();
    // Such a cursor, perhaps from before a restored backup, would skip changes in silence.
    if (after > lastPosition) throw badCursor();
    if (lastPosition >= after + count) return lastPosition;

    const oldest = trx
      .selectFrom('changes')
      .select('id')
      .where('companyId', '=', companyId)
      .where('position', '=', 0)
      .orderBy('id')
      .limit(count);
    const { rows } = await sql<{ position: number }>`
      update changes set position = ${lastPosition} + numbered.place
      from (select id, row_number() over (order by id) as place from ${oldest} as oldest) as numbered
      where changes.id = numbered.id
      returning position`.execute(trx);
    const last = Math.max(lastPosition, ...rows.map(({ position }) => position));
    await trx.updateTable('feeds').set({ lastPosition: last }).where('companyId', '=', companyId).execute();
    return last;
  });
}

/** The changes after a cursor, oldest first. */
export async function changesAfter(db: Database, companyId: string, query: PageQuery): Promise<FeedPage> {
  if (!/^\d{0,15}$/.test(query.cursor ?? '')) throw badCursor();
  const after = Number(query.cursor ?? 0);
  const limit = limitOf(query);
  const lastPosition = await numberChanges(db, companyId, after, limit + 1);
  const through = Math.min(after + limit, lastPosition);
  const items = await db
    .selectFrom('changes')
    .leftJoin('employees', 'employees.id', 'employeeId')
    .select(['position', 'at', 'by', 'employeeId', 'employeeNumber', 'type', 'action', 'recordId', 'record'])
    .where('changes.companyId', '=', companyId)
    .where('position', '>', after)
    .where('position', '<=', through)
    .orderBy('position')
    .execute();
  return { items, nextCursor: `${through}`, hasMore: through < lastPosition };
}
