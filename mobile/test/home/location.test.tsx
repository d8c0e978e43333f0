import { screen } from '@testing-library/react-native';

import { goOffline, goOnline, openApp, pass, restartApp, startApi } from '../support/app';
import { press } from '../support/fields';
import { phone } from '../support/phone';

const QUESTION = 'Add your location when you clock in or out?';
const NOTICE = 'Saved without location';

async function openWithOptionalLocation() {
  const api = startApi();
  api.settings.locationOnClock = 'optional';
  await openApp();
  return api;
}

test('acceptance check 3: without permission the entry has no coordinates, and a notice appears once', async () => {
  phone.location.answer = 'denied';
  const api = await openWithOptionalLocation();
  await press('Add location');

  await press('Clock in');
  expect(api.me.entries).toMatchObject([{ inLat: null, inLng: null, outAt: null }]);
  expect(screen.getByText(NOTICE)).toBeVisible();

  for (const button of ['Clock out', 'Clock in']) {
    await pass(60_000);
    await press(button);
    expect(screen.queryByText(NOTICE)).toBeNull();
    await restartApp();
  }
  expect(api.me.entries).toHaveLength(2);
});

test('with consent and permission, In and Out carry their positions', async () => {
  const api = await openWithOptionalLocation();
  await press('Add location');
  await press('Clock in');
  await pass(60_000);
  await press('Clock out');
  await pass(1000);
  expect(api.me.entries).toMatchObject([{ inLat: 59.33, inLng: 18.07, outLat: 59.33, outLng: 18.07 }]);
});

test('a GPS that hangs delays neither the screen nor, for long, the sending', async () => {
  phone.location.fixAfterMs = 600_000;
  const api = await openWithOptionalLocation();
  await press('Add location');
  await press('Clock in');
  expect(screen.getByText('Clocked in')).toBeVisible();
  await pass(4500);
  expect(api.me.entries).toMatchObject([{ inLat: null }]);
});

test('nothing is read before the question is answered or after a no, and it is asked once', async () => {
  phone.location.status = 'granted';
  const api = await openWithOptionalLocation();
  await press('Clock in');
  expect(screen.getByText(QUESTION)).toBeVisible();
  await press('No thanks');
  await restartApp();
  expect(screen.queryByText(QUESTION)).toBeNull();
  await pass(60_000);
  await press('Clock out');
  expect(api.me.entries[0].outAt).not.toBeNull();
  expect(phone.location.reads).toBe(0);
});

test('where the employer has turned location off, nothing is asked or read', async () => {
  const api = await openWithOptionalLocation();
  await press('Add location');
  api.settings.locationOnClock = 'off';
  await restartApp();
  await press('Clock in');
  expect(phone.location.reads).toBe(0);
  await press('Settings');
  expect(screen.getByText('Your employer does not collect location')).toBeVisible();
});

test.each([
  ['after the fix has joined the action', 500],
  ['while the fix is on its way', 3000],
])('consent withdrawn %s keeps the position on the phone', async (_when, fixAfterMs) => {
  phone.location.fixAfterMs = fixAfterMs;
  const api = await openWithOptionalLocation();
  await press('Add location');
  await goOffline(api);
  await press('Clock in');
  await pass(1000);
  await press('Settings');
  await press('Add my location', 'switch');
  await pass(5000);
  await goOnline(api);
  expect(phone.location.reads).toBe(1);
  expect(api.me.entries).toMatchObject([{ inLat: null, inLng: null }]);
});
