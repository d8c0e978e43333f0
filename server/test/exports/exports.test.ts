import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { NOW, startCompany } from '../support/harness';
import { accepted, addShift, at, refused } from '../support/time';

const csvOf = (hr, name, from, to, rest = '') =>
  accepted(hr.get(`/hr/export/${name}?from=2026-${from}&to=2026-${to}${rest}`));
const rowsOf = (csv, delimiter = ',') => parse(csv, { bom: true, columns: true, delimiter });

test('time rows add up to what was confirmed, with exact instants and edit marks', async () => {
  const { employee, hr, addCompany, addEmployee } = await startCompany();
  await accepted(employee.post('/clock', { inAt: '2026-08-03T08:00:41.5+02:00' }));
  await accepted(employee.post('/clock', { outAt: '2026-08-03T15:40:02+02:00' }));
  await addShift(employee, '08-31 22:00', '09-01 06:00');
  await addShift(employee, '09-01 22:00', '09-01 23:00');
  await addShift(employee, '09-02 00:00', '09-02 01:00');
  await addShift(await addEmployee((await addCompany()).company), '08-04 08:00', '08-04 09:00');
  await accepted(employee.post('/periods/2026-08-01/complete', { totalMinutes: 940 }));

  const rows = rowsOf(await csvOf(hr, 'time', '08-02', '09-01'));

  expect(rows).toMatchObject([
    {
      employeeNumber: '0002',
      firstName: 'Åsa',
      date: '2026-08-03',
      inAt: '2026-08-03T08:00:41.500+02:00',
      minutes: '460',
      periodStatus: 'complete',
      source: 'app',
      editedBy: '',
    },
    {
      date: '2026-08-31',
      minutes: '480',
      period: '2026-08-01',
      source: 'edited',
      editedAt: '2026-09-14T12:00:00.000+02:00',
      editedBy: 'employee',
    },
    { date: '2026-09-01', minutes: '60', period: '2026-09-01', periodStatus: 'open' },
  ]);
});

test("people's text stays text in a spreadsheet, with either delimiter", async () => {
  const { employee, hr } = await startCompany();
  const comments = ['=1+1', '@SUM(A1)', 'Late;=2+2', 'Two\nlines, "quoted"'];
  for (const [index, comment] of comments.entries()) {
    await addShift(employee, `09-0${index + 1} 08:00`, `09-0${index + 1} 09:00`, { comment });
  }

  const commas = await csvOf(hr, 'time', '09-01', '09-30');
  const semicolons = await csvOf(hr, 'time', '09-01', '09-30', '&delimiter=semicolon');

  expect(commas).toMatch(/^\uFEFFid,employeeNumber,.*\r\n/);
  expect(commas).toContain('"Late;=2+2"');
  expect(rowsOf(commas).map(({ comment }) => comment)).toEqual(["'=1+1", "'@SUM(A1)", ...comments.slice(2)]);
  expect(rowsOf(semicolons, ';')).toEqual(rowsOf(commas));
});

test('everyone is exported once, in order, when the staff is read in several parts', async () => {
  const { company, hr, addEmployee } = await startCompany();
  const numbers = [];
  for (let count = 0; count < 11; count++) {
    const employee = await addEmployee(company);
    await addShift(employee, '09-01 08:00', '09-01 09:00');
    numbers.push(employee.employeeNumber);
  }

  expect(
    rowsOf(await csvOf(hr, 'time', '01-01', '10-30')).map(({ employeeNumber }) => employeeNumber),
  ).toEqual(numbers);
});

test('absence is clipped to the dates asked for, and counts each moment once', async () => {
  const { employee, hr, setNow } = await startCompany({ now: at('08-30 11:00') });
  await accepted(hr.put('/hr/schedules/2026-01-01', { minutes: Array(7).fill(480) }));
  await accepted(
    employee.post('/absences', { reasonCode: 'holiday', fromAt: at('09-02'), toAt: at('09-03') }),
  );
  const rejected = await accepted(
    employee.post('/absences', { reasonCode: 'holiday', fromAt: at('09-03'), toAt: at('09-04') }),
  );
  await accepted(hr.post(`/hr/absences/${rejected.id}/reject`));
  await accepted(employee.post('/absences', { reasonCode: 'sick', partDayPercent: 50 }));
  setNow(NOW);

  const rows = rowsOf(await csvOf(hr, 'absence', '09-01', '09-03'));

  expect(rows.map(({ date, reasonCode, minutes, open }) => [date, reasonCode, minutes, open])).toEqual([
    ['2026-09-01', 'sick', '240', 'true'],
    ['2026-09-02', 'holiday', '480', 'false'],
    ['2026-09-03', 'sick', '240', 'true'],
  ]);
  expect(rows[0]).toMatchObject({ fromAt: '2026-09-01T00:00:00.000+02:00', wholeDay: 'true' });
});

test('a range that is backwards or too long is refused, and an empty one gives the header', async () => {
  const { hr } = await startCompany();

  await refused(hr.get('/hr/export/time?from=2026-09-30&to=2026-09-01'));
  await refused(hr.get('/hr/export/time?from=2000-01-01&to=2026-09-01'));
  expect((await csvOf(hr, 'absence', '09-01', '09-01')).split('\r\n')).toEqual([
    expect.stringContaining('reasonCode'),
    '',
  ]);
});
