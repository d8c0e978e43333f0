import { expect, test } from 'vitest';

import { startCompany } from '../support/harness';
import { accepted, addShift, at } from '../support/time';

const idsOf = ({ items }) => items.map(({ id }) => id);

test('periods are listed newest first, page by page, back to the employment start', async () => {
  const { company, addEmployee } = await startCompany();
  const employee = await addEmployee(company, { employmentStart: '2026-06-30' });
  await addShift(employee, '08-10 08:00', '08-10 15:40');

  const first = await accepted(employee.get('/periods?limit=3'));
  const second = await accepted(employee.get(`/periods?limit=3&cursor=${first.nextCursor}`));

  expect(idsOf(first)).toEqual(['2026-09-01', '2026-08-01', '2026-07-01']);
  expect(first.items[1]).toMatchObject({ totalMinutes: 460, totalHours: 7.67, dueDate: '2026-09-03' });
  expect(second).toMatchObject({ items: [{ id: '2026-06-01' }], nextCursor: null });
});

test('reports are due since the account was made, and for earlier periods with entries', async () => {
  const { company, addEmployee } = await startCompany();
  const employee = await addEmployee(company, { createdAt: at('06-20 09:00') });
  const hiredLater = await addEmployee(company, {
    createdAt: at('06-20 09:00'),
    employmentStart: '2026-08-15',
  });
  await addShift(employee, '03-10 08:00', '03-10 16:00');
  await accepted(employee.post('/periods/2026-07-01/complete'));

  expect(idsOf(await accepted(employee.get('/periods?due=true')))).toEqual([
    '2026-08-01',
    '2026-06-01',
    '2026-03-01',
  ]);
  expect(idsOf(await accepted(hiredLater.get('/periods?due=true')))).toEqual(['2026-08-01']);
});

test('HR sees who has and has not completed, of those employed in the period', async () => {
  const { company, hr, employee, addEmployee, addCompany } = await startCompany();
  const late = await addEmployee(company, { createdAt: at('01-01') });
  const helped = await addEmployee(company);
  await addEmployee(company, { employmentStart: '2026-09-01' });
  await addEmployee(company, { employmentEnd: '2026-07-31' });
  const other = await addCompany();
  await addEmployee(other.company);
  await accepted(employee.post('/periods/2026-08-01/complete'));
  await accepted(hr.post(`/hr/employees/${helped.employeeNumber}/periods/2026-08-01/complete`));

  const first = await accepted(hr.get('/hr/periods/2026-08-20?limit=2'));
  const second = await accepted(hr.get(`/hr/periods/2026-08-20?cursor=${first.nextCursor}`));

  expect([...first.items, ...second.items]).toMatchObject([
    { employeeId: employee.id, status: 'complete', completedBy: 'employee', due: false },
    { employeeId: late.id, status: 'open', completedBy: null, due: true },
    { employeeId: helped.id, status: 'complete', completedBy: 'hr', due: false },
  ]);
  expect((await accepted(hr.get('/hr/periods/2026-08-01?status=open'))).items).toMatchObject([
    { employeeId: late.id },
  ]);
  expect((await other.hr.post(`/hr/employees/${employee.id}/periods/2026-08-01/approve`)).status).toBe(404);
});
