import { DATE_FIELDS, type RowFault, type StaffField, type StaffRow } from '../staff-record';
import { provenOrders, readingsOf, type DateOrder } from './dates';
import { readTable, StaffFileError } from './table';

export interface ReadOptions {
  encoding?: string;
  dateOrder?: DateOrder;
}

interface StaffFile {
  rows: StaffRow[];
  faults: RowFault[];
  ignoredColumns: string[];
}

// How spreadsheets keep leading zeros and plus signs: ="0042" and '0042.
const FORCED_TEXT = /^="(.*)"$|^'([+\d].*)$/;
// Zero-width spaces and direction marks come along when text is pasted from mail and web pages.
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

function decode(bytes: Uint8Array, encoding: string): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const refusal = new StaffFileError(
    `The file is not ${decoder.encoding.toUpperCase()} text. Save it as "CSV UTF-8", or name its encoding, such as --encoding windows-1252 or --encoding utf-16.`,
  );
  let text: string;
  try {
    // In one piece, Node 20 reads windows-1252 as Latin-1, which loses Š, Ž and ’.
    text = decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw refusal;
  }
  if (text.includes('\0')) throw refusal;
  return text.normalize('NFC');
}

function readCell(
  field: StaffField,
  cell: string,
  orderOf: (date: string) => DateOrder | undefined,
): { value: string | null } | { fault: string } {
  const value = cell.replace(INVISIBLE, '').replace(FORCED_TEXT, '$1$2');
  if (value === '') return { value: null };
  if (ROUNDED_NUMBER.test(value)) {
    return {
      fault: `A spreadsheet has rounded this to ${value}. Format the column as text and enter it again.`,
    };
  }
  // One stray quotation mark can pull whole rows into a cell.
  if (/[\r\n].*@/s.test(value))
    return { fault: 'This runs over other rows. Look for a stray quotation mark.' };
  if (!DATE_FIELDS.includes(field)) return { value: value.replace(/\s+/g, ' ') };

  const [date, other] = readingsOf(value, orderOf(value));
  if (!date) return { fault: `"${value}" is not a date with a four-digit year. Write it like 2026-09-14.` };
  if (other) {
    return {
      fault: `"${value}" is ambiguous: ${date} or ${other}. Write it that way, or add --date-order dmy or mdy.`,
    };
  }
  return { value: date };
}

/** Reads a staff list as spreadsheets save it. What could mean two things becomes a fault, never a guess. */
export function readStaffFile(
  bytes: Uint8Array,
  { encoding = 'utf-8', dateOrder }: ReadOptions = {},
): StaffFile {
  const { headings, fields, rows } = readTable(decode(bytes, encoding));
  const dateColumns = DATE_FIELDS.map((field) => fields.indexOf(field));
  const proven = provenOrders(rows.flatMap(({ cells }) => dateColumns.map((column) => cells[column] ?? '')));
  const orderOf = (date: string): DateOrder | undefined => dateOrder ?? proven(date);
  const width = headings.findLastIndex(Boolean) + 1;

  const file: StaffFile = {
    rows: [],
    faults: [],
    ignoredColumns: headings.filter((name, column) => name && !fields[column]),
  };
  for (const { row, cells } of rows) {
    if (cells.slice(width).some(Boolean)) {
      file.faults.push({
        row,
        message: 'It has more cells than the header. Put quotes around text that holds the separator.',
      });
      continue;
    }
    const values: StaffRow['values'] = {};
    cells.forEach((cell, column) => {
      const field = fields[column];
      if (!field) return;
      const reading = readCell(field, cell, orderOf);
      if ('fault' in reading) file.faults.push({ row, field, message: reading.fault });
      else values[field] = reading.value;
    });
    file.rows.push({ row, values });
  }
  return file;
}
