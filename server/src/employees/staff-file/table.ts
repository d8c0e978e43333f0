import { CsvError, parse } from 'csv-parse/sync';

import { MAX_IMPORT_ROWS, REQUIRED_FIELDS, STAFF_FIELDS, type StaffField } from '../staff-record';

/** The file as a whole cannot be used. */
export class StaffFileError extends Error {}

interface Table {
  /** As the file spells them. */
  headings: string[];
  fields: (StaffField | undefined)[];
  /** Rows are numbered as a spreadsheet shows them. */
  rows: { row: number; cells: string[] }[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 50;
const OVERLONG_LINE = /^.{20000}/m;

const simplified = (heading: string): string => heading.toLowerCase().replace(/[^\p{L}\d]/gu, '');
const FIELDS_BY_HEADING = new Map(STAFF_FIELDS.map((field) => [simplified(field), field]));
const fieldOf = (heading: string): StaffField | undefined => FIELDS_BY_HEADING.get(simplified(heading));

function findHeader(text: string): { offset: number; rowsAbove: number; delimiter: string } {
  let best = { known: 0, offset: 0, rowsAbove: 0, delimiter: ',' };
  let rowsAbove = 0;
  for (const { 1: line, index: offset } of text.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)) {
    for (const delimiter of DELIMITERS) {
      const known = new Set(line!.split(delimiter).map(fieldOf).filter(Boolean)).size;
      if (known > best.known) best = { known, offset, rowsAbove, delimiter };
    }
    if (++rowsAbove > MAX_ROWS_ABOVE_HEADER) break;
  }
  if (best.known === 0) {
    throw new StaffFileError(
      `The file has no header row. It needs the columns ${REQUIRED_FIELDS.join(', ')}.`,
    );
  }
  return best;
}

function checkHeader(fields: Table['fields'], row: number): void {
  const missing = REQUIRED_FIELDS.filter((field) => !fields.includes(field));
  if (missing.length > 0) throw new StaffFileError(`The header in row ${row} lacks: ${missing.join(', ')}.`);
  const repeated = fields.find((field, index) => field && fields.indexOf(field) < index);
  if (repeated) throw new StaffFileError(`The header in row ${row} has the column ${repeated} twice.`);
}

/** Finds the header and its separator, and splits the rows under it into trimmed cells. */
export function readTable(text: string): Table {
  if (OVERLONG_LINE.test(text))
    throw new StaffFileError('The file has a line of over 20,000 characters, so it is no staff list.');
  const { offset, rowsAbove, delimiter } = findHeader(text);
  const rows: Table['rows'] = [];
  let recordsRead = 0;
  let row = rowsAbove;
  try {
    parse(text.slice(offset), {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      ltrim: delimiter !== '\t',
      on_record: (record: string[], { empty_lines: emptyLines }) => {
        row = rowsAbove + emptyLines + ++recordsRead;
        const cells = record.map((cell) => cell.trim());
        const repeatsHeader = rows.length > 0 && cells.every((cell, index) => cell === rows[0]!.cells[index]);
        if (cells.some(Boolean) && !repeatsHeader) rows.push({ row, cells });
        if (rows.length - 1 > MAX_IMPORT_ROWS) {
          throw new StaffFileError(
            `The file has more than ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Split it.`,
          );
        }
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new StaffFileError(`The row after row ${row} has a quotation mark that is not closed properly.`);
  }
  const { cells: headings, row: headerRow } = rows.shift()!;
  const fields = headings.map(fieldOf);
  checkHeader(fields, headerRow);
  return { headings, fields, rows };
}
