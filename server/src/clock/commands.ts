import { formatMoment, formatSpan, type Calendar, type EntryValues } from '@timecard/domain';
import type { Command } from 'commander';

import { addCommand, addCompanyCommand } from '../cli/define';
import { withCompany, type CompanyOption } from '../cli/session';
import { printTable } from '../cli/table';
import { typedInstant } from '../cli/typed';
import { findEmployee } from '../companies/staff';
import { closeEntryFor } from './actions';
import { historyOf } from './queries';

const timesOf = ({ inAt, outAt }: EntryValues, calendar: Calendar): string =>
  outAt ? formatSpan(inAt, outAt, calendar, 'en') : `from ${formatMoment(inAt, calendar, 'en')}`;

export function entryCommands(program: Command): void {
  const example = 'entries close asa@example.com --at "2026-09-14 16:30"';
  const group = addCommand(program, {
    usage: 'entries',
    description: 'Close a clock entry, or read its history',
    example,
  });

  addCompanyCommand(group, {
    usage: 'close <employee>',
    description: "Close the open entry of someone who can't. Its history shows that HR did",
    example,
  })
    .requiredOption('--at <time>', "when the shift ended, on the company's clocks or with an offset")
    .action((who: string, options: CompanyOption & { at: string }) =>
      withCompany(options, async ({ db, writer }, company) => {
        const outAt = typedInstant(options.at, company.calendar);
        const { id: employeeId, workEmail } = await findEmployee(db, company, who);
        const entry = await writer.alone({ employeeId, by: 'hr' }, (write) => closeEntryFor(write, outAt));
        console.log(`${workEmail}: closed the entry ${timesOf(entry, company.calendar)}.`);
      }),
    );

  addCompanyCommand(group, {
    usage: 'history <employee> <id>',
    description: 'Show every change to an entry. "periods show" gives the ids',
    example: 'entries history asa@example.com 0b6f1c1e-6f0a-4a57-9d1c-2f3f6a1f7c55',
  }).action((who: string, id: string, options: CompanyOption) =>
    withCompany(options, async ({ db, read }, company) => {
      const history = await historyOf(read, (await findEmployee(db, company, who)).id, id);
      const rows = history.map(({ at, by, kind, after }) => ({
        received: formatMoment(at, company.calendar, 'en'),
        by,
        change: kind,
        times: after && timesOf(after, company.calendar),
        comment: after?.comment,
      }));
      printTable(rows, '');
    }),
  );
}
