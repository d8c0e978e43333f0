import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { addEntry } from '@/features/time/clock-actions';

import { signIn, startApi, startSession } from '../support/session';

const SHIFTS = 20;
const shift = (day) => {
  const date = `2026-08-${String(day).padStart(2, '0')}`;
  return { inAt: `${date}T06:00:00.000Z`, outAt: `${date}T10:00:00.000Z`, comment: '' };
};

let api, session, account, beforeEachWrite;

async function restart() {
  await session.stop();
  session = await startSession();
  account = session.get().account;
}

beforeEach(async () => {
  api = startApi();
  const adapter = axios.defaults.adapter;
  beforeEachWrite = () => {};
  axios.defaults.adapter = async (request) => {
    if (request.method === 'post' && request.url === '/clock') await beforeEachWrite();
    return adapter(request);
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

test('a backlog is sent in order, and the queue is not stored again for each item', async () => {
  AsyncStorage.setItem.mockClear();
  await account.sendNow();
  expect(api.me.entries.map(({ inAt }) => inAt)).toEqual(states().map((_, index) => shift(index + 1).inAt));
  expect(states()).toEqual(Array(SHIFTS).fill('synced'));
  expect(AsyncStorage.setItem.mock.calls.filter(([key]) => key.endsWith('.queue'))).toHaveLength(5);
});

test('what was accepted before the signal broke is shown as sent', async () => {
  beforeEachWrite = () => api.me.entries.length === 7 && api.failNetwork();
  await account.sendNow();
  expect(states()).toEqual([...Array(7).fill('synced'), ...Array(SHIFTS - 7).fill('local')]);
});

test('a refusal in the middle holds up nothing else', async () => {
  api.seed('POST /clock', { ...shift(8), inAt: '2026-08-08T07:00:00.000Z' });
  await account.sendNow();
  expect(account.queue.items.get()).toMatchObject([{ input: shift(8), refusal: expect.anything() }]);
  expect(api.me.entries).toHaveLength(SHIFTS);
});

test('an app that is closed in the middle doubles nothing', async () => {
  await new Promise((sevenSent) => {
    beforeEachWrite = () => api.me.entries.length === 7 && new Promise(() => sevenSent());
    void account.sendNow();
  });
  beforeEachWrite = () => {};
  await restart();
  await account.sendNow();
  expect(api.me.entries).toHaveLength(SHIFTS);
  expect(states()).toEqual(Array(SHIFTS).fill('synced'));
});
