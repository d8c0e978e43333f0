import { addMinutes } from '@timecard/domain';
import { expect, test } from 'vitest';

import { NOW, startCompany } from './support/harness';
import { onPostgres } from './support/storage';
import { accepted, at, refused } from './support/time';

const feedOf = (hr, cursor = '', limit = 100) =>
  accepted(hr.get(`/hr/changes?cursor=${cursor}&limit=${limit}`));

test("the feed tells what happened, in order, once, and only to the employee's company", async () => {
  const { employee, hr, addCompany } = await startCompany();
  const clockIn = () =>
    accepted(employee.post('/clock', { inAt: at('09-14 08:00') }, { 'idempotency-key': 'in' }));
  const entry = await clockIn();
  await clockIn();
  await accepted(employee.post('/clock', { outAt: NOW }));
  await refused(employee.post('/clock', { outAt: NOW }));
  await accepted(employee.post('/absences', { reasonCode: 'sick' }));
  await accepted(hr.post(`/hr/employees/${employee.id}/periods/2026-09-01/complete`));

  const first = await feedOf(hr, '', 3);
  const second = await feedOf(hr, first.nextCursor);

  expect(
    [...first.items, ...second.items].map(({ type, action, by }) => `${type} ${action} by ${by}`),
  ).toEqual([
    'entry clocked_in by employee',
    'entry clocked_out by employee',
    'absence submitted by employee',
    'period completed by hr',
  ]);
  expect(first.items[0]).toMatchObject({ employeeNumber: employee.employeeNumber, at: NOW, record: entry });
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect(await feedOf(hr, second.nextCursor)).toEqual({
    items: [],
    nextCursor: second.nextCursor,
    hasMore: false,
  });
  expect(await feedOf(hr, '', 3)).toEqual(first);
  expect((await feedOf((await addCompany()).hr)).items).toEqual([]);
});

test('a cursor that was never handed out is refused, however often it is sent', async () => {
  const { employee, hr } = await startCompany();
  await accepted(employee.post('/clock', { inAt: at('09-14 08:00') }));
  await accepted(employee.post('/clock', { outAt: NOW }));

  for (const cursor of ['1', '1', 'x', '-1']) await refused(hr.get(`/hr/changes?cursor=${cursor}`));
  expect((await feedOf(hr)).items).toHaveLength(2);
});

test('two readers each get every change of concurrent writers, in the same order', async () => {
  const { company, hr, key, addEmployee, addNode } = await startCompany();
  const otherNode = await addNode();
  const staff = await Promise.all(Array.from({ length: 8 }, () => addEmployee(company)));
  let isWriting = true;

  async function follow(reader, limit) {
    const seen = [];
    for (let cursor = '', isDone = false; !isDone;) {
      const wasWriting = isWriting;
      const page = await feedOf(reader, cursor, limit);
      seen.push(...page.items);
      cursor = page.nextCursor;
      isDone = !wasWriting && !page.hasMore;
    }
    return seen;
  }
  async function write(phone) {
    const ids = [];
    for (let hour = 0; hour < 15; hour++) {
      const inAt = addMinutes(at('09-01'), hour * 60);
      ids.push((await accepted(phone.post('/clock', { inAt, outAt: addMinutes(inAt, 30) }))).id);
    }
    return ids;
  }
  const readers = Promise.all([follow(hr, 7), follow(otherNode.client(key), 50)]);
  const phones = staff.map((one, index) => (index % 2 ? one : otherNode.client(one.token)));
  const written = await Promise.all(phones.map(write)).finally(() => (isWriting = false));
  const [seen, seenElsewhere] = await readers;

  expect(seen).toEqual(seenElsewhere);
  expect(
    staff.map(({ id }) => seen.filter(({ employeeId }) => employeeId === id).map(({ recordId }) => recordId)),
  ).toEqual(written);
});

test.runIf(onPostgres)('a change that commits after a later one was read still arrives', async () => {
  const { db, company, employee, hr } = await startCompany();
  const slow = await db.startTransaction().execute();
  const change = { type: 'entry', action: 'slow', recordId: '1', record: '{}', by: 'employee', at: NOW };
  await slow
    .insertInto('changes')
    .values({ companyId: company.id, employeeId: 'other', ...change })
    .execute();
  await accepted(employee.post('/clock', { inAt: NOW }));

  const first = await feedOf(hr).finally(() => slow.commit().execute());

  expect(first.items).toMatchObject([{ action: 'clocked_in' }]);
  expect((await feedOf(hr, first.nextCursor)).items).toMatchObject([{ action: 'slow' }]);
});
