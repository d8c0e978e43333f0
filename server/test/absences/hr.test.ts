import { expect, test } from 'vitest';

import { NOW, startCompany } from '../support/harness';
import { accepted, at, refused } from '../support/time';

const OCTOBER_WEEK = { reasonCode: 'holiday', fromAt: at('10-05'), toAt: at('10-10') };
const idsIn = async (hr, list) => (await accepted(hr.get(`/hr/absences/${list}`))).items.map(({ id }) => id);

test('HR sees who is away and what awaits a decision, in its own company only', async () => {
  const { employee, hr, company, addEmployee, addCompany } = await startCompany();
  const colleague = await addEmployee(company);
  const sick = await accepted(employee.post('/absences', { reasonCode: 'sick' }));
  const later = await accepted(employee.post('/absences', OCTOBER_WEEK));
  const away = await accepted(colleague.post('/absences', { ...OCTOBER_WEEK, fromAt: at('09-10') }));
  await accepted(hr.post(`/hr/absences/${away.id}/approve`));

  expect(await idsIn(hr, 'away')).toEqual([away.id, sick.id]);
  expect(await idsIn(hr, 'pending')).toEqual([sick.id, later.id]);
  const other = await addCompany();
  expect(await idsIn(other.hr, 'pending')).toEqual([]);
  await refused(other.hr.post(`/hr/absences/${sick.id}/reject`), 404);
});

test('a decision reaches the employee with its note, unseen until opened', async () => {
  const { employee, hr } = await startCompany();
  const { id } = await accepted(employee.post('/absences', OCTOBER_WEEK));
  const stored = async () => (await accepted(employee.get('/absences'))).items[0];

  await accepted(hr.post(`/hr/absences/${id}/approve`, { note: 'Enjoy' }));

  expect(await stored()).toMatchObject({
    status: 'approved',
    decidedAt: NOW,
    decisionNote: 'Enjoy',
    decisionSeen: false,
  });
  expect(await accepted(employee.post(`/absences/${id}/seen`))).toEqual(await stored());
  expect((await stored()).decisionSeen).toBe(true);
  expect(await refused(hr.post(`/hr/absences/${id}/reject`))).toBe('absence_not_pending');
});

test('a decision on a request edited since HR read it is refused until it is read again', async () => {
  const { employee, hr } = await startCompany();
  const { id, version } = await accepted(employee.post('/absences', OCTOBER_WEEK));
  const approve = (body = {}) => hr.post(`/hr/absences/${id}/approve`, body);
  await idsIn(hr, 'pending');
  await accepted(employee.put(`/absences/${id}`, { toAt: at('10-24') }));

  expect(await refused(approve())).toBe('absence_changed');
  expect(await refused(approve())).toBe('absence_changed');
  await accepted(hr.get(`/hr/absences/${id}`));
  expect(await refused(approve({ version }))).toBe('absence_changed');
  expect(await accepted(approve())).toMatchObject({ status: 'approved', toAt: at('10-24') });
});

test('a draft is nowhere on HR’s side, withdrawn or not, until it is submitted', async () => {
  const { employee, hr } = await startCompany();
  const draft = () =>
    accepted(employee.post('/absences', { ...OCTOBER_WEEK, fromAt: at('09-01'), status: 'draft' }));
  const [kept, dropped] = [await draft(), await draft()];
  await accepted(employee.put(`/absences/${kept.id}`, { comment: 'Maybe' }));
  await accepted(employee.post(`/absences/${dropped.id}/withdraw`));

  for (const { id } of [kept, dropped]) {
    await refused(hr.get(`/hr/absences/${id}`), 404);
    await refused(hr.post(`/hr/absences/${id}/approve`), 404);
    for (const path of [
      'absences/away',
      'absences/pending',
      'changes',
      'export/absence?from=2026-09-01&to=2026-10-31',
    ]) {
      expect(JSON.stringify(await accepted(hr.get(`/hr/${path}`)))).not.toContain(id);
    }
  }
  await accepted(employee.put(`/absences/${kept.id}`, { status: 'pending' }));
  expect((await accepted(hr.get('/hr/changes'))).items).toMatchObject([
    { action: 'submitted', recordId: kept.id },
  ]);
});

test('a locked period never blocks an absence, and HR sees that it came after completion', async () => {
  const { employee, hr } = await startCompany();
  const report = async (month) => (await accepted(hr.get(`/hr/periods/2026-${month}-01`))).items[0];
  for (const month of ['07', '08']) await accepted(employee.post(`/periods/2026-${month}-01/complete`));

  const { id } = await accepted(
    employee.post('/absences', { reasonCode: 'sick', fromAt: at('08-01'), toAt: at('08-04') }),
  );

  expect((await accepted(hr.get(`/hr/absences/${id}`))).changedAfterCompletion).toBe(true);
  expect([(await report('07')).absenceChanged, (await report('08')).absenceChanged]).toEqual([false, true]);
  await accepted(hr.post(`/hr/employees/${employee.id}/periods/2026-08-01/reopen`));
  expect((await report('08')).absenceChanged).toBe(false);
});

test.each([
  ['09-03', false],
  ['08-30', true],
])('ending on %s an absence that was open when August was completed is marked: %s', async (end, isMarked) => {
  const { employee, hr } = await startCompany();
  const { id } = await accepted(employee.post('/absences', { reasonCode: 'sick', fromAt: at('08-27') }));
  await accepted(employee.post('/periods/2026-08-01/complete'));

  const ended = await accepted(hr.post(`/hr/absences/${id}/end`, { toAt: at(end) }));

  expect(ended).toMatchObject({
    toAt: at(end),
    status: 'pending',
    endedBy: 'hr',
    changedAfterCompletion: isMarked,
  });
});
