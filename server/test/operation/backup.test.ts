import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { addMinutes } from '@timecard/domain';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { backUp, restore } from '../../src/operation/backup';
import { listen, startWithAccount } from '../support/accounts';
import { browserOn } from '../support/browser';
import { NOW, startCompany, startServer } from '../support/harness';
import { onPostgres, temporaryFolder } from '../support/storage';

const shift = (index) => ({ inAt: addMinutes(NOW, -2 * index - 2), outAt: addMinutes(NOW, -2 * index - 1) });

test('a backup made under load restores one consistent moment, with its sign-ins and keys', async () => {
  const { employee, browser, email, key, cli } = await startWithAccount({ rateLimit: 1_000_000 });
  const tokens = await browser.signIn(email);
  let shifts = 0;
  const addShift = async () =>
    expect((await employee.post('/clock', shift(shifts++))).status).toBeLessThan(300);
  while (shifts < 5) await addShift();

  const file = join(temporaryFolder(), 'backup.sqlite');
  let isSaving = true;
  const saving = cli('backup', file).finally(() => (isSaving = false));
  while (isSaving && shifts < 5000) await addShift();
  expect(await saving).toMatchObject({ code: 0 });
  expect(statSync(file).mode & 0o777).toBe(0o600);

  const restored = await startServer();
  expect(await restored.cli('restore', file)).toMatchObject({ code: 0 });
  const phone = restored.client(tokens.access_token);
  const { entries } = (await phone.get('/periods/current')).body;
  expect(entries.length).toBeGreaterThanOrEqual(5);
  expect(await restored.db.selectFrom('changes').select('id').execute()).toHaveLength(entries.length);

  expect((await phone.post('/clock', { inAt: NOW })).status).toBeLessThan(300);
  expect((await restored.client(key).get('/hr/employees')).status).toBe(200);
  expect((await browserOn(await listen(restored)).refresh(tokens.refresh_token)).status).toBe(200);
});

test('nothing is overwritten, and a damaged or mistaken file restores nothing', async () => {
  const [{ db, employee }, { db: empty }] = [await startCompany(), await startServer()];
  const folder = temporaryFolder();
  const file = join(folder, 'backup.sqlite');
  await expect(backUp(empty, file)).rejects.toThrow('This storage is empty');
  await backUp(db, file);
  expect(readdirSync(folder)).toEqual(['backup.sqlite']);
  await expect(backUp(db, file)).rejects.toThrow('already exists');
  await expect(restore(db, file)).rejects.toThrow('already has data');

  const whole = readFileSync(file);
  const withByteOff = (place) => Buffer.from(whole).fill('x', place, place + 1);
  const damaged = [whole.indexOf(employee.id), whole.lastIndexOf(employee.id)].map(withByteOff);
  for (const content of [...damaged, whole.subarray(0, whole.length / 2), 'employeeNumber,firstName', '']) {
    writeFileSync(file, content);
    await expect(restore(empty, file)).rejects.toThrow('not a whole Timecard backup');
  }
  expect(await empty.selectFrom('companies').selectAll().execute()).toEqual([]);
});

async function backupFile() {
  const file = join(temporaryFolder(), 'backup.sqlite');
  await backUp((await startCompany()).db, file);
  return file;
}

test.runIf(onPostgres)('a restore leaves every index and reference as it was', async () => {
  const { db } = await startServer();
  const definitions = async () =>
    (
      await sql`
        select indexdef from pg_indexes where schemaname = current_schema()
        union all select conname || ' ' || pg_get_constraintdef(oid) from pg_constraint
        where connamespace = current_schema()::regnamespace order by 1`.execute(db)
    ).rows;
  const before = await definitions();

  await restore(db, await backupFile());

  expect(before.length).toBeGreaterThan(20);
  expect(await definitions()).toEqual(before);
});

test.skipIf(onPostgres)('a restore that another writer shuts out says so', { timeout: 30_000 }, async () => {
  const [file, { db }] = [await backupFile(), await startServer()];
  const writing = new Sqlite((await sql`pragma database_list`.execute(db)).rows[0].file).exec(
    'begin immediate',
  );

  await expect(restore(db, file)).rejects.toThrow('Nothing was restored');

  writing.close();
  expect(await db.selectFrom('companies').selectAll().execute()).toEqual([]);
});
