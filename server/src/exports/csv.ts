import { Readable } from 'node:stream';

import { calendarDate, daysBetween, type DateRange } from '@timecard/domain';
import { stringify } from 'csv-stringify/sync';
import { object, string, type InferType } from 'yup';

import type { Company } from '../companies/company';
import type { Services } from '../services';

export type Cell = string | number | boolean | null;

/** A table for payroll, over a range of days. */
export interface CsvExport {
  /** Its route is `/hr/export/<name>`, and its command `export <name>`. */
  name: string;
  summary: string;
  columns: readonly string[];
  /** The columns whose decimal point is a comma where semicolons part the cells. */
  decimals?: readonly string[];
  /** The rows, a moderate number at a time, each in the order of `columns`. */
  rows: (services: Services, company: Company, range: DateRange) => AsyncIterable<Cell[][]>;
}

const DELIMITERS = { comma: ',', semicolon: ';' };
const MAX_DAYS = 3660;

export const exportQuery = object({
  from: calendarDate().required(),
  to: calendarDate().required(),
  delimiter: string().oneOf(['comma', 'semicolon'] as const),
})
  .test(
    'in-order',
    { en: '"to" cannot be before "from".', sv: '"to" kan inte vara före "from".' },
    ({ from, to }) => !(to < from),
  )
  .test(
    'not-too-long',
    { en: 'An export covers at most ten years.', sv: 'En export omfattar högst tio år.' },
    ({ from, to }) => !(daysBetween(from, to) >= MAX_DAYS),
  );

type ExportQuery = InferType<typeof exportQuery>;

async function* csvChunks(
  table: CsvExport,
  services: Services,
  company: Company,
  query: ExportQuery,
): AsyncGenerator<string> {
  const options = {
    delimiter: DELIMITERS[query.delimiter ?? 'comma'],
    record_delimiter: 'windows',
    // A spreadsheet that expects the other delimiter must not find a cell, or a formula, in someone's text.
    quoted_match: /[,;\t\r\n]/,
    escape_formulas: true,
    cast: { boolean: String },
  };
  const decimals = query.delimiter === 'semicolon' ? (table.decimals ?? []) : [];
  const decimalIndexes = decimals.map((name) => table.columns.indexOf(name));
  // The byte order mark tells Excel that this is UTF-8.
  let header = stringify([[...table.columns]], { ...options, bom: true });
  for await (const rows of table.rows(services, company, { start: query.from, end: query.to })) {
    for (const index of decimalIndexes) {
      for (const row of rows) row[index] = row[index]?.toString().replace('.', ',') ?? null;
    }
    yield header + stringify(rows, options);
    header = '';
  }
  yield header;
}

/** The export as a spreadsheet opens it, made no faster than it is read. */
export const csvStream = (
  table: CsvExport,
  services: Services,
  company: Company,
  query: ExportQuery,
): Readable => Readable.from(csvChunks(table, services, company, query), { objectMode: false });
