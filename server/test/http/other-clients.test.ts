import { expect, test } from 'vitest';

import { startCompany } from '../support/harness';
import { payslipWith } from '../support/records';
import { accepted } from '../support/time';

test('a sum may be a JSON number, and comes back as a decimal string', async () => {
  const { employee, hr } = await startCompany();

  expect(await accepted(employee.post('/expenses', { amount: 120, vatAmount: 24.1 }))).toMatchObject({
    amount: '120.00',
    vatAmount: '24.10',
  });
  expect(
    await accepted(
      hr.post(`/hr/employees/${employee.id}/payslips`, payslipWith({ netAmount: 999999999999.99 })),
    ),
  ).toMatchObject({ netAmount: '999999999999.99' });
  expect((await employee.post('/expenses', { amount: 1.005 })).body.message).toContain('two decimals');
});

test('an offset may be written without its colon', async () => {
  const { employee } = await startCompany();

  expect(
    await accepted(
      employee.post('/clock', { inAt: '2026-09-14T08:00:00+0200', outAt: '2026-09-14T03:30-0530' }),
    ),
  ).toMatchObject({ inAt: '2026-09-14T06:00:00.000Z', outAt: '2026-09-14T09:00:00.000Z' });
});

test('a section of the profile can be sent back as it was read, or only in part', async () => {
  const { employee } = await startCompany();
  const { address, contact, union } = await accepted(employee.get('/me'));

  for (const [name, section] of Object.entries({
    address: { ...address, postalCode: '903 26' },
    contact,
    union,
  })) {
    expect(await accepted(employee.put(`/me/${name}`, section))).toEqual(section);
  }
  expect(await accepted(employee.put('/me/personal', { lastName: 'Berg' }))).toMatchObject({
    firstName: 'Åsa',
    lastName: 'Berg',
  });
});

test('null for an optional field, and a body in another encoding, are refused with the cause', async () => {
  const { employee } = await startCompany();
  const latin1 = Buffer.from('{"unionName": "Vårdförbundet"}', 'latin1');

  expect((await employee.post('/absences', { reasonCode: 'sick', comment: null })).body.message).toBe(
    'comment: Cannot be null. Give a value, or leave it out.',
  );
  expect(await employee.put('/me/union', latin1, { 'content-type': 'application/json' })).toMatchObject({
    status: 400,
    body: { message: 'The body is not UTF-8.' },
  });
});

test('an instant is judged in UTC, so that one which is accepted can be sent back', async () => {
  const { employee } = await startCompany();
  const until = (toAt) => employee.post('/absences', { reasonCode: 'holiday', toAt });

  expect((await until('2079-12-31T23:59:59-14:00')).body).toMatchObject({
    code: 'invalid_input',
    field: 'toAt',
  });
  const absence = await accepted(until('2079-12-31T23:59:59Z'));
  expect(await accepted(employee.put(`/absences/${absence.id}`, absence))).toMatchObject({
    toAt: absence.toAt,
  });
});

test('a period asked for by another of its days names its id, and a cursor cannot lead ahead', async () => {
  const { employee } = await startCompany();
  const cursor = Buffer.from('9999-12-01').toString('base64url');

  expect(await employee.get('/periods/2026-09-14')).toMatchObject({
    status: 404,
    body: { message: expect.stringContaining('2026-09-01') },
  });
  expect((await employee.get(`/periods?cursor=${cursor}`)).body.field).toBe('cursor');
});

test('an employment that ends on 9999-12-31 has no last day', async () => {
  const { employee, hr } = await startCompany();
  const { employeeNumber, firstName, lastName, workEmail, employmentStart } = employee;
  const items = [
    { employeeNumber, firstName, lastName, workEmail, employmentStart, employmentEnd: '9999-12-31' },
  ];

  expect(await accepted(hr.post('/hr/employees', { items }))).toMatchObject({ unchanged: 1 });
});
