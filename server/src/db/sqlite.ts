import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';

import type { Database } from './database';
import { codeOf, DatabaseAway } from './errors';

const BUSY_TIMEOUT_MS = 10_000;
const MAX_CACHED_STATEMENTS = 500;
const AWAY_CODES = /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY)/;

type Row = Record<string, unknown>;

// SQLite has neither type, so these columns are known by the type they were declared with.
const DECODERS: Record<string, (stored: unknown) => unknown> = {
  boolean: (stored) => stored === 1,
  json: (stored) => JSON.parse(String(stored)),
};

const encoded = (value: unknown): unknown => (typeof value === 'boolean' ? Number(value) : value);

function guarded<Result>(step: () => Result): Result {
  try {
    return step();
  } catch (error) {
    throw AWAY_CODES.test(codeOf(error)) ? new DatabaseAway(error as Error) : error;
  }
}

/** A statement that takes and gives the same values as on PostgreSQL. */
function converting(statement: Sqlite.Statement<unknown[], Row>): SqliteStatement {
  const decoders = (statement.reader ? statement.columns() : []).flatMap(({ name, type }) => {
    const decode = DECODERS[type?.toLowerCase() ?? ''];
    return decode ? [{ name, decode }] : [];
  });
  const decoded = (row: Row): Row => {
    for (const { name, decode } of decoders) if (row[name] !== null) row[name] = decode(row[name]);
    return row;
  };
  const all = (values: readonly unknown[]): Row[] =>
    guarded(() => statement.all(values.map(encoded))).map(decoded);
  return {
    reader: statement.reader,
    all,
    run: (values) => guarded(() => statement.run(values.map(encoded))),
    iterate: (values) => all(values).values(),
  };
}

export function connectSqlite(file: string): Database {
  // Personal data: for the owner's eyes only. SQLite gives its side files the same mode.
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  const sqlite = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  for (const setting of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'])
    sqlite.pragma(setting);

  const statements = new Map<string, SqliteStatement>();
  function prepare(text: string): SqliteStatement {
    let statement = statements.get(text);
    if (!statement) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      // Taking the write lock at the start makes a transaction wait its turn instead of failing midway.
      statement = converting(guarded(() => sqlite.prepare(text === 'begin' ? 'begin immediate' : text)));
      statements.set(text, statement);
    }
    return statement;
  }
  return new Kysely({ dialect: new SqliteDialect({ database: { prepare, close: () => sqlite.close() } }) });
}
