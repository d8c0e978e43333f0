import { expect, test } from './support/fixtures';
import { addShift, dayCard, expectMinutes, fillIn, openDay, periodOf, save } from './support/time';

const MONDAY = 'Mon 14';
const WORKDAY = ['2026-09-14T08:00:00+02:00', '2026-09-14T16:00:00+02:00'];

test.use({ now: '2026-09-14T18:00:00+02:00' });

test('acceptance check 4: an open entry blocks completion, with a message to clock out first', async ({
  app,
  employee,
}) => {
  await addShift(employee, WORKDAY[0]);
  await app.signIn();
  await app.openTab('Time');
  await expect(dayCard(app, MONDAY)).toBeInViewport();
  await expect(app.button('Mark report complete')).toBeInViewport();
  await app.tap('Mark report complete');
  await expect(app.text('Clock out first. Your shift from 14 Sep 08:00 is still open.')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Cancel');
  expect((await periodOf(employee)).status).toBe('open');
});

test('acceptance check 5: completing locks the report, and its days can no longer be edited', async ({
  app,
  employee,
}) => {
  await addShift(employee, ...WORKDAY);
  await app.signIn();
  await app.openTab('Time');
  await app.tap('Mark report complete');
  await expect(app.text('16 days are still to come')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Confirm and lock');
  await expect(app.text('Complete')).toBeVisible();
  expect(await periodOf(employee)).toMatchObject({ status: 'complete', totalMinutes: 480 });
  await app.expectAccessible();

  await openDay(app, MONDAY);
  await expect(app.button('Add entry')).toBeDisabled();
  await app.expectAccessible();
  await app.tap(/^08:00–16:00/);
  await expect(app.button('History')).toBeVisible();
  await expect(app.button(/^(Save|Delete entry)$/)).toHaveCount(0);
  await app.expectAccessible();
});

test('a month is completed in three taps, reopened, corrected, completed again and approved', async ({
  app,
  page,
  employee,
  company,
  clock,
}) => {
  const decide = (verb, note) => company.cli('periods', verb, employee.email, '2026-09-01', '--note', note);
  await addShift(employee, ...WORKDAY);
  await clock.set('2026-10-01T09:00:00+02:00');
  await app.signIn();
  for (const name of [/^Time report due/, 'Mark report complete', 'Confirm and lock']) await app.tap(name);
  await expect(app.text('Locked, and waiting for approval')).toBeVisible();
  expect((await periodOf(employee)).status).toBe('complete');

  await app.tap('Ask to reopen');
  await fillIn(page, { 'What needs to change?': 'I stayed until 17' });
  await app.expectAccessible();
  await app.tap('Send to HR');
  await expect(app.text(/You asked to reopen it .* “I stayed until 17”/)).toBeVisible();

  await decide('reopen', 'Go ahead');
  await app.restart();
  await app.tap(/^Time report reopened/);
  await expect(app.text(/^HR: “Go ahead”/)).toBeVisible();
  await app.expectAccessible();
  await openDay(app, MONDAY);
  await app.tap(/^08:00–16:00/);
  await fillIn(page, { End: '17:00' });
  await save(app);
  await app.tap('Back');
  await app.tap('Mark report complete');
  await app.tap('Confirm and lock');
  await expect(app.text('Complete')).toBeVisible();

  await decide('approve', 'Thank you');
  await app.openTab('Home');
  await expect(app.text('Nothing to do')).toBeVisible();
  await app.openTab('Time');
  await expect(app.text('Approved and locked')).toBeVisible();
  await expect(app.text('HR: “Thank you”')).toBeVisible();
  expect(await periodOf(employee)).toMatchObject({ status: 'approved', totalMinutes: 540 });
});

test('a clock action that the lock refused is kept, and goes again after reopening', async ({
  app,
  employee,
  company,
  clock,
}) => {
  await employee.api.post('/periods/2026-09-01/complete', {});
  await app.signIn();
  await app.tap('Clock in');
  await expect(app.text('Your clock-in was refused')).toBeVisible();
  await clock.set('2026-09-14T21:00:00+02:00');
  await app.tap('Clock out');
  await app.openTab('Time');
  await expect(dayCard(app, MONDAY)).toHaveAccessibleName(/18:0\d–21:0\d, Refused/);
  await expect(app.button('Send again')).toBeHidden();
  await app.expectAccessible();

  await company.cli('periods', 'reopen', employee.email, '2026-09-01');
  await app.restart();
  await app.openTab('Time');
  await app.tap('Send again');
  await expect
    .poll(async () => (await periodOf(employee)).entries)
    .toMatchObject([{ inAt: expect.stringContaining('T16:0'), outAt: expect.stringContaining('T19:0') }]);
  await expect(dayCard(app, MONDAY)).not.toHaveAccessibleName(/Refused|Not sent/);
});

test('offline, two periods open, entries are added, edited and deleted, and completing waits', async ({
  app,
  page,
  employee,
}) => {
  await addShift(employee, '2026-08-31T08:00:00+02:00', '2026-08-31T15:00:00+02:00');
  await addShift(employee, '2026-09-14T06:00:00+02:00', '2026-09-14T07:00:00+02:00');
  await addShift(employee, '2026-09-14T08:00:00+02:00', '2026-09-14T11:00:00+02:00');
  await app.signIn();
  await app.goOffline();
  await app.restart();
  await app.openTab('Time');
  await app.tap('Previous period');
  await expect(dayCard(app, 'Mon 31')).toHaveAccessibleName(/08:00–15:00, 7 h$/);
  await app.tap('Next period');

  await openDay(app, MONDAY);
  await app.tap(/^06:00–07:00/);
  await app.tap('Delete entry');
  await app.tap('Delete');
  await app.tap(/^08:00–11:00/);
  await fillIn(page, { End: '12:00' });
  await save(app);
  await app.tap('Add entry');
  await fillIn(page, { Start: '12:00', End: '16:30', Comment: '=1+1 <b>late</b>' });
  await save(app);
  await page.reload();
  await expect(app.text('8 h 30 min')).toBeVisible();
  await expect(app.button(/^12:00–16:30/)).toContainText(/Not sent\s=1\+1 <b>late<\/b>/);
  await app.expectAccessible();

  await app.restart();
  await app.openTab('Time');
  await expect(app.text('3 unsent items')).toBeVisible();
  await app.tap('Mark report complete');
  await app.tap('Confirm and lock');
  await expect(app.text(/^Connection needed/)).toBeVisible();
  expect((await periodOf(employee)).totalMinutes).toBe(240);

  await app.goOnline();
  await expectMinutes(employee, 510);
  await app.tap('Confirm and lock');
  await expect(app.text('Complete')).toBeVisible();
});

/** In points, of the chart's parts that have the colour of "Worked" in its legend. */
function workedHeights(chart) {
  const colorOf = (part) => getComputedStyle(part).backgroundColor;
  const isTodaysDot = (part) => getComputedStyle(part).borderRadius !== '0px';
  const swatch = chart.lastElementChild.firstElementChild.firstElementChild;
  return [...chart.querySelectorAll('[inert] div')]
    .filter((part) => colorOf(part) === colorOf(swatch) && !isTodaysDot(part))
    .map((part) => part.offsetHeight);
}

test("the chart's bars show the time worked, and follow the period", async ({ app, page, employee, hr }) => {
  await hr.put('/hr/schedules/2024-01-01', { minutes: [480, 480, 480, 480, 480, 0, 0] });
  await addShift(employee, '2026-08-03T08:00:00+02:00', '2026-08-03T10:00:00+02:00');
  await addShift(employee, '2026-09-10T08:00:00+02:00', '2026-09-10T12:00:00+02:00');
  await addShift(employee, ...WORKDAY);
  await app.signIn();
  await app.openTab('Time');
  const heights = () => page.getByRole('img', { name: /^Chart/ }).evaluate(workedHeights);
  await expect.poll(heights).toEqual([32, 64]);
  await app.tap('Previous period');
  await expect.poll(heights).toEqual([16]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`a full month is accessible in ${colorScheme}`, async ({ app, page, employee, hr }) => {
    await page.emulateMedia({ colorScheme });
    await hr.put('/hr/schedules/2024-01-01', { minutes: [480, 480, 480, 480, 480, 0, 0] });
    await addShift(employee, '2026-09-10T21:00:00+02:00', '2026-09-11T07:15:00+02:00');
    await addShift(employee, ...WORKDAY);
    const away = { fromAt: '2026-09-08T00:00:00+02:00', toAt: '2026-09-10T00:00:00+02:00' };
    await employee.api.post('/absences', { reasonCode: 'sick', ...away });
    await app.signIn();
    await app.openTab('Time');
    await expect(page.getByRole('img', { name: /^Chart/ })).toContainText('12 h');
    await expect(dayCard(app, 'Wed 30')).toBeAttached();
    await app.expectAccessible();
    await app.tap('All periods');
    await expect(app.button(/^August 2026/)).toBeVisible();
    await app.expectAccessible();
    await app.tap('Close');

    await openDay(app, 'Wed 9');
    await app.expectAccessible();
    await app.tap('Next day');
    await app.tap(/^21:00–07:15/);
    await fillIn(page, { Date: '2026-09-14' });
    await expect(app.text(/is in the future/)).toBeVisible();
    await app.expectAccessible();
    await app.tap('History');
    await expect(app.text('Added')).toBeVisible();
    await app.expectAccessible();
  });
}

test('an address that names no real day or entry still leads somewhere', async ({ app, page, server }) => {
  await app.signIn();
  await page.goto(`${server.url}/app/time?periodId=2026-02-31`);
  await expect(app.text('September 2026')).toBeVisible();
  await page.goto(`${server.url}/app/time/day/1999-01-01`);
  await expect(app.text('Mon 1 Jan')).toBeVisible();
  await page.goto(`${server.url}/app/time/day/2026-09-14/entry?entryId=none`);
  await expect(app.text('This entry no longer exists')).toBeVisible();
});
