/* eslint-disable @typescript-eslint/no-require-imports -- Jest's mock factories can't use imports */
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { goOffline, goOnline, openApp, pass, restartApp, startApi } from '../support/app';
import { choose, press, type } from '../support/fields';
import { disk, filesIn } from '../support/file-system';
import { camera } from './camera';

jest.mock('expo-camera', () => require('./camera').cameraModule);
jest.mock('expo-image-picker', () => require('./camera').pickerModule);
jest.mock('expo-image-manipulator', () => require('./camera').manipulatorModule);

beforeEach(() => (camera.granted = true));

const LUNCH = { date: '2026-06-01', merchant: 'Café Öst', amount: '120.00', category: 'meals' };

const openList = () => press('Expenses', 'tab');
const stepsOf = (api) =>
  api.writes.map(({ method, url }) => `${method} ${url.replace(/[0-9a-f-]{36}/, ':id')}`);
const unsentImage = () => disk.get(filesIn('document')[0]);

async function scan() {
  await openList();
  await press('Scan receipt');
  await press('Take photo');
}

test('acceptance check 9: a scanned receipt is submitted with a compressed image', async () => {
  const api = startApi();
  await openApp();
  await scan();
  await press('Use photo');
  await type('Amount', '120.00');
  await type('VAT', '24.00');
  api.delay(1000);
  await press('Submit');

  expect(unsentImage()).toEqual({ width: 1200, height: 1600, bytes: 316_800 });
  await pass(10_000);
  expect(stepsOf(api)).toEqual(['POST /expenses', 'POST /expenses/:id/receipt', 'POST /expenses/:id/submit']);
  expect(api.me.expenses).toMatchObject([
    { status: 'submitted', amount: '120.00', vatAmount: '24.00', receiptImageId: expect.any(String) },
  ]);
  expect(screen.getByText('Submitted')).toBeOnTheScreen();
  expect([...filesIn('document'), ...filesIn('cache')]).toEqual([]);
});

test('a crop is made by a touch and by buttons, and turns with the photo', async () => {
  const api = startApi();
  await openApp();
  await goOffline(api);
  await scan();
  fireEvent(screen.getByTestId('crop room'), 'layout', {
    nativeEvent: { layout: { width: 344, height: 444 } },
  });
  const touch = { nativeEvent: { locationX: 22 + 200, locationY: 22 + 100, pageX: 0, pageY: 0 } };
  fireEvent(screen.getByTestId('crop area'), 'responderGrant', touch);
  await press('Trim the left');
  await press('Rotate');
  await press('Use photo');
  await type('Amount', '1');
  await press('Save draft');
  // 1850 of the 3000 across and 3000 of the 4000 down, on its side.
  expect(unsentImage()).toMatchObject({ width: 1600, height: 987 });
});

test('with the camera denied, a photo comes from the library and is not enlarged', async () => {
  camera.granted = false;
  const api = startApi();
  await openApp();
  await goOffline(api);
  await openList();
  await press('Scan receipt');
  expect(screen.getByText('The app has no access to the camera')).toBeOnTheScreen();
  await press('Choose a photo');
  await press('Use photo');
  await type('Amount', '1');
  await press('Submit');
  expect(unsentImage()).toMatchObject({ width: 1200, height: 900 });
});

test('each sum that is wrong gets its own message, and nothing is sent', async () => {
  const api = startApi();
  await openApp();
  await openList();
  await press('Add an expense without a receipt');
  for (const [amount, vat, message] of [
    ['', '', 'This is required.'],
    ['1,249', '', '1,249 can be read in two ways. Type 1249, or use at most two decimals.'],
    ['0', '', 'The amount must be more than 0.'],
    ['120', '120,01', 'VAT cannot be more than the amount.'],
  ]) {
    await type('Amount', amount);
    await type('VAT', vat);
    await press('Submit');
    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  }
  expect(api.writes).toEqual([]);

  await type('Amount', '1 249,50');
  await choose('Currency', 'EUR');
  await press('Submit');
  expect(api.me.expenses).toMatchObject([
    { amount: '1249.50', currency: 'EUR', status: 'submitted', receiptImageId: null },
  ]);
});

