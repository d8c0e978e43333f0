import { expect, test } from 'vitest';

import { NOW, startCompany } from '../support/harness';
import { accepted, addShift, at, periodAt, refused } from '../support/time';

const AUGUST = '2026-08-01';
const complete = (employee, id = AUGUST, body = {}) => employee.post(`/periods/${id}/complete`, body);
const hrOn = (hr, employee, verb, body = {}) =>
  hr.post(`/hr/employees/${employee.workEmail}/periods/2026-08-17/${verb}`, body);

test('an open entry blocks completion, unless it belongs to a later period', async () => {
  const { employee } = await startCompany();
  await accepted(employee.post('/clock', { inAt: NOW }));

  const { body } = await complete(employee, '2026-09-01');

  expect(body).toMatchObject({ code: 'entry_open', message: expect.stringMatching(/^Clock out first/) });
  expect(await accepted(complete(employee))).toMatchObject({ status: 'complete', completedAt: NOW });
});

test('completion is refused for another total, and outside the employment so far', async () => {
  const { employee } = await startCompany();
  await addShift(employee, '08-10 08:00', '08-10 16:00');

  expect(await refused(complete(employee, AUGUST, { totalMinutes: 420 }))).toBe('total_changed');
  expect(await refused(complete(employee, '2026-10-01'))).toBe('period_not_started');
  expect(await refused(complete(employee, '2025-12-01'))).toBe('before_employment');
  expect(await refused(complete(employee, '2026-08-02'), 404)).toBe('not_found');
  expect((await periodAt(employee, AUGUST)).status).toBe('open');
});

test('the lock covers adding, editing, deleting, and moving in or out', async () => {
  const { employee } = await startCompany();
  const inside = await addShift(employee, '08-10 08:00', '08-10 16:00');
  const outside = await addShift(employee, '09-10 08:00', '09-10 16:00');
  await accepted(complete(employee));
  const on = (day) => ({ inAt: at(`${day} 08:00`), outAt: at(`${day} 09:00`) });

  for (const attempt of [
    employee.post('/clock', on('08-11')),
    employee.put(`/clock/${inside.id}`, { comment: 'Late' }),
    employee.delete(`/clock/${inside.id}`),
    employee.put(`/clock/${inside.id}`, on('09-11')),
    employee.put(`/clock/${outside.id}`, on('08-11')),
  ]) {
    expect(await refused(attempt)).toBe('period_locked');
  }
  expect((await periodAt(employee, AUGUST)).entries).toEqual([inside]);
});

test('complete, ask to reopen, reopen, correct, complete again, approve', async () => {
  const { employee, hr } = await startCompany();
  const { id } = await addShift(employee, '08-10 08:00', '08-10 16:00');
  expect(await refused(hrOn(hr, employee, 'approve'))).toBe('period_not_complete');
  await accepted(complete(employee));

  await accepted(employee.post(`/periods/${AUGUST}/reopen-request`, { note: 'I left at five' }));
  expect((await accepted(hr.get('/hr/reopen-requests'))).items).toMatchObject([
    { workEmail: employee.workEmail, id: AUGUST, totalMinutes: 480, reopenRequestNote: 'I left at five' },
  ]);

  await accepted(hrOn(hr, employee, 'reopen', { note: 'Go ahead' }));
  expect((await accepted(hr.get('/hr/reopen-requests'))).items).toEqual([]);
  expect((await accepted(employee.get('/periods?due=true'))).items).toMatchObject([
    { status: 'reopened', note: 'Go ahead' },
  ]);

  await accepted(employee.put(`/clock/${id}`, { outAt: at('08-10 17:00') }));
  await accepted(complete(employee, AUGUST, { totalMinutes: 540 }));
  await accepted(hrOn(hr, employee, 'approve'));
  expect(await periodAt(employee, AUGUST)).toMatchObject({ status: 'approved', totalMinutes: 540, note: '' });
});

test('completing while changes are in flight never locks another total than the confirmed one', async () => {
  const { company, addEmployee, addNode } = await startCompany();
  const otherNode = await addNode();

  for (let round = 0; round < 24; round++) {
    const employee = await addEmployee(company);
    const otherPhone = otherNode.client(employee.token);
    const { id } = await addShift(employee, '08-10 08:00', '08-10 16:00');
    const change = [
      () => otherPhone.put(`/clock/${id}`, { outAt: at('08-10 17:00') }),
      () => otherPhone.post('/clock', { inAt: at('08-11 08:00') }),
      () => otherPhone.delete(`/clock/${id}`),
    ][round % 3];
    const sends = [() => complete(employee, AUGUST, { totalMinutes: 480 }), change];

    const answers = await Promise.all((round % 2 ? sends : sends.toReversed()).map((send) => send()));

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
    const { status, totalMinutes, entries } = await periodAt(employee, AUGUST);
    expect(status === 'complete').toBe(totalMinutes === 480 && entries.length === 1);
  }
});
