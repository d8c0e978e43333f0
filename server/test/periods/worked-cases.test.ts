import { expect, test } from 'vitest';

import { startCompany } from '../support/harness';
import { accepted, addShift, at, dayOf, periodAt } from '../support/time';

const startLate = (settings = {}) => startCompany({ now: '2027-01-02T12:00:00Z', settings });
const minutesIn = async (employee, month) => (await periodAt(employee, `2026-${month}-01`)).totalMinutes;

test('a night across a clock change counts the time that passed', async () => {
  const { employee } = await startLate();
  await addShift(employee, '03-28 22:00', '03-29 06:00');
  await addShift(employee, '10-24 22:00', '10-25 06:00');

  expect([await minutesIn(employee, '03'), await minutesIn(employee, '10')]).toEqual([420, 540]);
});

test('changing only the end leaves a start in the repeated hour unmoved', async () => {
  const { employee } = await startLate();
  const { id } = await accepted(
    employee.post('/clock', { inAt: '2026-10-25T02:30:00+02:00', outAt: at('10-25 07:00') }),
  );

  const edited = await accepted(employee.put(`/clock/${id}`, { outAt: at('10-25 06:00') }));

  expect(edited.inAt).toBe('2026-10-25T00:30:00.000Z');
  expect(await minutesIn(employee, '10')).toBe(270);
});

test('a whole shift belongs to the day and period of its start', async () => {
  const { employee } = await startLate();
  await addShift(employee, '09-01 00:00', '09-01 01:00');
  await addShift(employee, '09-14 21:00', '09-15 07:15');
  await addShift(employee, '09-15 19:00', '09-15 23:00');
  await addShift(employee, '09-30 23:59', '10-01 06:00');

  const september = await periodAt(employee, '2026-09-01');
  const worked = ['09-01', '09-14', '09-15', '09-30'].map((day) => dayOf(september, day).workedMinutes);
  expect(worked).toEqual([60, 615, 240, 361]);
  expect([await minutesIn(employee, '08'), await minutesIn(employee, '10')]).toEqual([0, 0]);
});

test('31 December lies in the week from 28 December to 3 January', async () => {
  const { employee } = await startLate({ periodLength: 'week' });
  await addShift(employee, '12-31 08:00', '12-31 12:00');

  expect(await periodAt(employee)).toMatchObject({ id: '2026-12-28', end: '2027-01-03', totalMinutes: 240 });
});

test('In in Stockholm and Out in Helsinki', async () => {
  const { employee } = await startLate();
  await accepted(employee.post('/clock', { inAt: '2026-09-14T07:00:00+02:00' }));
  const entry = await accepted(employee.post('/clock', { outAt: '2026-09-14T17:00:00+03:00' }));

  expect(entry.outAt).toBe(at('09-14 16:00'));
  expect(await minutesIn(employee, '09')).toBe(540);
});

test('entries may touch, and an overlap is refused with the clash named', async () => {
  const { employee } = await startLate();
  await addShift(employee, '09-14 08:00', '09-14 12:00');
  await addShift(employee, '09-14 12:00', '09-14 16:30');
  expect(await minutesIn(employee, '09')).toBe(510);

  const { id } = await addShift(employee, '09-15 08:00', '09-15 16:00');
  const { body } = await employee.post('/clock', { inAt: at('09-15 15:00'), outAt: at('09-15 18:00') });

  expect(body).toEqual({
    code: 'entry_overlaps',
    message: 'This overlaps your entry 15 Sep 08:00–16:00.',
    refId: id,
  });
});

test('an Out after more than a day is recorded', async () => {
  const { employee } = await startLate();
  await accepted(employee.post('/clock', { inAt: at('02-16 07:00') }));
  const entry = await accepted(employee.post('/clock', { outAt: at('02-17 09:30') }));

  expect(entry.lengthConfirmed).toBe(false);
  expect(await minutesIn(employee, '02')).toBe(1590);
  await accepted(employee.put(`/clock/${entry.id}`, { lengthConfirmed: true }));
  expect((await periodAt(employee, '2026-02-01')).entries).toEqual([{ ...entry, lengthConfirmed: true }]);
});

test('hours are derived from the total of minutes', async () => {
  const { employee } = await startLate();
  for (const day of ['09-14', '09-15', '09-16']) await addShift(employee, `${day} 08:00`, `${day} 15:40`);

  expect((await periodAt(employee, '2026-09-01')).totalHours).toBe(23);
});

test("one phone's unsent morning fits in before another's afternoon, as a whole entry", async () => {
  const { employee } = await startLate();
  await addShift(employee, '09-14 13:00', '09-14 16:00');
  const id = crypto.randomUUID();

  expect((await employee.post('/clock', { id, inAt: at('09-14 08:00') })).body.code).toBe('entry_overlaps');
  await addShift(employee, '09-14 08:00', '09-14 12:00', { id, source: 'app' });

  expect(await minutesIn(employee, '09')).toBe(420);
});
