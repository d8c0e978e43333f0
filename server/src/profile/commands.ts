import { parse } from '@timecard/domain';
import type { Command } from 'commander';

import { addCommand, addCompanyCommand } from '../cli/define';
import { withCompany, type CompanyOption } from '../cli/session';
import { printTable } from '../cli/table';
import { typedDate } from '../cli/typed';
import { findEmployee } from '../companies/staff';
import { allPages } from '../http/paging';
import { profileChangePage, profileChangeQuery } from './changes';
import { readProfile } from './store';

const UNSHOWN = ['id', 'employeeId', 'updatedAt', 'workEmail'];

/** `street: Storgatan 1, city: Umeå`, and a list's people one after another. */
function described(values: object): string {
  if ('items' in values) return (values.items as object[]).map(described).join('; ');
  const filled = Object.entries(values).filter(([name, value]) => value && !UNSHOWN.includes(name));
  return filled.map(([name, value]) => `${name}: ${value}`).join(', ');
}

export function profileCommands(program: Command): void {
  const profiles = addCommand(program, {
    usage: 'profiles',
    description: 'Read profiles, and what employees have changed in them',
    example: 'profiles changes --since 2026-09-01',
  });

  addCompanyCommand(profiles, {
    usage: 'show <employee>',
    description: 'Print a profile as JSON, with the account and personal ID numbers in full',
    example: 'profiles show asa@example.com',
  }).action((name: string, options: CompanyOption) =>
    withCompany(options, async ({ db }, company) => {
      const { id } = await findEmployee(db, company, name);
      console.log(JSON.stringify(await readProfile(db, id), null, 2));
    }),
  );

  addCompanyCommand(profiles, {
    usage: 'changes',
    description: 'List what employees have changed in their profiles, latest first',
    example: 'profiles changes --since 2026-09-01',
  })
    .option('--since <date>', 'the first day to list', typedDate)
    .action((options: CompanyOption & { since?: string }) =>
      withCompany(options, async ({ db }, company) => {
        const filter = parse(profileChangeQuery, options);
        const changes = await allPages((page) => profileChangePage(db, company, { ...filter, ...page }));
        const { calendar } = company;
        printTable(
          changes.map(({ at, workEmail, section, values }) => ({
            at: `${calendar.dateOf(at)} ${calendar.timeOf(at)}`,
            workEmail,
            section,
            values: described(values) || 'none',
          })),
          'No profile has been changed.',
        );
      }),
    );
}
