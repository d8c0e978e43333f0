import { addMinutes, DAY_MINUTES } from '@timecard/domain';
import { expect, test } from 'vitest';

import { startWithAccount } from '../support/accounts';
import { PASSWORD } from '../support/browser';
import { NOW, startCompany } from '../support/harness';

async function startInvited() {
  const server = await startWithAccount();
  const invitee = await server.addEmployee(server.company, { workEmail: 'new.colleague@example.com' });
  const invite = async () =>
    (await server.hr.post('/hr/invitations', { employees: [invitee.workEmail] })).body.items[0].link;
  return { ...server, invitee, invite, link: await invite() };
}

test('a link can be opened many times, and sets a password once', async () => {
  const { browser, link, invite, invitee, statusWith } = await startInvited();
  const secondLink = await invite();
  expect(link).toMatch(/^https:\/\/time\.example\.com\/auth\/invitation\/[\w-]{43}$/);
  await browser.visit(link);
  expect((await browser.visit(link)).page).toContain('Hello Åsa');

  expect((await browser.visit(link, { password: 'smörgås på bordet'.normalize('NFD') })).page).toContain(
    'Your password is saved',
  );
  for (const spent of [link, secondLink])
    expect((await browser.visit(spent, { password: PASSWORD })).status).toBe(410);
  expect(await statusWith((await browser.signIn(invitee.workEmail, 'smörgås på bordet')).access_token)).toBe(
    200,
  );
});

test('of simultaneous uses of a link, one sets the password', async () => {
  const { browser, link, invitee } = await startInvited();
  const answers = await Promise.all(
    [0, 1, 2, 3].map((n) => browser.visit(link, { password: `${PASSWORD} ${n}` })),
  );
  const statuses = answers.map(({ status }) => status);
  expect(statuses.toSorted()).toEqual([200, 410, 410, 410]);
  expect(await browser.signIn(invitee.workEmail, `${PASSWORD} ${statuses.indexOf(200)}`)).toHaveProperty(
    'access_token',
  );
});

test('a weak password is refused with the reason, and the link stays usable until it expires', async () => {
  const { browser, link, setNow } = await startInvited();
  for (const password of ['short', 'x'.repeat(201)]) {
    expect((await browser.visit(link, { password })).page).toContain('Use from 10 to 200 characters');
  }
  for (const password of ['Password123!', '1234567890', 'aaaaaaaaaaaa', 'New.Colleague']) {
    expect((await browser.visit(link, { password })).page).toContain('too easy to guess');
  }
  expect((await browser.visit(link)).status).toBe(200);
  setNow(addMinutes(NOW, 14 * DAY_MINUTES));
  expect((await browser.visit(link)).status).toBe(410);
});

test('inviting everyone skips leavers and those with a password', async () => {
  const { hr, email, invitee, addEmployee, company, addCompany } = await startInvited();
  const leaver = await addEmployee(company, { workEmail: 'gone@example.com', employmentEnd: '2026-08-31' });
  await addEmployee((await addCompany()).company);

  const { body } = await hr.post('/hr/invitations', { all: true });
  expect(body.items.map(({ workEmail }) => workEmail)).toEqual([invitee.workEmail]);
  expect(body.skipped).toEqual([
    { workEmail: email, reason: 'has_password' },
    { workEmail: leaver.workEmail, reason: 'left' },
  ]);
  expect((await hr.get('/hr/employees')).body.items.map(({ account }) => account)).toEqual([
    'active',
    'invited',
    'left',
  ]);
  expect((await hr.post('/hr/invitations', {})).status).toBe(422);
});

test('a reset ends the old password and its sessions, and gives a new link', async () => {
  const { browser, hr, email, statusWith } = await startWithAccount();
  const old = await browser.signIn(email);
  const { link } = (await hr.post(`/hr/employees/${email}/reset-password`)).body;

  expect(await statusWith(old.access_token)).toBe(401);
  await expect(browser.signIn(email)).rejects.toThrow('403');
  await browser.visit(link, { password: 'a brand new password' });
  expect(await statusWith((await browser.signIn(email, 'a brand new password')).access_token)).toBe(200);
});

test('an API key is shown once, stored hashed, and stops working when revoked', async () => {
  const { cli, client, db } = await startCompany();
  const key = (await cli('keys', 'create', 'Accounting')).stdout.trim();
  expect((await client(key).get('/hr/employees')).status).toBe(200);
  expect(JSON.stringify(await db.selectFrom('apiKeys').selectAll().execute())).not.toContain(key);

  expect((await cli('keys', 'revoke', 'accounting')).code).toBe(0);
  expect((await client(key).get('/hr/employees')).status).toBe(401);
  expect((await cli('keys', 'list')).stdout).toMatch(/^Accounting +[\d-]{10} +[\d-]{10} /m);
  expect((await cli('keys', 'revoke', 'accounting')).code).toBe(1);
});

test('with nobody named, the command invites everyone who has no password', async () => {
  const { cli, employee } = await startCompany();
  const url = ['--url', 'https://time.example.com'];

  expect((await cli('employees', 'invite', ...url)).stdout).toContain(`\n${employee.workEmail},https://`);
  expect((await cli('employees', 'invite', employee.workEmail, '--all', ...url)).code).toBe(2);
});

test('the commands reset a password, end sessions and close an account', async () => {
  const { cli, browser, email, statusWith } = await startWithAccount();

  const { stdout } = await cli('employees', 'reset-password', email, '--url', 'https://time.example.com/');
  expect(stdout).toMatch(/^workEmail,link\n\S+,https:\/\/time\.example\.com\/auth\/invitation\/\S+\n$/);
  await browser.visit(stdout.trim().split(',').at(-1), { password: PASSWORD });

  const tokens = await browser.signIn(email);
  expect((await cli('employees', 'end-sessions', email)).stdout).toContain('Sessions ended: 1');
  expect(await statusWith(tokens.access_token)).toBe(401);

  expect((await cli('employees', 'leave', email, '31 Aug 2026')).stdout).toContain('through 2026-08-31');
  await expect(browser.signIn(email)).rejects.toThrow('403');
});
