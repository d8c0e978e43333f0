import { expect, test } from './support/fixtures';

const entriesOf = async (employee) => (await employee.api.get('/periods/current')).entries;

test('acceptance check 1: clocking in shows a running timer and an open entry for today', async ({
  app,
  page,
  employee,
  clock,
}) => {
  await app.signIn();
  await expect(app.text('Clocked out')).toBeVisible();
  await app.expectAccessible();

  await app.tap('Clock in');
  await expect(app.text('Clocked in')).toBeVisible();
  const timer = page.getByRole('timer');
  await expect(timer).not.toHaveText(await timer.innerText());
  await expect.poll(() => entriesOf(employee)).toMatchObject([{ date: '2026-09-14', outAt: null }]);
  await app.expectAccessible();
  await app.openTab('Time');
  await expect(app.button(/^Mon 14, 08:0\d – now/)).toBeVisible();

  await app.openTab('Home');
  await clock.set('2026-09-14T16:30:00+02:00');
  await app.tap('Clock out');
  await expect(app.text('Last out 16:30')).toBeVisible();
  await expect.poll(() => entriesOf(employee)).toMatchObject([{ outAt: expect.stringContaining('T14:30') }]);
});

test('acceptance check 2: an offline clock-in is counted as unsent, and is sent on reconnecting', async ({
  app,
  employee,
  clock,
}) => {
  await app.signIn();
  await app.goOffline();
  await clock.set('2026-09-14T09:00:00+02:00');
  await app.tap('Clock in');
  await expect(app.text('Clocked in')).toBeVisible();
  await expect(app.text('1 unsent item')).toBeVisible();
  await app.expectAccessible();

  await clock.set('2026-09-14T11:00:00+02:00');
  await app.restart();
  await expect(app.text('Since 09:00')).toBeVisible();
  await expect(app.text('1 unsent item')).toBeVisible();
  expect(await entriesOf(employee)).toEqual([]);

  await app.goOnline();
  await expect(app.text('1 unsent item')).toBeHidden();
  expect(await entriesOf(employee)).toMatchObject([{ inAt: expect.stringContaining('T07:00'), outAt: null }]);
});

test('acceptance check 3: without permission the entry has no coordinates, and a notice appears once', async ({
  app,
  context,
  employee,
  hr,
  clock,
}) => {
  await hr.patch('/hr/settings', { locationOnClock: 'optional' });
  // Denies every permission that is not listed.
  await context.grantPermissions([]);
  await app.signIn();
  await app.tap('Add location');

  await app.tap('Clock in');
  await expect(app.text('Saved without location')).toBeVisible();
  await expect.poll(() => entriesOf(employee)).toMatchObject([{ inLat: null, inLng: null }]);
  await app.expectAccessible();

  await clock.set('2026-09-14T12:00:00+02:00');
  await app.tap('Clock out');
  await expect(app.text('Saved without location')).toBeHidden();
  await clock.set('2026-09-14T13:00:00+02:00');
  await app.tap('Clock in');
  await expect.poll(() => entriesOf(employee)).toHaveLength(2);
  await expect(app.text('Saved without location')).toBeHidden();
});

test('with consent and permission, the entry has its position', async ({ app, context, employee, hr }) => {
  await hr.patch('/hr/settings', { locationOnClock: 'optional' });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 59.33, longitude: 18.07 });
  await app.signIn();
  await app.tap('Add location');
  await expect(app.button('Add location')).toBeHidden();
  await app.tap('Clock in');
  await expect.poll(() => entriesOf(employee)).toMatchObject([{ inLat: 59.33, inLng: 18.07 }]);
});

test('three quick taps make one open entry, on a button that stays in place', async ({
  app,
  page,
  employee,
}) => {
  await app.signIn();
  // A loaded machine could spread the taps over more than a double tap's time.
  await page.clock.setFixedTime('2026-09-14T08:01:00+02:00');
  const place = await app.button('Clock in').boundingBox();
  await app.button('Clock in').click({ clickCount: 3, delay: 100 });
  await expect.poll(() => entriesOf(employee)).toMatchObject([{ outAt: null }]);
  expect(await app.button('Clock out').boundingBox()).toEqual(place);
});

test('a phone whose clock is wrong is told so', async ({ app, clock }) => {
  await app.signIn();
  await clock.set('2026-09-14T09:00:00+02:00');
  await clock.setPhone('2026-09-14T09:20:00+02:00');
  await app.tap('Clock in');
  await expect(app.text("Your phone's clock was 20 min ahead")).toBeVisible();
});

test.describe('on a phone in another zone', () => {
  test.use({ timezoneId: 'Europe/Helsinki' });

  test("times are the company's, and say so", async ({ app, page, employee }) => {
    await employee.api.post('/clock', { inAt: '2026-09-14T07:00:00+02:00' });
    await app.signIn();
    await expect(app.text('Since 07:00')).toBeVisible();
    await expect(page.getByText('Times are in Stockholm time (UTC+02:00)')).toBeVisible();
  });
});
