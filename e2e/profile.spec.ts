import { readFileSync } from 'node:fs';

import { samplePdf } from '../server/src/payslips/sample-pdf';
import { passSignInPage } from './support/app';
import { expect, test } from './support/fixtures';

const open = (page, row) => page.getByRole('button', { name: new RegExp(`^${row}`) }).click();
const field = (page, label) => page.getByLabel(label, { exact: true });
const profileOf = (hr, { email }) => hr.get(`/hr/employees/${email}/profile`);
const storageOf = (page) => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));

async function openSection(app, page, row, person?) {
  await app.signIn(person);
  await app.openTab('My profile');
  await open(page, row);
}

test('acceptance check 12: an account number with letters gets an error, and nothing is sent', async ({
  app,
  page,
  hr,
  employee,
}) => {
  await openSection(app, page, 'Salary payment');
  const writes = [];
  page.on('request', (request) => request.method() !== 'GET' && writes.push(request.url()));
  await field(page, 'Account number').fill('12AB5678');
  await app.tap('Save');
  await expect(app.text('Use digits only.')).toBeVisible();
  await app.expectAccessible();
  expect(writes).toEqual([]);
  expect((await profileOf(hr, employee)).salary.accountNumber).toBe('');
});

test('a late salary change leads through signing in again, as the same person only', async ({
  app,
  page,
  hr,
  employee,
  company,
  clock,
}) => {
  const colleague = await company.addEmployee({ firstName: 'Kim' });
  await openSection(app, page, 'Salary payment');
  await field(page, 'Account number').fill('00 123-456 789');
  await clock.set('2026-09-14T08:30:00+02:00');

  await app.tap('Save');
  await expect(app.text('Confirm that it is you')).toBeVisible();
  await passSignInPage(page, () => app.tap('Sign in again'), colleague);
  await expect(page.getByText('That is a different account.')).toBeVisible();
  await app.tap('OK');

  await app.tap('Save');
  await passSignInPage(page, () => app.tap('Sign in again'), employee);
  await expect(app.text('You are signed in again')).toBeVisible();
  await expect(field(page, 'Account number')).toHaveValue('00 123-456 789');
  expect((await profileOf(hr, employee)).salary.accountNumber).toBe('');
  await app.tap('Save');
  await expect(app.text('•••• 6789')).toBeVisible();
  expect((await profileOf(hr, employee)).salary.accountNumber).toBe('00123456789');
  expect((await profileOf(hr, colleague)).salary.accountNumber).toBe('');
});

test('every section is saved and accessible, and no full number reaches the app or its storage', async ({
  app,
  page,
  hr,
  company,
}) => {
  const person = await company.addEmployee({ personalIdNumber: '19880412-9876', birthDate: '1988-04-12' });
  const replies = [];
  page.on('requestfinished', (request) => {
    if (request.resourceType() === 'xhr') replies.push(request.response().then((reply) => reply.text()));
  });
  await openSection(app, page, 'Work information', person);
  await expect(app.text('1 Jan 2024')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Back');

  for (const [row, values, addButton] of [
    ['Personal details', { 'Last name': 'Öberg' }],
    ['Contact', { 'Mobile phone': '070-174 06 10' }],
    ['Address', { 'Postal code': '903 26', City: 'Umeå' }],
    ['Salary payment', { Bank: 'Norrbanken', 'Account number': '00123456789' }],
    ['Trade union', { Union: 'Kommunal', 'Member since': '2019-03-01' }],
    ['Children', { Name: 'Elsa', 'Date of birth': '2019-05-17' }, 'Add child'],
    ['Next of kin', { Name: 'Robin', Phone: '070-174 06 11' }, 'Add next of kin'],
  ]) {
    await open(page, row);
    if (addButton) await app.tap(addButton);
    for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
    await app.expectAccessible();
    await app.tap('Save');
    await expect(app.button('Save')).toBeHidden();
    if (addButton) await app.tap('Back');
  }
  await expect(app.text('Robin')).toBeVisible();
  await expect(app.text('Saved')).toBeHidden();
  await app.expectAccessible();

  expect(await profileOf(hr, person)).toMatchObject({
    employee: { lastName: 'Öberg' },
    contact: { mobilePhone: '070-174 06 10' },
    address: { postalCode: '903 26', city: 'Umeå', country: 'SE' },
    salary: { accountNumber: '00123456789' },
    union: { unionName: 'Kommunal', memberSince: '2019-03-01' },
    children: [{ name: 'Elsa', birthDate: '2019-05-17' }],
    nextOfKin: [{ name: 'Robin' }],
  });
  const received = (await Promise.all(replies)).join();
  expect(received).toContain('19880412-••••');
  expect(received).not.toMatch(/00123456789|0412-9876/);
  expect(await storageOf(page)).not.toMatch(/00123456789|19880412|Öberg|Norrbanken|Kommunal|Elsa/);

  await app.goOffline();
  await app.restart();
  await app.openTab('My profile');
  await expect(app.text('Connection needed')).toBeVisible();
  await app.expectAccessible();
});

test('a payslip is drawn and downloaded, and is not stored', async ({ app, page, hr, employee }) => {
  const payslip = {
    payDate: '2026-08-25',
    periodLabel: 'August 2026',
    netAmount: '27450.50',
    currency: 'SEK',
  };
  const pdf = await samplePdf({ ...payslip, employer: 'Nordvik', employee: 'Łucja Öberg', lines: [] });
  await hr.post(`/hr/employees/${employee.email}/payslips`, { ...payslip, pdf: pdf.toString('base64') });
  await openSection(app, page, 'Payslips');
  await expect(app.text('27,450.50 SEK')).toBeVisible();
  await app.expectAccessible();

  await open(page, 'August 2026');
  const sheet = page.getByRole('document', { name: 'Payslip' }).locator('canvas');
  await expect(sheet).toContainText('Łucja Öberg');
  const corner = await sheet.evaluate((canvas) => [...canvas.getContext('2d').getImageData(9, 9, 1, 1).data]);
  expect(corner).toEqual([0x01, 0x4f, 0x8f, 0xff]);
  await app.expectAccessible();

  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Download')]);
  expect(download.suggestedFilename()).toBe('payslip-2026-08-25.pdf');
  expect(readFileSync(await download.path())).toEqual(pdf);
  expect(await storageOf(page)).not.toMatch(/27450|August 2026/);
});

test('a deletion request waits for HR, and once granted the profile is empty', async ({
  app,
  page,
  hr,
  employee,
  company,
}) => {
  await employee.api.put('/me/union', { unionName: 'Kommunal' });
  await openSection(app, page, 'Delete my data');
  await app.tap('Request deletion');
  await app.tap('Send request');
  await expect(app.text('Waiting for HR')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Back');
  await expect(app.text('Kommunal')).toBeVisible();

  await company.cli('deletions', 'grant', (await hr.get('/hr/deletion-requests')).items[0].id);
  await open(page, 'Delete my data');
  await expect(app.text('Your data was erased')).toBeVisible();
  await app.tap('Back');
  await expect(page.getByRole('button', { name: /^Trade union/ })).toContainText('Add');
});
