import { QueryClient } from '@tanstack/react-query';
import type { Instant } from '@timecard/domain';

import type { ReceiptFiles } from '@/services/receipt-files';
import { StoredValue } from '@/services/stored-value';

import { Api } from '../api/client';
import type { Tokens } from '../api/tokens';
import { createTransport } from '../api/transport';
import { removeStrayReceipts } from '../expenses/queued-expenses';
import type { Lane } from '../queue/action-kind';
import { Queue } from '../queue/queue';
import { LaneSender } from '../queue/sender';
import { joinRefusedIns } from '../time/queued';
import { TapGuard } from '../time/tap-guard';
import { watchTimeBook, type TimeBookSource } from '../time/time-book';
import { ACTION_KINDS } from './action-kinds';
import { storageKeysOf, type Device } from './device';
import { SavedQueries } from './saved-queries';

/** One signed-in employee's connection, queue and caches. Nothing in it outlives their session. */
export interface Account extends Pick<Device, 'newId'> {
  employeeId: string;
  now: () => Instant;
  api: Api;
  queries: QueryClient;
  queue: Queue;
  receipts: ReceiptFiles;
  senders: Record<Lane, LaneSender>;
  timeBook: TimeBookSource;
  taps: TapGuard;
  preferences: StoredValue<Record<string, unknown>>;
  /** Tries to send the queue now, whatever the backoff. */
  sendNow(): Promise<void>;
  close(): Promise<void>;
}

const FRESH_FOR_MS = 10_000;

const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // The phone's own idea of being offline is only a hint, so every read is tried.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: false,
        staleTime: FRESH_FOR_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

export async function readTokens(
  { secureStore, server }: Device,
  employeeId: string,
): Promise<Tokens | null> {
  const text = await secureStore.getItem(storageKeysOf(server, employeeId).tokens);
  return text === null ? null : (JSON.parse(text) as Tokens);
}

export const writeTokens = (
  { secureStore, server }: Device,
  employeeId: string,
  tokens: Tokens,
): Promise<void> => secureStore.setItem(storageKeysOf(server, employeeId).tokens, JSON.stringify(tokens));

/** Reads only the phone's own storage, so it is as quick with no signal. */
export async function openAccount(
  device: Device,
  employeeId: string,
  onSessionOver: () => void,
): Promise<Account> {
  const { storage, newId, now } = device;
  const keys = storageKeysOf(device.server, employeeId);
  const api = new Api(createTransport(device), {
    read: () => readTokens(device, employeeId),
    write: (tokens) => writeTokens(device, employeeId, tokens),
    onSessionOver,
  });
  const queries = createQueryClient();
  const saved = new SavedQueries(queries, storage, keys.queries);
  const receipts = device.receiptFolder(keys.receipts);
  const queue = new Queue({
    storage,
    storageKey: keys.queue,
    receipts,
    kinds: ACTION_KINDS,
    repair: joinRefusedIns,
    newId,
    now,
  });
  const preferences = new StoredValue<Record<string, unknown>>(storage, keys.preferences, {
    version: 1,
    empty: {},
  });
  await Promise.all([saved.restore(), queue.items.load(), preferences.load()]);
  removeStrayReceipts(receipts, queue.items.get).catch(() => undefined);

  const setup = { queue, api, queries, receipts, saveQueries: saved.save };
  const senders = { time: new LaneSender('time', setup), money: new LaneSender('money', setup) };
  const lanes = Object.values(senders);
  const sendNow = async (): Promise<void> => void (await Promise.all(lanes.map((lane) => lane.flush())));
  // In a task of its own, so that the screen confirms a tap before its request is put together.
  const stopSending = queue.items.subscribe(() => void setTimeout(sendNow));

  return {
    employeeId,
    newId,
    now,
    api,
    queries,
    queue,
    receipts,
    senders,
    timeBook: watchTimeBook(queries, queue, employeeId),
    taps: new TapGuard(now),
    preferences,
    sendNow,
    async close() {
      stopSending();
      api.close();
      for (const lane of lanes) lane.stop();
      await Promise.all([saved.stop(), queue.items.idle(), preferences.idle()]);
    },
  };
}
