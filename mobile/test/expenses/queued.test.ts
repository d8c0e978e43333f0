import axios from 'axios';

import { dropDraft, saveExpense } from '@/features/expenses/claim-actions';
import { expenseList } from '@/features/expenses/queued-expenses';
import { clockIn, clockOut } from '@/features/time/clock-actions';

import { disk, filesIn } from '../support/file-system';
import { signIn, startApi, startSession } from '../support/session';

const SCAN = 'file:///cache/scan.jpg';
const fields = {
  date: '2026-06-01',
  merchant: 'Café Öst',
  amount: '120.00',
  currency: 'SEK',
  vatAmount: '24.00',
  category: 'meals',
  description: '',
};

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** `answer` stands between the app and the API. */
async function start(answer = (api, request) => api.adapter(request)) {
  const api = startApi();
  axios.defaults.adapter = (request) => answer(api, request);
  const session = await startSession();
  disk.set(SCAN, 'image');
  return { api, session, account: await signIn(session) };
}

const submitScan = (account, id?) =>
  saveExpense(account, { id, fields, receipt: { uri: SCAN }, submit: true });

async function startWithRefusedUpload() {
  let refusals = 1;
  const started = await start(async (api, request) =>
    request.url.endsWith('/receipt') && refusals-- > 0
      ? { status: 422, data: { code: 'receipt_unreadable', message: 'Scan it again.' }, headers: {} }
      : api.adapter(request),
  );
  await submitScan(started.account);
  await pass(60_000);
  return { ...started, id: started.api.me.expenses[0].id };
}

test('In, expense and Out end as one entry and one expense when first replies are lost', async () => {
  const answered = new Set();
  const { api, account } = await start(async (api, request) => {
    const reply = await api.adapter(request);
    const key = request.headers['Idempotency-Key'];
    if (!key || answered.has(key)) return reply;
    answered.add(key);
    throw new Error('The reply was lost');
  });
  api.failNetwork();
  await clockIn(account);
  await submitScan(account);
  await pass(3_600_000);
  await clockOut(account, account.timeBook.get().openEntry.id);
  api.succeed();
  await pass(600_000);

  expect(answered.size).toBe(5);
  expect(account.queue.items.get()).toEqual([]);
  expect(api.me.entries).toMatchObject([{ outAt: '2026-09-14T07:00:00.000Z' }]);
  expect(api.me.expenses).toMatchObject([{ status: 'submitted', receiptImageId: expect.any(String) }]);
  expect(expenseList.find(account, api.me.expenses[0].id).syncState).toBe('synced');
});

test('a refused upload keeps the expense as a draft, and a new scan submits it', async () => {
  const { api, account, id } = await startWithRefusedUpload();
  expect(api.me.expenses).toMatchObject([{ status: 'draft', receiptImageId: null }]);
  expect(expenseList.find(account, id)).toMatchObject({
    status: 'draft',
    refusal: { message: 'Scan it again.' },
  });

  await submitScan(account, id);
  await pass(100);
  expect(api.me.expenses).toMatchObject([{ status: 'submitted', receiptImageId: expect.any(String) }]);
  expect(filesIn('document')).toEqual([]);
});

test('discarding a refused upload never submits the expense without it', async () => {
  const { api, account } = await startWithRefusedUpload();
  await account.queue.discard(account.queue.items.get()[0]);
  await pass(100);
  expect(api.me.expenses).toMatchObject([{ status: 'draft' }]);
  expect(account.queue.items.get()).toEqual([]);
  expect(filesIn('document')).toEqual([]);
});

test('a form that still shows a discarded receipt cannot submit without it', async () => {
  const { account, id } = await startWithRefusedUpload();
  const [upload] = account.queue.items.get();
  await account.queue.discard(upload);
  await expect(
    saveExpense(account, { id, fields, receipt: upload.input, submit: true }),
  ).rejects.toMatchObject({ code: 'receipt_missing' });
  expect(account.queue.items.get()).toEqual([]);
});

test('deleting a draft takes its stuck steps and its image along', async () => {
  const { api, account, id } = await startWithRefusedUpload();
  await dropDraft(account, id);
  await pass(100);
  expect(api.me.expenses).toEqual([]);
  expect(expenseList.find(account, id)).toBeUndefined();
  expect(filesIn('document')).toEqual([]);
});

test('an image that is gone fails its upload in plain sight', async () => {
  const { api, account } = await start();
  api.failNetwork();
  await submitScan(account);
  disk.clear();
  api.succeed();
  await account.sendNow();
  expect(account.queue.items.get()[0].refusal.code).toBe('receipt_missing');
  expect(api.me.expenses).toMatchObject([{ status: 'draft' }]);
});

test('nothing is queued if the image cannot be kept', async () => {
  const { account } = await start();
  disk.clear();
  await expect(submitScan(account)).rejects.toMatchObject({ code: 'not_stored' });
  expect(account.queue.items.get()).toEqual([]);
});

test("an unsent image waits for its owner through a colleague's session, and strays are removed", async () => {
  const { api, session, account } = await start();
  api.failNetwork();
  await submitScan(account);
  await account.receipts.keep('stray', SCAN);
  await session.signOut();
  api.succeed();
  await signIn(session, 'kim');
  await session.signOut();
  expect(filesIn('document')).toHaveLength(2);

  await signIn(session);
  await pass(100);
  expect(api.me.expenses).toMatchObject([{ status: 'submitted', receiptImageId: expect.any(String) }]);
  expect(api.employees.kim.expenses).toEqual([]);
  expect(filesIn('document')).toEqual([]);
});
