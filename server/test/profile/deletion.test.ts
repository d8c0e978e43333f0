import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { draftWithReceipt, LUNCH, submitted, TRIP } from '../expenses/support';
import { NOW, startCompany } from '../support/harness';
import { everyRow, payslipWith, tablesWith } from '../support/records';
import { onPostgres } from '../support/storage';
import { accepted, at, refused } from '../support/time';

const URL = '/me/deletion-request';

/** Every table, by what a granted deletion does to one person's rows. A new table has to be added here. */
const TABLES = {
  changed:
    'absences changes clockEntries deletionRequests employees entryChanges expenses files idempotencyKeys profiles',
  kept: 'absenceReadings accessTokens invitations oidcRecords passwords payslips periods signInAttempts trips',
  impersonal: 'apiKeys companies feeds migrations serverSecrets',
};

const CLOCK_IN = { inAt: at('09-14 08:00'), lat: 59.123457, lng: 18.765431, comment: 'private-in' };
const PRIVATE = [
  'private-',
  '59.123457',
  '18.765431',
  '070-174 06 99',
  '7766554433',
  '2019-05-17',
  '2026-12-2',
];

/** Uses every feature, with an idempotency key as the app does. What must go is marked as private. */
async function liveALife(employee, hr) {
  const write = (method, url, body, key = randomUUID()) =>
    accepted(employee[method](url, body, { 'idempotency-key': key }));
  await write('put', '/me/contact', {
    mobilePhone: '070-174 06 99',
    privateEmail: 'private-mail@example.org',
  });
  await write('put', '/me/address', { street: 'private-old-street', postalCode: 'private-code' });
  await write('put', '/me/address', {
    street: 'private-street',
    postalCode: 'private-code',
    city: 'private-city',
  });
  await write('put', '/me/salary', { bankName: 'private-bank', accountNumber: '7766554433' });
  await write('put', '/me/union', { unionName: 'private-union' });
  await write('put', '/me/children', [{ name: 'private-child', birthDate: '2019-05-17' }]);
  await write('put', '/me/nextOfKin', [{ name: 'private-kin' }]);

  const entry = await write('post', '/clock', CLOCK_IN, 'clock-in');
  await write('post', '/clock', { outAt: at('09-14 11:00'), lat: 59.123457, lng: 18.765431 });
  await write('put', `/clock/${entry.id}`, { comment: 'private-edit '.repeat(150) });
  const dropped = await write('post', '/clock', {
    inAt: at('08-04 08:00'),
    outAt: at('08-04 09:00'),
    comment: 'private-gone',
  });
  await accepted(employee.delete(`/clock/${dropped.id}`));
  await write('post', '/clock', {
    inAt: at('08-03 08:00'),
    outAt: at('08-03 16:00'),
    comment: 'private-august',
  });
  await write('post', '/periods/2026-08-01/complete');

  const leave = (from, to) => ({
    reasonCode: 'holiday',
    fromAt: at(from),
    toAt: at(to),
    comment: 'private-leave',
  });
  await write('post', '/absences', leave('10-05', '10-07'));
  await write('post', '/absences', { ...leave('12-22', '12-24'), status: 'draft' });
  const discarded = await write('post', '/absences', { ...leave('12-27', '12-29'), status: 'draft' });
  await write('post', `/absences/${discarded.id}/withdraw`);
  await write('post', '/expenses', { ...LUNCH, merchant: 'private-shop' });
  await draftWithReceipt(employee, { merchant: 'private-pharmacy' });
  await write('post', '/trips', TRIP);
  await accepted(hr.post(`/hr/employees/${employee.id}/payslips`, payslipWith()));
  return { entry, expense: await submitted(employee) };
}

