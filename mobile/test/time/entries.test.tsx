import { screen } from '@testing-library/react-native';

import { goOffline, goOnline, openApp } from '../support/app';
import { pickDate, pickTime, press, type } from '../support/fields';
import { addShift, apiWith, at, openDay, openTimeTab, sees } from './support';

const EVENING = '2026-09-14T19:00:00+02:00';

async function openMonday() {
  await openTimeTab();
  await openDay('Mon 14');
}

test('a new entry starts from the last day worked, and a clash is named as times are chosen', async () => {
  const api = apiWith(EVENING, [
    ['09-11 08:00', '09-11 12:00'],
    ['09-11 12:30', '09-11 16:30'],
    ['09-14 08:00', '09-14 12:00'],
  ]);
  await openMonday();
  await press('Add entry');
  sees('12:30');
  sees('4 h');

  await pickTime('Start', '11:00');
  sees('This overlaps your entry 14 Sep 08:00–12:00.');
  await press('Save');
  expect(screen.getAllByText(/This overlaps/)).toHaveLength(1);
  expect(api.writes).toEqual([]);

  await pickTime('Start', '12:00');
  expect(screen.queryByText(/This overlaps/)).toBeNull();
  await press('Save');
  sees('8 h 30 min');
});

test('only what was changed is sent, and the history keeps the earlier value', async () => {
  const api = apiWith(EVENING);
  api.seed('POST /clock', { inAt: '2026-09-14T06:00:41.250Z', outAt: '2026-09-14T14:00:09.000Z' });
  await openMonday();
  await press(/08:00–16:00/);
  await press('Save');
  expect(api.writes).toEqual([]);

  await press(/08:00–16:00/);
  await pickTime('End', '16:45');
  await type('Comment', 'Handover');
  await press('Save');
  expect(api.writes.map(({ body }) => body)).toEqual([
    { outAt: at(api, '09-14 16:45'), comment: 'Handover' },
  ]);
  expect(api.me.entries[0].inAt).toBe('2026-09-14T06:00:41.250Z');

  await press(/08:00–16:45/);
  await press('History');
  sees(/End: 14 Sep 16:00 → 14 Sep 16:45\sComment: none → “Handover”\sBy you/);
});

test('a forgotten clock-in is added with no end, is marked as edited, and can be moved', async () => {
  const api = apiWith('2026-09-14T09:30:00+02:00');
  await openMonday();
  await press('Add entry');
  await press('Clear end');
  sees('You stay clocked in.');
  await press('Save');
  expect(api.me.entries).toMatchObject([{ inAt: at(api, '09-14 08:00'), outAt: null, source: 'edited' }]);

  await press(/08:00 – now/);
  await pickTime('Start', '07:45');
  await press('Save');
  expect(api.me.entries).toMatchObject([{ inAt: at(api, '09-14 07:45'), outAt: null }]);
});

test('an entry cannot be moved into a locked period, or end in the future', async () => {
  const api = apiWith(EVENING, [['09-14 08:00', '09-14 16:00']]);
  api.seed('POST /periods/2026-07-01/complete');
  await openMonday();
  await press(/08:00–16:00/);
  await pickTime('End', '20:00');
  sees('14 Sep 20:00 is in the future.');
  await pickDate('Date', '2026-07-15');
  await press('Save');
  sees('The time report for 15 Jul 2026 is locked. Ask HR to reopen it.');
  expect(api.writes).toEqual([]);
});

test('a time that a clock change skips is fine again once the date is another', async () => {
  const api = apiWith('2026-03-30T12:00:00+02:00');
  await openTimeTab();
  await openDay('Sun 29');
  await press('Add entry');
  await pickTime('Start', '02:30');
  sees(/There was no 02:30 on 29 Mar/);
  await pickDate('Date', '2026-03-28');
  expect(screen.queryByText(/There was no/)).toBeNull();
  await press('Save');
  expect(api.me.entries).toMatchObject([{ inAt: at(api, '03-28 02:30') }]);
});

test('a forgotten clock-out gets a suggested end, which changes nothing until it is saved', async () => {
  const api = apiWith('2026-09-15T07:00:00+02:00', [['09-14 08:00']]);
  await openApp();
  await press('Set the end time');
  sees('16:00');
  await press('Back');
  expect(api.writes).toEqual([]);

  await press('Set the end time');
  await press('Save');
  expect(api.me.entries).toMatchObject([{ outAt: at(api, '09-14 16:00'), source: 'edited' }]);
  sees('Clocked out');
});

test('a shift of over a day keeps its end date in the form, and can be confirmed as right', async () => {
  const api = apiWith('2026-09-16T12:00:00+02:00', [['09-14 07:00', '09-15 09:30']]);
  await openMonday();
  await press(/07:00–09:30/);
  sees('Tue 15 Sep 2026');
  await pickTime('End', '09:00');
  sees('26 h');
  await press('Save');
  sees('Is this shift right?');

  await press('Correct it');
  await press('26 h is right');
  expect(api.me.entries).toMatchObject([{ outAt: at(api, '09-15 09:00'), lengthConfirmed: true }]);
  expect(screen.queryByText('Is this shift right?')).toBeNull();
});

test('a refused entry is corrected in its own form', async () => {
  const api = apiWith(EVENING);
  await openMonday();
  await goOffline(api);
  await press('Add entry');
  await press('Save');
  sees('Edited · Not sent');
  addShift(api, '09-14 15:00', '09-14 18:00');
  await goOnline(api);

  await press('Correct');
  sees('This overlaps your entry 14 Sep 15:00–18:00.');
  await pickTime('End', '15:00');
  await press('Save');
  sees('10 h');
  expect(api.me.entries).toHaveLength(2);
  expect(screen.queryByText(/refused/i)).toBeNull();
});

test('deleting asks once, also after the form was changed', async () => {
  const api = apiWith(EVENING, [['09-14 08:00', '09-14 16:00']]);
  await openMonday();
  await press(/08:00–16:00/);
  await type('Comment', 'Wrong day');
  await press('Delete entry');
  sees('14 Sep 08:00–16:00 will no longer count.');
  await press('Delete');
  sees('No time yet');
  expect(api.me.entries).toEqual([]);
});
