import { addMinutes } from '@timecard/domain';
import { expect, test } from 'vitest';

import { setFirstPassword } from '../../src/auth/invitations';
import { listen, startWithAccount } from '../support/accounts';
import { browserOn, PASSWORD } from '../support/browser';
import { NOW, startServer } from '../support/harness';

const claimsOf = (idToken) => JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString());

test('the config names the public address and both redirects', async () => {
  const { client } = await startServer({ extraRedirectUris: ['acme://auth'] });
  expect((await client().get('/auth/config')).body).toEqual({
    clientId: 'timecard',
    authorizationEndpoint: 'https://time.example.com/auth/authorize',
    redirectUris: ['timecard://auth', 'https://time.example.com/app/auth', 'acme://auth'],
    scopes: ['openid'],
  });
});

test('a work email in any letter case signs in, and no secret is stored or logged in the clear', async () => {
  const lines: string[] = [];
  const { browser, email, employee, statusWith, db } = await startWithAccount({
    log: { level: 'info', stream: { write: (line) => lines.push(line) } },
  });
  const tokens = await browser.signIn(` ${email.toUpperCase()} `);

  expect(await statusWith(tokens.access_token)).toBe(200);
  expect(claimsOf(tokens.id_token)).toMatchObject({ sub: employee.id, auth_time: Date.parse(NOW) / 1000 });
  const tables = ['oidcRecords', 'accessTokens', 'passwords', 'signInAttempts'] as const;
  const kept = JSON.stringify([
    lines,
    await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute())),
  ]);
  for (const secret of [tokens.access_token, tokens.refresh_token, PASSWORD, email])
    expect(kept).not.toContain(secret);
  expect(kept).toContain('$argon2id$');
});

test('a wrong password, an unknown email and an account without a password get the same page', async () => {
  const { browser, email, addEmployee, company } = await startWithAccount();
  const uninvited = await addEmployee(company);
  const { submit } = await browser.startSignIn();
  const answers = new Set();
  for (const typed of [email, 'nobody@example.com', uninvited.workEmail]) {
    const { status, page } = await submit({ email: typed, password: 'not the password' });
    answers.add(`${status} ${page.replace(typed, '')}`);
  }
  expect([...answers]).toEqual([expect.stringMatching(/^403 .*The email or the password is wrong/s)]);
});

test('ten wrong passwords across two nodes stop further attempts for a quarter of an hour', async () => {
  const first = await startWithAccount();
  const second = await startServer({ storage: first.storage });
  const { email } = first;
  const { submit } = await browserOn(first.url, await listen(second)).startSignIn();

  const guesses = await Promise.all(
    Array.from({ length: 14 }, (_, n) => submit({ email, password: `guess ${n}` })),
  );
  expect(guesses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(403), ...Array(4).fill(429)]);
  expect((await submit({ email, password: PASSWORD })).page).toContain('Try again in 15 min');

  for (const node of [first, second]) node.setNow(addMinutes(NOW, 15));
  expect((await submit({ email, password: PASSWORD })).returnedTo.searchParams.has('code')).toBe(true);
});

test('every sign-in asks for the password, so a colleague can use the same phone', async () => {
  const { browser, email, addEmployee, company, db } = await startWithAccount();
  const colleague = await addEmployee(company);
  await setFirstPassword(db, colleague, PASSWORD);
  await browser.signIn(email);

  expect((await browser.startSignIn()).page).toContain('name="password"');
  expect((await browser.startSignIn({ prompt: 'none' })).returnedTo.searchParams.get('error')).toBe(
    'login_required',
  );
  expect(claimsOf((await browser.signIn(colleague.workEmail)).id_token).sub).toBe(colleague.id);
});

test.each([
  { prompt: 'login' },
  { max_age: '300' },
  { max_age: '0' },
  { scope: 'openid profile offline_access' },
])('a sign-in with %o records when the password was typed, and a refresh keeps that time', async (params) => {
  const { browser, email, setNow, db } = await startWithAccount();
  const tokens = await browser.signIn(email, PASSWORD, params);
  setNow(addMinutes(NOW, 30));
  const { body } = await browser.refresh(tokens.refresh_token);

  expect(claimsOf(body.id_token).auth_time).toBe(Date.parse(NOW) / 1000);
  expect(await db.selectFrom('accessTokens').select('authTime').distinct().execute()).toEqual([
    { authTime: NOW },
  ]);
});

