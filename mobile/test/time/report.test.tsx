import { screen } from '@testing-library/react-native';

import * as text from '@/components/text';

import { goOffline, jumpTo, letTabsBeDrawn, pass, restartApp } from '../support/app';
import { press } from '../support/fields';
import { addShift, apiWith, at, card, openDay, openTimeTab, sees, WEEKDAYS } from './support';

jest.mock('@/components/text', () => {
  const actual = jest.requireActual('@/components/text');
  return { ...actual, Text: jest.fn((props) => <actual.Text {...props} />) };
});

const FRIDAY_EVENING = '2026-09-04T18:00:00+02:00';
const dayNames = () =>
  screen
    .queryAllByLabelText(/^[A-Z][a-z]{2} \d+(,|$)/)
    .map((day) => day.props.accessibilityLabel.split(',')[0]);

test('the summary sets worked against expected up to yesterday, and words tell the days apart', async () => {
  const api = apiWith(FRIDAY_EVENING, [
    ['09-01 21:00', '09-02 07:15'],
    ['09-04 08:00', '09-04 12:00'],
  ]);
  addShift(api, '09-02 19:00', '09-02 23:00', { source: 'edited' });
  api.settings.schedules = WEEKDAYS;
  api.settings.holidays = [{ date: '2026-09-07', name: 'Founders day' }];
  await openTimeTab();

  sees('18 h 15 min');
  sees('Worked, including 4 h today');
  sees('24 h');
  sees('−9 h 45 min');
  sees('3 Oct');
  sees('18 h 15 min of 32 h');
  expect(card('Chart')).toHaveAccessibleName(/3 days worked\. 1 met the target and 2 fell short\./);
  expect(card('Tue 1,')).toHaveAccessibleName(/21:00–07:15, Ends next day, 10 h 15 min, \+2 h 15 min$/);
  expect(card('Wed 2,')).toHaveAccessibleName(/19:00–23:00, Edited, 4 h, −4 h$/);
  expect(card('Thu 3,')).toHaveAccessibleName(/No time or absence, −8 h$/);
  expect(card('Sat 5,')).toHaveAccessibleName(/Weekend$/);
  expect(card('Mon 7,')).toHaveAccessibleName(/Founders day$/);
  expect(dayNames()).toHaveLength(30);
  expect(dayNames()[0]).toBe('Fri 4');

  await press('To check 1', 'radio');
  expect(dayNames()).toEqual(['Thu 3']);
  await press('Absence', 'radio');
  sees('No absence in this period');
});

test('without a schedule no target or difference is shown', async () => {
  apiWith(FRIDAY_EVENING, [['09-01 08:00', '09-01 16:00']]);
  await openTimeTab();
  expect(screen.queryByText(/Expected|Difference| of /)).toBeNull();
  expect(card('Tue 1,')).toHaveAccessibleName('Tue 1, 08:00–16:00, 8 h');
});

test('an absence shows on each day it touches, clipped to its period, and lowers what is expected', async () => {
  const api = apiWith('2026-10-02T18:00:00+02:00', [['09-29 08:00', '09-29 11:00']]);
  api.settings.schedules = WEEKDAYS;
  const times = { fromAt: at(api, '09-29 11:00'), toAt: at(api, '10-02 00:00') };
  api.seed('POST /absences', { reasonCode: 'child_care', ...times });
  await openTimeTab();
  await press('Absence', 'radio');
  expect(dayNames()).toEqual(['Thu 1']);

  await press('Previous period');
  expect(card('Wed 30,')).toHaveAccessibleName(/Sick child, All day$/);
  expect(card('Tue 29,')).toHaveAccessibleName(/08:00–11:00, Sick child, 11:00–24:00, 3 h$/);
  await openDay('Tue 29');
  sees('11:00–24:00 · 5 h');
  await press(/Sick child/);
  sees('Absence request');
});

test('the current and the previous period open offline, and an earlier one asks for a connection', async () => {
  const api = apiWith(FRIDAY_EVENING, [
    ['08-31 08:00', '08-31 15:00'],
    ['09-01 08:00', '09-01 16:30'],
  ]);
  await openTimeTab();
  await goOffline(api);
  await restartApp();
  await press('Time', 'tab');
  expect(card('Tue 1,')).toHaveAccessibleName(/8 h 30 min/);
  await press('Previous period');
  expect(card('Mon 31,')).toHaveAccessibleName(/7 h/);
  await press('Previous period');
  sees('Connection needed');
  await press('Go to the current period');
  sees('September 2026');
});

test('the periods reach from the start of the employment to the current one', async () => {
  const api = apiWith(FRIDAY_EVENING);
  api.settings.employmentStart = '2026-07-29';
  await openTimeTab();
  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
  await press('All periods');
  await press(/July 2026/);
  expect(dayNames()).toEqual(['Fri 31', 'Thu 30', 'Wed 29']);
  expect(screen.getByRole('button', { name: 'Previous period' })).toBeDisabled();
});

test('a running shift redraws nothing on the tab each second, and no day card each minute', async () => {
  apiWith(FRIDAY_EVENING, [['09-01 08:00', '09-01 16:30'], ['09-04 17:00']]);
  await openTimeTab();
  await letTabsBeDrawn();
  const drawn = () => text.Text.mock.calls.map(([props]) => props).filter(({ role }) => role !== 'timer');
  text.Text.mockClear();
  for (let second = 0; second < 5; second++) await pass(1000);
  expect(drawn()).toEqual([]);

  await jumpTo('2026-09-04T18:05:00+02:00');
  expect(drawn().map(({ children }) => children)).not.toContain('08:00–16:30');
});

test('another period starts with all its days', async () => {
  // February and March 2026 begin on the same weekday.
  apiWith('2026-03-31T18:00:00+02:00', [
    ['02-02 08:00', '02-02 16:00'],
    ['03-02 08:00', '03-02 16:00'],
  ]);
  await openTimeTab();
  await press('Worked', 'radio');
  expect(dayNames()).toEqual(['Mon 2']);

  await press('Previous period');
  expect(dayNames()).toHaveLength(28);
  await press('Worked', 'radio');
  await press('Next period');
  expect(dayNames()).toHaveLength(31);
  await press('Previous period');
  await openDay('Mon 2');
  sees('Mon 2 Feb');
});

test('a card that reads the same in the same place in another period opens its own day', async () => {
  apiWith('2026-03-31T18:00:00+02:00', [
    ['02-28 08:00', '02-28 16:00'],
    ['03-28 08:00', '03-28 16:00'],
  ]);
  await openTimeTab();
  await press('Worked', 'radio');
  expect(dayNames()[0]).toBe('Sat 28');
  await press('Previous period');
  expect(dayNames()[0]).toBe('Sat 28');
  await openDay('Sat 28');
  sees('Sat 28 Feb');
});
