import { writeFile } from 'node:fs/promises';

import { formatDuration, formatSpan, type Claim, type Expense, type Trip } from '@timecard/domain';
import { Option, type Command } from 'commander';

import { addCommand, addCompanyCommand } from '../cli/define';
import { withCompany, type CompanyOption } from '../cli/session';
import { printTable } from '../cli/table';
import type { Company } from '../companies/company';
import { fullNameOf, type EmployeeName } from '../companies/staff';
import { companyFile } from '../files/store';
import { allPages } from '../http/paging';
import type { Claims, ReceivedQuery } from './claims';
import { decisionOf, DECISIONS, RECEIVED_STATUSES } from './decisions';
import { expenses } from './expense-actions';
import { trips } from './trip-actions';

const EXAMPLE_ID = '16fd2706-8baf-433b-82eb-8c7fada847da';

type Columns<Row> = (row: Row, company: Company) => Record<string, string | boolean>;

const expenseColumns: Columns<Expense> = (expense) => ({
  date: expense.date,
  merchant: expense.merchant,
  amount: `${expense.amount} ${expense.currency}`,
  VAT: expense.vatAmount,
  category: expense.category,
  receipt: expense.receiptImageId !== null,
  description: expense.description,
});

const tripColumns: Columns<Trip> = (trip, { calendar }) => ({
  year: calendar.dateOf(trip.departAt).slice(0, 4),
  when: formatSpan(trip.departAt, trip.returnAt, calendar, 'en'),
  time: formatDuration(trip.travelMinutes),
  destination: trip.destination,
  purpose: trip.purpose,
});

function addGroup<Row extends Claim>(
  program: Command,
  claims: Claims<Row>,
  columnsOf: Columns<Row>,
): Command {
  const { table, type } = claims;
  const example = `${table} list --status submitted`;
  const group = addCommand(program, { usage: table, description: `See and decide ${table}`, example });

  const print = (lines: (Row & EmployeeName)[], company: Company): void =>
    printTable(
      lines.map((line) => ({
        id: line.id,
        number: line.employeeNumber,
        name: fullNameOf(line),
        status: line.status,
        ...columnsOf(line, company),
        note: line.returnNote,
      })),
      `There are no such ${table}.`,
    );

  addCompanyCommand(group, {
    usage: 'list',
    description: `Show the ${table} that have been submitted`,
    example,
  })
    .addOption(new Option('--status <status>', 'only those with this status').choices(RECEIVED_STATUSES))
    .option('--employee <employee>', 'a work email or an employee number')
    .action((options: CompanyOption & ReceivedQuery) =>
      withCompany(options, async ({ db }, company) =>
        print(await allPages((page) => claims.receivedPage(db, company, { ...options, ...page })), company),
      ),
    );

  addCompanyCommand(group, {
    usage: 'show <id>',
    description: `Show one ${type}`,
    example: `${table} show ${EXAMPLE_ID}`,
  }).action((id: string, options: CompanyOption) =>
    withCompany(options, async ({ db }, company) => print([await claims.received(db, company, id)], company)),
  );

  for (const { verb, status, summary } of DECISIONS) {
    const needsNote = status === 'returned';
    const command = addCompanyCommand(group, {
      usage: `${verb} <id>`,
      description: summary(type),
      example: `${table} ${verb} ${EXAMPLE_ID}${needsNote ? ' --note "The date is wrong"' : ''}`,
    }).action((id: string, options: CompanyOption) =>
      withCompany(options, async ({ db, writer }, company) => {
        const decision = decisionOf(status, options);
        const before = await claims.received(db, company, id);
        const author = { employeeId: before.employeeId, by: 'hr' } as const;
        const after = await writer.alone(author, (write) => claims.decide(write, id, decision));
        print([{ ...before, ...after }], company);
      }),
    );
    if (needsNote) command.requiredOption('--note <text>', 'what the employee is to correct');
  }
  return group;
}

export function expenseCommands(program: Command): void {
  addCompanyCommand(addGroup(program, expenses, expenseColumns), {
    usage: 'receipt <id> [file]',
    description: "Save an expense's receipt as a new JPEG file",
    example: `expenses receipt ${EXAMPLE_ID} receipt.jpg`,
  }).action((id: string, path: string | undefined, options: CompanyOption) =>
    withCompany(options, async ({ db }, company) => {
      const { receiptImageId } = await expenses.received(db, company, id);
      if (receiptImageId === null) throw new Error('This expense has no receipt.');
      const { name, content } = await companyFile(db, company.id, receiptImageId);
      await writeFile(path ?? name, content, { flag: 'wx', mode: 0o600 });
      console.log(`Saved ${path ?? name}`);
    }),
  );
  addGroup(program, trips, tripColumns);
}
