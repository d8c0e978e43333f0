import { describe, expect, test } from 'vitest';

import { buildApp } from '../../src/app';
import { connectPostgres } from '../../src/db/postgres';
import { createServices } from '../../src/services';
import { freePort } from '../../../scripts/postgres.js';
import { NOW, startCompany } from '../support/harness';
import { accepted, at, periodAt, refused } from '../support/time';

const JSON_TYPE = { 'content-type': 'application/json' };

test('bad input gets a 4xx that names the cause, and stores nothing', async () => {
  const { employee } = await startCompany();
  const cases = [
    [400, /not valid JSON/, '{"inAt":', JSON_TYPE],
    [400, /not valid JSON/, `{"__proto__":{},"inAt":"${NOW}"}`, JSON_TYPE],
    [415, /application\/json/, `inAt=${NOW}`, { 'content-type': 'application/x-www-form-urlencoded' }],
    [415, /application\/json/, JSON.stringify({ inAt: NOW }), { 'content-type': 'text/plain' }],
    [413, /limit of 64 KB/, { inAt: NOW, padding: 'x'.repeat(65_536) }],
    [422, /JSON object/, [NOW]],
    [422, /Send inAt, outAt or both/, undefined],
    [422, /^inAt: .* offset/, { inAt: '2026-09-14T08:00:00' }],
    [422, /^inAt: Must be a real time/, { inAt: '2026-02-31T08:00:00Z' }],
    [422, /^lat: Must be a number/, { inAt: NOW, lat: '59.3', lng: 18 }],
    [422, /^lat: Must be at most 90/, `{"inAt":"${NOW}","lat":1e999,"lng":0}`, JSON_TYPE],
    [422, /^comment: Use at most 2000/, { inAt: NOW, comment: 'x'.repeat(2001) }],
    [422, /^comment: .* cannot be stored/, { inAt: NOW, comment: 'a\0b' }],
    [422, /^id: Must be a UUID/, { inAt: NOW, id: '1' }],
    [422, /^Phone-Time: /, { inAt: NOW }, { 'phone-time': 'noon' }],
    [422, /^Idempotency-Key: /, { inAt: NOW }, { 'idempotency-key': 'k'.repeat(201) }],
    [422, /end must be after the start/, { inAt: NOW, outAt: NOW }],
    [422, /before your employment/, { inAt: '2025-12-31T08:00:00Z' }],
  ];

  for (const [status, message, body, headers] of cases) {
    expect(await employee.post('/clock', body, headers)).toMatchObject({
      status,
      body: { message: expect.stringMatching(message) },
    });
  }
  expect((await periodAt(employee)).entries).toEqual([]);
});

test('an empty body is no body, however it is labelled', async () => {
  const { employee } = await startCompany();

  await accepted(employee.post('/periods/2026-07-01/complete', '', JSON_TYPE));
  await accepted(
    employee.post('/periods/2026-08-01/complete', '', {
      'content-type': 'application/x-www-form-urlencoded',
    }),
  );
});

test('an unknown or unreadable address is refused in JSON, in the language asked for', async () => {
  const { employee } = await startCompany();

  expect(await employee.get('/nowhere', { 'accept-language': 'de, en;q=0.5, SV-fi;q=0.9' })).toMatchObject({
    status: 404,
    body: { code: 'unknown_route', message: 'Adressen finns inte.' },
  });
  expect(await refused(employee.post('/nowhere', {}), 404)).toBe('unknown_route');
  expect(await refused(employee.get('/periods/%E0%A4%A'), 400)).toBe('bad_request');
  expect(await refused(employee.get('/periods?cursor=nonsense'))).toBe('invalid_input');
});

describe('access', () => {
  test('every route refuses all but its own kind of secret', async () => {
    const { client, employee, key } = await startCompany();
    const { paths } = await accepted(client().get('/openapi.json'));
    const wrongSecrets = { employee: key, hrKey: employee.token };
    const open = [];

    for (const [path, operations] of Object.entries(paths)) {
      for (const [method, { security }] of Object.entries(operations)) {
        const [scheme] = Object.keys(security[0] ?? {});
        if (!scheme) open.push(path);
        for (const secret of scheme ? [undefined, wrongSecrets[scheme]] : []) {
          expect(await refused(client(secret).send(method.toUpperCase(), path), 401)).toBe('unauthorized');
        }
      }
    }
    expect(open.filter((path) => !path.startsWith('/auth/')).sort()).toEqual(['/health', '/openapi.json']);
    expect(paths['/clock'].post.requestBody.content['application/json'].schema.properties.inAt.format).toBe(
      'date-time',
    );
  });

  test('a token ends when it expires, and after the last day of employment', async () => {
    const { client, company, addEmployee, addToken, setNow } = await startCompany();
    const leaver = await addEmployee(company, { employmentEnd: '2026-09-14' });
    const brief = client(await addToken(leaver.id, { expiresAt: at('09-14 12:15') }));
    await accepted(brief.get('/settings'));

    setNow(at('09-14 23:59'));
    await refused(brief.get('/settings'), 401);
    await accepted(leaver.get('/settings'));
    setNow(at('09-15'));
    await refused(leaver.get('/settings'), 401);
  });

  test('the rate limit counts by account, and says when to try again', async () => {
    const { employee, company, addEmployee, setNow } = await startCompany({
      rateLimit: 2,
      now: '2026-09-14T10:00:45Z',
    });
    await accepted(employee.get('/settings'));
    await accepted(employee.get('/settings'));

    expect(await employee.get('/settings')).toMatchObject({ status: 429, headers: { 'retry-after': '15' } });
    await accepted((await addEmployee(company)).get('/settings'));
    setNow('2026-09-14T10:01:00Z');
    await accepted(employee.get('/settings'));
  });
});

test('a database that is away gives 503, never a 401 that would sign someone out', async () => {
  const db = connectPostgres(`postgres://timecard@127.0.0.1:${await freePort()}/timecard`);
  const app = await buildApp(createServices(db));

  for (const url of ['/health', '/periods/current']) {
    const reply = await app.inject({ url, headers: { authorization: 'Bearer token' } });
    expect([reply.statusCode, reply.json().code]).toEqual([503, 'unavailable']);
  }
  await app.close().then(() => db.destroy());
});

test('the log names routes, and nothing that was sent, even when a write fails', async () => {
  let log = '';
  const { employee, hr, db } = await startCompany({
    log: { level: 'trace', stream: { write: (line) => (log += line) } },
  });
  await accepted(hr.patch('/hr/settings', { locationOnClock: 'optional' }));
  await accepted(employee.post('/absences', { reasonCode: 'child_care' }));
  await accepted(hr.post('/hr/absence-reasons/child_care/retire'));
  await employee.get('/nowhere?code=sesame');
  await db.schema.dropTable('changes').execute();
  await refused(employee.post('/clock?token=sesame', { inAt: NOW, lat: 59.329323, lng: 18.068581 }), 500);

  expect(log).toContain('"route":"/absences","status":200');
  expect(log).toContain('request failed');
  for (const secret of [employee.token, 'child_care', 'sesame', '59.329323'])
    expect(log).not.toContain(secret);
});
