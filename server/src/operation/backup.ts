import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

import { sql } from 'kysely';

import { isPostgres, type Database } from '../db/database';
import { codeOf } from '../db/errors';
import { openDatabase, sqliteFileIn } from '../db/storage';
import { copyFromPostgres } from './archive';
import { copyInto } from './from-archive';

const hasCompany = async (db: Database): Promise<boolean> =>
  (await db.selectFrom('companies').select('id').limit(1).execute()).length > 0;

async function isWhole(db: Database): Promise<boolean> {
  const faults = await sql`
    select 1 from pragma_integrity_check where integrity_check <> 'ok'
    union all select 1 from pragma_foreign_key_check limit 1`.execute(db);
  return faults.rows.length === 0 && hasCompany(db);
}

async function inScratchFolder(parent: string, work: (dataDir: string) => Promise<void>): Promise<void> {
  const dataDir = await mkdtemp(join(parent, '.timecard-'));
  await work(dataDir).finally(() => rm(dataDir, { recursive: true, force: true }));
}

/** Writes one consistent snapshot of either database as a SQLite file, which appears only once it is whole. */
export async function backUp(db: Database, file: string): Promise<void> {
  const folder = dirname(resolve(file));
  if (!existsSync(folder)) throw new Error(`The folder ${folder} does not exist.`);
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name.`);
  if (!(await hasCompany(db)))
    throw new Error('This storage is empty. Check TIMECARD_DATA_DIR and DATABASE_URL.');

  await inScratchFolder(folder, async (dataDir) => {
    const copy = sqliteFileIn(dataDir);
    if (isPostgres(db)) {
      await (await openDatabase({ dataDir })).destroy();
      await copyFromPostgres(db, copy);
    } else {
      await sql`vacuum into ${copy}`.execute(db);
    }
    await chmod(copy, 0o600);
    await rename(copy, file);
  });
}

/** Fills empty storage of either kind from a backup, also one made by an earlier release. */
export async function restore(db: Database, file: string): Promise<void> {
  if (await hasCompany(db)) {
    throw new Error('This storage already has data. Restore into an empty TIMECARD_DATA_DIR or database.');
  }
  const damaged = new Error(`${file} is not a whole Timecard backup. Nothing was restored.`);
  await inScratchFolder(tmpdir(), async (dataDir) => {
    // Opening brings the schema up to date, so it is done to a copy.
    await copyFile(file, sqliteFileIn(dataDir));
    await chmod(sqliteFileIn(dataDir), 0o600);
    const backup = await openDatabase({ dataDir });
    if (!(await isWhole(backup).finally(() => backup.destroy()))) throw damaged;
    await copyInto(db, sqliteFileIn(dataDir));
  }).catch((error: unknown) => {
    throw /^SQLITE_(NOTADB|CORRUPT)/.test(codeOf(error)) ? damaged : error;
  });
}
