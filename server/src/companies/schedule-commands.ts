import {
  addDays,
  formatDuration,
  holidaySchema,
  parse,
  scheduleSchema,
  weekdayName,
  type CalendarDate,
  type Holiday,
  type Schedule,
} from '@timecard/domain';
import { InvalidArgumentError, type Command } from 'commander';

import { addCommand, addCompanyCommand } from '../cli/define';
import { withCompany, type CompanyOption } from '../cli/session';
import { printTable } from '../cli/table';
import { typedDate, typedHours } from '../cli/typed';
import { findEmployee } from './staff';
import { setCompanySchedule, setHoliday, setOwnSchedule } from './update';

interface ScheduleOptions extends CompanyOption {
  employee?: string;
  from: CalendarDate;
}

const A_MONDAY = '2001-01-01';
const weekdayHeading = (weekday: number): string => weekdayName(addDays(A_MONDAY, weekday), 'en').slice(0, 3);

const printSchedules = (schedules: Schedule[]): void =>
  printTable(
    schedules.map(({ from, minutes }) => ({
      from,
      ...Object.fromEntries(
        minutes.map((length, weekday) => [weekdayHeading(weekday), formatDuration(length)]),
      ),
    })),
    'There are no schedules.',
  );

const changeSchedule = (options: ScheduleOptions, minutes?: number[]): Promise<void> =>
  withCompany(options, async ({ db, writer }, company) => {
    const { employee, from } = options;
    if (employee === undefined)
      return printSchedules(await setCompanySchedule(db, company.id, from, minutes));
    const { id: employeeId } = await findEmployee(db, company, employee);
    printSchedules(
      await writer.alone({ employeeId, by: 'hr' }, (write) => setOwnSchedule(write, from, minutes)),
    );
  });

function weekOf(hours: string[]): number[] {
  if (hours.length !== 5 && hours.length !== 7) {
    throw new InvalidArgumentError(
      'Give the hours of five or seven days, Monday first, with spaces between.',
    );
  }
  return [...hours.map(typedHours), 0, 0].slice(0, 7);
}

export function scheduleCommands(program: Command): void {
  const example = 'schedules set --from 2026-09-01 8 8 8 8 7:30';
  const group = addCommand(program, { usage: 'schedules', description: 'Set the expected hours', example });
  const add = (help: Parameters<typeof addCompanyCommand>[1]): Command =>
    addCompanyCommand(group, help).option(
      '--employee <email>',
      "one person's own, in place of the company's default",
    );

  add({ usage: 'list', description: 'List the schedules', example: 'schedules list' }).action(
    (options: ScheduleOptions) =>
      withCompany(options, async ({ db }, company) =>
        printSchedules(
          (options.employee ? await findEmployee(db, company, options.employee) : company).schedules,
        ),
      ),
  );

  add({ usage: 'set <hours...>', description: 'Set the hours of five or seven days, Monday first', example })
    .requiredOption('--from <date>', 'the first day it holds', typedDate)
    .action((hours: string[], options: ScheduleOptions) =>
      changeSchedule(options, parse(scheduleSchema, { from: options.from, minutes: weekOf(hours) }).minutes),
    );

  add({ usage: 'remove', description: 'Remove a schedule', example: 'schedules remove --from 2026-09-01' })
    .requiredOption('--from <date>', 'the day it begins', typedDate)
    .action((options: ScheduleOptions) => changeSchedule(options));
}

const printHolidays = (holidays: Holiday[]): void =>
  printTable(
    holidays.map(({ date, name }) => ({ date, name })),
    'There are no holidays.',
  );

export function holidayCommands(program: Command): void {
  const example = 'holidays add 2026-12-25 "Christmas Day"';
  const group = addCommand(program, {
    usage: 'holidays',
    description: 'Set the days on which no work is expected',
    example,
  });

  addCompanyCommand(group, {
    usage: 'list',
    description: 'List the holidays',
    example: 'holidays list',
  }).action((options: CompanyOption) =>
    withCompany(options, async (_, company) => printHolidays(company.holidays)),
  );

  addCompanyCommand(group, {
    usage: 'add <date> <name...>',
    description: 'Add or rename a holiday',
    example,
  }).action((day: string, words: string[], options: CompanyOption) => {
    const { date, name } = parse(holidaySchema, { date: typedDate(day), name: words.join(' ') });
    return withCompany(options, async ({ db }, { id }) =>
      printHolidays(await setHoliday(db, id, date, name)),
    );
  });

  addCompanyCommand(group, {
    usage: 'remove <date>',
    description: 'Remove a holiday',
    example: 'holidays remove 2026-12-25',
  }).action((day: string, options: CompanyOption) =>
    withCompany(options, async ({ db }, { id }) => printHolidays(await setHoliday(db, id, typedDate(day)))),
  );
}
