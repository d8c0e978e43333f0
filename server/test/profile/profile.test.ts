import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { NOW, startCompany } from '../support/harness';
import { everyRow, tablesWith } from '../support/records';
import { accepted, refused } from '../support/time';

const BANK = { bankName: 'Norrbanken', clearingNumber: '8327-9', accountNumber: '00 123.456-789' };

test('a new profile has what HR gave, and blanks elsewhere', async () => {
  const { addEmployee, company } = await startCompany();
  const asa = await addEmployee(company, {
    title: 'Nurse',
    personalIdNumber: '19880412-9876',
    birthDate: '1988-04-12',
  });
  expect(await accepted(asa.get('/me'))).toMatchObject({
    employee: { id: asa.id, firstName: 'Åsa', title: 'Nurse', personalIdNumber: '19880412-••••' },
    contact: { workEmail: asa.workEmail, mobilePhone: '' },
    address: { postalCode: '' },
    salary: { accountNumber: '', updatedAt: null },
    union: { unionName: '', memberSince: null },
    children: [],
    nextOfKin: [],
  });
});

test("each section is saved, and HR's own fields are ignored", async () => {
  const { employee } = await startCompany();
  await accepted(
    employee.put('/me/personal', {
      firstName: ' Łucja ',
      lastName: "O'Neil",
      title: 'CEO',
      birthDate: '2000-01-01',
    }),
  );
  await accepted(
    employee.put('/me/contact', { mobilePhone: '+46 70-174 06 10', workEmail: 'boss@example.com' }),
  );
  await accepted(employee.put('/me/contact', { privateEmail: ' l@example.org ' }));
  await accepted(employee.put('/me/address', { street: 'Storgatan 1', postalCode: '903 26', country: 'SE' }));
  await accepted(employee.put('/me/union', { unionName: 'Kommunal', memberSince: '2019-03-01' }));
  await accepted(employee.put('/me/nextOfKin', { items: [{ name: 'Robin' }] }));
  expect(await accepted(employee.get('/me'))).toMatchObject({
    employee: { firstName: 'Łucja', lastName: "O'Neil", title: '', birthDate: null },
    contact: {
      mobilePhone: '+46 70-174 06 10',
      privateEmail: 'l@example.org',
      workEmail: employee.workEmail,
    },
    address: { street: 'Storgatan 1', postalCode: '903 26', city: '', country: 'SE' },
    union: { unionName: 'Kommunal', memberSince: '2019-03-01' },
    nextOfKin: [{ name: 'Robin', relation: '', phone: '', employeeId: employee.id }],
  });
  const left = await accepted(employee.put('/me/union', { unionName: '', memberSince: '2019-03-01' }));
  expect(left).toMatchObject({ unionName: '', memberSince: null });
});

test('a list is replaced whole, as {items} or a bare array, and keeps its ids', async () => {
  const { employee } = await startCompany();
  const {
    items: [elsa],
  } = await accepted(employee.put('/me/children', [{ name: 'Elsa', birthDate: '2019-05-17' }]));
  const { items } = await accepted(
    employee.put('/me/children', { items: [elsa, { ...elsa, name: 'Nils' }] }),
  );
  expect(items[0]).toEqual(elsa);
  expect(items[1].id).not.toBe(elsa.id);
  await accepted(employee.put('/me/children', []));
  expect((await accepted(employee.get('/me'))).children).toEqual([]);
});

test('bad input names its field and changes nothing', async () => {
  const { employee } = await startCompany();
  const before = await accepted(employee.get('/me'));
  for (const [section, body, field] of [
    ['personal', { firstName: '  ', lastName: 'Berg' }, 'firstName'],
    ['contact', { privateEmail: 'at home' }, 'privateEmail'],
    ['contact', { mobilePhone: 'ask Robin' }, 'mobilePhone'],
    ['address', { street: 'Storgatan 1' }, 'postalCode'],
    ['address', { postalCode: '903 26', country: 'Sweden' }, 'country'],
    ['salary', { accountNumber: '12AB5678' }, 'accountNumber'],
    ['salary', { accountNumber: 12345678 }, 'accountNumber'],
    ['salary', { bankName: 'Norrbanken' }, 'accountNumber'],
    ['union', { memberSince: '2019-03-01' }, 'unionName'],
    ['children', [{ name: 'Elsa', birthDate: '2019-02-31' }], 'items[0].birthDate'],
    ['children', {}, 'items'],
    ['nextOfKin', Array(31).fill({ name: 'Robin' }), 'items'],
  ]) {
    expect(await employee.put(`/me/${section}`, body), `${section} ${field}`).toMatchObject({
      status: 422,
      body: { field },
    });
  }
  expect(await refused(employee.put('/me/work', { title: 'CEO' }), 404)).toBe('unknown_route');
  expect(await accepted(employee.get('/me'))).toEqual(before);
});

