import { formatAbsenceTimes, formatDay, parse, reasonNamed, type CalendarDate } from '@timecard/domain';
import { InvalidArgumentError, Option, type Command } from 'commander';

import { addCommand, addCompanyCommand } from '../cli/define';
import { withCompany, type CompanyOption } from '../cli/session';
import { printTable } from '../cli/table';
import { typedDate, typedInstant } from '../cli/typed';
import type { Company } from '../companies/company';
import { fullNameOf } from '../companies/staff';
import { allPages } from '../http/paging';
import type { SoleWrite } from '../writes/write';
import { decideRequest, returnFromAbsence } from './actions';
import { DECISIONS, decisionSchema, VERSION_HELP } from './decisions';
import { awaitingDecision, awayNow, readAbsence, receivedAbsence, type AbsenceLine } from './overview';
import type { MarkedAbsence } from './tables';

const EXAMPLE_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

const remarksOn = (line: AbsenceLine, { calendar }: Company): string =>
  [
    line.clockedInAt && `clocked in again ${formatDay(calendar.dateOf(line.clockedInAt), 'en')}`,
    line.changedAfterCompletion && 'changed after completion',
    line.endedBy === 'hr' && 'ended by HR',
    line.comment && `"${line.comment}"`,
    line.decisionNote && `HR: "${line.decisionNote}"`,
  ]
    .filter(Boolean)
    .join('; ');

const printAbsences = (lines: AbsenceLine[], company: Company, whenEmpty = ''): void =>
  printTable(
    lines.map((line) => ({
      id: line.id,
      number: line.employeeNumber,
      name: fullNameOf(line),
      reason: reasonNamed(line.reasonCode, company.settings)?.label,
      year: company.calendar.dateOf(line.fromAt).slice(0, 4),
      when: formatAbsenceTimes(line, company.calendar, 'en'),
      extent: `${line.partDayPercent}%`,
      status: line.status,
      version: line.version,
      remarks: remarksOn(line, company),
    })),
    whenEmpty,
  );

const change = (
  id: string,
  options: CompanyOption,
  rule: (write: SoleWrite) => Promise<MarkedAbsence>,
): Promise<void> =>
  withCompany(options, async ({ db, writer }, company) => {
    const before = await receivedAbsence(db, company, id);
    const after = await writer.alone({ employeeId: before.employeeId, by: 'hr' }, rule);
    printAbsences([{ ...before, ...after }], company);
  });

const LISTS = [
  { usage: 'away', description: 'Show who is away now', list: awayNow, whenEmpty: 'Nobody is away.' },
  {
    usage: 'pending',
    description: 'Show what awaits a decision',
    list: awaitingDecision,
    whenEmpty: 'Nothing awaits a decision.',
  },
];

export function absenceCommands(program: Command): void {
  const group = addCommand(program, {
    usage: 'absences',
    description: 'See and decide absence requests',
    example: 'absences pending',
  });

  for (const { usage, description, list, whenEmpty } of LISTS) {
    addCompanyCommand(group, { usage, description, example: `absences ${usage}` }).action(
      (options: CompanyOption) =>
        withCompany(options, async (services, company) =>
          printAbsences(await allPages((page) => list(services, company, page)), company, whenEmpty),
        ),
    );
  }

  addCompanyCommand(group, {
    usage: 'show <id>',
    description: 'Show one request',
    example: `absences show ${EXAMPLE_ID}`,
  }).action((id: string, options: CompanyOption) =>
    withCompany(options, async ({ db }, company) =>
      printAbsences([await readAbsence(db, company, id)], company),
    ),
  );

  for (const { verb, status, summary } of DECISIONS) {
    addCompanyCommand(group, {
      usage: `${verb} <id>`,
      description: summary,
      example: `absences ${verb} ${EXAMPLE_ID}`,
    })
      .option('--note <text>', 'shown to the employee')
      .option('--version <number>', VERSION_HELP, Number)
      .action((id: string, options: CompanyOption) => {
        const decision = { status, note: '', ...parse(decisionSchema, options) };
        return change(id, options, (write) => decideRequest(write, id, decision));
      });
  }

  addCompanyCommand(group, {
    usage: 'end <id>',
    description: "End an open absence for someone who can't. It is marked as HR's doing",
    example: `absences end ${EXAMPLE_ID} --last-day 2026-10-01`,
  })
    .option('--last-day <date>', 'the last day away', typedDate)
    .addOption(
      new Option('--at <time>', 'when they came back, such as "2026-10-01 13:00"').conflicts('lastDay'),
    )
    .action(
      (id: string, { lastDay, at, ...options }: CompanyOption & { lastDay?: CalendarDate; at?: string }) => {
        if (!lastDay && !at) throw new InvalidArgumentError('Give --last-day or --at.');
        return change(id, options, (write) => {
          const { calendar } = write.company;
          return returnFromAbsence(
            write,
            id,
            lastDay ? calendar.endOfDay(lastDay) : typedInstant(at!, calendar),
          );
        });
      },
    );
}
