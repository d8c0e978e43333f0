import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { addSamplePayslips } from '../../src/payslips/sample';
import { startCompany } from '../support/harness';
import { everyRow, payslipWith, pdfSaying } from '../support/records';
import { temporaryFolder } from '../support/storage';
import { accepted, refused } from '../support/time';

const TEN_MB = 10 * 2 ** 20;

async function start() {
  const server = await startCompany();
  const publish = (...parts) =>
    server.hr.post(`/hr/employees/${server.employee.workEmail}/payslips`, payslipWith(...parts));
  return { ...server, publish };
}

test('payslips are listed by pay date, page by page, and open as PDFs', async () => {
  const { employee, hr, publish } = await start();
  for (const payDate of ['2026-07-24', '2026-08-25', '2026-06-25'])
    await accepted(publish({ payDate }, pdfSaying(payDate)));
  const first = await accepted(employee.get('/payslips?limit=2'));
  const rest = await accepted(employee.get(`/payslips?cursor=${first.nextCursor}`));
  expect([...first.items, ...rest.items].map(({ payDate }) => payDate)).toEqual([
    '2026-08-25',
    '2026-07-24',
    '2026-06-25',
  ]);
  expect(first.items[0]).toMatchObject({
    netAmount: '27450.50',
    currency: 'SEK',
    periodLabel: 'August 2026',
  });

  const { raw, headers } = await employee.get(`/files/${first.items[0].fileId}`);
  expect(raw).toEqual(pdfSaying('2026-08-25'));
  expect(headers).toMatchObject({ 'content-type': 'application/pdf', 'cache-control': 'no-store' });
  const { items } = await accepted(
    hr.get(`/hr/payslips?payDate=2026-07-24&employee=${employee.employeeNumber}`),
  );
  expect(items).toMatchObject([{ payDate: '2026-07-24', workEmail: employee.workEmail }]);
});

test('publishing again changes nothing, a correction replaces the file, and a removal leaves none', async () => {
  const { employee, hr, db, publish } = await start();
  const first = await accepted(publish());
  expect(await accepted(publish())).toEqual({ ...first, outcome: 'unchanged' });
  const corrected = await accepted(publish({ netAmount: '27000' }, pdfSaying('Corrected')));
  expect(corrected).toMatchObject({ id: first.id, outcome: 'replaced', netAmount: '27000.00' });
  expect((await employee.get(`/files/${first.fileId}`)).status).toBe(404);
  expect((await everyRow(db)).files).toEqual([expect.stringContaining('Corrected')]);

  await accepted(hr.delete(`/hr/payslips/${first.id}`));
  expect(await everyRow(db)).toMatchObject({ files: [], payslips: [] });
});

test('only a whole PDF of at most 10 MB is taken, and a refused one replaces nothing', async () => {
  const { employee, publish } = await start();
  const ofSize = (bytes) => pdfSaying('x'.repeat(bytes - pdfSaying('').length));
  const { fileId } = await accepted(publish({}, ofSize(TEN_MB)));
  expect(await refused(publish({}, ofSize(TEN_MB + 1)), 413)).toBe('too_large');
  expect(await refused(publish({}, ofSize(2 * TEN_MB)), 413)).toBe('too_large');
  expect(await refused(publish({}, Buffer.from('<html>Payslip</html>')))).toBe('not_a_pdf');
  expect(await refused(publish({}, ofSize(5000).subarray(0, 4000)))).toBe('pdf_cut_short');
  expect(await refused(publish({ pdf: '%PDF-1.7 %%EOF' }))).toBe('invalid_input');
  expect((await employee.get(`/files/${fileId}`)).raw.length).toBe(TEN_MB);
});

test('the command line publishes, lists and removes', async () => {
  const { employee, cli } = await start();
  const file = join(temporaryFolder(), 'åsa.pdf');
  writeFileSync(file, pdfSaying('September'));
  const publish = (net) =>
    cli(
      'payslips',
      'publish',
      employee.workEmail,
      file,
      '--pay-date',
      '2026-09-25',
      '--period',
      'September',
      '--net',
      net,
    );
  expect((await publish('27 450,50')).stdout).toContain('Published');
  expect((await publish('27450.50')).stdout).toContain('Already published');
  expect(await publish('27,450')).toMatchObject({ code: 1, stderr: expect.stringContaining('two ways') });
  expect((await cli('payslips', 'list')).stdout).toMatch(/2026-09-25 +September +27450.50 +SEK/);

  const [{ id }] = (await accepted(employee.get('/payslips'))).items;
  expect((await cli('payslips', 'remove', id)).code).toBe(0);
  expect((await accepted(employee.get('/payslips'))).items).toEqual([]);
});

test("the demo's payslips are one for each pay day, with their font embedded", async () => {
  const { services, company, addEmployee } = await start();
  const veteran = await addEmployee(company, { firstName: 'Łucja', employmentStart: '2026-06-01' });
  await addSamplePayslips(services, { company, veteran });
  const { items } = await accepted(veteran.get('/payslips'));
  expect(items.map(({ periodLabel }) => periodLabel)).toEqual(['August 2026', 'July 2026', 'June 2026']);
  expect((await veteran.get(`/files/${items[0].fileId}`)).raw.toString('latin1')).toContain('/FontFile2');
});
