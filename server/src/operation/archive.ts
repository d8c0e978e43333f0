import Sqlite from 'better-sqlite3';
import { CompiledQuery, sql, type RawBuilder } from 'kysely';

import { isPostgres, type Database } from '../db/database';

// SQLite takes 32,766 values in a statement.
const ROWS_AT_A_TIME = 500;
const FILES_AT_A_TIME = 4;

interface Column {
  name: string;
  type: string;
}

interface Table {
  name: string;
  columns: Column[];
  batchSize: number;
}

/** The tables with data, in the order they were made, which puts each after those that it refers to. */
function tablesOf(archive: Sqlite.Database): Table[] {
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

async function withArchive(file: string, work: (archive: Sqlite.Database) => Promise<void>): Promise<void> {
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

type Insert = (into: string, columns: Column[], rows: unknown[][]) => CompiledQuery;

const POSTGRES_FORMS: Record<string, string> = { blob: 'bytea', integer: 'bigint' };

/** A list for each column, so that the statement stays prepared. */
const postgresInsert: Insert = (into, columns, rows) => {
  const lists = columns.map(({ type }, index) => `$${index + 1}::${POSTGRES_FORMS[type] ?? type}[]`);
  return CompiledQuery.raw(
    `${into} overriding system value select * from unnest(${lists.join()})`,
    columns.map((_, index) => rows.map((row) => row[index])),
  );
};

const sqliteInsert: Insert = (into, columns, rows) => {
  const holes = `(${columns.map(() => '?').join()})`;
  return CompiledQuery.raw(`${into} values ${rows.map(() => holes).join()}`, rows.flat());
};

async function fillTable(
  trx: Database,
  archive: Sqlite.Database,
  { name, columns, batchSize }: Table,
): Promise<void> {
  const into = `insert into "${name}" (${columns.map((column) => `"${column.name}"`).join()})`;
  const insertOf = isPostgres(trx) ? postgresInsert : sqliteInsert;
  const batch: unknown[][] = [];
  const flush = async (): Promise<unknown> =>
    batch.length > 0 && trx.executeQuery(insertOf(into, columns, batch.splice(0)));
  for (const row of archive.prepare<[], unknown[]>(`select * from "${name}"`).raw().iterate()) {
    if (batch.push(row) === batchSize) await flush();
  }
  await flush();
}

/** PostgreSQL does not count ids that it was given, and would hand them out again. */
async function advanceIds(trx: Database): Promise<void> {
  const { rows } = await sql<{ table: string; column: string }>`
    select table_name as "table", column_name as "column" from information_schema.columns
    where is_identity = 'YES' and table_schema = current_schema()`.execute(trx);
  for (const { table, column } of rows) {
    await sql`select setval(pg_get_serial_sequence(quote_ident(${table}), ${column}), max(${sql.id(column)})) from ${sql.id(table)}`.execute(
      trx,
    );
  }
}

/** Replaces the rows of either database with those of a SQLite file of the same schema, all or nothing. */
export const copyInto = (db: Database, file: string): Promise<void> =>
  withArchive(file, (archive) =>
    db.transaction().execute(async (trx) => {
      for (const table of tablesOf(archive)) {
        await sql`delete from ${sql.id(table.name)}`.execute(trx);
        await fillTable(trx, archive, table);
      }
      if (isPostgres(trx)) await advanceIds(trx);
    }),
  );
