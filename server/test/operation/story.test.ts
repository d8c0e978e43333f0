import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { browserOn, PASSWORD } from '../support/browser';
import { runCli } from '../support/cli';
import { httpClient, startProcess } from '../support/processes';
import { freshStorage, temporaryFolder } from '../support/storage';

const STAFF = `Employee number;First name;Last name;Work email;Employment start\r\n0042;Åsa;Lindkvist;Asa@example.com;15.01.2024\r\n`;

const rowsOf = (csv) => parse<Record<string, string>>(csv, { columns: true, bom: true });

test(
  'from an empty server to payroll: the exported minutes are those that the employee confirmed',
  { timeout: 180_000 },
  async () => {
    const storage = await freshStorage();
    async function timecard(command, ...more) {
      const { code, stdout, stderr } = await runCli(storage, ...command.split(' '), ...more);
      expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
      return stdout;
    }
    const { url } = await startProcess(storage);

    await timecard(
      'company create --name Nordvik --zone Europe/Stockholm --country SE --currency SEK --period month',
    );
    const file = join(temporaryFolder(), 'staff.csv');
    writeFileSync(file, STAFF);
    await timecard('employees import', file);
    const [{ workEmail, link }] = rowsOf(await timecard('employees invite --all --url', url));

    const browser = browserOn(url);
    await browser.visit(link, { password: PASSWORD });
    const phone = httpClient(url, (await browser.signIn(workEmail)).access_token);
    async function tap(path, body) {
      const answer = await phone.post(path, body);
      expect(answer.status, answer.body.message).toBeLessThan(300);
      return answer.body;
    }

    // A night on which the clocks go back, a morning cut short, two days in bed, and a day back at work.
    await tap('/clock', { inAt: '2024-10-26T22:00:00+02:00' });
    await tap('/clock', { outAt: '2024-10-27T06:00:00+01:00' });
    await tap('/clock', { inAt: '2024-10-28T08:00:40+01:00' });
    await tap('/clock', { outAt: '2024-10-28T11:00:10+01:00' });
    const sickness = await tap('/absences', { reasonCode: 'sick', fromAt: '2024-10-28T11:00:10+01:00' });
    expect(sickness).toMatchObject({ status: 'pending', toAt: null });
    await tap(`/absences/${sickness.id}/return`, { toAt: '2024-10-31T00:00:00+01:00' });
    await tap('/clock', { inAt: '2024-10-31T08:00:00+01:00' });
    await tap('/clock', { outAt: '2024-10-31T15:40:00+01:00' });

    const { totalMinutes } = (await phone.get('/periods/2024-10-01')).body;
    expect(totalMinutes).toBe(540 + 180 + 460);
    await tap('/periods/2024-10-01/complete', { totalMinutes });

    await timecard(`absences approve ${sickness.id}`);
    await timecard(`periods approve ${workEmail} 2024-10-01`);
    const exported = rowsOf(await timecard('export time --from 2024-10-01 --to 2024-10-31'));

    expect(exported).toMatchObject(Array(3).fill({ employeeNumber: '0042', periodStatus: 'approved' }));
    expect(exported.reduce((sum, { minutes }) => sum + Number(minutes), 0)).toBe(totalMinutes);
    expect((await phone.get('/absences')).body.items).toMatchObject([{ status: 'approved' }]);
  },
);
