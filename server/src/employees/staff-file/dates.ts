import { twoDigits, type CalendarDate } from '@timecard/domain';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = ['en', 'sv'].map((language) => {
  const format = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, month) => format.format(Date.UTC(2000, month)).toLowerCase());
});

// Spreadsheets and databases often give a date the time of midnight.
const MIDNIGHT = /[ T](0?0:00(:00(\.0+)?)?|12:00(:00)? ?AM)(Z|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4})(?:[-/. ](\d\d?)[-/. ](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)([-/. ]) ?(\d\d?)[-/. ] ?(\d{4})$/;
const DAY_THEN_NAME = /^(?<day>\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?(?<name>\p{L}{3,})[-/., ]*(?<year>\d{4})$/u;
const NAME_THEN_DAY = /^(?<name>\p{L}{3,})[-/. ]+(?<day>\d\d?)(?:st|nd|rd|th)?[-/, ]+(?<year>\d{4})$/u;

const dateOf = (year: string, month: string | number, day: string): CalendarDate =>
  `${year}-${twoDigits(Number(month))}-${twoDigits(Number(day))}`;

function withMonthName(spelling: string): CalendarDate | undefined {
  const { day, name, year } = (DAY_THEN_NAME.exec(spelling) ?? NAME_THEN_DAY.exec(spelling))?.groups ?? {};
  if (!day || !name || !year) return undefined;
  const month = Math.max(
    ...MONTH_NAMES.map((names) => names.findIndex((full) => full.startsWith(name.toLowerCase()))),
  );
  return month < 0 ? undefined : dateOf(year, month + 1, day);
}

/**
 * Tells the order that the file proves for a cell, as 25/03/2026 does for 01/02/2026. Only dates with
 * the same separator count: a spreadsheet writes its own one way, and keeps what it can't read as typed.
 */
export function provenOrders(cells: string[]): (cell: string) => DateOrder | undefined {
  const partsOf = (cell: string): string[] => YEAR_LAST.exec(cell.replace(MIDNIGHT, '')) ?? [];
  const proofs = new Set<string>();
  for (const [, first, separator, second] of cells.map(partsOf)) {
    if (Number(first) > 12) proofs.add(`${separator}dmy`);
    if (Number(second) > 12) proofs.add(`${separator}mdy`);
  }
  return (cell) => {
    const [, , separator] = partsOf(cell);
    const [order, other] = DATE_ORDERS.filter((candidate) => proofs.has(`${separator}${candidate}`));
    return other ? undefined : order;
  };
}

/** Every date that the spelling can mean: none if it is unknown, and two if it is ambiguous. */
export function readingsOf(cell: string, order: DateOrder | undefined): CalendarDate[] {
  const spelling = cell.replace(MIDNIGHT, '');
  const yearFirst = YEAR_FIRST.exec(spelling);
  if (yearFirst)
    return [dateOf(yearFirst[1]!, (yearFirst[2] ?? yearFirst[4])!, (yearFirst[3] ?? yearFirst[5])!)];

  const [, first, separator, second, year] = YEAR_LAST.exec(spelling) ?? [];
  if (!first || !second || !year) {
    const date = withMonthName(spelling);
    return date ? [date] : [];
  }
  const readings = { dmy: dateOf(year, second, first), mdy: dateOf(year, first, second) };
  if (order) return [readings[order]];
  // Where dates are written with dots, the day comes first.
  if (Number(first) > 12 || separator === '.') return [readings.dmy];
  if (Number(second) > 12) return [readings.mdy];
  return [...new Set(Object.values(readings))];
}