test('a request waits for HR, erases nothing meanwhile, and can be made again once declined', async () => {
  const { employee, hr } = await startCompany();
  await accepted(employee.put('/me/union', { unionName: 'Kommunal' }));
  expect(await accepted(employee.get(URL))).toEqual({ latest: null });
  const request = await accepted(employee.post(URL));
  expect(request).toMatchObject({ status: 'pending', requestedAt: NOW, decidedAt: null });
  expect(await accepted(employee.post(URL, {}))).toEqual(request);

  const decide = (verb, body?) => hr.post(`/hr/deletion-requests/${request.id}/${verb}`, body);
  expect(await refused(decide('decline'))).toBe('invalid_input');
  await accepted(decide('decline', { note: 'Needed for a dispute' }));
  expect(await refused(decide('grant'))).toBe('already_decided');
  expect((await accepted(employee.get(URL))).latest).toMatchObject({
    status: 'declined',
    decisionNote: 'Needed for a dispute',
  });
  expect((await accepted(employee.get('/me'))).union.unionName).toBe('Kommunal');

  const second = await accepted(employee.post(URL));
  expect((await accepted(employee.get(URL))).latest).toEqual(second);
  const pending = await accepted(hr.get('/hr/deletion-requests?status=pending'));
  expect(pending.items).toMatchObject([{ id: second.id, workEmail: employee.workEmail }]);
  const { nextCursor } = await accepted(hr.get('/hr/deletion-requests?limit=1'));
  expect((await accepted(hr.get(`/hr/deletion-requests?cursor=${nextCursor}`))).items).toEqual(pending.items);
  const feed = (await accepted(hr.get('/hr/changes'))).items.filter(({ type }) => type === 'deletionRequest');
  expect(feed.map(({ action }) => action)).toEqual(['requested', 'declined', 'requested']);
});

test('a granted deletion erases every copy in every table, and keeps what pay rests on', async () => {
  const { employee, hr, db, storage } = await startCompany();
  await accepted(hr.patch('/hr/settings', { locationOnClock: 'optional' }));
  const { entry, expense } = await liveALife(employee, hr);
  const { id } = await accepted(employee.post(URL));
  const before = await everyRow(db);
  expect(Object.keys(before).sort()).toEqual(Object.values(TABLES).join(' ').split(' ').sort());
  for (const text of PRIVATE) expect(tablesWith(before, text), text).not.toEqual([]);

  expect(await accepted(hr.post(`/hr/deletion-requests/${id}/grant`))).toMatchObject({ status: 'granted' });

  const after = await everyRow(db);
  for (const text of PRIVATE) expect(tablesWith(after, text), text).toEqual([]);
  const changed = Object.keys(after).filter((table) => `${after[table]}` !== `${before[table]}`);
  expect(changed.sort().join(' ')).toBe(TABLES.changed);
  if (!onPostgres) {
    const onDisk = readdirSync(storage.dataDir).map((name) =>
      readFileSync(join(storage.dataDir, name), 'latin1'),
    );
    for (const text of PRIVATE)
      expect(
        onDisk.some((bytes) => bytes.includes(text)),
        text,
      ).toBe(false);
  }

  expect((await accepted(employee.get('/periods/current'))).totalMinutes).toBe(180);
  expect(await accepted(employee.get('/periods/2026-08-01'))).toMatchObject({
    status: 'complete',
    totalMinutes: 480,
  });
  expect((await accepted(employee.get('/absences'))).items).toMatchObject([
    { status: 'pending', comment: '' },
  ]);
  expect((await accepted(employee.get('/expenses'))).items).toEqual([expense]);
  expect(after.files).toHaveLength(2);
  expect((await employee.get(`/files/${expense.receiptImageId}`)).status).toBe(200);
  const resent = await accepted(employee.post('/clock', CLOCK_IN, { 'idempotency-key': 'clock-in' }));
  expect(resent).toMatchObject({ id: entry.id, inLat: null, comment: '' });
});

test('it leaves colleagues alone, outlasts an import, and erases nothing new when repeated', async () => {
  const { employee, hr, db, addEmployee, company, cli } = await startCompany();
  const colleague = await addEmployee(company);
  await liveALife(colleague, hr);
  const colleagueRows = async () =>
    Object.values(await everyRow(db))
      .flat()
      .filter((row) => row.includes(colleague.id));
  const before = await colleagueRows();
  const { employeeNumber, firstName, lastName, workEmail, employmentStart } = employee;
  const record = { employeeNumber, firstName, lastName, workEmail, employmentStart, street: 'Storgatan 1' };
  await accepted(hr.post('/hr/employees', { items: [record] }));
  const { id } = await accepted(employee.post(URL));

  expect((await cli('deletions', 'list', '--status', 'pending')).stdout).toContain(`${id}  ${workEmail}`);
  expect(await cli('deletions', 'grant', id)).toMatchObject({ code: 0, stdout: 'The request is granted.\n' });
  await accepted(hr.post('/hr/employees', { items: [record] }));
  await accepted(employee.put('/me/union', { unionName: 'Kommunal' }));
  await accepted(hr.post(`/hr/deletion-requests/${id}/grant`));

  expect(await accepted(employee.get('/me'))).toMatchObject({
    address: { street: '' },
    union: { unionName: 'Kommunal' },
  });
  expect(await colleagueRows()).toEqual(before);
});
