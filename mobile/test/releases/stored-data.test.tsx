import { readdirSync, readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { totalMinutesOf } from '@timecard/domain';

import { goOnline, launchApp, pass, startApi } from '../support/app';
import { disk } from '../support/file-system';
import { phone } from '../support/phone';

const FIXTURES = 'test/releases/fixtures';

test.each(readdirSync(FIXTURES))('what a phone stored in %s opens offline, and is all sent', async (name) => {
  const { storage, keychain, files, onServer } = JSON.parse(readFileSync(`${FIXTURES}/${name}`, 'utf8'));
  await AsyncStorage.multiSet(storage);
  for (const [key, value] of keychain) phone.keychain.set(key, value);
  for (const [uri, content] of files) disk.set(uri, content);
  const api = startApi('2026-09-14T09:00:00+02:00');
  Object.assign(api.me, onServer);

  api.failNetwork();
  await launchApp();
  await pass(5000);
  expect(screen.getByText('Hej, Alex')).toBeOnTheScreen();
  expect(screen.getByText('Sedan 07:30')).toBeOnTheScreen();
  expect(screen.getByText('17 oskickade poster')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Lönebesked|Tidrapport)$/)[0]).toHaveTextContent('Lönebesked');

  await goOnline(api);
  await pass(5000);
  expect(screen.getByText('1 oskickad post')).toBeOnTheScreen();
  expect(totalMinutesOf(api.me.entries)).toBe(540);
  expect(api.me).toMatchObject({
    entries: [{ comment: 'Ward 4' }, { inLat: 59.33 }, { outAt: null }],
    absences: [{ status: 'withdrawn' }, { reasonCode: 'child_care', toAt: '2026-09-14T05:30:00.000Z' }],
    expenses: [{ status: 'submitted', receiptImageId: expect.any(String) }],
    trips: [{ purpose: 'Training', status: 'submitted' }, { destination: 'Umeå' }],
  });
});
