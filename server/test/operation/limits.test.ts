import { once } from 'node:events';
import { truncateSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { expect, onTestFinished, test, vi } from 'vitest';

import { startCompany } from '../support/harness';
import { httpClient, startProcess } from '../support/processes';
import { temporaryFolder } from '../support/storage';

const KB = 2 ** 10;
const MB = 2 ** 20;
const JSON_TYPE = 'application/json';

function capMemory() {
  vi.stubEnv('NODE_OPTIONS', '--max-old-space-size=128');
  onTestFinished(() => void vi.unstubAllEnvs());
}

/** Sends the start of a body and never the rest, so an answer shows that the server did not wait for it. */
async function answerToEndless(url, secret, start, headers) {
  const sending = request(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${secret}`, ...headers },
  });
  sending.on('error', () => {}).write(start);
  const [response] = await once(sending, 'response');
  const { message } = (await json(response)) as { message: string };
  sending.destroy();
  return `${response.statusCode} ${message}`;
}

test('under a memory cap, each request past a limit is refused with that limit, and the server lives on', async () => {
  const { storage, company, addEmployee, key } = await startCompany();
  const { token, workEmail } = await addEmployee(company, { employmentStart: '2024-01-01' });
  capMemory();
  const { url } = await startProcess(storage);
  const [phone, hr] = [httpClient(url, token), httpClient(url, key)];
  const expense = {
    date: '2024-03-04',
    merchant: 'Café',
    amount: '120.00',
    vatAmount: '24.00',
    currency: 'SEK',
    category: company.settings.expenseCategories[0],
  };
  const receipt = `/expenses/${(await phone.post('/expenses', expense)).body.id}/receipt`;
  const payslips = `/hr/employees/${workEmail}/payslips`;
  const multipart = 'multipart/form-data; boundary=edge';
  const filePart = '--edge\r\nContent-Disposition: form-data; name="file"; filename="r.jpg"\r\n\r\n';

  for (const [path, secret, type, start, limit] of [
    ['/clock', token, JSON_TYPE, ' '.repeat(64 * KB + 1), '64 KB'],
    ['/hr/employees', key, JSON_TYPE, ' '.repeat(8 * MB + 1), '8 MB'],
    [receipt, token, multipart, filePart + 'x'.repeat(MB + KB), '1 MB'],
  ]) {
    const refusal = new RegExp(`^413 .*${limit}`);
    expect(await answerToEndless(url + path, secret, start, { 'content-type': type })).toMatch(refusal);
    expect(
      await answerToEndless(url + path, secret, ' ', { 'content-type': type, 'content-length': 4000 * MB }),
    ).toMatch(refusal);
  }
  expect(
    await answerToEndless(url + payslips, key, ' ', {
      'content-type': JSON_TYPE,
      'content-length': 4000 * MB,
    }),
  ).toMatch(/^413 /);

  const pdf = Buffer.alloc(10 * MB + 1).toString('base64');
  const shift = { inAt: '2024-03-04T06:00:00Z', outAt: '2024-03-04T07:00:00Z' };
  const refusalOf = ({ status, body }) => `${status} ${body.message}`;
  expect(
    refusalOf(
      await hr.post(payslips, { payDate: '2024-03-25', periodLabel: 'March', netAmount: '1.00', pdf }),
    ),
  ).toMatch(/^413 .*10 MB/);
  expect(refusalOf(await hr.post('/hr/employees', { items: Array(10_001).fill({}) }))).toMatch(
    /^422 .*at most 10000/,
  );
  expect(refusalOf(await hr.post('/hr/employees', { items: Array(2_000_000).fill(0) }))).toMatch(
    /^422 .*at most 10000/,
  );
  expect(refusalOf(await phone.post('/clock', { ...shift, comment: 'x'.repeat(2001) }))).toMatch(
    /^422 .*at most 2000 characters/,
  );
  expect((await phone.post('/clock', { ...shift, comment: 'x'.repeat(2000) })).status).toBeLessThan(300);
});

test('TIMECARD_RATE_LIMIT stops one account, and not a colleague at the same address', async () => {
  const { storage, employee, company, addEmployee } = await startCompany();
  capMemory();
  const { url } = await startProcess(storage, undefined, { TIMECARD_RATE_LIMIT: '3' });
  const answers = await Promise.all(
    Array.from({ length: 12 }, () => httpClient(url, employee.token).get('/settings')),
  );
  expect(answers).toContainEqual({ status: 429, body: expect.objectContaining({ code: 'rate_limited' }) });
  expect((await httpClient(url, (await addEmployee(company)).token).get('/settings')).status).toBe(200);
});

test('under a memory cap, a staff file past a limit is refused with that limit', async () => {
  const { cli } = await startCompany();
  capMemory();
  const file = join(temporaryFolder(), 'staff.csv');
  const refusal = (cause) => ({ code: 1, stderr: expect.stringContaining(cause) });

  const header = 'employeeNumber,firstName,lastName,workEmail,employmentStart\n';
  writeFileSync(file, header + '1,Åsa,Lindkvist,asa@example.com,2026-01-15\n'.repeat(1_000_000));
  expect(await cli('employees', 'import', file)).toMatchObject(refusal('more than 100,000 rows'));
  truncateSync(file, 200 * MB);
  expect(await cli('employees', 'import', file)).toMatchObject(refusal('larger than 50 MB'));
});
