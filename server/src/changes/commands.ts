import { parse } from '@timecard/domain';
import type { Command } from 'commander';

import { addCompanyCommand } from '../cli/define';
import { withCompany, type CompanyOption } from '../cli/session';
import { printTable } from '../cli/table';
import { pageQuery } from '../http/paging';
import { changesAfter } from './feed';

export function changeCommands(program: Command): void {
  addCompanyCommand(program, {
    usage: 'changes',
    description: 'Read the feed of everything submitted or decided',
    example: 'changes --cursor 1200 --json',
  })
    .option('--cursor <cursor>', 'where the last reading ended; by default, the beginning')
    .option('--limit <count>', 'at most this many, up to 1000; by default 100')
    .option('--json', 'print the page as the API gives it, with the records')
    .action((options: CompanyOption & { json?: boolean }) =>
      withCompany(options, async ({ db }, company) => {
        const page = await changesAfter(db, company.id, parse(pageQuery, options));
        if (options.json) return console.log(JSON.stringify(page));
        printTable(
          page.items.map(({ employeeId, record, ...change }) => change),
          'Nothing new.',
        );
        console.log(`${page.hasMore ? 'There is more. ' : ''}Go on with --cursor ${page.nextCursor}`);
      }),
    );
}
