import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { NOW, startCompany } from '../support/harness';
import { draftWithReceipt, LUNCH, picture, submitted, TRIP, upload } from './support';

test('an amount is all that a draft needs', async () => {
  const { employee } = await startCompany();
  const { body } = await employee.post('/expenses', { amount: '120', status: 'paid' });
  expect(body).toMatchObject({
    status: 'draft',
    date: '2026-09-14',
    amount: '120.00',
    vatAmount: '0.00',
    currency: 'SEK',
    category: 'other',
    receiptImageId: null,
  });
  expect((await employee.get('/expenses')).body).toEqual({ items: [body], nextCursor: null });
});

test('a broken rule is refused by its field, in a new expense and in an edit', async () => {
  const { employee } = await startCompany();
  const draft = (await employee.post('/expenses', LUNCH)).body;
  for (const [change, code] of [
    [{ amount: '0' }, 'amount_not_positive'],
    [{ amount: '-5.00' }, 'amount_not_positive'],
    [{ amount: 0.1 + 0.2 }, 'invalid_input'],
    [{ amount: '1,249' }, 'invalid_input'],
    [{ amount: '120.005' }, 'invalid_input'],
    [{ vatAmount: '120.01' }, 'vat_exceeds_amount'],
    [{ vatAmount: '-1' }, 'vat_negative'],
    [{ currency: 'ABC' }, 'invalid_input'],
    [{ category: 'yachts' }, 'unknown_category'],
    [{ date: '2026-02-30' }, 'invalid_input'],
    [{ date: '2026-09-16' }, 'date_in_future'],
  ] as const) {
    const refusal = { status: 422, body: { code, field: Object.keys(change)[0] } };
    expect(await employee.post('/expenses', { ...LUNCH, ...change })).toMatchObject(refusal);
    expect(await employee.put(`/expenses/${draft.id}`, change)).toMatchObject(refusal);
  }
  expect((await employee.get('/expenses')).body.items).toEqual([draft]);
});

test('an edit leaves the other fields as they are, and is checked as a whole', async () => {
  const { employee } = await startCompany();
  const draft = await draftWithReceipt(employee);
  const edit = (fields) => employee.put(`/expenses/${draft.id}`, fields);
  expect((await edit({ merchant: ' Deli ' })).body).toEqual({ ...draft, merchant: 'Deli' });
  expect((await edit({ amount: '23.99' })).body.code).toBe('vat_exceeds_amount');
  expect((await edit({ amount: '24' })).body.amount).toBe('24.00');
  expect((await edit({ receiptImageId: randomUUID() })).body.code).toBe('receipt_not_uploaded');
});

test('a submitted expense is read-only until it is returned', async () => {
  const { employee, hr } = await startCompany();
  const { id, ...expense } = await submitted(employee);
  expect(expense).toMatchObject({ status: 'submitted', submittedAt: NOW });
  const tries = [
    await employee.put(`/expenses/${id}`, { amount: '999' }),
    await upload(employee, id, await picture().jpeg().toBuffer()),
    await employee.post(`/expenses/${id}/submit`),
    await employee.delete(`/expenses/${id}`),
  ];
  expect(tries.map(({ body }) => body.code)).toEqual(['read_only', 'read_only', 'read_only', 'not_a_draft']);

  await hr.post(`/hr/expenses/${id}/return`, { note: 'Who was there?' });
  const edited = await employee.put(`/expenses/${id}`, { description: 'Kim and I' });
  expect(edited.body).toMatchObject({ status: 'returned', returnNote: 'Who was there?' });
  const again = await employee.post(`/expenses/${id}/submit`);
  expect(again.body).toMatchObject({ status: 'submitted', returnNote: '', description: 'Kim and I' });
});

test('deleting a draft, or taking its receipt off, removes the image', async () => {
  const { employee, db } = await startCompany();
  const [kept, deleted] = [await draftWithReceipt(employee), await draftWithReceipt(employee)];
  await employee.put(`/expenses/${kept.id}`, { receiptImageId: null });
  await employee.delete(`/expenses/${deleted.id}`);
  expect((await employee.get('/expenses')).body.items).toEqual([{ ...kept, receiptImageId: null }]);
  expect(await db.selectFrom('files').select('id').execute()).toEqual([]);
});

test('a resent create gives the first answer, and a used id is refused', async () => {
  const { employee } = await startCompany();
  for (const [url, fields] of Object.entries({ '/expenses': LUNCH, '/trips': TRIP })) {
    const input = { ...fields, id: randomUUID() };
    const first = await employee.post(url, input, { 'idempotency-key': url });
    expect((await employee.post(url, input, { 'idempotency-key': url })).body).toEqual(first.body);
    expect(await employee.post(url, input)).toMatchObject({ status: 409, body: { code: 'id_taken' } });
    expect((await employee.get(url)).body.items).toEqual([first.body]);
  }
});

test('pages hold every expense once, latest first', async () => {
  const { employee } = await startCompany();
  for (const day of [3, 1, 2, 2, 2]) await employee.post('/expenses', { ...LUNCH, date: `2026-06-0${day}` });
  const first = (await employee.get('/expenses?limit=3')).body;
  const second = (await employee.get(`/expenses?limit=3&cursor=${first.nextCursor}`)).body;
  const all = [...first.items, ...second.items];
  expect(all.map(({ date }) => date.at(-1)).join('')).toBe('32221');
  expect(new Set(all.map(({ id }) => id)).size).toBe(5);
  expect(second.nextCursor).toBeNull();
});

test("a colleague's expenses, trips and files do not exist", async () => {
  const { employee, company, addEmployee } = await startCompany();
  const { id, receiptImageId } = await draftWithReceipt(employee);
  const trip = (await employee.post('/trips', TRIP)).body;
  const colleague = await addEmployee(company);
  const tries = [
    await colleague.put(`/expenses/${id}`, {}),
    await colleague.post(`/expenses/${id}/submit`),
    await colleague.delete(`/expenses/${id}`),
    await upload(colleague, id, await picture().jpeg().toBuffer()),
    await colleague.get(`/files/${receiptImageId}`),
    await colleague.put(`/trips/${trip.id}`, {}),
  ];
  expect(new Set(tries.map(({ status }) => status))).toEqual(new Set([404]));
  expect((await colleague.get('/expenses')).body.items).toEqual([]);
});
