import AsyncStorage from '@react-native-async-storage/async-storage';
import { totalMinutesOf } from '@timecard/domain';
import axios from 'axios';

import { changeAbsence, comeBack, reportAbsenceNow } from '@/features/absence/absence-actions';
import { changeEntry, clockIn, clockOut, stripQueuedCoordinates } from '@/features/time/clock-actions';
import { periodQuery } from '@/features/time/period-cache';

import { signIn, startApi, startSession } from '../support/session';

let api, session, account;

const at = (time, day = '14') => `2026-09-${day}T${time}:00+02:00`;
const utc = (time, day) => new Date(at(time, day)).toISOString();
const goTo = (time, day) => jest.setSystemTime(new Date(at(time, day)));
const book = () => account.timeBook.get();
const items = () => account.queue.items.get();
const settle = () => jest.advanceTimersByTimeAsync(0);

async function tapIn(time, day) {
  goTo(time, day);
  await clockIn(account);
  await settle();
}

async function tapOut(time, day) {
  goTo(time, day);
  await clockOut(account, book().openEntry.id);
  await settle();
}

async function reconnect() {
  api.succeed();
  await account.sendNow();
  await settle();
}

async function restart() {
  await session.stop();
  session = await startSession();
  account = session.get().account;
  await settle();
}

/** Puts something between the app and the API, from the next restart on. */
async function intercept(adapter) {
  axios.defaults.adapter = adapter;
  await restart();
}

beforeEach(async () => {
  api = startApi(at('07:00'));
  session = await startSession();
  account = await signIn(session);
});

afterEach(() => session.stop());

describe('a tap', () => {
  test('made offline survives a restart and is sent with the time of the tap', async () => {
    api.failNetwork();
    await tapIn('08:00');
    goTo('09:30');
    await restart();
    expect(book().openEntry).toMatchObject({ inAt: utc('08:00'), syncState: 'local' });

    await reconnect();
    expect(api.me.entries).toMatchObject([{ inAt: utc('08:00'), outAt: null }]);
    expect(book().openEntry.syncState).toBe('synced');
  });

  test('repeated three times within 600 ms is one action', async () => {
    for (let tap = 0; tap < 3; tap++) {
      const open = book().openEntry;
      await (open ? clockOut(account, open.id) : clockIn(account));
      await jest.advanceTimersByTimeAsync(300);
    }
    expect(api.me.entries).toMatchObject([{ outAt: null }]);
  });

  test('is not confirmed when the phone cannot store it', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
    await expect(clockIn(account)).rejects.toMatchObject({ code: 'not_stored' });
    expect(book().entries).toEqual([]);
    await expect(clockIn(account)).resolves.toBe(true);
  });

  test('stays in view after it is sent, though nothing more can be read and a new month has begun', async () => {
    jest.setSystemTime(new Date('2026-10-01T08:00:00+02:00'));
    await intercept((config) =>
      config.method === 'get' ? Promise.reject(new Error('lost')) : api.adapter(config),
    );
    await clockIn(account);
    await settle();
    await restart();
    expect(items()).toEqual([]);
    expect(book().openEntry).toMatchObject({ date: '2026-10-01', syncState: 'synced' });
  });

  test('is not undone by a read that began before it', async () => {
    await intercept(async (config) => {
      const reply = await api.adapter(config);
      if (config.method === 'get') await new Promise((resolve) => setTimeout(resolve, 5000));
      return reply;
    });
    void account.queries.prefetchQuery(periodQuery(account.api, '2026-09-01', true));
    await settle();
    await clockIn(account);
    await jest.advanceTimersByTimeAsync(6000);
    expect(book().openEntry.syncState).toBe('synced');
  });
});

describe('a position', () => {
  const position = { lat: 59.3, lng: 18.1 };
  const after = (ms) => () => new Promise((resolve) => setTimeout(resolve, ms, position));

  test.each([
    [2000, 59.3],
    [9000, null],
  ])('that takes %i ms gives the latitude %s, and never holds up the tap', async (ms, inLat) => {
    await clockIn(account, after(ms));
    expect(book().openEntry).toBeDefined();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(api.me.entries).toMatchObject([{ inLat }]);
  });

  test('is stripped from unsent items when consent is withdrawn', async () => {
    api.failNetwork();
    await clockIn(account, after(10));
    await jest.advanceTimersByTimeAsync(100);
    expect(book().openEntry.inLat).toBe(59.3);
    await stripQueuedCoordinates(account);
    await reconnect();
    expect(api.me.entries).toMatchObject([{ inLat: null, inLng: null }]);
  });
});