test('of ten simultaneous exchanges of one code, one succeeds and stays signed in', async () => {
  const { browser, email, statusWith } = await startWithAccount();
  const { submit, verifier } = await browser.startSignIn();
  const { returnedTo } = await submit({ email, password: PASSWORD });
  expect((await browser.redeem(returnedTo, `${verifier}x`)).body.error).toBe('invalid_grant');

  const answers = await Promise.all(Array.from({ length: 10 }, () => browser.redeem(returnedTo, verifier)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(400)]);
  expect(await statusWith(answers.find(({ status }) => status === 200).body.access_token)).toBe(200);
});

test('a sign-in needs PKCE and returns only to a known address', async () => {
  const { browser } = await startWithAccount();
  const withoutPkce = await browser.startSignIn({ code_challenge: '', code_challenge_method: '' });
  expect(withoutPkce.returnedTo.searchParams.get('error')).toBe('invalid_request');
  for (const uri of [
    'https://elsewhere.example/app/auth',
    'exp://127.0.0.1:8081/--/auth',
    'timecard://auth/more',
  ]) {
    expect(await browser.startSignIn({ redirect_uri: uri })).toMatchObject({ status: 400, returnedTo: null });
  }
});

test('development apps are accepted from this machine only', async () => {
  const { browser } = await startWithAccount({ allowsDevelopmentApps: true });
  const statusOf = async (uri) => (await browser.startSignIn({ redirect_uri: uri })).status;
  expect(await statusOf('exp://127.0.0.1:8081/--/auth')).toBe(200);
  expect(await statusOf('http://localhost:8081/auth')).toBe(200);
  expect(await statusOf('http://localhost.elsewhere.example/auth')).toBe(400);
});

test("the form does nothing without its browser's cookie, which is secure behind the proxy", async () => {
  const { browser, url, email, client } = await startWithAccount();
  const { path } = await browser.startSignIn();
  const answer = await browserOn(url).visit(path, { email, password: PASSWORD });
  expect(answer).toMatchObject({ status: 400, page: expect.stringContaining('This page has expired') });

  const query = `client_id=timecard&response_type=code&scope=openid&redirect_uri=timecard://auth&code_challenge_method=S256`;
  const { headers } = await client().get(`/auth/authorize?${query}&code_challenge=${'a'.repeat(43)}`);
  expect(headers['set-cookie'][0]).toMatch(/samesite=lax; secure; httponly/);
});

test("the page speaks the app's language before the browser's, and keeps typed text as text", async () => {
  const { browser } = await startWithAccount();
  const swedishBrowser = { 'accept-language': 'sv-SE,sv;q=0.9' };
  expect((await browser.startSignIn({}, swedishBrowser)).page).toContain('<h1>Logga in</h1>');
  const { page, submit } = await browser.startSignIn({ ui_locales: 'en' }, swedishBrowser);
  expect(page).toContain('<h1>Sign in</h1>');

  const answer = await submit({ email: '"><b>\0bold', password: 'x' });
  expect(answer.status).toBe(403);
  expect(answer.page).toContain('value="&#34;&#62;&#60;b&#62;bold"');
});

test('an email in two companies opens only the accounts whose password was typed', async () => {
  const { browser, email, employee, addCompany, addEmployee, db } = await startWithAccount();
  const accountAt = async (companyName, password) => {
    const account = await addEmployee((await addCompany({ companyName })).company, { workEmail: email });
    await setFirstPassword(db, account, password);
    return account;
  };
  const samePassword = await accountAt('Bakery', PASSWORD);
  const otherPassword = await accountAt('Dairy', 'another long password');
  expect(claimsOf((await browser.signIn(email, 'another long password')).id_token).sub).toBe(
    otherPassword.id,
  );

  const { submit, verifier } = await browser.startSignIn();
  expect((await submit({ account: employee.id })).returnedTo).toBeNull();
  const { page } = await submit({ email, password: PASSWORD });
  expect(page).toContain('Bakery');
  expect(page).not.toContain('Dairy');
  expect((await submit({ account: otherPassword.id })).returnedTo).toBeNull();
  const { returnedTo } = await submit({ account: samePassword.id });
  expect(claimsOf((await browser.redeem(returnedTo, verifier)).body.id_token).sub).toBe(samePassword.id);
});

test('a reset also stops a sign-in that is waiting at the choice of company', async () => {
  const { browser, email, employee, hr, addCompany, addEmployee, db } = await startWithAccount();
  await setFirstPassword(db, await addEmployee((await addCompany()).company, { workEmail: email }), PASSWORD);
  const { submit } = await browser.startSignIn();
  expect((await submit({ email, password: PASSWORD })).page).toContain('Choose company');

  const { link } = (await hr.post(`/hr/employees/${email}/reset-password`)).body;
  await browser.visit(link, { password: 'a brand new password' });
  expect((await submit({ account: employee.id })).returnedTo).toBeNull();
});