test('an expense made offline keeps its image through a restart', async () => {
  const api = startApi();
  await openApp();
  await goOffline(api);
  await scan();
  await press('Use photo');
  await type('Amount', '89');
  await press('Submit');

  await restartApp();
  await openList();
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  expect(screen.getByText('Connection needed to update this list')).toBeOnTheScreen();
  await goOnline(api);
  expect(api.me.expenses).toMatchObject([{ status: 'submitted', receiptImageId: expect.any(String) }]);
});

test('a list that could not be read at the start is read when the signal comes', async () => {
  const api = startApi();
  api.seed('POST /expenses', LUNCH);
  await openApp();
  api.failNetwork();
  await restartApp();
  await openList();
  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  await goOnline(api);
  expect(screen.getByText('Café Öst')).toBeOnTheScreen();
});

test('a refused expense shows why, and its correction takes the same image along', async () => {
  const api = startApi();
  await openApp();
  await scan();
  await press('Use photo');
  await type('Amount', '89');
  api.refuse('The books are closed.');
  await press('Submit');
  api.succeed();

  await press(/The books are closed/);
  await type('Merchant', 'Kiosk');
  await press('Submit');
  expect(api.me.expenses).toMatchObject([
    { merchant: 'Kiosk', status: 'submitted', receiptImageId: expect.any(String) },
  ]);
  expect(filesIn('document')).toEqual([]);
});

test('a returned expense is a to-do until it is submitted again, and is then read-only', async () => {
  const api = startApi();
  const { id } = api.seed('POST /expenses', LUNCH);
  api.seed(`POST /expenses/${id}/submit`);
  api.seed(`HR /expenses/${id}/returned`, { note: 'Who was there?' });
  await openApp();

  await press(/Expense returned/);
  expect(screen.getByText('Who was there?')).toBeOnTheScreen();
  await type('Description', 'Kim and I');
  await press('Submit again');
  expect(api.me.expenses).toMatchObject([{ ...LUNCH, status: 'submitted', description: 'Kim and I' }]);
  expect(screen.queryByText('Expense returned')).toBeNull();

  await openList();
  await press(/Café Öst/);
  expect(screen.getByText('Kim and I')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Submit/ })).toBeNull();
});

test("a draft in the employer's own category is shown as typed, and can be deleted", async () => {
  const api = startApi();
  api.settings.expenseCategories = ['Fika: kund', 'meals'];
  api.seed('POST /expenses', { ...LUNCH, category: 'Fika: kund' });
  await openApp();
  await openList();
  await press(/1 Jun · Fika: kund/);
  await type('Merchant', 'Never saved');
  await press('Delete draft');
  await press('Delete');
  expect(api.me.expenses).toEqual([]);
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByText('No expenses or trips yet')).toBeOnTheScreen();
});

test("coming back to the tab shows HR's decision", async () => {
  const api = startApi();
  const { id } = api.seed('POST /expenses', LUNCH);
  api.seed(`POST /expenses/${id}/submit`);
  await openApp();
  await openList();
  await press('Home', 'tab');
  api.seed(`HR /expenses/${id}/returned`, { note: 'Who was there?' });
  await pass(60_000);
  await openList();
  await pass(200);
  expect(screen.getByText('Returned')).toBeOnTheScreen();
});

test('the swipe that goes back is off while a photo is cropped', async () => {
  const canSwipe = () => !screen.UNSAFE_queryAllByProps({ gestureEnabled: false }).length;
  startApi();
  await openApp();
  await scan();
  expect(canSwipe()).toBe(false);
  await press('Use photo');
  // Android has no such swipe.
  expect(canSwipe()).toBe(Platform.OS === 'ios');
});

test('a long receipt is shown in its own proportions', async () => {
  startApi();
  await openApp();
  await scan();
  await press('Use photo');
  await press('View receipt');
  const image = () => screen.getAllByLabelText('Receipt').at(-1);
  fireEvent(image(), 'load', { nativeEvent: { source: { width: 400, height: 1600 } } });
  expect(image()).toHaveStyle({ aspectRatio: 0.25 });
});

test('Back steps out of the scanner, and keeps what was typed', async () => {
  startApi();
  await openApp();
  await openList();
  await press('Add an expense without a receipt');
  await type('Merchant', 'Kiosk');
  await press(/Add receipt/);
  await press('Take photo');
  await press('Back');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Kiosk');
});
