import { screen } from '@testing-library/react-native';

import { goOffline, goOnline, openApp } from '../support/app';
import { press, type } from '../support/fields';
import { addShift, apiWith, card, openDay, openTimeTab, sees, WEEKDAYS } from './support';

const EVENING = '2026-09-14T18:00:00+02:00';
const WORKDAY = ['09-14 08:00', '09-14 16:00'];
const september = (api) => api.me.periods['2026-09-01'];

test('acceptance check 4: an open entry blocks completion, with a message to clock out first', async () => {
  const api = apiWith(EVENING, [['09-14 08:00']]);
  await openTimeTab();
  await press('Mark report complete');
  sees('Clock out first. Your shift from 14 Sep 08:00 is still open.');
  await press('Cancel');
  expect(api.writes).toEqual([]);

  await press('Mark report complete');
  await press('Clock out now');
  sees('Check and confirm');
  sees('10 h');
  expect(september(api)).toBeUndefined();
});

test('acceptance check 5: completing locks the report, and its days can no longer be edited', async () => {
  const api = apiWith(EVENING, [WORKDAY]);
  await openTimeTab();
  await press('Mark report complete');
  await press('Confirm and lock');
  expect(september(api).status).toBe('complete');
  expect(api.writes).toMatchObject([{ body: { totalMinutes: 480 } }]);
  sees('Complete');

  await openDay('Mon 14');
  expect(screen.getByRole('button', { name: 'Add entry' })).toBeDisabled();
  await press(/08:00–16:00/);
  sees('This day is locked');
  expect(screen.queryByRole('button', { name: /^(Save|Delete entry|Start)$/ })).toBeNull();
});

test('a shift that was left running leads to its correction, not to a clock-out', async () => {
  apiWith(EVENING, [['09-11 08:00']]);
  await openTimeTab();
  await press('Mark report complete');
  await press('Set the end time');
  sees('When did this shift end?');
});

test('the summary points things out, and each remark opens its day', async () => {
  const api = apiWith('2026-09-04T18:00:00+02:00', [
    ['09-01 06:00', '09-01 23:00'],
    ['09-02 07:00', '09-02 15:00'],
    ['09-04 08:00', '09-04 12:00'],
  ]);
  api.settings.schedules = WEEKDAYS;
  api.seed('POST /absences', { reasonCode: 'sick', fromAt: '2026-09-04T12:00:00+02:00' });
  await openTimeTab();
  await press('Mark report complete');
  for (const [remark, day] of [
    [/Very long shift: 17 h/, 'Tue 1 Sep'],
    [/Short rest: 8 h/, 'Wed 2 Sep'],
    [/No time or absence/, 'Thu 3 Sep'],
    [/An absence has no end yet/, 'Fri 4 Sep'],
    [/26 days are still to come/, 'Sat 5 Sep'],
  ]) {
    await press(remark);
    expect(screen.getByRole('heading', { name: day })).toBeVisible();
    await press('Back');
  }
  await press('Confirm and lock');
  expect(september(api).status).toBe('complete');
});

test('completing needs a connection, and sends what is queued first', async () => {
  const api = apiWith(EVENING, [['09-14 08:00']]);
  await openApp();
  await goOffline(api);
  await press('Clock out');
  await press('Time', 'tab');
  await press('Mark report complete');
  await press('Confirm and lock');
  sees(/^Connection needed/);

  api.succeed();
  await press('Confirm and lock');
  expect(api.writes.map(({ url }) => url)).toEqual(['/clock', '/periods/2026-09-01/complete']);
  expect(september(api).status).toBe('complete');
});

test('a total that changed on another phone is shown, and must be confirmed anew', async () => {
  const api = apiWith(EVENING, [WORKDAY]);
  await openTimeTab();
  await press('Mark report complete');
  addShift(api, '09-11 08:00', '09-11 09:30');
  await press('Confirm and lock');
  sees('The total is now 9 h 30 min, not the 8 h you confirmed. Check the report again.');
  sees('9 h 30 min');
  expect(september(api)).toBeUndefined();

  await press('Confirm and lock');
  expect(september(api).status).toBe('complete');
});

test('a refused entry blocks completion until it is dealt with', async () => {
  const api = apiWith(EVENING);
  await openTimeTab();
  await goOffline(api);
  await openDay('Mon 14');
  await press('Add entry');
  await press('Save');
  await press('Back');
  addShift(api, '09-14 09:00', '09-14 10:00');
  await goOnline(api);
  expect(card('Mon 14,')).toHaveAccessibleName(/08:00–16:00, Edited · Refused, 09:00–10:00, 1 h, Today$/);

  await press('Mark report complete');
  sees('An entry in this period was refused. Correct or discard it first.');
  await press('Open the entry');
  await press('Delete entry');
  await press('Delete');
  await press('Mark report complete');
  sees('Check and confirm');
});

test('asking to reopen needs a note, and shows what was asked', async () => {
  const api = apiWith(EVENING, [WORKDAY]);
  api.seed('POST /periods/2026-09-01/complete');
  api.seed('HR /periods/2026-09-01/approve', { note: 'Thanks' });
  await openTimeTab();
  sees('Approved and locked');
  await press('Ask to reopen');
  await type('What needs to change?', '  ');
  await press('Send to HR');
  expect(api.writes).toEqual([]);

  await type('What needs to change?', 'Friday is missing');
  await press('Send to HR');
  expect(september(api)).toMatchObject({ status: 'approved', reopenRequestNote: 'Friday is missing' });
  sees(/HR: “Thanks”\sYou asked to reopen it on 14 Sep 18:00: “Friday is missing”/);
});
