import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { startServer } from '../support/harness';
import { temporaryFolder } from '../support/storage';

const ASA = {
  employeeNumber: '0042',
  firstName: 'Åsa',
  lastName: 'Lindkvist',
  workEmail: 'asa@example.com',
  employmentStart: '2026-01-15',
};
const PER = { ...ASA, employeeNumber: '0043', firstName: 'Per', workEmail: 'per@example.com' };
const HEADER = 'employeeNumber;firstName;lastName;department;workEmail;employmentStart';

async function startEmpty() {
  const server = await startServer();
  const { hr } = await server.addCompany();
  const file = join(temporaryFolder(), 'staff.csv');
  return {
    ...server,
    hr,
    upsert: (...items) => hr.post('/hr/employees', { items }),
    staff: async () => (await hr.get('/hr/employees')).body.items,
    importText: (text, ...flags) => (
      writeFileSync(file, text),
      server.cli('employees', 'import', file, ...flags)
    ),
  };
}

test('a dry run saves nothing, an import saves the file, and a second import changes nothing', async () => {
  const { importText, staff, cli } = await startEmpty();
  const text = `\ufeff${HEADER};Shoe size\r\n0042;Åsa;Lindkvist;Vård, natt;Asa@Example.com;2026-01-15;38\r\n`;
  expect(await importText(text, '--dry-run')).toEqual({
    code: 0,
    stdout: 'Dry run, nothing saved: 1 created, 0 updated, 0 unchanged.\n',
    stderr: 'Ignored columns: Shoe size\n',
  });
  expect(await staff()).toEqual([]);

  await importText(text);
  const first = await staff();
  expect(first).toMatchObject([{ ...ASA, department: 'Vård, natt' }]);
  expect((await importText(text)).stdout).toBe('0 created, 0 updated, 1 unchanged.\n');
  expect(await staff()).toEqual(first);
  expect((await cli('employees', 'list')).stdout).toMatch(
    /0042 +Åsa Lindkvist +asa@example.com +Vård, natt .* not invited/,
  );
});

test('one faulty row stops the whole file, and every fault is named once', async () => {
  const { importText, staff } = await startEmpty();
  const rows = [
    '1;Åsa;Lindkvist;;asa@example.com;2026-01-15',
    '2;;Ek;;per at example.com;2026-02-31',
    '1;Bo;Alm;;ASA@example.com;2026-01-15',
    '4;Li;Wu;;li@example.com;01/02/2026',
    '5;\x1b[32mEva;Ås;;eva@example.com;2026-01-15',
  ];
  const { code, stderr } = await importText([HEADER, ...rows].join('\n'));

  expect(code).toBe(1);
  expect(stderr.match(/^Row \d+, \w+/gm).sort()).toEqual([
    'Row 3, employmentStart',
    'Row 3, firstName',
    'Row 3, workEmail',
    'Row 4, employeeNumber',
    'Row 4, workEmail',
    'Row 5, employmentStart',
    'Row 6, firstName',
  ]);
  expect(stderr).toContain('Nothing was imported, since 4 rows are faulty.');
  expect(await staff()).toEqual([]);
});

test('an absent field or person stays as it is, and an empty field is emptied', async () => {
  const { upsert, staff } = await startEmpty();
  await upsert({ ...ASA, title: 'Nurse', city: 'Malmö', country: 'se', employmentEnd: '2026-12-31' }, PER);
  const { body } = await upsert({ ...ASA, city: '', department: 'Ward 4' });

  expect(body).toMatchObject({ created: 0, updated: 1, changedFields: { city: 1, department: 1 } });
  expect(await staff()).toMatchObject([
    { title: 'Nurse', city: '', country: 'SE', department: 'Ward 4', employmentEnd: '2026-12-31' },
    { ...PER, employmentEnd: null },
  ]);
});

test("an import never undoes an employee's own edits", async () => {
  const { upsert, staff, client, addToken } = await startEmpty();
  await upsert(ASA);
  const asa = client(await addToken((await staff())[0].id));
  expect((await asa.put('/me/personal', { firstName: 'Åsa', lastName: 'Berg' })).status).toBe(200);

  expect((await upsert({ ...ASA, title: 'Nurse' })).body).toMatchObject({ updated: 1, keptOwnEdits: 1 });
  expect(await staff()).toMatchObject([{ lastName: 'Berg', title: 'Nurse' }]);
});

test('a number that lost its zeros is refused, while two people may swap addresses', async () => {
  const { upsert, staff, addCompany } = await startEmpty();
  await upsert(ASA, PER);
  expect(await upsert({ ...ASA, employeeNumber: '42' })).toMatchObject({
    status: 422,
    body: {
      code: 'faulty_rows',
      faults: [{ row: 1, message: 'It belongs to employee number 0042, not 42.' }],
    },
  });

  await upsert({ ...ASA, workEmail: PER.workEmail }, { ...PER, workEmail: ASA.workEmail });
  expect((await staff()).map(({ workEmail }) => workEmail)).toEqual([PER.workEmail, ASA.workEmail]);
  expect((await (await addCompany()).hr.post('/hr/employees', { items: [ASA] })).body.created).toBe(1);
});

test('malformed records are refused by row', async () => {
  const { upsert } = await startEmpty();
  const { status, body } = await upsert(
    null,
    'text',
    { ...ASA, employeeNumber: 42 },
    { ...PER, employmentEnd: '2025-01-01' },
  );
  expect(status).toBe(422);
  expect([...new Set(body.faults.map(({ row }) => row))]).toEqual([1, 2, 3, 4]);
});

test('simultaneous imports of one list create each employee once', async () => {
  const { upsert, staff } = await startEmpty();
  const answers = await Promise.all([1, 2, 3, 4].map(() => upsert(ASA, PER)));
  expect(answers.map(({ body }) => body.created).sort()).toEqual([0, 0, 0, 2]);
  expect(await staff()).toHaveLength(2);
});

test("a leaver's number is not handed to a new person, while a new surname and address go through", async () => {
  const { upsert, staff } = await startEmpty();
  await upsert({ ...ASA, birthDate: '1990-05-01', employmentEnd: '2026-06-30' });
  const namesake = { ...ASA, workEmail: 'asa2@example.com', birthDate: '2001-02-03' };
  for (const successor of [{ ...PER, employeeNumber: ASA.employeeNumber }, namesake]) {
    expect((await upsert(successor)).body.faults).toEqual([
      {
        row: 1,
        field: 'employeeNumber',
        message: expect.stringContaining('Åsa Lindkvist (asa@example.com)'),
      },
    ]);
  }
  await upsert({ ...ASA, lastName: 'Berg', workEmail: 'asa.berg@example.com' });
  expect(await staff()).toMatchObject([{ firstName: 'Åsa', workEmail: 'asa.berg@example.com' }]);
});
