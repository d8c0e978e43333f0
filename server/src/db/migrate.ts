import { sql, type Kysely } from 'kysely';

import { POSTGRES_TYPES, primaryKey, SQLITE_TYPES } from './columns';
import { isPostgres, type Database } from './database';
import { MIGRATIONS } from './migrations';

const MIGRATION_LOCK = 7_463_227;

/** Applies what is missing, all or nothing. Nodes that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK)})`.execute(trx);
    await trx.schema.createTable('migrations').ifNotExists().addColumn('name', 'text', primaryKey).execute();
    const applied = (await trx.selectFrom('migrations').select('name').execute()).map(({ name }) => name);

    const unknown = applied.find((name) => !(name in MIGRATIONS));
    if (unknown) {
      throw new Error(
        `This database belongs to a newer release of Timecard (it has migration ${unknown}), and was left untouched. Upgrade Timecard.`,
      );
    }
    for (const [name, migration] of Object.entries(MIGRATIONS)) {
      if (applied.includes(name)) continue;
      await migration(trx as unknown as Kysely<unknown>, isPostgres(trx) ? POSTGRES_TYPES : SQLITE_TYPES);
      await trx.insertInto('migrations').values({ name }).execute();
    }
  });
}
