import {
  LOCATION_MODES,
  PERIOD_LENGTHS,
  type AbsenceReason,
  type CompanySettings,
  type Holiday,
  type OffsetChange,
  type Schedule,
  type Settings,
  type Words,
} from '@timecard/domain';

import {
  BOOLEAN,
  DATE,
  ID,
  INSTANT,
  INTEGER,
  listOf,
  noted,
  objectOf,
  oneOf,
  optional,
  orNull,
  pageWith,
  record,
  TEXT,
  type Fields,
} from '../http/shapes';

const REASON = record<AbsenceReason>('AbsenceReason', {
  code: TEXT,
  label: TEXT,
  translations: optional(objectOf<Partial<Words>>({ en: optional(TEXT), sv: optional(TEXT) })),
  requiresDates: BOOLEAN,
  allowsPartDay: BOOLEAN,
});

const SCHEDULE = record<Schedule>('Schedule', {
  from: DATE,
  minutes: noted(listOf(INTEGER), 'For each weekday, Monday first.'),
});

const HOLIDAY = record<Holiday>('Holiday', { date: DATE, name: TEXT });

const COMPANY_FIELDS: Fields<CompanySettings> = {
  companyId: ID,
  companyName: TEXT,
  timeZone: TEXT,
  country: TEXT,
  locationOnClock: oneOf(LOCATION_MODES),
  periodLength: oneOf(PERIOD_LENGTHS),
  currencyDefault: TEXT,
  reportDueDays: INTEGER,
  absenceReasons: listOf(REASON),
  retiredAbsenceReasons: noted(listOf(REASON), 'No longer offered, but still named by older requests.'),
  expenseCategories: listOf(TEXT),
};

export const COMPANY_SETTINGS = record<CompanySettings>('CompanySettings', COMPANY_FIELDS);
export const SCHEDULES = pageWith(SCHEDULE);
export const HOLIDAYS = pageWith(HOLIDAY);

export const SETTINGS = record<Settings>('Settings', {
  ...COMPANY_FIELDS,
  employmentStart: DATE,
  employmentEnd: orNull(DATE),
  schedules: listOf(SCHEDULE),
  holidays: listOf(HOLIDAY),
  offsetChanges: noted(
    listOf(objectOf<OffsetChange>({ from: INSTANT, offsetMinutes: INTEGER })),
    "The company's time zone as a table.",
  ),
});
