import { addMinutes, DAY_MINUTES } from '@timecard/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { removeExpired } from '../../src/operation/clean-up';
import { startWithAccount } from '../support/accounts';
import { PASSWORD } from '../support/browser';
import { NOW } from '../support/harness';

const REFUSED = { status: 400, body: { error: 'invalid_grant' } };
const daysLater = (days) => addMinutes(NOW, days * DAY_MINUTES);

async function startSignedIn() {
  const server = await startWithAccount();
  const tokens = await server.browser.signIn(server.email);
  async function refreshed({ refresh_token: token }) {
    const { status, body } = await server.browser.refresh(token);
    expect(status).toBe(200);
    return body;
  }
  return { ...server, tokens, refreshed };
}

test('lost replies and late duplicates sign nobody out', async () => {
  const { browser, tokens, refreshed, statusWith, setNow } = await startSignedIn();
  for (const day of [1, 2, 3, 20]) {
    setNow(daysLater(day));
    await refreshed(tokens);
  }
  const second = await refreshed(tokens);
  await refreshed(tokens);
  const third = await refreshed(second);
  expect(await browser.refresh(tokens.refresh_token)).toMatchObject(REFUSED);

  expect(await statusWith(third.access_token)).toBe(200);
  expect(await statusWith((await refreshed(third)).access_token)).toBe(200);
});

test('whichever of ten simultaneous refreshes reaches the phone, its token works', async () => {
  const { tokens, refreshed } = await startSignedIn();
  const answers = await Promise.all(Array.from({ length: 10 }, () => refreshed(tokens)));
  const successors = await Promise.all(answers.map(refreshed));
  expect(new Set(successors.map((answer) => answer.refresh_token)).size).toBe(10);
});

test('a copy of a token that was replaced hours ago ends that sign-in, and no other', async () => {
  const { browser, email, tokens, refreshed, setNow } = await startSignedIn();
  const otherPhone = await browser.signIn(email);
  const newest = await refreshed(await refreshed(tokens));
  setNow(addMinutes(NOW, 120));

  expect(await browser.refresh(tokens.refresh_token)).toMatchObject(REFUSED);
  expect(await browser.refresh(newest.refresh_token)).toMatchObject(REFUSED);
  await refreshed(otherPhone);
});

test('a sign-in lasts while it is used, and ends after 90 idle days', async () => {
  const { browser, tokens, refreshed, statusWith, setNow, services } = await startSignedIn();
  let newest = tokens;
  for (const day of [89, 178]) {
    setNow(daysLater(day));
    expect(await statusWith(newest.access_token)).toBe(401);
    await removeExpired(services);
    newest = await refreshed(newest);
  }
  setNow(daysLater(269));
  expect(await browser.refresh(newest.refresh_token)).toMatchObject(REFUSED);
});

test('signing out ends every token of that sign-in, also those being issued', async () => {
  const { browser, tokens, statusWith } = await startSignedIn();
  const refresh = () => browser.refresh(tokens.refresh_token);
  const [signOut, ...racers] = await Promise.all([
    refresh().then(() => browser.revoke(tokens.refresh_token)),
    ...Array.from({ length: 8 }, () => refresh().then(refresh)),
  ]);

  expect(signOut.status).toBe(200);
  for (const issued of [tokens, ...racers.filter(({ status }) => status === 200).map(({ body }) => body)]) {
    expect(await statusWith(issued.access_token)).toBe(401);
    expect(await browser.refresh(issued.refresh_token)).toMatchObject(REFUSED);
  }
});

test.each(['oidcRecords', 'accessTokens', 'passwords'])(
  'a database fault in %s is a server error, and the token works afterwards',
  async (table) => {
    const { browser, tokens, refreshed, db } = await startSignedIn();
    await sql`alter table ${sql.id(table)} rename to away`.execute(db);
    expect(await browser.refresh(tokens.refresh_token)).toMatchObject({
      status: 500,
      body: { error: 'server_error' },
    });
    await sql`alter table away rename to ${sql.id(table)}`.execute(db);
    await refreshed(tokens);
  },
);

test("HR ends a lost phone's sessions, and the password still works", async () => {
  const { browser, email, tokens, statusWith, hr, addCompany } = await startSignedIn();
  expect((await (await addCompany()).hr.post(`/hr/employees/${email}/end-sessions`)).status).toBe(404);
  expect((await hr.post(`/hr/employees/${email}/end-sessions`)).body).toEqual({ ended: 1 });

  expect(await statusWith(tokens.access_token)).toBe(401);
  expect(await browser.refresh(tokens.refresh_token)).toMatchObject(REFUSED);
  expect(await statusWith((await browser.signIn(email)).access_token)).toBe(200);
});

test("a leaver can sign in through the last day in the company's zone, and the records stay", async () => {
  const { browser, email, employee, tokens, refreshed, statusWith, hr, setNow } = await startSignedIn();
  await employee.post('/clock', { inAt: '2026-09-14T06:00:00Z', outAt: '2026-09-14T08:00:00Z' });
  await hr.post(`/hr/employees/${email}/leave`, { employmentEnd: '2026-09-14' });
  setNow('2026-09-14T21:59:00Z');
  const last = await refreshed(tokens);

  setNow('2026-09-14T22:00:00Z');
  expect(await statusWith(last.access_token)).toBe(401);
  expect(await browser.refresh(last.refresh_token)).toMatchObject(REFUSED);
  const { submit } = await browser.startSignIn();
  expect((await submit({ email, password: PASSWORD })).page).toContain('Your employment has ended');

  await hr.post(`/hr/employees/${email}/leave`, { employmentEnd: null });
  expect((await employee.get('/periods/current')).body.totalMinutes).toBe(120);
});

test('clean-up removes what has expired, and keeps idempotency keys for over a year', async () => {
  const { employee, addEmployee, company, hr, services, db, setNow } = await startSignedIn();
  await addEmployee(company);
  await hr.post('/hr/invitations', { all: true });
  await employee.post('/clock', { inAt: NOW }, { 'idempotency-key': 'one' });
  const tables = ['oidcRecords', 'invitations', 'signInAttempts', 'accessTokens', 'idempotencyKeys'] as const;
  async function rowsAfter(days) {
    setNow(daysLater(days));
    await removeExpired(services);
    return Promise.all(
      tables.map(async (table) => (await db.selectFrom(table).selectAll().execute()).length),
    );
  }
  // Two access tokens are the test's own, which never expire.
  expect(await rowsAfter(0)).toEqual([3, 1, 1, 3, 1]);
  expect(await rowsAfter(366)).toEqual([0, 0, 0, 2, 1]);
  expect(await rowsAfter(401)).toEqual([0, 0, 0, 2, 0]);
});

test("OAuth's shortest forms, with no client_id, refresh and revoke", async () => {
  const { url, tokens, statusWith } = await startSignedIn();
  const post = (path, form) => fetch(url + path, { method: 'POST', body: new URLSearchParams(form) });
  const refresh = { grant_type: 'refresh_token', refresh_token: tokens.refresh_token };

  expect((await post('/auth/token', { ...refresh, client_id: 'another' })).status).toBe(401);
  const renewed = await (await post('/auth/token', refresh)).json();
  expect(await statusWith(renewed.access_token)).toBe(200);
  await post('/auth/revoke', { token: renewed.refresh_token });
  expect(await statusWith(renewed.access_token)).toBe(401);
});
