import { fireEvent, screen } from '@testing-library/react-native';

import { goOffline, goOnline, jumpTo, openApp, pass, restartApp, startApi } from '../support/app';
import { pickDate, press } from '../support/fields';
import { at, offers, seedAbsence, shows } from './support';

async function openAway(from, { status, ...more } = {}) {
  const api = startApi();
  const { id } = seedAbsence(api, 'sick', from, null, more);
  if (status) api.seed(`HR /absences/${id}/${status}`);
  await openApp();
  return api;
}

test.each([undefined, 'approved', 'registered'])(
  '"I\'m back" on the first day ends it now, offline too, and keeps the status (%s)',
  async (status) => {
    const api = await openAway('09-14 06:00', { status });
    expect(shows('Still away?')).toBe(false);
    await goOffline(api);
    const toAt = new Date().toISOString();
    await press("I'm back");
    expect(offers("I'm back")).toBe(false);
    expect(shows('Your employer has not been told of the change yet')).toBe(true);

    await goOnline(api);
    expect(api.me.absences).toMatchObject([{ status: status ?? 'pending', toAt }]);
    expect(shows(/has not been told/)).toBe(false);
  },
);

test('a double tap comes back once', async () => {
  const api = await openAway('09-14 06:00');
  const button = screen.getByRole('button', { name: "I'm back" });
  fireEvent.press(button);
  fireEvent.press(button);
  await pass(100);
  expect(api.writes).toHaveLength(1);
});

test('each later day asks once whether the employee is still away, and ends nothing', async () => {
  const api = await openAway('09-12 11:00');
  expect([shows('Since 12 Sep 11:00 · Day 3'), shows('Still away?')]).toEqual([true, true]);
  await press('Yes, still away');
  await restartApp();
  expect([shows('Still away?'), offers("I'm back")]).toEqual([false, true]);

  await jumpTo(at('09-15 07:00'));
  expect([shows('Since 12 Sep 11:00 · Day 4'), shows('Still away?')]).toEqual([true, true]);
  expect(api.writes).toEqual([]);
});

describe('"I\'m back" on a later day asks for the last day away', () => {
  test.each([
    ['yesterday is offered', undefined, '09-14'],
    ['an earlier day', '2026-09-11', '09-12'],
    ['the first day', '2026-09-09', '09-10'],
    ['today', '2026-09-14', '09-15'],
  ])('%s', async (_name, lastDay, end) => {
    const api = await openAway('09-09 11:00');
    await press("I'm back");
    if (lastDay) await pickDate('Last day away', lastDay);
    await press('End absence');
    expect(api.me.absences).toMatchObject([{ toAt: at(end) }]);
  });

  test('today, but only until now', async () => {
    const api = await openAway('09-09 11:00');
    await press("I'm back");
    await pickDate('Last day away', '2026-09-14');
    await press('Away for the rest of today', 'switch');
    await press('End absence');
    expect(api.me.absences[0].toAt).toMatch(/^2026-09-14T06:00/);
  });

  test.each([
    ['2026-09-08', 'The end cannot be before the start.'],
    ['2026-09-15', 'Choose today or an earlier day.'],
  ])('%s is refused', async (lastDay, message) => {
    const api = await openAway('09-09');
    await press("I'm back");
    await pickDate('Last day away', lastDay);
    await press('End absence');
    expect(shows(message)).toBe(true);
    expect(api.writes).toEqual([]);
  });
});

test('clocking in on the first day ends it at that instant, and says so', async () => {
  const api = await openAway('09-14 06:00');
  await press('Clock in');
  expect(shows(/Your absence: 14 Sep 06:00–08:00/)).toBe(true);
  expect(offers("I'm back")).toBe(false);
  expect(api.me.absences[0].toAt).toBe(api.me.entries[0].inAt);
});

test('clocking in on a later day works at once, and the question stays until it is answered', async () => {
  const question = 'Was Sun 13 Sep your last day away?';
  const api = await openAway('09-09 11:00', { status: 'approved' });
  await press('Clock in');
  expect([shows('Clocked in'), shows(question)]).toEqual([true, true]);
  await jumpTo(at('09-14 16:00'));
  await press('Clock out');

  await jumpTo(at('09-16 07:00'));
  await restartApp();
  expect(shows(question)).toBe(true);
  expect(api.me.absences[0].toAt).toBeNull();

  await press('Another day');
  await pickDate('Last day away', '2026-09-11');
  await press('End absence');
  expect(api.me.absences).toMatchObject([{ status: 'approved', toAt: at('09-12') }]);
  expect(shows(question)).toBe(false);
});

test('the day before the clock-in is accepted with one tap', async () => {
  const api = await openAway('09-09 11:00');
  await press('Clock in');
  await press('Yes, it was');
  expect(api.me.absences).toMatchObject([{ toAt: at('09-14') }]);
});

test('someone away half of each day clocks in without being asked', async () => {
  const api = await openAway('09-09', { partDayPercent: 50 });
  await press('Clock in');
  expect([shows('Since Wed 9 Sep · Day 6 · 50%'), shows(/last day away/)]).toEqual([true, false]);
  expect(api.me.absences[0].toAt).toBeNull();
});

test('a return that the server refuses leaves the absence open, and can be made again', async () => {
  const api = await openAway('09-14 06:00');
  api.refuse('Not now.');
  await press("I'm back");
  expect([shows('Your change was refused'), shows('Not now.')]).toEqual([true, true]);

  api.succeed();
  await press("I'm back");
  expect(api.me.absences[0].toAt).not.toBeNull();
  expect(shows('Not now.')).toBe(false);
});
