import { addMinutes } from '@timecard/domain';
import { describe, expect, onTestFinished, test } from 'vitest';

import { findPostgres, startPostgres } from '../../../scripts/postgres.js';
import { setFirstPassword } from '../../src/auth/invitations';
import { browserOn, PASSWORD } from '../support/browser';
import { startCompany } from '../support/harness';
import { eventually, httpClient, startProcess } from '../support/processes';

const PHONES = 8;
const FIRST_TAP = '2024-03-04T06:00:00.000Z';

/** Taps In and Out without pause. Like the app, it resends an action with its key until it is acknowledged. */
function busyPhone(token: string, urls: string[]) {
  const taps: string[] = [];
  const refusals: unknown[] = [];
  let isStopping = false;
  let attempts = 0;

  async function run() {
    while (!isStopping || taps.length % 2 === 1) {
      const at = addMinutes(FIRST_TAP, taps.length * 10);
      await eventually(async () => {
        const { status, body } = await httpClient(urls[attempts++ % urls.length], token).post(
          '/clock',
          taps.length % 2 === 0 ? { inAt: at } : { outAt: at },
          { 'idempotency-key': at },
        );
        if (status >= 400 && status !== 503) refusals.push(body);
        if (status === 503) throw new Error('The database is away.');
      });
      taps.push(at);
    }
  }
  const running = run();
  return { taps, refusals, stop: () => ((isStopping = true), running) };
}

describe.skipIf(!findPostgres())('two nodes on one PostgreSQL', () => {
  test(
    'share sign-ins, and lose or double nothing when a node and then the database go down',
    { timeout: 240_000 },
    async () => {
      const postgres = await startPostgres();
      onTestFinished(postgres.remove);
      const storage = { databaseUrl: postgres.url };
      const startNode = () =>
        startProcess(storage, ['serve', '--port', '0', '--url', 'https://time.example.com'], {
          TIMECARD_RATE_LIMIT: '1000000',
        });
      const [first, second] = await Promise.all([startNode(), startNode()]);
      const { db, company, addEmployee } = await startCompany({ storage });

      const urls = [first.url, second.url];
      const people = [];
      for (let count = 0; count < PHONES; count++) {
        const employee = await addEmployee(company, { employmentStart: '2024-01-01' });
        await setFirstPassword(db, employee, PASSWORD);
        const browser = count === 0 ? browserOn(...urls) : browserOn(first.url);
        people.push({ id: employee.id, tokens: await browser.signIn(employee.workEmail) });
      }

      const phones = people.map(({ tokens }) => busyPhone(tokens.access_token, urls));
      async function everyPhoneGetsOn() {
        const before = phones.map(({ taps }) => taps.length);
        await eventually(() =>
          phones.forEach(({ taps }, index) => expect(taps.length).toBeGreaterThan(before[index] + 10)),
        );
      }
      await everyPhoneGetsOn();
      await first.stop('SIGKILL');
      await everyPhoneGetsOn();
      urls[0] = (await startNode()).url;
      await everyPhoneGetsOn();

      const health = () => Promise.all(urls.map(async (url) => (await fetch(`${url}/health`)).status));
      const refresh = () => browserOn(second.url).refresh(people[0].tokens.refresh_token);
      await postgres.crash();
      expect(await health()).toEqual([503, 503]);
      expect((await refresh()).status).toBeGreaterThanOrEqual(500);
      await postgres.start();
      await everyPhoneGetsOn();
      await Promise.all(phones.map(({ stop }) => stop()));

      expect(await health()).toEqual([200, 200]);
      expect((await refresh()).status).toBe(200);
      for (const [index, { id }] of people.entries()) {
        const entries = await db
          .selectFrom('clockEntries')
          .select(['inAt', 'outAt'])
          .where('employeeId', '=', id)
          .orderBy('inAt')
          .execute();
        expect(phones[index].refusals).toEqual([]);
        expect(entries.flatMap(({ inAt, outAt }) => [inAt, outAt])).toEqual(phones[index].taps);
      }
    },
  );
});
