import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { addSampleExpenses } from '../../src/expenses/sample';
import { startCompany } from '../support/harness';
import { temporaryFolder } from '../support/storage';
import { draftWithReceipt, submitted, TRIP } from './support';

const rowsOf = (csv, delimiter = ',') => parse(csv, { columns: true, bom: true, delimiter });
const feedOf = async (hr) =>
  (await hr.get('/hr/changes')).body.items.map(({ type, action }) => `${type} ${action}`);

test('HR sees nothing of a draft', async () => {
  const { employee, hr } = await startCompany();
  const { id, receiptImageId } = await draftWithReceipt(employee);
  expect((await hr.get('/hr/expenses')).body.items).toEqual([]);
  expect((await hr.get(`/hr/expenses/${id}`)).status).toBe(404);
  expect((await hr.post(`/hr/expenses/${id}/approve`)).status).toBe(404);
  expect((await hr.get(`/hr/files/${receiptImageId}`)).status).toBe(404);
  expect(rowsOf((await hr.get('/hr/export/expenses?from=2026-01-01&to=2026-12-31')).body)).toEqual([]);
  expect(await feedOf(hr)).toEqual([]);
});

test('an expense and a trip go from submitted to paid, each step in the feed', async () => {
  const { employee, hr } = await startCompany();
  const expense = await submitted(employee);
  const trip = (await employee.post('/trips', TRIP)).body;
  expect((await hr.get(`/hr/files/${expense.receiptImageId}`)).headers['content-type']).toBe('image/jpeg');

  for (const [table, { id }] of Object.entries({ expenses: expense, trips: trip })) {
    const decide = async (verb, body?) => (await hr.post(`/hr/${table}/${id}/${verb}`, body)).body;
    const listed = async (query) => (await hr.get(`/hr/${table}?${query}`)).body.items;
    expect(await listed('status=submitted')).toMatchObject([{ id, employeeNumber: employee.employeeNumber }]);
    expect((await decide('pay')).code).toBe('wrong_status');
    expect((await decide('return', { note: ' ' })).field).toBe('note');
    expect((await decide('approve')).status).toBe('approved');
    expect((await decide('pay')).status).toBe('paid');
    expect((await decide('pay')).code).toBe('wrong_status');
    expect((await decide('return', { note: 'Too late' })).code).toBe('wrong_status');
    expect(await listed('status=submitted')).toEqual([]);
    expect(await listed(`employee=${employee.workEmail}`)).toMatchObject([{ id, status: 'paid' }]);
  }
  expect(await feedOf(hr)).toEqual([
    'expense submitted',
    'trip submitted',
    'expense approved',
    'expense paid',
    'trip approved',
    'trip paid',
  ]);
});

test("another company's key reaches none of it", async () => {
  const { employee, addCompany } = await startCompany();
  const { id, receiptImageId } = await submitted(employee);
  const { hr } = await addCompany();
  expect((await hr.get('/hr/expenses')).body.items).toEqual([]);
  expect((await hr.post(`/hr/expenses/${id}/approve`)).status).toBe(404);
  expect((await hr.get(`/hr/files/${receiptImageId}`)).status).toBe(404);
});

test("exports keep sums exact, text as text and trips on the company's days", async () => {
  const { employee, hr } = await startCompany();
  await submitted(employee, { merchant: '=1+1', amount: '1249.5', currency: 'EUR' });
  await submitted(employee, { date: '2026-05-31' });
  await employee.post('/trips', {
    ...TRIP,
    departAt: '2026-05-31T22:30:00Z',
    returnAt: '2026-06-01T08:00:00Z',
  });
  const june = async (name) =>
    rowsOf((await hr.get(`/hr/export/${name}?from=2026-06-01&to=2026-06-30&delimiter=semicolon`)).body, ';');

  expect(await june('expenses')).toMatchObject([
    { merchant: "'=1+1", amount: '1249,50', vatAmount: '24,00', currency: 'EUR', status: 'submitted' },
  ]);
  expect(await june('trips')).toMatchObject([{ date: '2026-06-01', travelMinutes: '570' }]);
});

test('the commands list, decide, save a receipt and export', { timeout: 120_000 }, async () => {
  const { employee, cli } = await startCompany();
  const { id, receiptImageId } = await submitted(employee);
  const trip = (await employee.post('/trips', TRIP)).body;

  expect((await cli('expenses', 'list', '--status', 'submitted')).stdout).toMatch(/Café Öst +120\.00 SEK/);
  expect((await cli('expenses', 'return', id)).code).toBe(2);
  expect((await cli('expenses', 'return', id, '--note', 'Blurred')).stdout).toMatch(/returned.*Blurred/);
  expect((await cli('trips', 'approve', trip.id)).stdout).toMatch(/approved.*9 h 30 min/);

  const path = join(temporaryFolder(), 'receipt.jpg');
  await cli('expenses', 'receipt', id, path);
  expect(readFileSync(path)).toEqual((await employee.get(`/files/${receiptImageId}`)).raw);

  const { stdout } = await cli('export', 'trips', '--from', '2026-09-01', '--to', '2026-09-30');
  expect(rowsOf(stdout)).toMatchObject([{ id: trip.id, status: 'approved' }]);
});

test("the demo's expenses have receipts, and one is returned", async () => {
  const { services, company, employee } = await startCompany();
  await addSampleExpenses(services, { company, veteran: employee });
  const { items } = (await employee.get('/expenses')).body;
  expect(items.map(({ status }) => status)).toEqual(['submitted', 'returned', 'paid']);
  expect((await employee.get(`/files/${items[0].receiptImageId}`)).status).toBe(200);
});
