import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import type { Database } from './database';
import { migrate } from './migrate';

export type Storage = { databaseUrl: string } | { dataDir: string };

export function storageOf(env: NodeJS.ProcessEnv): Storage {
  if (env.DATABASE_URL) return { databaseUrl: env.DATABASE_URL };
  return { dataDir: resolve(env.TIMECARD_DATA_DIR || join(homedir(), '.timecard')) };
}

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'timecard.sqlite');

/** Opens the storage and brings it up to date. Close it with `destroy()`. */
export async function openDatabase(storage: Storage): Promise<Database> {
  const db =
    'databaseUrl' in storage
      ? (await import('./postgres')).connectPostgres(storage.databaseUrl)
      : (await import('./sqlite')).connectSqlite(sqliteFileIn(storage.dataDir));
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
