import { parse, reasonNamed } from '@timecard/domain';
import { Option, type Command } from 'commander';

import { addCommand, addCompanyCommand } from '../cli/define';
import { withCompany, withServices, type CompanyOption } from '../cli/session';
import { printTable } from '../cli/table';
import { lowerCase, upperCase } from '../cli/typed';
import type { Company } from './company';
import { createCompany } from './create';
import { newCompanySchema, reasonCodeSchema, reasonSchema, settingsEditSchema } from './schemas';
import { changeSettings, retireReason, setReason } from './update';

const identityOptions = (): Option[] => [
  new Option('--name <name>', "the company's name"),
  new Option('--zone <zone>', 'the IANA time zone that days and periods follow'),
  new Option('--country <code>', 'two letters, such as SE').argParser(upperCase),
  new Option('--currency <code>', 'the default for expenses, such as SEK').argParser(upperCase),
  new Option('--period <length>', 'week or month').argParser(lowerCase),
];

const settingsOf = (options: Record<string, unknown>): Record<string, unknown> => ({
  companyName: options.name,
  timeZone: options.zone,
  country: options.country,
  currencyDefault: options.currency,
  periodLength: options.period,
  locationOnClock: options.location,
  reportDueDays: options.dueDays,
  expenseCategories: options.categories,
});

function printSettings({ id, settings }: Company): void {
  const values = {
    id,
    name: settings.companyName,
    zone: settings.timeZone,
    country: settings.country,
    currency: settings.currencyDefault,
    period: settings.periodLength,
    location: settings.locationOnClock,
    'due-days': settings.reportDueDays,
    categories: settings.expenseCategories.join(', '),
  };
  printTable(
    Object.entries(values).map(([setting, value]) => ({ setting, value })),
    '',
  );
}

export function companyCommands(program: Command): void {
  const example =
    'company create --name "Nordvik Care" --zone Europe/Stockholm --country SE --currency SEK --period month';
  const group = addCommand(program, {
    usage: 'company',
    description: 'Create a company and change its settings',
    example,
  });

  const create = addCommand(group, {
    usage: 'create',
    description: 'Create a company, with reasons and categories that can be edited',
    example,
  });
  for (const option of identityOptions()) create.addOption(option.makeOptionMandatory());
  create.action((options: Record<string, string>) => {
    const input = parse(newCompanySchema, settingsOf(options));
    return withServices(async (services) => printSettings(await createCompany(services, input)));
  });

  addCommand(group, { usage: 'list', description: 'List the companies', example: 'company list' }).action(
    () =>
      withServices(async ({ db }) =>
        printTable(
          await db.selectFrom('companies').select(['name', 'timeZone', 'id']).orderBy('name').execute(),
          'There are no companies.',
        ),
      ),
  );

  addCompanyCommand(group, {
    usage: 'show',
    description: 'Show the settings',
    example: 'company show',
  }).action((options: CompanyOption) => withCompany(options, async (_, company) => printSettings(company)));

  const set = addCompanyCommand(group, {
    usage: 'set',
    description: 'Change settings. The zone and the period length are fixed once time is recorded',
    example: 'company set --location optional --due-days 5',
  });
  for (const option of identityOptions()) set.addOption(option);
  set
    .option(
      '--location <mode>',
      'off, or optional: recorded with clock actions if the employee consents',
      lowerCase,
    )
    .option('--due-days <days>', 'a report is due this many days after its period', Number)
    .option('--categories <list>', 'the expense categories, separated by commas', (list) =>
      list.split(',').map((name) => name.trim()),
    )
    .action((options: CompanyOption & Record<string, unknown>) => {
      const edit = parse(settingsEditSchema, settingsOf(options));
      if (Object.keys(edit).length === 0) set.error('error: name at least one setting to change');
      return withCompany(options, async ({ db }, { id }) =>
        printSettings(await changeSettings(db, id, edit)),
      );
    });
}

function printReasons({ settings }: Company): void {
  const rows = [...settings.absenceReasons, ...settings.retiredAbsenceReasons].map((reason) => ({
    code: reason.code,
    label: reason.label,
    swedish: reason.translations?.sv,
    'needs dates': reason.requiresDates,
    'part day': reason.allowsPartDay,
    retired: settings.retiredAbsenceReasons.includes(reason),
  }));
  printTable(rows, 'There are no reasons.');
}

interface ReasonOptions extends CompanyOption {
  label?: string;
  swedish?: string;
  dates?: boolean;
  partDay?: boolean;
}

export function reasonCommands(program: Command): void {
  const group = addCommand(program, {
    usage: 'reasons',
    description: 'Edit the absence reasons',
    example: 'reasons list',
  });

  addCompanyCommand(group, {
    usage: 'list',
    description: 'List the reasons',
    example: 'reasons list',
  }).action((options: CompanyOption) => withCompany(options, async (_, company) => printReasons(company)));

  addCompanyCommand(group, {
    usage: 'set <code>',
    description: 'Add, change or bring back a reason; what is left out stays',
    example: 'reasons set study --label "Study leave" --swedish Studieledighet --part-day',
  })
    .option('--label <text>', 'its name; needed for a new reason')
    .option('--swedish <text>', 'its name in Swedish')
    .option('--dates', 'it needs an end date (the default for a new reason)')
    .option('--no-dates', 'it can be reported on the spot, with no end')
    .option('--part-day', 'it can be taken at less than 100%')
    .option('--no-part-day', 'it is always 100% (the default for a new reason)')
    .action((code: string, options: ReasonOptions) =>
      withCompany(options, async ({ db }, company) => {
        const before = reasonNamed(code, company.settings);
        const reason = parse(reasonCodeSchema.concat(reasonSchema), {
          code,
          label: options.label ?? before?.label,
          translations: { ...before?.translations, ...(options.swedish && { sv: options.swedish }) },
          requiresDates: options.dates ?? before?.requiresDates ?? true,
          allowsPartDay: options.partDay ?? before?.allowsPartDay ?? false,
        });
        printReasons(await setReason(db, company.id, reason));
      }),
    );

  addCompanyCommand(group, {
    usage: 'retire <code>',
    description: 'Stop offering a reason. Requests that have it keep it',
    example: 'reasons retire unpaid_leave',
  }).action((code: string, options: CompanyOption) =>
    withCompany(options, async ({ db }, { id }) => printReasons(await retireReason(db, id, code))),
  );
}
