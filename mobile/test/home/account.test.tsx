import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { goOffline, goOnline, jumpTo, launchApp, openApp, restartApp, startApi } from '../support/app';
import { press } from '../support/fields';
import { phone } from '../support/phone';

const SIGN_IN = 'Sign in with company account';
const AT_EIGHT = [{ inAt: expect.stringContaining('2026-09-14T06:00:00') }];

function signInAs(employeeId) {
  phone.signsInAs = employeeId;
  return press(SIGN_IN);
}

test('sign-in leads to Home; closing its page or having no connection leaves the button ready', async () => {
  const api = startApi();
  api.failNetwork();
  await launchApp();
  await signInAs('alex');
  expect(screen.getByText(/Connection needed/)).toBeVisible();

  api.succeed();
  await signInAs(null);
  expect(screen.queryByText('You were not signed in')).toBeNull();
  await signInAs('alex');
  expect(screen.getByText('Hello, Alex')).toBeVisible();
  expect(screen.getByText('Nothing to do')).toBeVisible();
});

test('an expired session returns to sign-in and keeps the queue', async () => {
  const api = startApi();
  await openApp();
  api.expireSession();
  await press('Clock in');
  expect(screen.getByText('Your session has ended')).toBeVisible();
  expect(api.me.entries).toEqual([]);

  api.succeed();
  await jumpTo('2026-09-14T10:00:00+02:00');
  await signInAs('alex');
  expect(screen.getByText('Since 08:00')).toBeVisible();
  expect(api.me.entries).toMatchObject(AT_EIGHT);
});

test('a colleague on the same phone neither sees nor sends an unsent clock-in', async () => {
  const api = startApi();
  await openApp();
  await goOffline(api);
  await press('Clock in');
  await press('Settings');
  await press('Sign out');
  expect(screen.getByText('Sign out with 1 unsent item?')).toBeVisible();
  await press('Sign out');

  await goOnline(api);
  await signInAs('kim');
  await jumpTo('2026-09-14T10:00:00+02:00');
  expect(screen.getByText('Hello, Kim')).toBeVisible();
  expect(screen.getByText('Clocked out')).toBeVisible();
  expect(screen.queryByText('1 unsent item')).toBeNull();
  expect(api.writes).toEqual([]);

  await press('Settings');
  await press('Sign out');
  await press('Sign out');
  await signInAs('alex');
  expect(api.me.entries).toMatchObject(AT_EIGHT);
  expect(api.employees.kim.entries).toEqual([]);
});

test("the language follows the phone's until one is chosen, and choices survive a restart", async () => {
  phone.locales = [{ languageCode: 'fi' }, { languageCode: 'sv' }];
  const api = startApi();
  await openApp();
  await press('Inställningar');
  await press('Mörkt', 'radio');
  await press('English', 'radio');

  await restartApp();
  await press('Settings');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(api.requests.at(-1).headers['Accept-Language']).toBe('en');
});

test('storage that cannot be read is explained, and can be tried again', async () => {
  startApi();
  await openApp();
  const person = await AsyncStorage.getItem('timecard.person');
  await AsyncStorage.setItem('timecard.person', '{"version":99}');
  await restartApp();
  expect(screen.getByText('The app could not read its storage')).toBeVisible();

  await AsyncStorage.setItem('timecard.person', person);
  await press('Try again');
  expect(screen.getByText('Hello, Alex')).toBeVisible();
});
