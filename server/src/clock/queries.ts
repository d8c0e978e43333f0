import {
  addDays,
  addMinutes,
  notFound,
  startOfMinute,
  type ClockEntry,
  type DateRange,
  type EntryChange,
  type Instant,
} from '@timecard/domain';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../db/database';
import { lookup, type Read } from '../db/lookups';
import type { Tables } from '../db/tables';

export const DAYS_KEY = ['employeeId', 'start', 'end', 'after', 'before'] as const;

type DaysKey<Value> = Record<(typeof DAYS_KEY)[number], Value>;

/** The index is on `inAt`, whose UTC date is within a day of the company's. */
export const daysKey = (employeeId: string, { start, end }: DateRange): DaysKey<string> => ({
  employeeId,
  start,
  end,
  after: addDays(start, -1),
  before: addDays(end, 2),
});

export const selectEntriesOnDays = (
  db: Database,
  key: DaysKey<Expression<string>>,
): SelectQueryBuilder<Tables, 'clockEntries', object> =>
  db
    .selectFrom('clockEntries')
    .where('employeeId', '=', key.employeeId)
    .where('inAt', '>', key.after)
    .where('inAt', '<', key.before)
    .where('date', '>=', key.start)
    .where('date', '<=', key.end)
    .orderBy('inAt');

export const entriesOnDays = lookup(DAYS_KEY, (db, key) => selectEntriesOnDays(db, key).selectAll());

/** Enough of each entry for a total. */
export const shiftsOnDays = lookup(DAYS_KEY, (db, key) =>
  selectEntriesOnDays(db, key).select(['inAt', 'outAt']),
);

export const entryById = lookup(['id'], (db, { id }) =>
  db.selectFrom('clockEntries').selectAll().where('id', '=', id),
);

export const openEntry = lookup(['employeeId'], (db, { employeeId }) =>
  db.selectFrom('clockEntries').selectAll().where('employeeId', '=', employeeId).where('outAt', 'is', null),
);

export const firstEntry = lookup(['employeeId'], (db, { employeeId }) =>
  db
    .selectFrom('clockEntries')
    .select('date')
    .where('employeeId', '=', employeeId)
    .orderBy('inAt')
    .limit(sql.lit(1)),
);

const MINUTE_PREFIX_LENGTH = '2026-09-14T08:00'.length;

// Stored entries never overlap, so the search can begin in the minute when the one before started.
const closedEntriesFrom = lookup(['employeeId', 'nextMinute'], (db, { employeeId, nextMinute }) => {
  const own = db.selectFrom('clockEntries').where('employeeId', '=', employeeId);
  const lastStart = own
    .select('inAt')
    .where('inAt', '<', nextMinute)
    .orderBy('inAt', 'desc')
    .limit(sql.lit(1));
  return own
    .selectAll()
    .where('inAt', '>=', sql<string>`coalesce(substr(${lastStart}, 1, ${sql.lit(MINUTE_PREFIX_LENGTH)}), '')`)
    .where('outAt', '>=', nextMinute)
    .orderBy('inAt')
    .limit(sql.lit(2));
});

/** The first entries that end after this start: one that it may clash with, and perhaps itself. */
export const entriesInTheWay = (read: Read, employeeId: string, inAt: Instant): Promise<ClockEntry[]> =>
  read(closedEntriesFrom, { employeeId, nextMinute: addMinutes(startOfMinute(inAt), 1) });

export const entryHistory = lookup(['entryId'], (db, { entryId }) =>
  db
    .selectFrom('entryChanges')
    .select(['employeeId', 'kind', 'by', 'at', 'before', 'after'])
    .where('entryId', '=', entryId)
    .orderBy('id'),
);

/** Oldest first, and also after the entry was deleted. */
export async function historyOf(read: Read, ownerId: string, entryId: string): Promise<EntryChange[]> {
  const rows = await read(entryHistory, { entryId });
  if (rows[0]?.employeeId !== ownerId) throw notFound();
  return rows.map(({ employeeId, ...change }) => change);
}

export const firstClockInSince = lookup(['employeeId', 'since'], (db, { employeeId, since }) =>
  db
    .selectFrom('clockEntries')
    .select('inAt')
    .where('employeeId', '=', employeeId)
    .where('inAt', '>=', since)
    .orderBy('inAt')
    .limit(sql.lit(1)),
);
