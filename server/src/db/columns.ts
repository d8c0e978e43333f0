import { sql, type ColumnDefinitionBuilder, type Expression, type Kysely } from 'kysely';

/** A migration sees no table types, since those describe only the newest schema. */
export type Migration = (db: Kysely<unknown>, types: ColumnTypes) => Promise<void>;

/** The column types that are spelled differently in the two databases. `boolean` and `json` are not. */
type ColumnTypes = Record<'text' | 'blob' | 'serialKey', Expression<unknown>>;

export const POSTGRES_TYPES: ColumnTypes = {
  // Byte order, as in SQLite, whatever the database's locale.
  text: sql`text collate "C"`,
  blob: sql`bytea`,
  serialKey: sql`bigint generated always as identity primary key`,
};

export const SQLITE_TYPES: ColumnTypes = {
  text: sql`text`,
  blob: sql`blob`,
  serialKey: sql`integer primary key autoincrement`,
};

type ColumnRule = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: ColumnRule = (column) => column.notNull();
export const primaryKey: ColumnRule = (column) => column.notNull().primaryKey();
export const blankByDefault: ColumnRule = (column) => column.notNull().defaultTo('');
export const ofEmployee: ColumnRule = (column) =>
  column.notNull().references('employees.id').onDelete('cascade');
