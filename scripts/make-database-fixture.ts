// Saves a database of this release, with the API's answers about it, for every later release to open.
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { sql } from 'kysely';

import manifest from '../package.json' with { type: 'json' };
import { buildApp } from '../server/src/app';
import { createApiKey } from '../server/src/auth/api-keys';
import { openDatabase } from '../server/src/db/storage';
import { NEWCOMER_EMAIL, SAMPLE_PASSWORD, seedDemo, VETERAN_EMAIL } from '../server/src/demo/seed';
import { backUp } from '../server/src/operation/backup';
import { createServices } from '../server/src/services';
import { answerTo, type Recording } from '../server/test/support/answers';
import { browserOn } from '../server/test/support/browser';

const NOW = '2026-11-11T10:00:00.000Z';
const FIXTURES = join(import.meta.dirname, '../server/test/fixtures');

const dataDir = mkdtempSync(join(tmpdir(), 'timecard-fixture-'));
const db = await openDatabase({ dataDir });
const services = createServices(db, () => NOW);
const { company } = await seedDemo(services, 'Europe/Stockholm');
const app = await buildApp(services);
const url = await app.listen({ host: '127.0.0.1', port: 0 });
const hrKey = await createApiKey(services, company.id, 'Fixture');
const { access_token: token } = await browserOn(url).signIn(VETERAN_EMAIL, SAMPLE_PASSWORD);
const secretFor = (path: string): string => (path.startsWith('/hr/') ? hrKey : token);

async function post(path: string, body: object, key = path) {
  const headers = { authorization: `Bearer ${secretFor(path)}`, 'idempotency-key': key };
  const reply = await app.inject({ method: 'POST', url: path, headers, payload: body });
  if (reply.statusCode >= 300) throw new Error(`${path}: ${reply.body}`);
  return reply.json();
}

const clockIn = {
  path: '/clock',
  body: { inAt: '2026-11-11T07:00:00Z', lat: 59.33, lng: 18.07 },
  key: 'fixture',
};
const write = { ...clockIn, answer: await post(clockIn.path, clockIn.body, clockIn.key) };
await post('/me/deletion-request', {});
const { link } = await post(`/hr/employees/${NEWCOMER_EMAIL}/reset-password`, {});

const answers: Recording['answers'] = {};
const record = async (path: string) => (answers[path] = await answerTo(url + path, secretFor(path)));
const LISTS = [
  '/settings',
  '/me',
  '/me/deletion-request',
  '/absences',
  '/trips',
  '/hr/employees',
  '/hr/absences/pending',
  '/hr/changes?limit=1000',
];
for (const path of LISTS) await record(path);
for (const { id } of (await record('/periods')).items) {
  for (const entry of (await record(`/periods/${id}`)).entries) {
    if (entry.source === 'edited') await record(`/clock/${entry.id}/history`);
  }
}
for (const { receiptImageId } of (await record('/expenses')).items) {
  if (receiptImageId) await record(`/files/${receiptImageId}`);
}
for (const { fileId } of (await record('/payslips')).items) await record(`/files/${fileId}`);
for (const name of ['time', 'absence', 'expenses', 'trips'])
  await record(`/hr/export/${name}?from=2026-01-01&to=2027-12-31`);

for (const { name } of await db.introspection.getTables()) {
  const { rows } = await sql`select 1 from ${sql.id(name)} limit 1`.execute(db);
  if (rows.length === 0) throw new Error(`The table ${name} is empty. Give the fixture a row in it.`);
}
// The repository holds no private key, not even a sample's. The server makes new ones.
await db.deleteFrom('serverSecrets').execute();

const backup = join(dataDir, 'backup.sqlite');
await backUp(db, backup);
const recording: Recording = {
  now: NOW,
  email: VETERAN_EMAIL,
  password: SAMPLE_PASSWORD,
  hrKey,
  invitationLink: link,
  write,
  answers,
};
mkdirSync(FIXTURES, { recursive: true });
writeFileSync(join(FIXTURES, `${manifest.version}.sqlite.gz`), gzipSync(readFileSync(backup), { level: 9 }));
writeFileSync(
  join(FIXTURES, `${manifest.version}.json.gz`),
  gzipSync(JSON.stringify(recording), { level: 9 }),
);
console.log(`Saved release ${manifest.version} with ${Object.keys(answers).length} answers in ${FIXTURES}.`);

await app.close();
await db.destroy();
rmSync(dataDir, { recursive: true });
