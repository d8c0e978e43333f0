import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { NOW, startCompany } from '../support/harness';
import { accepted, addShift, at, periodAt, refused } from '../support/time';

const keyed = (key: string = randomUUID()) => ({ 'idempotency-key': key });
const times = (count, send) => Promise.all(Array.from({ length: count }, send));

test('In opens an entry and Out closes it', async () => {
  const { employee } = await startCompany();

  const entry = await accepted(employee.post('/clock', { inAt: '2026-09-14T08:00:30+02:00' }));
  expect(entry).toMatchObject({
    date: '2026-09-14',
    inAt: '2026-09-14T06:00:30.000Z',
    outAt: null,
    source: 'app',
  });
  expect(await periodAt(employee)).toMatchObject({ openEntry: entry, entries: [entry], totalMinutes: 0 });

  const closed = await accepted(employee.post('/clock', { outAt: at('09-14 11:30') }));
  expect(await periodAt(employee)).toMatchObject({ openEntry: null, entries: [closed], totalHours: 3.5 });
  expect(await refused(employee.post('/clock', { outAt: NOW }))).toBe('not_clocked_in');
  expect(await refused(employee.post('/clock', { id: entry.id, outAt: NOW }))).toBe('already_clocked_out');
});

test('the current period gives an open entry that began in the one before', async () => {
  const { employee } = await startCompany({ now: at('10-01 03:00') });
  const entry = await accepted(employee.post('/clock', { inAt: at('09-30 22:00') }));

  expect(await periodAt(employee)).toMatchObject({ id: '2026-10-01', entries: [], openEntry: entry });
});

describe('sent at the same moment, to two nodes', () => {
  async function twoNodes() {
    const server = await startCompany();
    const other = await server.addNode();
    const clients = [server.employee, other.client(server.employee.token)];
    return {
      ...server,
      clockIn: (index, headers) => clients[index % 2].post('/clock', { inAt: NOW }, headers),
    };
  }

  test('twenty Ins with one key give one entry and twenty equal answers', async () => {
    const { employee, clockIn } = await twoNodes();
    const key = keyed();

    const answers = await times(20, (_, index) => accepted(clockIn(index, key)));

    const { entries } = await periodAt(employee);
    expect(entries).toHaveLength(1);
    expect(answers).toEqual(Array(20).fill(entries[0]));
  });

  test('twenty Ins with different keys give one entry and nineteen refusals', async () => {
    const { employee, clockIn } = await twoNodes();

    const answers = await times(20, (_, index) => clockIn(index, keyed()));

    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(answers.filter(({ body }) => body.code === 'already_clocked_in')).toHaveLength(19);
    expect((await periodAt(employee)).entries).toHaveLength(1);
  });
});

test('colleagues who clock at once are each judged on their own', async () => {
  const { company, addEmployee } = await startCompany();
  const staff = await times(12, () => addEmployee(company));
  const sharedId = randomUUID();
  const bodyOf = (index) => [{ inAt: NOW }, { outAt: NOW }, { id: sharedId, inAt: NOW }][index % 3];

  const answers = await Promise.all(
    staff.map((one, index) => one.post('/clock', bodyOf(index), keyed('same'))),
  );

  const statuses = (kind) =>
    answers.flatMap(({ status }, index) => (index % 3 === kind ? [status] : [])).sort();
  expect([0, 1, 2].map(statuses)).toEqual([Array(4).fill(200), Array(4).fill(422), [200, 409, 409, 409]]);
  for (const [index, one] of staff.entries()) {
    expect((await periodAt(one)).entries).toEqual(answers[index].status === 200 ? [answers[index].body] : []);
  }
});

