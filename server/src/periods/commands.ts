import {
  formatDuration,
  formatPeriod,
  parse,
  PERIOD_STATUSES,
  periodBefore,
  periodOf,
  text,
  type DateRange,
  type PeriodDetail,
  type PeriodStatus,
} from '@timecard/domain';
import { InvalidArgumentError, Option, type Command } from 'commander';

import { addCommand, addCompanyCommand, type Help } from '../cli/define';
import { withCompany, type CompanyOption } from '../cli/session';
import { printTable } from '../cli/table';
import { typedDays } from '../cli/typed';
import type { Company } from '../companies/company';
import { findEmployee, fullNameOf } from '../companies/staff';
import { allPages } from '../http/paging';
import type { Write } from '../writes/write';
import { approveReport, completeReport, reopenReport } from './actions';
import { reopenRequests, reportsIn, type ReportLine } from './overview';
import { currentRangeOf, periodDetail } from './reports';

const EMPLOYEE_HELP = 'a work email or an employee number';
const PERIOD_HELP = 'any day in the period, or a month such as 2026-09';

function periodHolding(days: DateRange, { settings }: Company): DateRange {
  const period = periodOf(days.start, settings.periodLength);
  if (period.end < days.end)
    throw new InvalidArgumentError('This company reports by the week. Name a day in the week.');
  return period;
}

const remarksOn = (line: ReportLine): string =>
  [
    line.due && `due ${line.dueDate}`,
    line.completedBy === 'hr' && 'completed by HR',
    line.absenceChanged && 'absence changed after completion',
    line.reopenRequestedAt && `asks to reopen: ${line.reopenRequestNote}`,
  ]
    .filter(Boolean)
    .join('; ');

const printReports = (lines: ReportLine[], whenEmpty: string): void =>
  printTable(
    lines.map((line) => ({
      number: line.employeeNumber,
      name: fullNameOf(line),
      email: line.workEmail,
      period: line.start,
      status: line.status,
      worked: formatDuration(line.totalMinutes),
      remarks: remarksOn(line),
    })),
    whenEmpty,
  );

const headline = (report: PeriodDetail, name: string): string =>
  `${name}, ${formatPeriod(report, 'en')}: ${report.status}, ${formatDuration(report.totalMinutes)}.`;

const addReportCommand = (group: Command, help: Help): Command =>
  addCompanyCommand(group, help)
    .argument('<employee>', EMPLOYEE_HELP)
    .argument('<period>', PERIOD_HELP, typedDays);

type ReportRule = (write: Write, period: DateRange, note?: string) => Promise<PeriodDetail>;

const changing =
  (rule: ReportRule) =>
  (who: string, days: DateRange, options: CompanyOption & { note?: string }): Promise<void> =>
    withCompany(options, async ({ db, writer }, company) => {
      const employee = await findEmployee(db, company, who);
      const note = parse(text(), options.note ?? '');
      const report = await writer.alone({ employeeId: employee.id, by: 'hr' }, (write) =>
        rule(write, periodHolding(days, write.company), note),
      );
      console.log(headline(report, employee.workEmail));
    });

function addListings(group: Command): void {
  addCompanyCommand(group, {
    usage: 'list',
    description: 'Show who has and has not completed',
    example: 'periods list 2026-09 --status open',
  })
    .argument('[period]', `${PERIOD_HELP}; by default the last that ended`, typedDays)
    .addOption(new Option('--status <status>', 'only these reports').choices(PERIOD_STATUSES))
    .action((days: DateRange | undefined, options: CompanyOption & { status?: PeriodStatus }) =>
      withCompany(options, async (services, company) => {
        const lastEnded = periodBefore(
          currentRangeOf({ company, now: services.now() }),
          company.settings.periodLength,
        );
        const period = days ? periodHolding(days, company) : lastEnded;
        const lines = await allPages((page) =>
          reportsIn(services, company, period, { ...page, status: options.status }),
        );
        printReports(lines, `No such reports for ${formatPeriod(period, 'en')}.`);
      }),
    );

  addCompanyCommand(group, {
    usage: 'requests',
    description: 'Show who has asked to have a report reopened',
    example: 'periods requests',
  }).action((options: CompanyOption) =>
    withCompany(options, async (services, company) =>
      printReports(
        await allPages((page) => reopenRequests(services, company, page)),
        'Nobody is asking to reopen a report.',
      ),
    ),
  );

  addReportCommand(group, {
    usage: 'show',
    description: "Show someone's entries",
    example: 'periods show asa@example.com 2026-09',
  }).action((who: string, days: DateRange, options: CompanyOption) =>
    withCompany(options, async ({ db, read, now }, company) => {
      const employee = await findEmployee(db, company, who);
      const report = await periodDetail(
        { read, company, employee, now: now() },
        periodHolding(days, company),
      );
      console.log(headline(report, employee.workEmail));
      const rows = report.entries.map((entry) => ({
        date: entry.date,
        in: company.calendar.timeOf(entry.inAt),
        out: entry.outAt ? company.calendar.timeOf(entry.outAt) : 'open',
        source: entry.source,
        id: entry.id,
        comment: entry.comment,
      }));
      printTable(rows, 'It has no entries.');
    }),
  );
}

export function periodCommands(program: Command): void {
  const group = addCommand(program, {
    usage: 'periods',
    description: 'Follow up, approve and reopen time reports',
    example: 'periods list 2026-09',
  });
  addListings(group);

  addReportCommand(group, {
    usage: 'approve',
    description: 'Approve a completed report',
    example: 'periods approve asa@example.com 2026-09',
  })
    .option('--note <text>', 'shown to the employee')
    .action(changing(approveReport));

  addReportCommand(group, {
    usage: 'reopen',
    description: 'Unlock a report, which gives the employee a to-do',
    example: 'periods reopen asa@example.com 2026-09 --note "The 14th is missing"',
  })
    .option('--note <text>', 'shown to the employee')
    .action(changing(reopenReport));

  addReportCommand(group, {
    usage: 'complete',
    description: "Complete a report for someone who can't. It is marked as HR's doing",
    example: 'periods complete asa@example.com 2026-09',
  }).action(changing((write, period) => completeReport(write, period)));
}
