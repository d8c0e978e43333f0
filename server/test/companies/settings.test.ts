import { describe, expect, test } from 'vitest';

import { NOW, startCompany } from '../support/harness';
import { accepted, at, dayOf, periodAt, refused } from '../support/time';

const codesOf = (reasons) => reasons.map(({ code }) => code);

test('a new company has reasons and categories, no schedule, and location off', async () => {
  const { employee } = await startCompany();

  const settings = await accepted(employee.get('/settings'));

  expect(settings).toMatchObject({
    locationOnClock: 'off',
    employmentStart: '2026-01-01',
    schedules: [],
    holidays: [],
  });
  expect(settings.expenseCategories).toEqual(['travel', 'meals', 'lodging', 'supplies', 'other']);
  expect(codesOf(settings.absenceReasons.filter(({ requiresDates }) => !requiresDates))).toEqual([
    'sick',
    'child_care',
  ]);
  expect(settings.offsetChanges).toContainEqual({ from: '2026-03-29T01:00:00.000Z', offsetMinutes: 120 });
});

test('coordinates are kept only while location is on, which every node learns at once', async () => {
  const { employee, hr, addNode } = await startCompany();
  const phone = (await addNode()).client(employee.token);
  const position = { lat: -33.868819, lng: 151.209295 };

  await accepted(phone.post('/clock', { inAt: at('09-14 08:00'), ...position }));
  await accepted(hr.patch('/hr/settings', { locationOnClock: 'optional' }));
  await accepted(phone.post('/clock', { outAt: NOW, ...position }));

  expect((await periodAt(phone)).entries).toMatchObject([
    { inLat: null, inLng: null, outLat: position.lat, outLng: position.lng },
  ]);
});

describe('the zone and the period length', () => {
  test('can change until time is recorded', async () => {
    const { employee, hr } = await startCompany();
    await accepted(hr.patch('/hr/settings', { timeZone: 'america/chicago', periodLength: 'week' }));
    await accepted(employee.post('/clock', { inAt: NOW }));

    expect(await refused(hr.patch('/hr/settings', { timeZone: 'Europe/Oslo' }))).toBe('time_recorded');
    expect(await refused(hr.patch('/hr/settings', { periodLength: 'month' }))).toBe('time_recorded');
    expect(
      await accepted(hr.patch('/hr/settings', { periodLength: 'week', reportDueDays: 5 })),
    ).toMatchObject({
      timeZone: 'America/Chicago',
      reportDueDays: 5,
    });
  });

  test('never regroup a first entry that is in flight', async () => {
    const { addCompany, addEmployee, addNode } = await startCompany();
    const otherNode = await addNode();

    for (let round = 0; round < 12; round++) {
      const { company, key } = await addCompany();
      const employee = await addEmployee(company);
      const sends = [
        () => accepted(employee.post('/clock', { inAt: at('09-14 01:00') })),
        () => otherNode.client(key).patch('/hr/settings', { timeZone: 'America/Chicago' }),
      ];

      await Promise.all((round % 2 ? sends : sends.toReversed()).map((send) => send()));

      const { timeZone } = await accepted(employee.get('/settings'));
      expect((await periodAt(employee)).openEntry.date).toBe(
        timeZone === 'America/Chicago' ? '2026-09-13' : '2026-09-14',
      );
    }
  });
});

test('a retired reason is no longer offered, but its requests keep it, and it can come back', async () => {
  const { employee, hr } = await startCompany();
  const { id } = await accepted(employee.post('/absences', { reasonCode: 'sick' }));

  const settings = await accepted(hr.post('/hr/absence-reasons/sick/retire'));

  expect(codesOf(settings.retiredAbsenceReasons)).toEqual(['sick']);
  expect(await refused(employee.post('/absences', { reasonCode: 'sick', status: 'draft' }))).toBe(
    'unknown_reason',
  );
  await accepted(employee.put(`/absences/${id}`, { comment: 'Still in bed' }));
  const reason = { label: 'Ill', requiresDates: false, allowsPartDay: false };
  await accepted(hr.put('/hr/absence-reasons/sick', reason));
  const restored = await accepted(employee.get('/settings'));
  expect([restored.absenceReasons.at(-1), restored.retiredAbsenceReasons]).toEqual([
    { code: 'sick', ...reason },
    [],
  ]);
});

test("expected time follows the company's schedule, then the employee's own, less holidays", async () => {
  const { employee, hr } = await startCompany();
  const own = `/hr/employees/${employee.id}/schedules/2026-09-15`;
  const expected = async () => {
    const period = await periodAt(employee);
    return ['09-01', '09-14', '09-15', '09-16'].map((day) => dayOf(period, day).expectedMinutes);
  };
  await accepted(hr.put('/hr/schedules/2026-09-07', { minutes: [480, 480, 480, 480, 480, 0, 0] }));
  await accepted(hr.put(own, { minutes: [240, 240, 240, 240, 0, 0, 0] }));
  await accepted(hr.put('/hr/holidays/2026-09-16', { name: 'Founding day' }));
  expect(await expected()).toEqual([null, 480, 240, 0]);

  await accepted(hr.delete(own));
  await accepted(hr.delete('/hr/holidays/2026-09-16'));
  expect(await expected()).toEqual([null, 480, 480, 480]);
  await refused(hr.delete(own), 404);
});
