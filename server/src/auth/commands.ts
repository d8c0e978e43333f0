import { Option, type Command } from 'commander';
import { stringify } from 'csv-stringify/sync';

import { addCommand, addCompanyCommand, sharedGroup } from '../cli/define';
import { withCompany, type CompanyOption } from '../cli/session';
import { printTable } from '../cli/table';
import { findEmployee } from '../companies/staff';
import { createApiKey, listApiKeys, revokeApiKey } from './api-keys';
import { INVITATION_DAYS, invite, resetPassword, type Invitation } from './invitations';
import { endSessionsOf } from './sessions';
import { checkedPublicUrl } from './site';

type LinkFlags = CompanyOption & { url: string };

const urlOption = (): Option =>
  new Option('--url <address>', "the server's public address")
    .env('TIMECARD_PUBLIC_URL')
    .makeOptionMandatory();

const printLinks = (invitations: Invitation[]): void =>
  void process.stdout.write(
    stringify(invitations, { header: true, columns: ['workEmail', 'link'], escape_formulas: true }),
  );

function addAccountCommands(employees: Command): void {
  addCompanyCommand(employees, {
    usage: 'invite [employees...]',
    description: `Print CSV of one-time links, valid for ${INVITATION_DAYS} days, for those who have no password`,
    example: 'employees invite --all --url https://time.example.com > links.csv',
  })
    .option('--all', 'everyone who is employed, which is the default when nobody is named')
    .addOption(urlOption())
    .action((named: string[], flags: LinkFlags & { all?: boolean }, command: Command) => {
      if (named.length > 0 && flags.all) command.error('error: give work emails or --all, not both');
      return withCompany(flags, async (services, company) => {
        const { items, skipped } = await invite(
          services,
          company,
          checkedPublicUrl(flags.url),
          named.length > 0 ? named : undefined,
        );
        printLinks(items);
        const left = skipped.filter(({ reason }) => reason === 'left').length;
        if (left > 0) console.error(`Skipped ${left} who left.`);
        if (skipped.length > left) {
          console.error(
            `Skipped ${skipped.length - left} with a password. For a forgotten one, use "employees reset-password".`,
          );
        }
      });
    });

  addCompanyCommand(employees, {
    usage: 'reset-password <employee>',
    description: 'Remove the password, end all sessions, and print a new link',
    example: 'employees reset-password asa@example.com --url https://time.example.com',
  })
    .addOption(urlOption())
    .action((typed: string, flags: LinkFlags) =>
      withCompany(flags, async (services, company) => {
        const employee = await findEmployee(services.db, company, typed);
        printLinks([await resetPassword(services, company, checkedPublicUrl(flags.url), employee)]);
      }),
    );

  addCompanyCommand(employees, {
    usage: 'end-sessions <employee>',
    description: 'Sign someone out everywhere, as for a lost phone. The password stays',
    example: 'employees end-sessions asa@example.com',
  }).action((typed: string, flags: CompanyOption) =>
    withCompany(flags, async ({ db }, company) => {
      const { id, workEmail } = await findEmployee(db, company, typed);
      console.log(`${workEmail} is signed out everywhere. Sessions ended: ${await endSessionsOf(db, id)}.`);
    }),
  );
}

function addKeyCommands(keys: Command): void {
  addCompanyCommand(keys, {
    usage: 'create <name>',
    description: 'Print a new key. It is shown only this once',
    example: 'keys create Payroll',
  }).action((name: string, flags: CompanyOption) =>
    withCompany(flags, async (services, company) =>
      console.log(await createApiKey(services, company.id, name)),
    ),
  );

  addCompanyCommand(keys, {
    usage: 'list',
    description: 'Show the keys by name',
    example: 'keys list',
  }).action((flags: CompanyOption) =>
    withCompany(flags, async (services, { id: companyId, calendar }) =>
      printTable(
        (await listApiKeys(services, companyId)).map(({ id, name, createdAt, revokedAt }) => ({
          name,
          created: calendar.dateOf(createdAt),
          revoked: revokedAt && calendar.dateOf(revokedAt),
          id,
        })),
        'There are no keys yet. Run "timecard keys create NAME".',
      ),
    ),
  );

  addCompanyCommand(keys, {
    usage: 'revoke <name-or-id>',
    description: 'Stop a key from working, at once',
    example: 'keys revoke Payroll',
  }).action((nameOrId: string, flags: CompanyOption) =>
    withCompany(flags, async (services, company) =>
      console.log(`The key "${(await revokeApiKey(services, company.id, nameOrId)).name}" no longer works.`),
    ),
  );
}

export function accessCommands(program: Command): void {
  addAccountCommands(sharedGroup(program, 'employees'));
  addKeyCommands(
    addCommand(program, {
      usage: 'keys',
      description: "Manage the HR system's API keys",
      example: 'keys create Payroll',
    }),
  );
}
