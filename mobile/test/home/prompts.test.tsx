import { screen } from '@testing-library/react-native';

import { jumpTo, openApp, pass, restartApp, startApi } from '../support/app';
import { pickTime, press } from '../support/fields';

const WEEKDAYS = [{ from: '2024-01-01', minutes: [480, 480, 480, 480, 480, 0, 0] }];

test("the day's total counts the running shift against the target", async () => {
  const api = startApi('2026-09-14T15:00:00+02:00');
  api.settings.schedules = WEEKDAYS;
  api.seed('POST /clock', { inAt: '2026-09-14T08:00:00+02:00', outAt: '2026-09-14T12:00:00+02:00' });
  api.seed('POST /clock', { inAt: '2026-09-14T13:00:00+02:00' });
  await openApp();
  expect(screen.getByText('Today 6 h')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 75 });

  await jumpTo('2026-09-14T17:00:00+02:00');
  expect(screen.getByText('Target 8 h reached')).toBeVisible();
});

test('a night shift stays with the day it began, and without a schedule there is no target', async () => {
  const api = startApi('2026-09-15T03:00:00+02:00');
  api.seed('POST /clock', { inAt: '2026-09-14T22:00:00+02:00' });
  await openApp();
  expect(screen.getByText('Since 14 Sep 22:00')).toBeVisible();
  expect(screen.getByText('Mon 14 Sep 5 h')).toBeVisible();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('from 16 hours the card offers a correction, and past 24 it prompts until confirmed', async () => {
  const api = startApi('2026-02-16T22:59:00+01:00');
  api.seed('POST /clock', { inAt: '2026-02-16T07:00:00+01:00' });
  await openApp();
  expect(screen.queryByText('Forgot to clock out?')).toBeNull();
  await pass(60_000);
  expect(screen.getByText('Forgot to clock out?')).toBeVisible();

  await jumpTo('2026-02-17T09:30:00+01:00');
  await press('Clock out');
  await restartApp();
  expect(screen.getByText(/16 Feb 07:00 – 17 Feb 09:30 is 26 h 30 min/)).toBeVisible();
  await press('It is right');
  expect(screen.queryByText('Is this shift right?')).toBeNull();
  expect(api.me.entries).toMatchObject([{ lengthConfirmed: true, source: 'app' }]);
});

test('an entry marked for a wrong phone clock is pointed out until acknowledged', async () => {
  const api = startApi();
  api.seed('POST /clock', { inAt: '2026-09-14T07:00:00+02:00' });
  api.me.entries[0].clockSkewMinutes = -20;
  await openApp();
  expect(screen.getByText("Your phone's clock was 20 min behind")).toBeVisible();
  await press('OK');
  await restartApp();
  expect(screen.queryByText(/Your phone's clock/)).toBeNull();
});

test('a report is due after its period, then overdue, and a reopened one carries the note', async () => {
  const api = startApi('2026-09-30T12:00:00+02:00');
  await openApp();
  expect(screen.getByText('Nothing to do')).toBeVisible();

  await jumpTo('2026-10-03T12:00:00+02:00');
  await restartApp();
  expect(screen.getByText('September 2026 · complete by 3 Oct')).toBeVisible();
  await jumpTo('2026-10-04T12:00:00+02:00');
  expect(screen.getByText('Time report overdue')).toBeVisible();

  api.seed('POST /periods/2026-09-01/complete');
  api.seed('HR /periods/2026-09-01/reopen', { note: 'Friday is missing' });
  await restartApp();
  expect(screen.getByText('September 2026 · Friday is missing')).toBeVisible();
});

test('"Forgot to clock out?" leads to the form that ends the shift', async () => {
  const api = startApi('2026-09-15T07:00:00+02:00');
  api.seed('POST /clock', { inAt: '2026-09-14T08:00:00+02:00' });
  await openApp();
  await press('Set the end time');
  expect(api.writes).toEqual([]);
  await pickTime('End', '16:30');
  await press('Save');
  expect(screen.getByText('Clocked out')).toBeVisible();
  expect(api.me.entries).toMatchObject([{ outAt: '2026-09-14T14:30:00.000Z' }]);
});

test('a to-do opens its report', async () => {
  const api = startApi();
  api.accountCreatedOn = '2026-08-15';
  await openApp();
  await press(/Time report overdue/);
  expect(screen.getByText('August 2026')).toBeVisible();
});