describe('an idempotency key', () => {
  test('gives the first result again, whatever happened since and with or without coordinates', async () => {
    const { employee } = await startCompany();
    const key = keyed();
    const first = await accepted(
      employee.post('/clock', { inAt: at('09-14 08:00'), lat: 59.3, lng: 18.1 }, key),
    );
    await accepted(employee.post('/clock', { outAt: NOW }));

    expect(await accepted(employee.post('/clock', { inAt: at('09-14 08:00') }, key))).toEqual(first);
    expect((await periodAt(employee)).entries).toHaveLength(1);
  });

  test('is refused with another body or route', async () => {
    const { employee } = await startCompany();
    const key = keyed();
    const { id } = await accepted(employee.post('/clock', { inAt: NOW }, key));

    expect(await refused(employee.post('/clock', { inAt: at('09-14 08:00') }, key))).toBe(
      'idempotency_key_reused',
    );
    expect(await refused(employee.put(`/clock/${id}`, { inAt: NOW }, key))).toBe('idempotency_key_reused');
  });

  test('does not remember a refusal', async () => {
    const { employee } = await startCompany();
    const key = keyed();
    await refused(employee.post('/clock', { outAt: NOW }, key));
    await accepted(employee.post('/clock', { inAt: at('09-14 08:00') }));

    expect(await accepted(employee.post('/clock', { outAt: NOW }, key))).toMatchObject({ outAt: NOW });
  });
});

test("an id can't be used twice, even after its entry is deleted", async () => {
  const { employee } = await startCompany();
  const { id } = await addShift(employee, '09-10 08:00', '09-10 12:00', { id: randomUUID() });

  expect(await refused(employee.post('/clock', { id, inAt: NOW }), 409)).toBe('id_taken');
  await accepted(employee.delete(`/clock/${id}`));
  expect(await refused(employee.post('/clock', { id, inAt: NOW }), 409)).toBe('id_taken');
});

test("a colleague's entry answers 404 everywhere", async () => {
  const { employee, company, addEmployee } = await startCompany();
  const colleague = await addEmployee(company);
  const entry = await accepted(employee.post('/clock', { inAt: at('09-14 08:00') }));

  await refused(colleague.post('/clock', { id: entry.id, outAt: NOW }), 404);
  await refused(colleague.put(`/clock/${entry.id}`, { comment: 'Mine' }), 404);
  await refused(colleague.delete(`/clock/${entry.id}`), 404);
  await refused(colleague.get(`/clock/${entry.id}/history`), 404);
  expect((await periodAt(employee)).entries).toEqual([entry]);
});

test('the history keeps each earlier value, who changed it and when, also after deletion', async () => {
  const { employee, hr, setNow } = await startCompany();
  const { id, inAt } = await accepted(employee.post('/clock', { inAt: at('09-14 08:00') }));
  await accepted(hr.post(`/hr/employees/${employee.workEmail}/clock-out`, { outAt: at('09-14 11:00') }));
  setNow(at('09-15 09:00'));
  await accepted(employee.put(`/clock/${id}`, { comment: 'Inventory' }));
  await accepted(employee.delete(`/clock/${id}`));

  const open = { inAt, outAt: null, comment: '' };
  const closed = { ...open, outAt: at('09-14 11:00') };
  const edited = { ...closed, comment: 'Inventory' };
  const history = await accepted(employee.get(`/clock/${id}/history`));
  expect(history.items).toEqual([
    { kind: 'in', by: 'employee', at: NOW, before: null, after: open },
    { kind: 'out', by: 'hr', at: NOW, before: open, after: closed },
    { kind: 'edit', by: 'employee', at: at('09-15 09:00'), before: closed, after: edited },
    { kind: 'delete', by: 'employee', at: at('09-15 09:00'), before: edited, after: null },
  ]);
  expect(await accepted(hr.get(`/hr/employees/${employee.id}/entries/${id}/history`))).toEqual(history);
  expect((await periodAt(employee)).entries).toEqual([]);
});

test("the future is judged by the phone's clock, which is marked or refused when far off", async () => {
  const { employee } = await startCompany();
  const clockIn = (inAt, phoneTime) =>
    employee.post('/clock', { inAt }, phoneTime && { 'phone-time': phoneTime });

  expect(await refused(clockIn(at('09-14 12:20')))).toBe('time_in_future');
  expect(await refused(clockIn(at('09-16 12:00'), at('09-16 12:00')))).toBe('phone_clock_wrong');
  expect(await accepted(clockIn(at('09-14 12:20'), at('09-14 12:20')))).toMatchObject({
    clockSkewMinutes: 20,
  });
});
