import { goOffline, goOnline, openApp, pass, restartApp, startApi } from '../support/app';
import { choose, pickDate, pickTime, press, type } from '../support/fields';
import { at, offers, openAbsenceTab, seedAbsence, shows, withdraw } from './support';

async function openTab(seed = (api) => api) {
  const api = startApi('2026-05-20T08:00:00+02:00');
  seed(api);
  await openApp();
  await openAbsenceTab();
  return api;
}

const juneHoliday = (api) => seedAbsence(api, 'holiday', '06-03', '06-06');

async function fillIn(reason, firstDay, lastDay) {
  await press('New request');
  await choose('Reason', reason);
  await pickDate('First day', firstDay);
  if (lastDay) await pickDate('Last day', lastDay);
}

test('acceptance check 7: an overlapping request gets an error, and nothing is saved', async () => {
  const api = await openTab(juneHoliday);
  await fillIn('holiday', '2026-06-04', '2026-06-06');
  await press('Submit request');
  expect(shows('This overlaps another absence: Holiday, 3–5 Jun.')).toBe(true);
  await pass(10_000);
  expect(api.writes).toEqual([]);
  expect(shows(/unsent item/)).toBe(false);
});

test('acceptance check 8: a withdrawn request can no longer be edited', async () => {
  const api = await openTab(juneHoliday);
  await press(/3–5 Jun/);
  expect(offers('Edit')).toBe(true);
  await withdraw();
  expect(api.me.absences).toMatchObject([{ status: 'withdrawn' }]);
  expect([shows('Withdrawn'), offers('Edit'), offers('Withdraw')]).toEqual([true, false, false]);
});

test('whole days run to the midnight after the last day, which follows the first', async () => {
  const api = await openTab();
  expect(shows('No absence yet')).toBe(true);
  await fillIn('holiday', '2026-10-25');
  expect(shows('Part of each day')).toBe(false);
  await press('Submit request');
  expect(api.me.absences).toMatchObject([
    { status: 'pending', fromAt: at('10-25'), toAt: '2026-10-25T23:00:00.000Z', partDayPercent: 100 },
  ]);
  expect(shows('Your employer has been told')).toBe(true);
});

test('a request can have times, a percent and a comment', async () => {
  const api = await openTab();
  await fillIn('sick', '2026-06-10');
  await press('Whole days', 'switch');
  await pickTime('From time', '09:00');
  await pickTime('To time', '11:30');
  await type('Part of each day', ' 50 %');
  await type('Comment', 'Dentist');
  await press('Submit request');
  expect(api.me.absences).toMatchObject([
    { fromAt: at('06-10 09:00'), toAt: at('06-10 11:30'), partDayPercent: 50, comment: 'Dentist' },
  ]);
});

test('each fault is explained, and sends nothing', async () => {
  const api = await openTab();
  await press('New request');
  await press('Submit request');
  expect(shows('This is required.')).toBe(true);

  await choose('Reason', 'sick');
  await pickDate('Last day', '2026-05-19');
  await type('Part of each day', '150');
  await press('Submit request');
  expect([shows('The end cannot be before the start.'), shows('Must be at most 100.')]).toEqual([true, true]);
  await type('Part of each day', 'half');
  expect(shows('Must be a number.')).toBe(true);
  await pickDate('Last day', '9999-12-31');
  expect(shows('This is too far from today. Check the year.')).toBe(true);
  expect(api.writes).toEqual([]);
});

test('editing an open absence keeps it open, and sends only what was changed', async () => {
  const api = await openTab((api) => seedAbsence(api, 'sick', '05-19 11:00:42'));
  await press(/from 19 May/);
  await press('Edit');
  await type('Comment', 'Back on Monday, I hope');
  await press('Save');
  expect(api.writes.map(({ body }) => body)).toEqual([
    { comment: 'Back on Monday, I hope', reportedAt: expect.any(String) },
  ]);
  expect(api.me.absences).toMatchObject([{ fromAt: at('05-19 11:00:42'), toAt: null }]);

  await press('Edit');
  await press('No end date yet', 'switch');
  await pickDate('To date', '2026-05-22');
  await press('Save');
  expect(api.me.absences).toMatchObject([{ fromAt: at('05-19 11:00:42'), toAt: at('05-23') }]);
});

test('a draft survives a restart and an expired session, and is submitted later', async () => {
  const api = await openTab();
  await goOffline(api);
  await fillIn('holiday', '2026-06-03', '2026-06-05');
  await press('Save draft');
  await restartApp();
  await openAbsenceTab();
  expect(offers(/3–5 Jun/)).toBe(true);

  api.expireSession();
  await restartApp();
  await press(/company account/);
  await goOnline(api);
  expect(api.me.absences).toMatchObject([{ status: 'draft', receivedAt: null }]);

  await openAbsenceTab();
  await press(/3–5 Jun/);
  expect(shows('Only you can see this draft')).toBe(true);
  await press('Edit');
  await press('Submit request');
  expect(api.me.absences).toMatchObject([{ status: 'pending', fromAt: at('06-03'), toAt: at('06-06') }]);
});

test('a request that the server refuses is corrected from the unsent list', async () => {
  const api = await openTab();
  await fillIn('holiday', '2026-06-04', '2026-06-09');
  juneHoliday(api);
  await press('Submit request');
  expect([shows('Your employer has not been told'), shows('Refused')]).toEqual([true, true]);

  await press('Correct or discard');
  expect(shows(/Holiday, 4–9 Jun/)).toBe(true);
  await press('Correct');
  await pickDate('First day', '2026-06-06');
  await press('Save');
  expect(api.me.absences[1]).toMatchObject({ status: 'pending', fromAt: at('06-06'), toAt: at('06-10') });
  expect(shows('Everything has been sent')).toBe(true);
});

test('a withdrawal that comes after the approval shows the request as approved', async () => {
  const api = await openTab(juneHoliday);
  await press(/3–5 Jun/);
  api.seed(`HR /absences/${api.me.absences[0].id}/approved`);
  await withdraw();
  expect([shows('Approved'), shows('Withdrawn'), shows('Your change was refused')]).toEqual([
    true,
    false,
    true,
  ]);
});

test.each(['approved', 'rejected', 'registered'])(
  'a request that is %s is a to-do until it is opened',
  async (status) => {
    const api = startApi();
    api.seed(`HR /absences/${juneHoliday(api).id}/${status}`, { note: 'Ask Kim about the keys.' });
    await openApp();
    await press(new RegExp(`Absence ${status}`));
    expect([shows('Ask Kim about the keys.'), offers('Edit')]).toEqual([true, false]);
    await pass(1000);
    await press('Back');
    expect(shows(`Absence ${status}`)).toBe(false);
    expect(api.me.absences).toMatchObject([{ decisionSeen: true }]);
  },
);

test('the pills filter by status, and another year is named', async () => {
  await openTab((api) => {
    juneHoliday(api);
    api.seed('POST /absences', {
      reasonCode: 'holiday',
      fromAt: '2025-07-07T00:00:00+02:00',
      toAt: '2025-07-12T00:00:00+02:00',
      status: 'draft',
    });
  });
  expect([shows('3–5 Jun'), shows('7–11 Jul · 2025')]).toEqual([true, true]);
  await press('Draft', 'radio');
  expect([shows('3–5 Jun'), shows('7–11 Jul · 2025')]).toEqual([false, true]);
});
