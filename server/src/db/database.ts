import { PostgresAdapter, type Kysely } from 'kysely';

import type { Tables } from './tables';

/** The database, or a transaction in it. */
export type Database = Kysely<Tables>;

export const isPostgres = (db: Pick<Database, 'getExecutor'>): boolean =>
  db.getExecutor().adapter instanceof PostgresAdapter;
