import { pipeline } from 'node:stream/promises';

import { parse, type DateRange } from '@timecard/domain';
import type { Command } from 'commander';

import { addCommand, addCompanyCommand } from '../cli/define';
import { withCompany, type CompanyOption } from '../cli/session';
import { typedDays } from '../cli/typed';
import { EXPORTS } from './all';
import { csvStream, exportQuery } from './csv';

interface ExportOptions extends CompanyOption {
  from: DateRange;
  to: DateRange;
  semicolon?: boolean;
}

const exampleOf = (name: string): string => `export ${name} --from 2026-09-01 --to 2026-09-30 > ${name}.csv`;

export function exportCommands(program: Command): void {
  const group = addCommand(program, {
    usage: 'export',
    description: 'Write CSV for payroll to standard output',
    example: exampleOf('time'),
  });
  for (const table of EXPORTS) {
    addCompanyCommand(group, {
      usage: table.name,
      description: table.summary,
      example: exampleOf(table.name),
    })
      .requiredOption('--from <date>', 'the first day, or a month such as 2026-09', typedDays)
      .requiredOption('--to <date>', 'the last day, or a month', typedDays)
      .option('--semicolon', 'semicolons and decimal commas, as spreadsheets expect in much of Europe')
      .action(({ from, to, semicolon, ...options }: ExportOptions) => {
        const query = parse(exportQuery, {
          from: from.start,
          to: to.end,
          delimiter: semicolon ? 'semicolon' : 'comma',
        });
        return withCompany(options, (services, company) =>
          pipeline(csvStream(table, services, company, query), process.stdout, { end: false }),
        );
      });
  }
}
