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
