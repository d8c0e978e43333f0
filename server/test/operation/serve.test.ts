import { once } from 'node:events';
import { request } from 'node:http';

import { expect, test } from 'vitest';

import { configOf } from '../../src/operation/config';
import { browserOn } from '../support/browser';
import { startCompany, startServer } from '../support/harness';
import { eventually, httpClient, startProcess } from '../support/processes';

const logLinesOf = (output) =>
  output
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));

test.each([
  [{ TIMECARD_HOST: '0.0.0.0' }, 'set TIMECARD_PUBLIC_URL to the https address'],
  [{ TIMECARD_HOST: '0.0.0.0', TIMECARD_PUBLIC_URL: 'http://localhost:8080' }, 'https address'],
  [{ TIMECARD_PUBLIC_URL: 'http://time.example.com' }, 'must use https'],
  [{ TIMECARD_PUBLIC_URL: 'time.example.com' }, 'must look like https://'],
  [{ TIMECARD_PUBLIC_URL: 'https://example.com/time' }, 'no path'],
  [{ TIMECARD_PORT: '80a' }, 'The port must be a whole number'],
  [{ TIMECARD_WORKERS: '0' }, 'workers must be a whole number'],
  [{ TIMECARD_RATE_LIMIT: '-1' }, 'TIMECARD_RATE_LIMIT'],
  [{ TIMECARD_LOG_LEVEL: 'loud' }, 'TIMECARD_LOG_LEVEL'],
  [{ TIMECARD_REDIRECT_URIS: 'acme://auth, http://example.com/auth' }, 'not "http://example.com/auth"'],
  [{ TIMECARD_WEB_DIR: import.meta.dirname }, 'no index.html'],
  [{ DATABASE_URL: 'mysql://user:secret@localhost/timecard' }, 'DATABASE_URL must look like'],
])('the settings %j are refused', (env, cause) => {
  expect(() => configOf(env, {})).toThrow(cause);
});

test('the server stays on loopback unless it is given an https address', () => {
  expect(configOf({}, {})).toMatchObject({ host: '127.0.0.1', port: 8080, workers: 1 });
  expect(
    configOf(
      { TIMECARD_PUBLIC_URL: 'https://Time.Example.com/', TIMECARD_PORT: '1' },
      { host: '::', port: '2' },
    ),
  ).toMatchObject({
    host: '::',
    port: 2,
    publicUrl: 'https://time.example.com',
  });
});

test.each(['1', '2'])(
  'with %s workers, shutdown finishes the request in flight and logs only JSON',
  async (workers) => {
    const { storage, company, addEmployee, db } = await startCompany();
    const { token } = await addEmployee(company, { employmentStart: '2024-01-01' });
    const server = await startProcess(storage, ['serve', '--port', '0', '--workers', workers]);

    const clockIn = request(`${server.url}/clock`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(clockIn, 'continue');
    const exited = server.stop();
    await eventually(() => expect(server.output()).toContain('stopping'));
    void server.stop('SIGINT');
    const [response] = await once(clockIn.end(JSON.stringify({ inAt: '2024-03-04T06:00:00Z' })), 'response');

    expect(response.resume().statusCode).toBeLessThan(300);
    expect(await exited).toBe(0);
    expect(await db.selectFrom('clockEntries').select('id').execute()).toHaveLength(1);
    expect(logLinesOf(server.output())).toContainEqual(
      expect.objectContaining({ method: 'POST', route: '/clock' }),
    );
  },
);

test('a worker that dies is replaced on the same port', async () => {
  const { storage } = await startServer();
  const server = await startProcess(storage, ['serve', '--port', '0', '--workers', '2']);
  const listening = () =>
    logLinesOf(server.output()).filter(({ msg }) => msg === `listening on ${server.url}`);
  await eventually(() => expect(listening()).toHaveLength(2));

  process.kill(listening()[0].pid, 'SIGKILL');
  await eventually(() => expect(listening()).toHaveLength(3));
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test.each(['1', '2'])('with %s workers, a taken port is one clear error', async (workers) => {
  const { app, cli } = await startServer();
  const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  expect(await cli('serve', '--port', port, '--workers', workers)).toMatchObject({
    code: 1,
    stderr: `error: Port ${port} is already in use. Choose another with --port.\n`,
  });
});

test('a database from a newer release is refused untouched', async () => {
  const { db, cli } = await startServer();
  await db.updateTable('migrations').set({ name: '999-future' }).where('name', '=', '004-sign-in').execute();
  const before = await db.selectFrom('migrations').selectAll().execute();

  expect(await cli('serve', '--port', '0')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('newer release'),
  });
  expect(await db.selectFrom('migrations').selectAll().execute()).toEqual(before);
});

test("the demo's printed sign-ins and key work, and real storage is left alone", async () => {
  const { storage, db } = await startServer();
  const demo = await startProcess(storage, ['demo', '--port', '0']);
  await eventually(() => expect(demo.output()).toContain('HR commands'));
  const recordsOf = async (label) => {
    const [, email, password] = new RegExp(`${label} +(\\S+) +(\\S+)`).exec(demo.output());
    const phone = httpClient(demo.url, (await browserOn(demo.url).signIn(email, password)).access_token);
    const minutes = (await phone.get('/periods')).body.items.reduce(
      (sum, period) => sum + period.totalMinutes,
      0,
    );
    return { minutes, absences: (await phone.get('/absences')).body.items.length };
  };

  expect(await recordsOf('New employee')).toEqual({ minutes: 0, absences: 0 });
  expect((await recordsOf('With history')).minutes).toBeGreaterThan(300 * 60);
  expect(
    (await httpClient(demo.url, /timecard_\S+/.exec(demo.output())[0]).get('/hr/employees')).body.items,
  ).toHaveLength(2);
  expect(await db.selectFrom('companies').selectAll().execute()).toEqual([]);
  expect(await demo.stop()).toBe(0);
});
