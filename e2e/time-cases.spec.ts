import { expect, test } from './support/fixtures';
import { addShift, dayCard, expectMinutes, fillIn, openDay, periodOf, save } from './support/time';

async function startEntry(app, day) {
  await openDay(app, day);
  await app.tap('Add entry');
}

test.describe('when the clocks go forward', () => {
  test.use({ now: '2026-03-30T12:00:00+02:00' });

  test('22:00–06:00 is 420 minutes, and a skipped time is refused', async ({ app, page, employee }) => {
    await app.signIn();
    await startEntry(app, 'Sat 28');
    await fillIn(page, { Start: '22:00', End: '02:30' });
    await app.tap('Save');
    await expect(app.text('There was no 02:30 on 29 Mar: the clocks went forward past it.')).toBeVisible();

    await fillIn(page, { End: '06:00' });
    await expect(app.text('7 h')).toBeVisible();
    await expect(app.text('Ends next day, Sun 29 Mar. The clocks changed during this shift.')).toBeVisible();
    await save(app);
    await expectMinutes(employee, 420, '2026-03-01');
  });
});

test.describe('when the clocks go back', () => {
  test.use({ now: '2026-10-26T12:00:00+01:00' });

  test('22:00–06:00 is 540 minutes, and a repeated time asks which', async ({ app, page, employee }) => {
    await app.signIn();
    await startEntry(app, 'Sat 24');
    await fillIn(page, { Start: '22:00', End: '02:30' });
    await expect(app.text(/^02:30 came twice on 25 Oct/)).toBeVisible();
    await app.expectAccessible();
    await page.getByRole('radio', { name: 'The first 02:30' }).click();
    await expect(app.text('4 h 30 min')).toBeVisible();
    await page.getByRole('radio', { name: 'The second 02:30' }).click();
    await expect(app.text('5 h 30 min')).toBeVisible();

    await fillIn(page, { End: '06:00' });
    await save(app);
    await expectMinutes(employee, 540, '2026-10-01');
  });

  test('changing only the end leaves a start in the repeated hour unmoved', async ({
    app,
    page,
    employee,
  }) => {
    await addShift(employee, '2026-10-25T02:30:17+02:00', '2026-10-25T07:00:00+01:00');
    await app.signIn();
    await openDay(app, 'Sun 25');
    await app.tap(/^02:30–07:00/);
    await fillIn(page, { End: '06:00' });
    await save(app);
    await expectMinutes(employee, 270, '2026-10-01');
    expect((await periodOf(employee, '2026-10-01')).entries[0].inAt).toBe('2026-10-25T00:30:17.000Z');
  });
});

test.describe('in mid September', () => {
  test.use({ now: '2026-09-16T12:00:00+02:00' });

  test('a night shift counts on the day it began', async ({ app, employee }) => {
    await addShift(employee, '2026-09-14T21:00:00+02:00', '2026-09-15T07:15:00+02:00');
    await addShift(employee, '2026-09-15T19:00:00+02:00', '2026-09-15T23:00:00+02:00');
    await app.signIn();
    await app.openTab('Time');
    await expect(dayCard(app, 'Mon 14')).toHaveAccessibleName(/Ends next day, 10 h 15 min$/);
    await expect(dayCard(app, 'Tue 15')).toHaveAccessibleName(/19:00–23:00, 4 h$/);
    await openDay(app, 'Tue 15');
    await expect(app.text(/^The shift from Mon 14 Sep ran until 07:15/)).toBeVisible();
  });

  test('a clash is named, and a missing or half-typed date loses nothing', async ({
    app,
    page,
    employee,
  }) => {
    await addShift(employee, '2026-09-14T08:00:00+02:00', '2026-09-14T16:00:00+02:00');
    await app.signIn();
    await startEntry(app, 'Mon 14');
    await fillIn(page, { Start: '15:00', End: '18:00' });
    await expect(app.text('This overlaps your entry 14 Sep 08:00–16:00.')).toBeVisible();

    await fillIn(page, { Date: '' });
    await fillIn(page, { Date: '0002-09-15' });
    await app.tap('Save');
    await expect(app.text('This is too far from today. Check the year.')).toBeVisible();
    await fillIn(page, { Date: '2026-09-15' });
    await save(app);
    await expectMinutes(employee, 660);
  });

  test.describe('on a phone in Helsinki', () => {
    test.use({ timezoneId: 'Europe/Helsinki' });

    test("times are shown and typed in the company's zone, and say so", async ({ app, page, employee }) => {
      await addShift(employee, '2026-09-14T07:00:00+02:00', '2026-09-14T17:00:00+03:00');
      await app.signIn();
      await app.openTab('Time');
      await expect(dayCard(app, 'Mon 14')).toHaveAccessibleName(/07:00–16:00, 9 h$/);
      await openDay(app, 'Mon 14');
      await app.tap(/^07:00–16:00/);
      await expect(app.text(/^Times are in Stockholm time/)).toBeVisible();
      await fillIn(page, { End: '16:30' });
      await save(app);
      await expectMinutes(employee, 570);
    });
  });
});

test.describe('with weekly periods', () => {
  test.use({ now: '2026-12-31T18:00:00+01:00', periodLength: 'week' });

  test('31 December is in week 53, from 28 December to 3 January', async ({ app, employee }) => {
    await app.signIn();
    await app.openTab('Time');
    await expect(app.text('Week 53, 28 Dec – 3 Jan')).toBeVisible();
    await expect(dayCard(app, 'Sun 3')).toBeAttached();
    await startEntry(app, 'Thu 31');
    await save(app);
    await expectMinutes(employee, 480, '2026-12-28');
  });
});

test.describe('after a forgotten clock-out', () => {
  test.use({ now: '2026-02-17T12:00:00+01:00' });

  test('the shift is 1,590 minutes, and the prompt leads to a suggested end', async ({
    app,
    page,
    employee,
  }) => {
    await addShift(employee, '2026-02-16T07:00:00+01:00', '2026-02-17T09:30:00+01:00');
    await app.signIn();
    await openDay(app, 'Mon 16');
    await expect(app.button(/^07:00–09:30/)).toContainText('26 h 30 min');
    await expect(app.text('Is this shift right?')).toBeVisible();
    await app.tap('Correct it');
    await expect(page.getByLabel('End', { exact: true })).toHaveValue('15:00');
    await app.expectAccessible();
    await expectMinutes(employee, 1590, '2026-02-01');

    await save(app);
    await expectMinutes(employee, 480, '2026-02-01');
    await expect(app.text('Is this shift right?')).toBeHidden();
  });
});
