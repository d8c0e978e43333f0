import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { startCompany } from '../support/harness';
import { accepted, addShift, at, refused } from '../support/time';

const moveStart = (hr, { employeeNumber, firstName, lastName, workEmail }, employmentStart) =>
  accepted(
    hr.post('/hr/employees', {
      items: [{ employeeNumber, firstName, lastName, workEmail, employmentStart }],
    }),
  );

test('what was recorded can still be corrected after HR moves the start past it', async () => {
  const { employee, hr } = await startCompany();
  const entry = await addShift(employee, '08-03 08:00', '08-03 16:00');
  const absence = await accepted(
    employee.post('/absences', { reasonCode: 'sick', fromAt: at('08-05'), toAt: at('08-06') }),
  );
  await moveStart(hr, employee, '2026-09-01');

  await accepted(employee.put(`/clock/${entry.id}`, { inAt: at('08-03 07:30') }));
  await accepted(employee.put(`/absences/${absence.id}`, { toAt: at('08-07') }));

  expect(await refused(employee.put(`/clock/${entry.id}`, { inAt: at('08-02 23:00') }))).toBe(
    'before_employment',
  );
  expect(await refused(employee.put(`/absences/${absence.id}`, { fromAt: at('08-04') }))).toBe(
    'before_employment',
  );
  expect(await accepted(employee.post('/periods/2026-08-01/complete'))).toMatchObject({ totalMinutes: 510 });
});

test('a reopened report from before a moved start is due, and can be completed', async () => {
  const { employee, hr } = await startCompany();
  await accepted(employee.post('/periods/2026-07-01/complete'));
  await accepted(hr.post(`/hr/employees/${employee.id}/periods/2026-07-01/reopen`));
  await moveStart(hr, employee, '2026-09-01');

  expect((await accepted(employee.get('/periods?due=true'))).items).toMatchObject([{ id: '2026-07-01' }]);
  await accepted(employee.post('/periods/2026-07-01/complete'));
  expect(await refused(employee.post('/periods/2026-06-01/complete'))).toBe('before_employment');
});

test("HR's list of reports has everyone with time in the period, employed then or not", async () => {
  const { employee, hr } = await startCompany();
  await addShift(employee, '03-02 08:00', '03-02 16:00');
  await addShift(employee, '08-03 08:00', '08-03 12:00');
  await moveStart(hr, employee, '2026-04-01');
  await accepted(hr.post(`/hr/employees/${employee.id}/leave`, { employmentEnd: '2026-06-30' }));
  const linesIn = async (day) => (await accepted(hr.get(`/hr/periods/${day}`))).items;

  expect(await linesIn('2026-03-01')).toMatchObject([{ totalMinutes: 480, due: true }]);
  expect(await linesIn('2026-07-01')).toEqual([]);
  expect(await linesIn('2026-08-01')).toMatchObject([{ totalMinutes: 240, due: true }]);
});

test("a leaver's open absence counts through the last day of employment, and no longer", async () => {
  const { employee, hr } = await startCompany();
  await accepted(employee.post('/absences', { reasonCode: 'sick', fromAt: at('08-30') }));
  await accepted(hr.post(`/hr/employees/${employee.id}/leave`, { employmentEnd: '2026-08-31' }));

  const csv = await accepted(hr.get('/hr/export/absence?from=2026-08-01&to=2026-09-30'));

  expect(parse(csv, { columns: true, bom: true })).toMatchObject([
    { date: '2026-08-30', wholeDay: 'true' },
    { date: '2026-08-31', wholeDay: 'true' },
  ]);
  expect((await accepted(hr.get('/hr/absences/away'))).items).toEqual([]);
});
