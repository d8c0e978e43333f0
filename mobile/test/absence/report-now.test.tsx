import { fireEvent, screen } from '@testing-library/react-native';

import { goOffline, goOnline, jumpTo, openApp, pass, restartApp, startApi } from '../support/app';
import { pickDate, press } from '../support/fields';
import { at, offers, openAbsenceTab, reportNow, seedAbsence, shows, withdraw } from './support';

const NOT_YET = 'Your employer has not been told yet';
const TOLD = 'Your employer has been told';

async function openAtWork(inAt = '09-14 06:00') {
  const api = startApi();
  api.seed('POST /clock', { inAt: at(inAt) });
  await openApp();
  return api;
}

test('acceptance check 6: reporting now makes a pending request from this instant, with no end', async () => {
  const api = startApi();
  await openApp();
  await press('Report absence now');
  expect(offers('Holiday')).toBe(false);
  expect(shows('This also clocks you out.')).toBe(false);

  const tappedAt = new Date().toISOString();
  await press('Sick');
  expect(api.me.absences).toMatchObject([
    { reasonCode: 'sick', status: 'pending', fromAt: tappedAt, toAt: null },
  ]);
  expect(shows(TOLD)).toBe(true);
  expect(shows('Received 14 Sep 08:00')).toBe(true);

  await press('Done');
  expect(shows('Since today 08:00 · Day 1')).toBe(true);
  expect(offers('Clock in')).toBe(true);
});

test('it says beforehand that it clocks out, and does so at the same instant, once', async () => {
  const api = await openAtWork();
  await press('Report absence now');
  expect(shows('This also clocks you out.')).toBe(true);
  const reason = screen.getByRole('button', { name: 'Sick child' });
  fireEvent.press(reason);
  fireEvent.press(reason);
  await pass(100);

  expect(api.me.absences).toHaveLength(1);
  expect(api.me.entries).toMatchObject([{ outAt: api.me.absences[0].fromAt, outLat: null }]);
  expect(shows('Clocked out at 08:00')).toBe(true);
});

test('the employer counts as told only once the server has it', async () => {
  const api = startApi();
  await openApp();
  await goOffline(api);
  await reportNow('Sick');
  expect([shows(NOT_YET), shows(TOLD)]).toEqual([true, false]);

  await jumpTo(at('09-14 09:30'));
  await restartApp();
  expect([shows(NOT_YET), shows(TOLD)]).toEqual([true, false]);

  await goOnline(api);
  expect([shows(NOT_YET), shows('Received 14 Sep 09:30')]).toEqual([false, true]);
  expect(api.calendar.timeOf(api.me.absences[0].fromAt)).toBe('08:00');
});

test('a slow answer is not taken for a yes', async () => {
  const api = startApi();
  await openApp();
  api.delay(3000);
  await reportNow('Sick');
  expect([shows(NOT_YET), shows(TOLD)]).toEqual([true, false]);
  await pass(3000);
  expect(shows(TOLD)).toBe(true);
  // Home lags while the sheet covers it, and must not once the sheet has gone.
  await press('Done');
  expect([shows(NOT_YET), shows(TOLD)]).toEqual([false, true]);
});

test('a refusal names the clash and leads to it, and the clock-out stands', async () => {
  const api = await openAtWork();
  seedAbsence(api, 'holiday', '09-14', '09-19');
  await reportNow('Sick');

  expect(shows(/This overlaps another absence: Holiday, 14–18 Sep\./)).toBe(true);
  expect([shows(TOLD), offers("I'm back")]).toEqual([false, false]);
  expect(api.me.entries[0].outAt).not.toBeNull();
  await press('Show the other absence');
  expect(shows('Fri 18 Sep 2026')).toBe(true);
});

test('a clash that the phone knows of is named before the tap', async () => {
  const api = startApi();
  seedAbsence(api, 'holiday', '09-14', '09-19');
  await openApp();
  await press('Report absence now');
  expect(shows('This overlaps another absence: Holiday, 14–18 Sep.')).toBe(true);
});

test('a wrong reason is changed straight after, and the start stays', async () => {
  const api = startApi();
  await openApp();
  await reportNow('Sick');
  const { fromAt } = api.me.absences[0];
  await press('Change reason');
  await press('Sick child');
  expect(api.me.absences).toMatchObject([{ reasonCode: 'child_care', fromAt, toAt: null }]);
});

test.each([
  ['Resume shift', 'Clocked in', null],
  ['Stay clocked out', 'Clocked out', expect.any(String)],
])('withdrawing straight after, offline, offers to resume the shift: %s', async (answer, state, outAt) => {
  const api = await openAtWork();
  await goOffline(api);
  await reportNow('Sick');
  await withdraw();
  await press(answer);
  expect(shows(state)).toBe(true);

  await goOnline(api);
  expect(api.me.absences).toMatchObject([{ status: 'withdrawn' }]);
  expect(api.me.entries).toMatchObject([{ inAt: at('09-14 06:00'), outAt }]);
});

test('a shift of over 16 hours leads to its real end, and Home goes on asking', async () => {
  await openAtWork('09-13 14:00');
  await press('Report absence now');
  expect(shows(/Your shift began 13 Sep 14:00/)).toBe(true);
  await press('Sick');
  expect(shows('When did your shift really end?')).toBe(true);
  await press('Set the end time');
  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();

  await restartApp();
  expect(shows('Is this shift right?')).toBe(true);
  await press('It is right');
  expect(shows('Is this shift right?')).toBe(false);
});

test('the sheet leads to the form for reasons that need dates', async () => {
  startApi();
  await openApp();
  await reportNow('Another reason, or other dates');
  expect(offers('Submit request')).toBe(true);
});

describe('while an absence is open', () => {
  test('it shows that one, and ends it only when asked to', async () => {
    const api = startApi();
    seedAbsence(api, 'child_care', '09-14 06:00');
    await openApp();
    await openAbsenceTab();
    await press('Report absence now');
    expect(shows('You are already away')).toBe(true);
    expect(api.writes).toEqual([]);

    await press('End it and report a new absence');
    await press('Sick');
    expect(api.me.absences).toMatchObject([{ toAt: expect.any(String) }, { reasonCode: 'sick', toAt: null }]);
  });

  test('one that lasted into today ends now, so that the new one fits', async () => {
    const api = startApi();
    seedAbsence(api, 'child_care', '09-10 06:00');
    await openApp();
    await openAbsenceTab();
    await reportNow('End it and report a new absence');
    await pickDate('Last day away', '2026-09-14');
    await press('End absence');
    await press('Sick');
    expect(api.calendar.timeOf(api.me.absences[0].toAt)).toBe('08:00');
    expect(api.me.absences[1]).toMatchObject({ reasonCode: 'sick', toAt: null });
  });

  test('one that was never ended is asked about first', async () => {
    const api = startApi();
    seedAbsence(api, 'child_care', '09-07 06:00');
    api.seed('POST /clock', { inAt: at('09-09 08:00'), outAt: at('09-09 16:00') });
    await openApp();
    await press('Report absence now');
    expect(shows('End your earlier absence first')).toBe(true);
    await press('End absence');
    await press('Sick');
    expect(api.me.absences).toMatchObject([{ toAt: at('09-09') }, { reasonCode: 'sick', toAt: null }]);
  });
});
