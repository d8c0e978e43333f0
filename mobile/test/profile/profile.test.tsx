import { screen } from '@testing-library/react-native';

import { goOffline, goOnline, openApp, restartApp, startApi } from '../support/app';
import { choose, pickDate, press, type } from '../support/fields';
import { phone } from '../support/phone';
import { openProfile, storedOnPhone } from './support';

let api;
beforeEach(async () => {
  api = startApi();
  await openApp();
});

const row = (name) => screen.getByRole('button', { name: new RegExp(`^${name}`) });

test('acceptance check 12: an account number with letters gets an error, and nothing is sent', async () => {
  await openProfile('Salary payment');
  await type('Account number', '12AB5678');
  await press('Save');
  expect(screen.getByText('Use digits only.')).toBeOnTheScreen();
  expect(api.writes).toEqual([]);
});

test('a saved account is shown masked, stays when left empty, and is not stored on the phone', async () => {
  await openProfile('Salary payment');
  await type('Account number', '00 123-456 789');
  await press('Save');
  expect(row('Salary payment')).toHaveTextContent(/•••• 6789/);

  await press(/^Salary payment/);
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('');
  await type('Bank', 'Norrbanken');
  await press('Save');
  expect(api.writes.at(-1).body).toEqual({
    bankName: 'Norrbanken',
    clearingNumber: '',
    recentAuthAt: '2026-09-14T06:00:00.000Z',
  });
  expect(api.me.profile.salary.accountNumber).toBe('00123456789');
  expect(await storedOnPhone()).not.toMatch(/123456789|Norrbanken|19880412|Lindkvist/);
});

describe('when the sign-in is too old for a salary change', () => {
  beforeEach(async () => {
    await openProfile('Salary payment');
    await type('Account number', '1234567');
    api.requireReauth();
    await press('Save');
  });

  test('signing in again leads back to the filled-in form', async () => {
    await press('Sign in again');
    expect(screen.getByText('You are signed in again')).toBeOnTheScreen();
    expect(screen.queryByText('Not saved')).toBeNull();
    expect(screen.getByLabelText('Account number')).toHaveDisplayValue('1234567');
    await press('Save');
    expect(api.me.profile.salary.accountNumber).toBe('1234567');
  });

  test('someone else cannot sign in instead', async () => {
    phone.signsInAs = 'kim';
    await press('Sign in again');
    expect(screen.getByText(/That is a different account/)).toBeOnTheScreen();
    expect([...phone.keychain.values()].join()).not.toContain('kim');
    expect(api.writes).toHaveLength(1);
  });

  test('closing the sign-in page loses nothing', async () => {
    phone.signsInAs = null;
    await press('Sign in again');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Account number')).toHaveDisplayValue('1234567');
  });
});

test('an empty section says Add, needs its postal code, and shows the change after a save', async () => {
  await openProfile();
  expect(row('Address')).toHaveTextContent(/Add$/);
  await press(/^Address/);
  await type('Street', 'Storgatan 1');
  await choose('Country', 'NO');
  await press('Save');
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  await type('Postal code', '0155');
  await press('Save');
  expect(row('Address')).toHaveTextContent(/Storgatan 1$/);
  expect(api.me.profile.address).toMatchObject({ postalCode: '0155', country: 'NO' });
});

test("a new first name reaches Home's greeting, and HR's fields are only shown", async () => {
  await openProfile('Personal details');
  expect(screen.getByText('19880412-••••')).toBeOnTheScreen();
  await type('First name', 'Alexandra');
  await press('Save');
  await press(/^Work information/);
  expect(screen.getByText('Morgan Berg')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await restartApp();
  expect(screen.getByRole('heading', { name: /Alexandra/ })).toBeOnTheScreen();
});

test('children are added, edited and removed', async () => {
  await openProfile('Children');
  for (const name of ['Elsa', 'Nils']) {
    await press('Add child');
    await type('Name', name);
    await pickDate('Date of birth', '2019-05-17');
    await press('Save');
  }
  await press(/^Elsa/);
  await type('Name', 'Elsa Marie');
  await press('Save');
  await press(/^Nils/);
  await press('Remove');
  await press('Remove');
  expect(api.me.profile.children).toMatchObject([{ name: 'Elsa Marie', birthDate: '2019-05-17' }]);
  expect(screen.queryByText('Nils')).toBeNull();
});

test('offline it says Connection needed, queues nothing, and keeps what was typed', async () => {
  await goOffline(api);
  await openProfile();
  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  expect(row('Settings')).toBeOnTheScreen();

  await goOnline(api);
  await press(/^Trade union/);
  await type('Union', 'Kommunal');
  await goOffline(api);
  await press('Save');
  expect(screen.getByText(/^Connection needed\./)).toBeOnTheScreen();
  await goOnline(api);
  expect(api.writes).toEqual([]);
  await press('Save');
  expect(row('Trade union')).toHaveTextContent(/Kommunal/);

  await goOffline(api);
  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
});

test("a deletion request asks first, and then shows its status and HR's reason", async () => {
  await openProfile('Delete my data');
  await press('Request deletion');
  await press('Cancel');
  expect(api.writes).toEqual([]);
  await press('Request deletion');
  await press('Send request');
  expect(screen.getByText('Waiting for HR')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request deletion' })).toBeNull();

  api.seed('HR /deletion-request/declined', { note: 'Needed for a dispute' });
  await press('Back');
  await press(/^Delete my data/);
  expect(screen.getByText(/Needed for a dispute/)).toBeOnTheScreen();
});
