import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';

import manifest from '../../../package.json' with { type: 'json' };
import { openDatabase, sqliteFileIn } from '../../src/db/storage';
import { backUp, restore } from '../../src/operation/backup';
import { listen } from '../support/accounts';
import { answerTo, type Recording } from '../support/answers';
import { browserOn } from '../support/browser';
import { startServer } from '../support/harness';
import { temporaryFolder } from '../support/storage';

const FIXTURES = join(import.meta.dirname, '../fixtures');
const RELEASES = readdirSync(FIXTURES).flatMap((name) => /^(.+)\.sqlite\.gz$/.exec(name)?.[1] ?? []);

const unpacked = (name) => gunzipSync(readFileSync(join(FIXTURES, name)));

test('this release has its database fixture, made by `npm run fixture:database`', () => {
  expect(RELEASES).toContain(manifest.version);
});

test.each(RELEASES)(
  "release %s's database opens whole, with its passwords, links and keys",
  async (release) => {
    const { now, email, password, hrKey, invitationLink, write, answers }: Recording = JSON.parse(
      unpacked(`${release}.json.gz`).toString(),
    );
    const file = join(temporaryFolder(), 'backup.sqlite');
    writeFileSync(file, unpacked(`${release}.sqlite.gz`));
    const server = await startServer({ now });
    await restore(server.db, file);
    const url = await listen(server);
    const browser = browserOn(url);
    const { access_token: token } = await browser.signIn(email, password);

    expect(
      (await server.client(token).post(write.path, write.body, { 'idempotency-key': write.key })).body,
    ).toMatchObject(write.answer);
    for (const [path, answer] of Object.entries(answers)) {
      expect(await answerTo(url + path, path.startsWith('/hr/') ? hrKey : token), path).toMatchObject(answer);
    }
    expect((await browser.visit(invitationLink)).status).toBe(200);
  },
);

function contentsOf(file) {
  const sqlite = new Sqlite(file);
  const schema = sqlite
    .prepare("select type, name from sqlite_schema where name not like 'sqlite_%' order by name")
    .all();
  const tables = schema.filter(({ type, name }) => type === 'table' && name !== 'migrations');
  const rows = tables.map(({ name }) => [
    name,
    sqlite
      .prepare(`select * from "${name}"`)
      .all()
      .map((row) => JSON.stringify(row))
      .sort(),
  ]);
  sqlite.close();
  return { schema, ...Object.fromEntries(rows) };
}

test('every row and index comes back from a restore and a new backup', async () => {
  const dataDir = temporaryFolder();
  const [original, again] = [sqliteFileIn(dataDir), join(dataDir, 'again.sqlite')];
  writeFileSync(original, unpacked(`${manifest.version}.sqlite.gz`));
  await (await openDatabase({ dataDir })).destroy();
  const { db } = await startServer();
  await restore(db, original);
  await backUp(db, again);

  const contents = contentsOf(original);
  expect(contents.files).not.toEqual([]);
  expect(contentsOf(again)).toEqual(contents);
});
