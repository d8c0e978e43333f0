import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { NOW, startCompany } from '../support/harness';
import { accepted, addShift, at, periodAt, refused } from '../support/time';

function shift(day: string) {
  const id = randomUUID();
  return [
    { id, inAt: at(`${day} 08:00`), idempotencyKey: randomUUID() },
    { id, outAt: at(`${day} 12:00`), idempotencyKey: randomUUID() },
  ];
}

const send = (employee, actions, headers?) => accepted(employee.post('/clock/batch', { actions }, headers));

const sendAlone = (employee, { idempotencyKey, ...action }) =>
  accepted(employee.post('/clock', action, { 'idempotency-key': idempotencyKey }));

test('each action is judged on what the one before it stored', async () => {
  const { employee } = await startCompany();

  const { entries, refusals } = await send(employee, [...shift('09-01'), ...shift('09-02')]);

  expect(refusals).toEqual([]);
  expect(entries.map(({ outAt }) => outAt)).toEqual([null, at('09-01 12:00'), null, at('09-02 12:00')]);
  expect(await periodAt(employee)).toMatchObject({ entries: [entries[1], entries[3]], totalMinutes: 480 });
});

test('a refusal ends the batch, keeps what came before, and is in the language asked for', async () => {
  const { employee } = await startCompany();
  const inTheWay = await addShift(employee, '09-02 07:00', '09-02 09:00');
  await employee.send('DELETE', `/clock/${inTheWay.id}`);
  const [first, second, third] = ['09-01', '09-02', '09-03'].map(shift);
  const actions = [...first, { ...second[0], id: inTheWay.id }, ...third];

  const { entries, refusals } = await send(employee, actions, { 'accept-language': 'sv' });

  expect(refusals).toEqual([{ index: 2, code: 'id_taken', field: 'id', message: 'Detta id används redan.' }]);
  expect(entries).toHaveLength(2);
  expect((await periodAt(employee)).entries).toEqual([entries[1]]);
});

test('a run of refusals is reported whole, and nothing after it is stored or judged', async () => {
  const { employee } = await startCompany();
  const later = await addShift(employee, '09-03 08:00', '09-03 12:00');
  const actions = ['09-01', '09-02', '09-04', '08-31'].flatMap(shift);

  const { entries, refusals } = await send(employee, actions);

  expect(entries).toEqual([]);
  expect(refusals).toMatchObject([0, 2].map((index) => ({ index, refId: later.id })));
  expect((await periodAt(employee)).entries).toEqual([later]);
  expect((await send(employee, actions.slice(4, 6))).entries).toHaveLength(2);
});

test('nothing is refused for lack of an Out that would pass', async () => {
  const { employee } = await startCompany();
  const [clockIn, clockOut] = shift('09-01');
  const tooEarly = { ...clockOut, outAt: at('09-01 07:00'), idempotencyKey: randomUUID() };

  const { refusals } = await send(employee, [clockIn, tooEarly, clockOut, ...shift('09-02')]);

  expect(refusals.map(({ index }) => index)).toEqual([1]);
});

test('an action that an earlier try stored is never reported as refused', async () => {
  const { employee } = await startCompany();
  const stored = shift('09-02');
  await send(employee, stored);

  const answer = await send(employee, [...shift('09-01'), ...stored]);

  expect(answer).toMatchObject({ entries: [], refusals: [{ index: 0 }] });
});

test('an action gets its first answer again, whether it comes alone or in a batch', async () => {
  const { employee, hr } = await startCompany();
  await accepted(hr.patch('/hr/settings', { locationOnClock: 'optional' }));
  const [clockIn, clockOut] = shift('09-01');
  const started = await sendAlone(employee, { ...clockIn, lat: 63.8, lng: 20.3 });

  const { entries } = await send(employee, [clockIn, clockOut]);

  expect(entries).toEqual([started, await sendAlone(employee, clockOut)]);
  expect((await accepted(employee.get(`/clock/${started.id}/history`))).items).toHaveLength(2);
});

test('a key that was used for another action is refused', async () => {
  const { employee } = await startCompany();
  const [clockIn, clockOut] = shift('09-01');

  const answer = await send(employee, [clockIn, { ...clockOut, idempotencyKey: clockIn.idempotencyKey }]);

  expect(answer).toMatchObject({
    entries: [{ outAt: null }],
    refusals: [{ code: 'idempotency_key_reused' }],
  });
});

test('one batch sent to two nodes at once is stored once', async () => {
  const { employee, addNode } = await startCompany();
  const clients = [employee, (await addNode()).client(employee.token)];
  const actions = ['09-01', '09-02', '09-03', '09-04'].flatMap(shift);

  const [one, other] = await Promise.all(clients.map((client) => send(client, actions)));

  expect(one).toEqual(other);
  expect(one.entries).toHaveLength(8);
  expect((await periodAt(employee)).totalMinutes).toBe(960);
});

test("the phone's clock applies to every action", async () => {
  const { employee } = await startCompany();
  const phoneTime = new Date(Date.parse(NOW) + 30 * 60_000).toISOString();

  const { entries } = await send(employee, [...shift('09-01'), ...shift('09-02')], {
    'phone-time': phoneTime,
  });

  expect(entries.map(({ clockSkewMinutes }) => clockSkewMinutes)).toEqual([30, 30, 30, 30]);
});

test.each([
  ['no action', () => []],
  ['over 100 actions', () => Array.from({ length: 51 }, () => shift('09-01')).flat()],
  ['an action without a key', () => [...shift('09-01'), { inAt: NOW }]],
  ['an action without a time', () => [...shift('09-01'), { idempotencyKey: 'k' }]],
  ['null for an action', () => [...shift('09-01'), null]],
])('a batch with %s is refused whole', async (_, actions) => {
  const { employee } = await startCompany();

  expect(await refused(employee.post('/clock/batch', { actions: actions() }))).toBe('invalid_input');
  expect((await periodAt(employee)).entries).toEqual([]);
});
