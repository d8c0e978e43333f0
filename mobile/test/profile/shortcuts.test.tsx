import { act, fireEvent, screen, within } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { arranged } from '@/features/shortcuts/arrangement';

import { openApp, pass, restartApp, startApi } from '../support/app';
import { press } from '../support/fields';

const order = () =>
  screen
    .getAllByRole('switch', { name: /^Favourite/ })
    .map(({ props }) => props.accessibilityLabel.replace('Favourite: ', ''));
const star = (name) => press(`Favourite: ${name}`, 'switch');
const tile = (name) => within(screen.getByLabelText('Shortcuts')).getByRole('button', { name });

/** Jest has no layout to drag through, so the drop is reported as the list reports it. */
async function drop(from, to) {
  await act(async () => screen.UNSAFE_getByType(DraggableFlatList).props.onDragEnd({ from, to }));
  await pass(100);
}

let api;
beforeEach(async () => {
  api = startApi();
  await openApp();
});

test('acceptance check 11: Payslips, made a favourite and dragged first, is still first after a restart', async () => {
  await star('Scan receipt');
  await star('Payslips');
  expect(order().slice(0, 2)).toEqual(['Scan receipt', 'Payslips']);
  fireEvent(tile('Payslips'), 'longPress');
  await pass(100);
  await drop(1, 0);
  await restartApp();
  expect(order()).toEqual([
    'Payslips',
    'Scan receipt',
    'Start or end shift',
    'Absent now',
    'Request absence',
    'Domestic trip',
    'Time report',
    'My profile',
  ]);
  expect(screen.getByRole('switch', { name: 'Favourite: Payslips' })).toBeChecked();
});

test('the arrows move a shortcut, and nothing passes a favourite', async () => {
  await star('Payslips');
  await press('Arrange shortcuts');
  await press('Move down: Start or end shift');
  expect(order().slice(0, 3)).toEqual(['Payslips', 'Absent now', 'Start or end shift']);
  for (const name of [
    'Move up: Payslips',
    'Move down: Payslips',
    'Move up: Absent now',
    'Move down: My profile',
  ]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  await drop(7, 0);
  await press('Done');
  expect(order().slice(0, 3)).toEqual(['Payslips', 'My profile', 'Absent now']);
});

test('the clock shortcut clocks in and out', async () => {
  await press('Start shift');
  await pass(120_000);
  await press('End shift');
  expect(api.me.entries).toMatchObject([{ outAt: expect.stringContaining('T06:02') }]);
});

test.each([
  ['Absent now', 'Sick child'],
  ['Request absence', 'Save draft'],
  ['Domestic trip', 'Destination'],
  ['Time report', 'September 2026'],
  ['Payslips', 'No payslips yet'],
  ['My profile', 'Work and pay'],
])('%s leads to its screen', async (name, text) => {
  fireEvent.press(tile(name));
  await pass(100);
  expect(screen.getAllByText(text)).not.toEqual([]);
});

test('an order from another release loses its unknown shortcuts and gains the missing ones', () => {
  const shortcuts = arranged([
    { key: 'gone', favourite: true },
    { key: 'trip', favourite: true },
  ]);
  expect(shortcuts).toHaveLength(8);
  expect(shortcuts[0]).toEqual({ key: 'trip', favourite: true });
});
