import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';
import { onTestFinished } from 'vitest';

import type { Storage } from '../../src/db/storage';

const postgresUrl = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(postgresUrl);

async function runOnPostgres(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'timecard-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Empty storage that lasts for this test: a schema under TEST_DATABASE_URL, or else a SQLite folder. */
export async function freshStorage(): Promise<Storage> {
  if (!postgresUrl) return { dataDir: temporaryFolder() };
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`create schema ${schema}`);
  onTestFinished(() => runOnPostgres(`drop schema ${schema} cascade`));
  const url = new URL(postgresUrl);
  url.searchParams.set('options', `-csearch_path=${schema}`);
  return { databaseUrl: url.href };
}

/** The environment in which a command uses this storage. */
export const environmentOf = (storage: Storage) => ({
  ...process.env,
  DATABASE_URL: 'databaseUrl' in storage ? storage.databaseUrl : '',
  TIMECARD_DATA_DIR: 'dataDir' in storage ? storage.dataDir : '',
});
