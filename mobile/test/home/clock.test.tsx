import { fireEvent, screen } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { goOffline, goOnline, jumpTo, openApp, pass, restartApp, startApi } from '../support/app';
import { press } from '../support/fields';

test('acceptance check 1: clocking in shows a running timer and an open entry for today', async () => {
  const api = startApi();
  await openApp();
  expect(screen.getByText('Clocked out')).toBeVisible();

  await press('Clock in');
  expect(screen.getByText('Clocked in')).toBeVisible();
  await pass(65_000);
  expect(screen.getByRole('timer')).toHaveTextContent('0:01:05');
  expect(api.me.entries).toMatchObject([{ date: '2026-09-14', outAt: null }]);
  await press('Time', 'tab');
  expect(screen.getByRole('button', { name: /^Mon 14, 08:00 – now/ })).toBeVisible();

  await press('Home', 'tab');
  await jumpTo('2026-09-14T16:30:00+02:00');
  await press('Clock out');
  expect(screen.getByText('Last out 16:30')).toBeVisible();
  expect(screen.getByText('8 h 30 min')).toBeVisible();
});

test('acceptance check 2: an offline clock-in is counted as unsent, and is sent on reconnecting', async () => {
  const api = startApi();
  await openApp();
  await goOffline(api);

  await press('Clock in');
  expect(screen.getByText('Clocked in')).toBeVisible();
  expect(screen.getByText('1 unsent item')).toBeVisible();

  await jumpTo('2026-09-14T09:00:00+02:00');
  await restartApp();
  expect(screen.getByText('Since 08:00')).toBeVisible();
  expect(api.me.entries).toEqual([]);

  await goOnline(api);
  expect(screen.queryByText('1 unsent item')).toBeNull();
  expect(api.me.entries).toMatchObject([{ inAt: expect.stringContaining('2026-09-14T06:00:00') }]);
});

test('three taps within 600 ms make one open entry', async () => {
  const api = startApi();
  await openApp();
  for (let tap = 0; tap < 3; tap++) {
    fireEvent.press(screen.getByRole('button', { name: /^Clock (in|out)$/ }));
    await pass(300);
  }
  expect(screen.getByText('Clocked in')).toBeVisible();
  expect(api.me.entries).toMatchObject([{ outAt: null }]);
});

test('the banner stays away during an ordinary send, and comes for a slow one', async () => {
  const api = startApi();
  await openApp();
  api.delay(8000);
  await press('Clock in');
  expect(screen.getByText('Clocked in')).toBeVisible();
  await pass(2000);
  expect(screen.queryByText('1 unsent item')).toBeNull();
  await pass(4000);
  expect(screen.getByText('1 unsent item')).toBeVisible();
  await pass(4000);
  expect(screen.queryByText('1 unsent item')).toBeNull();
});

test('a tap that the phone cannot store is not confirmed', async () => {
  const api = startApi();
  await openApp();
  await goOffline(api);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await press('Clock in');
  expect(screen.getByText(/could not be saved on the phone/)).toBeVisible();
  await press('OK');
  expect(screen.getByText('Clocked out')).toBeVisible();
});