describe('an answer that is no verdict', () => {
  test.each([
    ['a captive portal', 200, '<html>Accept the terms</html>'],
    ['a portal that answers JSON', 200, '{"captive":true}'],
    ["a proxy's 403", 403, '{"message":"Forbidden"}'],
    ['a timeout', 408, '{"code":"timeout","message":"Too slow."}'],
    ['a rate limit', 429, '{"code":"rate_limited","message":"Wait."}'],
    ['a server fault', 503, '{"code":"unavailable","message":"Try later."}'],
  ])('%s leaves the item local, and it is tried again unasked', async (_name, status, data) => {
    let broken = true;
    await intercept((config) =>
      broken ? Promise.resolve({ status, data, headers: {}, config }) : api.adapter(config),
    );
    await tapIn('08:00');
    expect(book().openEntry.syncState).toBe('local');
    broken = false;
    await jest.advanceTimersByTimeAsync(2000);
    expect(book().openEntry.syncState).toBe('synced');
  });

  test('tries grow further apart, up to a minute', async () => {
    let tries = 0;
    await intercept(() => Promise.reject(new Error(`lost ${++tries}`)));
    await tapIn('08:00');
    await jest.advanceTimersByTimeAsync(600_000);
    expect(tries).toBeGreaterThanOrEqual(15);
    expect(tries).toBeLessThanOrEqual(28);
  });

  test('a lost reply doubles nothing', async () => {
    const answered = new Set();
    await intercept(async (config) => {
      const reply = await api.adapter(config);
      const key = config.headers['Idempotency-Key'];
      if (!key || answered.has(key)) return reply;
      answered.add(key);
      throw new Error('lost');
    });
    await tapIn('08:00');
    await tapOut('12:00');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(api.writes).toHaveLength(4);
    expect(book().entries).toMatchObject([{ outAt: utc('12:00'), syncState: 'synced' }]);
    expect(api.me.entries).toHaveLength(1);
  });
});

describe('a refusal', () => {
  async function refusedShift() {
    api.refuse('The period is locked.');
    await tapIn('08:00');
    await tapOut('12:00');
    api.succeed();
  }

  test('is not retried; its Out waits with it, and other items go on', async () => {
    await refusedShift();
    await tapIn('13:00');
    await jest.advanceTimersByTimeAsync(600_000);
    expect(api.writes).toHaveLength(2);
    expect(book().entries).toMatchObject([
      { outAt: utc('12:00'), syncState: 'failed', refusal: { message: 'The period is locked.' } },
      { inAt: utc('13:00'), syncState: 'synced' },
    ]);
    expect(totalMinutesOf(book().counted.entries)).toBe(0);
  });

  test('can be sent again, even after later shifts', async () => {
    await refusedShift();
    await tapIn('13:00');
    await account.queue.sendAgain(items()[0]);
    await settle();
    expect(items()).toEqual([]);
    expect(totalMinutesOf(api.me.entries)).toBe(240);
  });

  test('can be corrected, which takes a new key', async () => {
    await refusedShift();
    await changeEntry(account, items()[0].recordId, { inAt: at('08:30') });
    await settle();
    expect(api.me.entries).toMatchObject([{ inAt: utc('08:30'), outAt: utc('12:00'), source: 'edited' }]);
    expect(new Set(api.writes.map(({ headers }) => headers['Idempotency-Key'])).size).toBe(2);
  });

  test('of an edit is corrected without undoing an Out from another phone', async () => {
    await tapIn('08:00');
    const { id } = book().openEntry;
    api.refuse('Not now.');
    await changeEntry(account, id, { comment: 'On site' });
    await settle();
    api.failNetwork();
    goTo('12:00');
    api.seed('POST /clock', { outAt: at('12:00') });
    await changeEntry(account, id, { inAt: at('07:45') });
    await reconnect();
    expect(api.me.entries).toMatchObject([{ inAt: utc('07:45'), outAt: utc('12:00'), comment: 'On site' }]);
  });

  test('can be discarded, along with what waits for it', async () => {
    await refusedShift();
    await account.queue.discard(items()[0]);
    expect(book().entries).toEqual([]);
    expect(items()).toEqual([]);
  });

  test('of an unsent shift for a later one from another phone ends with both stored', async () => {
    api.failNetwork();
    await tapIn('08:00');
    await tapOut('12:00');
    goTo('17:00');
    api.seed('POST /clock', { inAt: at('13:00'), outAt: at('16:00') });
    await reconnect();
    expect(items()).toEqual([]);
    expect(totalMinutesOf(api.me.entries)).toBe(420);
    expect(api.me.entries[1].source).toBe('app');
  });

  test('of a sick report leaves its clock-out standing', async () => {
    await tapIn('08:00');
    const booked = api.seed('POST /absences', {
      reasonCode: 'holiday',
      fromAt: at('10:00'),
      toAt: at('18:00'),
    });
    goTo('11:00');
    await reportAbsenceNow(account, 'sick');
    await settle();
    expect(api.me.entries).toMatchObject([{ outAt: utc('11:00') }]);
    expect(book().absences[0]).toMatchObject({ syncState: 'failed', refusal: { refId: booked.id } });
  });

  test('of an edit does not keep an absence from being ended', async () => {
    const { absenceId } = await reportAbsenceNow(account, 'sick');
    await settle();
    api.seed(`HR /absences/${absenceId}/approved`);
    await changeAbsence(account, absenceId, { reasonCode: 'child_care' });
    await settle();
    goTo('12:00');
    await comeBack(account, absenceId, at('12:00'));
    await settle();
    expect(api.me.absences).toMatchObject([{ status: 'approved', reasonCode: 'sick', toAt: utc('12:00') }]);
  });
});

