import { Option, type Command } from 'commander';

import { addCompanyCommand, sharedGroup } from '../cli/define';
import { withCompany, type CompanyOption } from '../cli/session';
import { printTable } from '../cli/table';
import { lowerCase, typedDate } from '../cli/typed';
import { findEmployee, fullNameOf } from '../companies/staff';
import { allPages } from '../http/paging';
import type { ImportFlags } from './import-command';
import { listStaff, setEmploymentEnd } from './staff';
import { DATE_ORDERS } from './staff-file/dates';
import { REQUIRED_FIELDS, STAFF_FIELDS } from './staff-record';

const COLUMNS = `
Needed columns:
  ${REQUIRED_FIELDS.join(', ')}
Optional columns:
  ${STAFF_FIELDS.filter((field) => !REQUIRED_FIELDS.includes(field)).join(', ')}`;

export function employeeCommands(program: Command): void {
  const employees = sharedGroup(program, 'employees');

  addCompanyCommand(employees, {
    usage: 'import <file>',
    description: 'Add and update employees from a CSV file: all rows, or none',
    example: 'employees import staff.csv --dry-run',
  })
    .option('--dry-run', 'check the file and show what would change')
    .option('--encoding <name>', 'such as windows-1252 or utf-16 (default: utf-8)')
    .addOption(new Option('--date-order <order>', 'how to read a date like 01/02/2026').choices(DATE_ORDERS))
    .addHelpText('after', COLUMNS)
    .action(async (file: string, flags: ImportFlags) =>
      (await import('./import-command')).importFile(file, flags),
    );

  addCompanyCommand(employees, {
    usage: 'list',
    description: 'Show the staff, and who has set a password',
    example: 'employees list',
  }).action((flags: CompanyOption) =>
    withCompany(flags, async (services, company) => {
      const staff = await allPages((query) => listStaff(services, company, query));
      printTable(
        staff.map((employee) => ({
          number: employee.employeeNumber,
          name: fullNameOf(employee),
          email: employee.workEmail,
          department: employee.department,
          start: employee.employmentStart,
          end: employee.employmentEnd,
          account: employee.account.replace('_', ' '),
        })),
        'There are no employees yet. Run "timecard employees import FILE".',
      );
    }),
  );

  addCompanyCommand(employees, {
    usage: 'leave <employee> <last-day>',
    description:
      'End an employment. After that day they cannot sign in, and their records stay. "none" takes it back',
    example: 'employees leave asa@example.com 2026-12-31',
  }).action((typed: string, typedDay: string, flags: CompanyOption) =>
    withCompany(flags, async (services, company) => {
      const employee = await findEmployee(services.db, company, typed);
      const lastDay = lowerCase(typedDay) === 'none' ? null : typedDate(typedDay);
      await setEmploymentEnd(services, employee, lastDay);
      console.log(`${employee.workEmail} ${lastDay ? `can sign in through ${lastDay}` : 'has no last day'}.`);
    }),
  );
}
