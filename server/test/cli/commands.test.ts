import { expect, test } from 'vitest';

import { startServer } from '../support/harness';
import { accepted, periodAt } from '../support/time';

// Commands run on the real clock, so their records lie in a year that has surely passed.
const MORNING = '2020-03-02T08:00:00+01:00';

async function startOffice() {
  const server = await startServer();
  const { company, hr } = await server.addCompany();
  const employee = await server.addEmployee(company, {
    employmentStart: '2020-01-01',
    workEmail: 'asa@example.com',
  });
  async function run(line: string, ...more: string[]) {
    const { code, stdout, stderr } = await server.cli(...line.split(' '), ...more);
    expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
    return stdout;
  }
  return { ...server, employee, hr, run };
}

test('a company is created from options in any case, and must be named once there are two', async () => {
  const { cli, run } = await startOffice();

  const created = await run(
    'company create --name Nordvik --zone europe/oslo --country no --currency nok --period Week',
  );

  expect(created).toMatch(/zone +Europe\/Oslo\ncountry +NO\ncurrency +NOK\nperiod +week/);
  expect(await cli('company', 'show')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/--company[^]*Nordvik/),
  });
  expect(await run('company set --company NORDVIK --location optional')).toMatch(/location +optional/);
  expect(await cli('company', 'set', '--zone', 'Mars/Olympus')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('IANA'),
  });
  expect((await cli('company', 'create')).code).toBe(2);
});

test('schedules, holidays and reasons reach the app', async () => {
  const { employee, run } = await startOffice();

  await run('schedules set --from 2020-01-01 8 8 8 8 7:30');
  await run('schedules set --employee ASA@example.com --from 1.6.2020 4 4 4 4 4 2,5 0');
  await run('holidays add 2020-12-25 Christmas Day');
  await run('reasons set sick --label Ill --no-part-day');

  const settings = await accepted(employee.get('/settings'));
  expect(settings.schedules).toEqual([
    { from: '2020-01-01', minutes: [480, 480, 480, 480, 450, 0, 0] },
    { from: '2020-06-01', minutes: [240, 240, 240, 240, 240, 150, 0] },
  ]);
  expect(settings.holidays).toEqual([{ date: '2020-12-25', name: 'Christmas Day' }]);
  expect(settings.absenceReasons[0]).toEqual({
    code: 'sick',
    label: 'Ill',
    translations: { sv: 'Sjuk' },
    requiresDates: false,
    allowsPartDay: false,
  });
});

test('HR closes an entry, completes, approves and exports a report', async () => {
  const { employee, cli, run } = await startOffice();
  await accepted(employee.post('/clock', { inAt: MORNING }));

  await run('entries close Asa@Example.com --at', '2020-03-02 15:40');
  expect(await cli('periods', 'approve', 'asa@example.com', '2020-03')).toMatchObject({
    code: 1,
    stderr: 'error: This time report has not been marked complete.\n',
  });
  await run('periods complete asa@example.com 2020-03-17');
  expect(await run('periods list 2020-03')).toMatch(/Åsa Lindkvist .* complete +7 h 40 min +completed by HR/);
  await run('periods approve asa@example.com 2020-03 --note Thanks');

  expect(await periodAt(employee, '2020-03-01')).toMatchObject({ status: 'approved', note: 'Thanks' });
  expect(await run('export time --from 2020-03 --to 2020-03')).toMatch(
    /,460,2020-03-01,approved,edited,[^,]+,hr,/,
  );
  expect(await run('changes --limit 2')).toContain('There is more. Go on with --cursor 2');
  expect(await run('changes --cursor 2')).toMatch(/hr .* period +completed[^]*approved[^]*--cursor 4/);
});

test('a plain decision is on the request as it was last listed', async () => {
  const { employee, cli, run } = await startOffice();
  const { id } = await accepted(employee.post('/absences', { reasonCode: 'sick', fromAt: MORNING }));
  expect(await run('absences away')).toContain(id);
  await accepted(employee.put(`/absences/${id}`, { reasonCode: 'child_care' }));

  expect(await cli('absences', 'register', id)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Read it again'),
  });
  await run(`absences register ${id} --version 2`);
  expect(await run(`absences end ${id} --last-day 2020-03-03`)).toMatch(
    /Sick child .* 2 Mar 08:00 – 3 Mar .* registered .* ended by HR/,
  );
});

test('a file that is not there is named in plain words', async () => {
  const { cli } = await startOffice();

  expect(await cli('employees', 'import', 'missing.csv')).toMatchObject({
    code: 1,
    stderr: 'error: missing.csv: no such file or directory\n',
  });
});
