import { expect, test } from './support/fixtures';

const entriesOf = async (employee) => (await employee.api.get('/periods/current')).entries;
const AT_NINE = [{ inAt: expect.stringContaining('2026-09-14T07:00') }];

async function clockInOfflineAtNine(app, clock) {
  await app.signIn();
  await app.goOffline();
  await clock.set('2026-09-14T09:00:00+02:00');
  await app.tap('Clock in');
  await expect(app.text('1 unsent item')).toBeVisible();
  await clock.set('2026-09-14T10:00:00+02:00');
}

async function signOut(app) {
  await app.tap('Settings');
  await app.tap('Sign out');
  await expect(app.button('Cancel')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Sign out');
  await expect(app.button('Sign in with company account')).toBeVisible();
}

test('a session that has ended returns to sign-in and keeps the queue', async ({
  app,
  clock,
  employee,
  hr,
}) => {
  await clockInOfflineAtNine(app, clock);
  await hr.post(`/hr/employees/${employee.email}/end-sessions`);
  await app.goOnline();
  await expect(app.text('Your session has ended')).toBeVisible();
  await app.expectAccessible();
  expect(await entriesOf(employee)).toEqual([]);

  await app.signIn();
  await expect.poll(() => entriesOf(employee)).toMatchObject(AT_NINE);
});

test('a colleague on the same phone neither sees nor sends an unsent clock-in', async ({
  app,
  clock,
  company,
  employee,
}) => {
  const colleague = await company.addEmployee({ firstName: 'Kim' });
  await clockInOfflineAtNine(app, clock);
  await signOut(app);
  await app.goOnline();

  await app.signIn(colleague);
  await expect(app.text('Hello, Kim')).toBeVisible();
  await expect(app.text('Clocked out')).toBeVisible();
  await signOut(app);
  expect([await entriesOf(colleague), await entriesOf(employee)]).toEqual([[], []]);

  await app.signIn();
  await expect.poll(() => entriesOf(employee)).toMatchObject(AT_NINE);
});

test('a refused clock-in stays with its message until it is sent again', async ({
  app,
  page,
  company,
  employee,
}) => {
  await employee.api.post('/periods/2026-09-01/complete', {});
  await app.signIn();
  await app.tap('Clock in');
  await app.text('1 unsent item').click();
  await expect(page.getByRole('group', { name: 'Clock in' })).toContainText(/Refused.*14 Sep/s);
  await app.expectAccessible();

  await company.cli('periods', 'reopen', employee.email, '2026-09-01', '--note', 'Go ahead');
  await app.tap('Send again');
  await expect(app.text('Everything has been sent')).toBeVisible();
  expect(await entriesOf(employee)).toHaveLength(1);
  await app.restart();
  await expect(app.text('September 2026 · Go ahead')).toBeVisible();
});

test("language and theme are kept, and the browser's Back and reload work", async ({ app, page, hr }) => {
  await hr.patch('/hr/settings', { locationOnClock: 'optional' });
  await app.signIn();
  await app.tap('Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Svenska' }).click();
  await expect(app.text('Inställningar')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Mörkt' })).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'sv');
  await app.expectAccessible();
  await page.goBack();
  await expect(app.text('Hej, Alex')).toBeVisible();
  await app.expectAccessible();
});