test("an import keeps the employee's own edits, and still updates the rest", async () => {
  const { employee, hr } = await startCompany();
  const { employeeNumber, workEmail, employmentStart } = employee;
  await accepted(employee.put('/me/personal', { firstName: 'Åsa', lastName: 'Berg' }));
  await accepted(employee.put('/me/address', { postalCode: '903 26', city: 'Umeå' }));
  const record = { employeeNumber, workEmail, employmentStart, firstName: 'Åse', lastName: 'Lindkvist' };
  await accepted(
    hr.post('/hr/employees', { items: [{ ...record, street: 'Old street 2', workPhone: '090-12 34' }] }),
  );
  expect(await accepted(employee.get('/me'))).toMatchObject({
    employee: { firstName: 'Åse', lastName: 'Berg' },
    contact: { workPhone: '090-12 34' },
    address: { street: '', city: 'Umeå' },
  });
});

describe('salary payment', () => {
  test('drops separators, keeps leading zeros, and never saves a mask', async () => {
    const { employee, hr } = await startCompany();
    const saved = await accepted(employee.put('/me/salary', BANK));
    expect(saved).toMatchObject({ clearingNumber: '83279', accountNumber: '•••• 6789', updatedAt: NOW });
    expect(await refused(employee.put('/me/salary', saved))).toBe('invalid_input');
    await accepted(employee.put('/me/salary', { bankName: 'Sydbanken' }));
    const { salary } = await accepted(hr.get(`/hr/employees/${employee.workEmail}/profile`));
    expect(salary).toMatchObject({ bankName: 'Sydbanken', accountNumber: '00123456789' });
  });

  test("needs a sign-in within 5 minutes, by the server's own record", async () => {
    const { employee, setNow, addToken, client } = await startCompany();
    setNow('2026-09-14T10:05:00Z');
    await accepted(employee.put('/me/salary', BANK));
    setNow('2026-09-14T10:05:01Z');
    const change = { accountNumber: '5555555555', recentAuthAt: '2026-09-14T10:05:01Z' };
    expect(await refused(employee.put('/me/salary', change), 403)).toBe('reauth_required');
    expect((await accepted(employee.get('/me'))).salary.accountNumber).toBe('•••• 6789');
    await accepted(employee.put('/me/contact', { mobilePhone: '070-174 06 10' }));

    const signedInAgain = client(await addToken(employee.id));
    expect((await accepted(signedInAgain.put('/me/salary', change))).accountNumber).toBe('•••• 5555');
    expect(await refused(employee.put('/me/salary', change), 403)).toBe('reauth_required');
  });

  test('no full account or personal ID number reaches the app, a stored answer or the log', async () => {
    let log = '';
    const stream = { write: (line) => (log += line) };
    const { addEmployee, company, db, hr } = await startCompany({ log: { level: 'trace', stream } });
    const asa = await addEmployee(company, { personalIdNumber: '19880412-9876', birthDate: '1988-04-12' });
    const key = { 'idempotency-key': randomUUID() };
    const replies = [
      await asa.put('/me/salary', { accountNumber: '00123456789' }, key),
      await asa.put('/me/salary', { accountNumber: '00123456789' }, key),
      await asa.put('/me/salary', { accountNumber: '00123456789x' }),
      await asa.put('/me/salary', '{"accountNumber": "00123456789"', { 'content-type': 'application/json' }),
      await asa.put(
        '/me/personal',
        { firstName: 'Åsa', lastName: 'Berg' },
        { 'idempotency-key': randomUUID() },
      ),
      await asa.get('/me'),
    ];
    await accepted(hr.get(`/hr/employees/${asa.id}/profile`));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 422, 400, 200, 200]);
    expect(log).toContain('/me/salary');
    expect(replies.map(({ raw }) => raw).join() + log).not.toMatch(/00123456789|0412-9876/);
    const dump = await everyRow(db);
    expect(tablesWith(dump, '00123456789')).toEqual(['changes', 'profiles']);
    expect(tablesWith(dump, '0412-9876')).toEqual(['employees']);
  });
});

test('HR reads each real change once, by API, feed and command line', async () => {
  const { employee, hr, cli } = await startCompany();
  for (let time = 0; time < 2; time++) {
    await accepted(employee.put('/me/salary', BANK));
    await accepted(employee.put('/me/address', { postalCode: '903 26', city: 'Umeå' }));
  }
  const first = await accepted(hr.get('/hr/profile-changes?limit=1'));
  expect(first.items).toMatchObject([
    { section: 'address', workEmail: employee.workEmail, values: { city: 'Umeå' }, at: NOW },
  ]);
  expect(await accepted(hr.get(`/hr/profile-changes?cursor=${first.nextCursor}`))).toMatchObject({
    items: [{ section: 'salary', values: { accountNumber: '00123456789' } }],
    nextCursor: null,
  });
  expect((await accepted(hr.get('/hr/profile-changes?since=2026-09-15'))).items).toEqual([]);
  const { items } = await accepted(hr.get('/hr/changes'));
  expect(items.map(({ type, action }) => `${type} ${action}`)).toEqual(['profile salary', 'profile address']);

  expect((await cli('profiles', 'changes')).stdout).toMatch(
    /2026-09-14 12:00 .* address +postalCode: 903 26, city: Umeå/,
  );
  const shown = JSON.parse((await cli('profiles', 'show', employee.workEmail)).stdout);
  expect(shown.salary.accountNumber).toBe('00123456789');
});
