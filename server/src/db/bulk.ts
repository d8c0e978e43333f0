import { CompiledQuery, type Insertable, type Selectable } from 'kysely';

import { isPostgres, type Database } from './database';
import type { Tables } from './tables';

type TableName = keyof Tables;
type ColumnOf<Table extends TableName> = keyof Selectable<Tables[Table]> & string;

/** A row as it is read back, so JSON columns hold their values. Columns with a default may be left out. */
type NewRow<Table extends TableName> = {
  [Column in keyof Insertable<Tables[Table]>]: Selectable<Tables[Table]>[Column & ColumnOf<Table>];
};

/** Rows for one table, all with the same columns and no blobs. */
export interface RowSet<Table extends TableName = TableName> {
  table: Table;
  rows: object[];
  /** The unique columns by which a row replaces a stored one. Without them, it must be new. */
  replaceBy?: readonly string[];
}

export const rowSet = <Table extends TableName>(
  table: Table,
  rows: NewRow<Table>[],
  replaceBy?: readonly ColumnOf<Table>[],
): RowSet => ({ table, rows, replaceBy });

const quoted = (names: readonly string[]): string => names.map((name) => `"${name}"`).join(', ');

function insertOf({ table, rows, replaceBy }: RowSet, source: (columns: string[]) => string): string {
  const columns = Object.keys(rows[0]!);
  const insert = `insert into "${table}" (${quoted(columns)}) ${source(columns)}`;
  if (!replaceBy) return insert;
  const updates = columns
    .filter((name) => !replaceBy.includes(name))
    .map((name) => `"${name}" = excluded."${name}"`);
  return `${insert} on conflict (${quoted(replaceBy)}) do update set ${updates.join(', ')}`;
}

/** Stores any number of rows. Each set travels as one JSON value, so the statement can stay prepared. */
export async function storeRows(db: Database, rowSets: readonly RowSet[]): Promise<void> {
  const sets = rowSets.filter(({ rows }) => rows.length > 0);
  if (sets.length === 0) return;
  const values = sets.map(({ rows }) => JSON.stringify(rows));
  if (isPostgres(db)) {
    const inserts = sets.map((set, index) => {
      const source = `json_populate_recordset(null::"${set.table}", $${index + 1})`;
      return `set${index} as (${insertOf(set, (columns) => `select ${quoted(columns)} from ${source}`)})`;
    });
    await db.executeQuery(CompiledQuery.raw(`with ${inserts.join(', ')} select`, values));
    return;
  }
  // SQLite needs a `where` to tell `on conflict` from a join's `on`.
  const source = (columns: string[]): string =>
    `select ${columns.map((name) => `value ->> '${name}'`).join(', ')} from json_each(?) where true`;
  for (const [index, set] of sets.entries()) {
    await db.executeQuery(CompiledQuery.raw(insertOf(set, source), [values[index]]));
  }
}
