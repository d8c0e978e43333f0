import { parse } from '@timecard/domain';
import type { Command } from 'commander';

import { addCommand, addCompanyCommand } from '../cli/define';
import { withCompany, type CompanyOption } from '../cli/session';
import { printTable } from '../cli/table';
import { allPages } from '../http/paging';
import { decideDeletion, DECISIONS, deletionPage, deletionQuery } from './requests';

export function deletionCommands(program: Command): void {
  const deletions = addCommand(program, {
    usage: 'deletions',
    description: "See and decide employees' requests to have their data erased",
    example: 'deletions list --status pending',
  });

  addCompanyCommand(deletions, {
    usage: 'list',
    description: 'List deletion requests, oldest first',
    example: 'deletions list --status pending',
  })
    .option('--status <status>', 'pending, granted or declined')
    .action((options: CompanyOption) =>
      withCompany(options, async ({ db }, company) => {
        const filter = parse(deletionQuery, options);
        const requests = await allPages((page) => deletionPage(db, company, { ...filter, ...page }));
        printTable(
          requests.map(({ id, workEmail, requestedAt, status, decisionNote }) => ({
            id,
            workEmail,
            requested: company.calendar.dateOf(requestedAt),
            status,
            note: decisionNote,
          })),
          'There are no such requests.',
        );
      }),
    );

  for (const [verb, { status, summary, body }] of Object.entries(DECISIONS)) {
    addCompanyCommand(deletions, {
      usage: `${verb} <id>`,
      description: summary,
      example: `deletions ${verb} 3f2b8c1e-7a54-4c09-9d6e-5b1a2c3d4e5f --note "Ask HR if you have questions"`,
    })
      .option('--note <text>', 'shown to the employee')
      .action((id: string, options: CompanyOption) =>
        withCompany(options, async (services, company) => {
          const { note } = parse<{ note?: string }>(body, options);
          await decideDeletion(services, company, { id, status, note }, (employeeId) => ({
            employeeId,
            by: 'hr',
          }));
          console.log(`The request is ${status}.`);
        }),
      );
  }
}
