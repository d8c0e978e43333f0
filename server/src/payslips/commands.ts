import { parse, readTypedMoney } from '@timecard/domain';
import type { Command } from 'commander';
import { readFile, stat } from 'node:fs/promises';

import { addCommand, addCompanyCommand } from '../cli/define';
import { withCompany, type CompanyOption } from '../cli/session';
import { printTable } from '../cli/table';
import { typedDate } from '../cli/typed';
import { findEmployee } from '../companies/staff';
import { allPages } from '../http/paging';
import { checkPayslipSize, payslipSchema, publishPayslip, removePayslip } from './publish';
import { companyPayslipPage, companyPayslipQuery } from './queries';

interface PublishOptions extends CompanyOption {
  payDate: string;
  period: string;
  net: string;
  currency?: string;
}

const OUTCOMES = { created: 'Published', replaced: 'Replaced', unchanged: 'Already published:' };

const PUBLISH_EXAMPLE =
  'payslips publish asa@example.com asa.pdf --pay-date 2026-09-25 --period "September 2026" --net 27450.00';

const publish = (name: string, file: string, options: PublishOptions): Promise<void> =>
  withCompany(options, async ({ db, writer }, company) => {
    const input = parse(payslipSchema, {
      payDate: options.payDate,
      periodLabel: options.period,
      netAmount: readTypedMoney(options.net),
      currency: options.currency?.toUpperCase(),
    });
    const { id, workEmail } = await findEmployee(db, company, name);
    checkPayslipSize((await stat(file)).size);
    const pdf = await readFile(file);
    const { outcome, periodLabel } = await writer.alone({ employeeId: id, by: 'hr' }, (write) =>
      publishPayslip(write, input, pdf),
    );
    console.log(`${OUTCOMES[outcome]} the payslip of ${workEmail} for ${periodLabel}.`);
  });

const list = (employee: string | undefined, options: CompanyOption): Promise<void> =>
  withCompany(options, async ({ db }, company) => {
    const filter = parse(companyPayslipQuery, { ...options, employee });
    const payslips = await allPages((page) => companyPayslipPage(db, company, { ...filter, ...page }));
    printTable(
      payslips.map(({ id, workEmail, payDate, periodLabel, netAmount, currency }) => ({
        id,
        workEmail,
        payDate,
        periodLabel,
        netAmount,
        currency,
      })),
      'There are no such payslips.',
    );
  });

const remove = (id: string, options: CompanyOption): Promise<void> =>
  withCompany(options, async ({ db }, company) => {
    const { periodLabel } = await removePayslip(db, company, id);
    console.log(`Removed the payslip for ${periodLabel}.`);
  });

export function payslipCommands(program: Command): void {
  const payslips = addCommand(program, {
    usage: 'payslips',
    description: 'Publish and list payslips',
    example: PUBLISH_EXAMPLE,
  });

  addCompanyCommand(payslips, {
    usage: 'publish <employee> <file>',
    description: 'Publish a PDF, or replace the one with the same pay date and period',
    example: PUBLISH_EXAMPLE,
  })
    .requiredOption('--pay-date <date>', 'the day the salary is paid', typedDate)
    .requiredOption('--period <label>', 'the name that the employee sees')
    .requiredOption('--net <amount>', 'the sum paid out')
    .option('--currency <code>', "by default the company's")
    .action(publish);

  addCompanyCommand(payslips, {
    usage: 'list [employee]',
    description: 'List payslips, latest pay date first',
    example: 'payslips list --pay-date 2026-09-25',
  })
    .option('--pay-date <date>', 'only those paid on this day', typedDate)
    .action(list);

  addCompanyCommand(payslips, {
    usage: 'remove <id>',
    description: 'Take back a payslip and its file',
    example: 'payslips remove 3f2b8c1e-7a54-4c09-9d6e-5b1a2c3d4e5f',
  }).action(remove);
}
