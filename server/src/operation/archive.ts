import Sqlite from 'better-sqlite3';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../db/database';

const ROWS_AT_A_TIME = 500;
const FILES_AT_A_TIME = 4;

interface Column {
  name: string;
  type: string;
}

export interface Table {
  name: string;
  columns: Column[];
  batchSize: number;
}

/** The tables with data, in the order they were made, which puts each after those that it refers to. */
export function tablesOf(archive: Sqlite.Database): Table[] {
  const names = archive
    .prepare<[], string>(
      "select name from sqlite_schema where type = 'table' and name not like 'sqlite_%' and name <> 'migrations' order by rowid",
    )
    .pluck()
    .all();
  const columnsOf = archive.prepare<[string], Column>(
    'select name, lower(type) as type from pragma_table_info(?)',
  );
  return names.map((name) => {
    const columns = columnsOf.all(name);
    return {
      name,
      columns,
      batchSize: columns.some(({ type }) => type === 'blob') ? FILES_AT_A_TIME : ROWS_AT_A_TIME,
    };
  });
}

export async function withArchive(
  file: string,
  work: (archive: Sqlite.Database) => Promise<void>,
): Promise<void> {
  const archive = new Sqlite(file);
  await work(archive).finally(() => archive.close());
}

/** Takes the archive's indexes away, and gives what puts them back: one sort is faster than an insert for each row. */
function dropIndexes(archive: Sqlite.Database): string {
  const indexes = archive
    .prepare<[], { name: string; sql: string }>(
      "select name, sql from sqlite_schema where type = 'index' and sql is not null",
    )
    .all();
  for (const { name } of indexes) archive.exec(`drop index "${name}"`);
  return indexes.map((index) => index.sql).join(';');
}

const SQLITE_FORMS: Record<string, string> = { json: '::text', boolean: '::int' };

const inSqliteForm = ({ name, type }: Column): RawBuilder<unknown> =>
  sql`${sql.id(name)}${sql.raw(SQLITE_FORMS[type] ?? '')}`;

/** Copies one snapshot of PostgreSQL into a SQLite file that has the same, empty tables. */
export const copyFromPostgres = (db: Database, file: string): Promise<void> =>
  withArchive(file, (archive) =>
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (trx) => {
        // With a write-ahead log, one large transaction would be written twice.
        archive.exec('pragma journal_mode = delete; begin');
        const indexes = dropIndexes(archive);
        for (const { name, columns, batchSize } of tablesOf(archive)) {
          const insert = archive.prepare(`insert into "${name}" values (${columns.map(() => '?').join()})`);
          await sql`declare source cursor for select ${sql.join(columns.map(inSqliteForm))} from ${sql.id(name)}`.execute(
            trx,
          );
          for (let isLast = false; !isLast;) {
            const { rows } = await sql<object>`fetch ${sql.lit(batchSize)} from source`.execute(trx);
            for (const row of rows) insert.run(Object.values(row));
            isLast = rows.length < batchSize;
          }
          await sql`close source`.execute(trx);
        }
        archive.exec(`${indexes}; commit`);
      }),
  );
