import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { NOW, startCompany } from '../support/harness';
import { accepted, at, dayOf, periodAt, refused } from '../support/time';

const holiday = (from, to, fields = {}) => ({
  reasonCode: 'holiday',
  fromAt: at(from),
  toAt: at(to),
  ...fields,
});
const listOf = async (employee, query = '') => (await accepted(employee.get(`/absences${query}`))).items;

test('a reason alone reports a pending absence from now, with no end', async () => {
  const { employee } = await startCompany();

  const absence = await accepted(employee.post('/absences', { reasonCode: 'sick' }));

  expect(absence).toMatchObject({
    status: 'pending',
    fromAt: NOW,
    toAt: null,
    receivedAt: NOW,
    partDayPercent: 100,
  });
  expect(await listOf(employee)).toEqual([absence]);
  expect(await refused(employee.post('/absences', { reasonCode: 'child_care' }))).toBe('absence_overlaps');
  expect(await refused(employee.post('/absences', { reasonCode: 'holiday' }))).toBe('end_required');
});

test('an overlap is refused with the clash named, and nothing is saved', async () => {
  const { employee } = await startCompany();
  const first = await accepted(employee.post('/absences', holiday('06-03', '06-06')));

  const { body } = await employee.post('/absences', holiday('06-04', '06-07'), {
    'accept-language': 'sv-SE,en;q=0.8',
  });

  expect(body).toEqual({
    code: 'absence_overlaps',
    message: 'Detta överlappar en annan frånvaro: Semester, 3–5 jun.',
    refId: first.id,
  });
  expect(await listOf(employee)).toEqual([first]);
});

test('of overlapping requests sent at once, exactly one is stored', async () => {
  const { employee, addNode } = await startCompany();
  const phones = [employee, (await addNode()).client(employee.token)];

  const answers = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((day) => phones[day % 2].post('/absences', holiday(`10-0${day}`, '10-09'))),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422, 422, 422]);
  expect(await listOf(employee)).toHaveLength(1);
});

test('rejected and withdrawn requests free their dates, and can no longer be edited', async () => {
  const { employee, hr } = await startCompany();
  const request = () => accepted(employee.post('/absences', holiday('08-10', '08-12')));

  await accepted(hr.post(`/hr/absences/${(await request()).id}/reject`));
  const withdrawn = await accepted(employee.post(`/absences/${(await request()).id}/withdraw`));

  expect(withdrawn.status).toBe('withdrawn');
  expect(await refused(employee.put(`/absences/${withdrawn.id}`, { comment: 'Again' }))).toBe(
    'absence_not_editable',
  );
  expect((await request()).status).toBe('pending');
});

test.each([
  ['03-29', '03-30', '2026-03-01'],
  ['10-25', '10-26', '2026-10-01'],
])('a whole day away on %s, when the clocks change, is one day', async (day, next, period) => {
  const { employee } = await startCompany();
  await accepted(employee.post('/absences', holiday(day, next)));

  const { days } = await periodAt(employee, period);

  expect(days.filter(({ absences }) => absences.length > 0)).toMatchObject([
    { date: `2026-${day}`, absences: [{ wholeDay: true }] },
  ]);
});

test('a sick child across the turn of the month', async () => {
  const { employee, hr, setNow } = await startCompany({ now: at('09-29 08:00') });
  await accepted(hr.put('/hr/schedules/2026-01-01', { minutes: [480, 480, 480, 480, 480, 0, 0] }));
  await accepted(employee.post('/clock', { inAt: at('09-29 08:00') }));
  setNow(at('09-29 11:00'));
  await accepted(employee.post('/clock', { outAt: at('09-29 11:00') }));
  const { id } = await accepted(employee.post('/absences', { reasonCode: 'child_care' }));
  await accepted(hr.post(`/hr/absences/${id}/register`));

  setNow(at('10-02 08:00'));
  await accepted(employee.post('/clock', { inAt: at('10-02 08:00') }));
  expect(await listOf(employee)).toMatchObject([{ toAt: null, clockedInAt: at('10-02 08:00') }]);
  expect((await accepted(hr.get('/hr/absences/away'))).items).toEqual([]);
  const beforeAnswering = (await periodAt(employee)).days;
  const ended = await accepted(employee.post(`/absences/${id}/return`, { toAt: at('10-02') }));

  expect(ended).toMatchObject({ status: 'registered', toAt: at('10-02'), clockedInAt: null });
  const [september, october] = [await periodAt(employee, '2026-09-01'), await periodAt(employee)];
  expect(september.totalMinutes).toBe(180);
  expect(dayOf(september, '09-29')).toMatchObject({
    expectedMinutes: 180,
    absences: [{ fromAt: at('09-29 11:00') }],
  });
  expect(dayOf(september, '09-30')).toMatchObject({ expectedMinutes: 0, absences: [{ wholeDay: true }] });
  expect(dayOf(october, '10-01')).toMatchObject({ expectedMinutes: 0, absences: [{ wholeDay: true }] });
  expect(dayOf(october, '10-02')).toMatchObject({ expectedMinutes: 480, absences: [] });
  expect(october.days).toEqual(beforeAnswering);
});

test('clocking in on the day an absence began ends it at that instant', async () => {
  const { employee } = await startCompany();
  await accepted(employee.post('/absences', { reasonCode: 'sick', fromAt: at('09-14 07:00') }));

  await accepted(employee.post('/clock', { inAt: NOW }));

  expect(await listOf(employee)).toMatchObject([{ status: 'pending', toAt: NOW }]);
});

test('the open absence is on the first page however many start later, and only there', async () => {
  const { employee } = await startCompany();
  const open = await accepted(employee.post('/absences', { reasonCode: 'sick' }));
  const ids = [];
  for (const month of ['12', '11', '10', '08']) {
    ids.push((await accepted(employee.post('/absences', holiday(`${month}-01`, `${month}-02`)))).id);
  }

  const first = await accepted(employee.get('/absences?limit=2'));
  const rest = await listOf(employee, `?cursor=${first.nextCursor}`);

  expect([first.items, rest].map((page) => page.map(({ id }) => id))).toEqual([
    [ids[0], ids[1], open.id],
    [ids[2], ids[3]],
  ]);
});

test("a colleague's request answers 404, and its id is taken", async () => {
  const { employee, company, addEmployee } = await startCompany();
  const colleague = await addEmployee(company);
  const { id } = await accepted(employee.post('/absences', { id: randomUUID(), reasonCode: 'sick' }));

  await refused(colleague.put(`/absences/${id}`, { comment: 'Mine' }), 404);
  for (const verb of ['withdraw', 'return', 'seen'])
    await refused(colleague.post(`/absences/${id}/${verb}`, { toAt: NOW }), 404);
  expect(await refused(colleague.post('/absences', { id, reasonCode: 'sick' }), 409)).toBe('id_taken');
  expect(await listOf(colleague)).toEqual([]);
});
