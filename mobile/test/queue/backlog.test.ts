import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { addEntry, dropEntry } from '@/features/time/clock-actions';

import { signIn, startApi, startSession } from '../support/session';

const SHIFTS = 20;
const shift = (day) => {
  const date = `2026-08-${String(day).padStart(2, '0')}`;
  return { inAt: `${date}T06:00:00.000Z`, outAt: `${date}T10:00:00.000Z`, comment: '' };
};

let api, session, account, afterBatch;

async function restart() {
  await session.stop();
  session = await startSession();
  account = session.get().account;
}

beforeEach(async () => {
  api = startApi();
  const adapter = axios.defaults.adapter;
  afterBatch = () => {};
  axios.defaults.adapter = async (request) => {
    const reply = await adapter(request);
    if (request.url === '/clock/batch') await afterBatch();
    return reply;
  };
  session = await startSession();
  account = await signIn(session);
  api.failNetwork();
  for (let day = 1; day <= SHIFTS; day++) await addEntry(account, shift(day));
  await account.sendNow();
  api.succeed();
});

afterEach(() => session.stop());

const states = () => account.timeBook.get().entries.map(({ syncState }) => syncState);

test('a backlog is sent in order, without a request or a store for each item', async () => {
  AsyncStorage.setItem.mockClear();
  await account.sendNow();
  expect(api.me.entries.map(({ inAt }) => inAt)).toEqual(states().map((_, index) => shift(index + 1).inAt));
  expect(states()).toEqual(Array(SHIFTS).fill('synced'));
  expect(AsyncStorage.setItem.mock.calls.filter(([key]) => key.endsWith('.queue'))).toHaveLength(5);
  expect(api.writes.map(({ url }) => url)).toEqual(['/clock/batch', ...Array(4).fill('/clock')]);
});

test('what was accepted before the signal broke is shown as sent', async () => {
  afterBatch = api.failNetwork;
  await account.sendNow();
  expect(states()).toEqual([...Array(SHIFTS - 4).fill('synced'), ...Array(4).fill('local')]);
});

test('a batch is shown as sent even if the request right after it gets no answer', async () => {
  api.failNetwork();
  await dropEntry(account, account.timeBook.get().entries[0].id);
  for (const day of [21, 22, 23, 24, 25]) await addEntry(account, shift(day));
  await account.sendNow();
  api.succeed();
  afterBatch = api.failNetwork;
  await account.sendNow();
  expect(states()).toEqual([...Array(SHIFTS - 1).fill('synced'), ...Array(5).fill('local')]);
});

test('a refusal in the middle holds up nothing else', async () => {
  api.seed('POST /clock', { ...shift(8), inAt: '2026-08-08T07:00:00.000Z' });
  await account.sendNow();
  expect(account.queue.items.get()).toMatchObject([{ input: shift(8), refusal: expect.anything() }]);
  expect(api.me.entries).toHaveLength(SHIFTS);
});

test('an app that is closed before the answer comes doubles nothing', async () => {
  await new Promise((stored) => {
    afterBatch = () => new Promise(() => stored());
    void account.sendNow();
  });
  afterBatch = () => {};
  await restart();
  await account.sendNow();
  expect(api.me.entries).toHaveLength(SHIFTS);
  expect(states()).toEqual(Array(SHIFTS).fill('synced'));
});

test('a malformed item fails alone, though its batch is refused whole', async () => {
  await account.queue.amend((item) =>
    item.input.inAt === shift(8).inAt ? { ...item, input: { ...item.input, lat: 91, lng: 0 } } : item,
  );
  await account.sendNow();
  expect(account.queue.items.get()).toMatchObject([{ input: shift(8), refusal: { field: 'lat' } }]);
  expect(api.me.entries).toHaveLength(SHIFTS - 1);
});

test('another kind of action keeps its place between two batches', async () => {
  api.failNetwork();
  const [{ id }] = account.timeBook.get().entries;
  await dropEntry(account, id);
  for (const day of [1, 21, 22, 23, 24, 25]) await addEntry(account, shift(day));
  await account.sendNow();
  api.succeed();
  await account.sendNow();
  expect(api.writes.slice(0, 3).map(({ url }) => url)).toEqual([
    '/clock/batch',
    `/clock/${id}`,
    '/clock/batch',
  ]);
  expect(states()).toEqual(Array(SHIFTS + 5).fill('synced'));
});