describe('an absence reported offline', () => {
  test('is ended by an In on the same day, on the phone as on the server', async () => {
    api.failNetwork();
    await reportAbsenceNow(account, 'sick');
    await tapIn('10:00');
    expect(book().absences).toMatchObject([{ toAt: utc('10:00'), receivedAt: null, syncState: 'local' }]);
    await reconnect();
    expect(api.me.absences).toMatchObject([{ toAt: utc('10:00') }]);
    expect(book().absences).toMatchObject([{ toAt: utc('10:00'), syncState: 'synced' }]);
  });

  test('is accepted though leave booked for later has begun by the time it arrives', async () => {
    api.seed('POST /absences', { reasonCode: 'holiday', fromAt: at('00:00', '16'), toAt: at('00:00', '19') });
    api.failNetwork();
    await reportAbsenceNow(account, 'sick');
    goTo('09:00', '17');
    await reconnect();
    expect(api.me.absences).toHaveLength(2);
  });
});

describe('the session', () => {
  test("keeps an unsent In from a colleague, and sends it on its owner's return", async () => {
    api.failNetwork();
    await tapIn('08:00');
    await session.signOut();
    expect(await AsyncStorage.getAllKeys()).toEqual([
      expect.stringMatching(/person$/),
      expect.stringMatching(/queue$/),
    ]);

    api.succeed();
    goTo('09:00');
    account = await signIn(session, 'kim');
    await settle();
    expect(book().entries).toEqual([]);
    expect(api.writes).toEqual([]);

    await session.signOut();
    account = await signIn(session, 'alex');
    await settle();
    expect(api.me.entries).toMatchObject([{ inAt: utc('08:00') }]);
    expect(api.employees.kim.entries).toEqual([]);
  });

  test('ends only when the refresh is refused, and the queue is kept', async () => {
    api.expireSession();
    await tapIn('08:00');
    expect(session.get()).toEqual({ status: 'signedOut', expired: true });
    await restart();
    expect(session.get()).toEqual({ status: 'signedOut', expired: true });
    account = await signIn(session);
    await settle();
    expect(api.me.entries).toHaveLength(1);
  });

  test('refreshes once for many calls, and survives a lost reply to it', async () => {
    let refreshes = 0;
    await intercept(async (config) => {
      if (config.url === '/auth/token' && ++refreshes === 1) throw new Error('lost');
      if (config.url !== '/auth/token' && refreshes < 2)
        return { status: 401, data: '{}', headers: {}, config };
      return api.adapter(config);
    });
    const threeCalls = () =>
      Promise.allSettled([1, 2, 3].map(() => account.api.call({ url: '/me', proof: 'employee' })));
    expect((await threeCalls()).map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
    expect(session.get().status).toBe('signedIn');
    expect((await threeCalls()).map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
    expect(refreshes).toBe(2);
  });

  test('that is renewed ends the earlier sign-in', async () => {
    await signIn(session);
    await settle();
    expect(api.requests.filter(({ url }) => url === '/auth/revoke')).toHaveLength(1);
    expect(session.get().account).toBe(account);
  });

  test('is renewed only by the same person', async () => {
    await expect(signIn(session, 'kim')).rejects.toMatchObject({ code: 'wrong_person' });
    await tapIn('08:00');
    expect(api.me.entries).toHaveLength(1);
  });

  test("leaves a newer release's queue untouched", async () => {
    await tapIn('08:00');
    const key = (await AsyncStorage.getAllKeys()).find((name) => name.endsWith('.queue'));
    const newer = JSON.stringify({ version: 2, value: { future: true } });
    await AsyncStorage.setItem(key, newer);
    await restart();
    expect(session.get().status).toBe('unreadable');
    expect(await AsyncStorage.getItem(key)).toBe(newer);
  });
});
