import { fieldErrors, Refusal, type Language, type RefusalBody, type Words } from '@timecard/domain';

import { emailKeyOf } from '../companies/staff';
import { merge, type StoredEmployee } from './merge';
import {
  ENDS_BEFORE_START,
  STAFF_FIELDS,
  staffRecordSchema,
  type RowFault,
  type StaffField,
  type StaffRecord,
  type StaffRow,
} from './staff-record';

export interface CheckedRow {
  row: number;
  record: StaffRecord;
}

/** Nothing was stored, and these are all the reasons. */
export class FaultyRows extends Refusal {
  readonly faults: RowFault[];

  constructor(faults: RowFault[]) {
    const count = new Set(faults.map(({ row }) => row)).size;
    super('faulty_rows', {
      en: `Nothing was imported, since ${count} ${count === 1 ? 'row is' : 'rows are'} faulty.`,
      sv: `Inget importerades, eftersom ${count} ${count === 1 ? 'rad är felaktig' : 'rader är felaktiga'}.`,
    });
    this.faults = faults.toSorted((a, b) => a.row - b.row);
  }

  override toBody(language: Language): RefusalBody & { faults: RowFault[] } {
    return { ...super.toBody(language), faults: this.faults };
  }
}

/** How many HR systems write "until further notice". */
const NO_LAST_DAY = '9999-12-31';

function tidied(values: StaffRow['values']): StaffRow['values'] {
  const tidy: StaffRow['values'] = {};
  for (const field of STAFF_FIELDS) {
    const value = values[field];
    if (value !== undefined) tidy[field] = typeof value === 'string' ? value.trim() || null : value;
  }
  if (typeof tidy.workEmail === 'string') tidy.workEmail = emailKeyOf(tidy.workEmail);
  if (typeof tidy.country === 'string') tidy.country = tidy.country.toUpperCase();
  if (tidy.employmentEnd === NO_LAST_DAY) tidy.employmentEnd = null;
  return tidy;
}

/** Judges each row by itself, and returns the sound ones with the faults of the others. */
export function checkRows(rows: StaffRow[], language: Language): { sound: CheckedRow[]; faults: RowFault[] } {
  const sound: CheckedRow[] = [];
  const faults: RowFault[] = [];
  for (const { row, values } of rows) {
    const record = tidied(values);
    const errors = Object.entries(fieldErrors(staffRecordSchema, record, language));
    if (errors.length === 0) sound.push({ row, record: record as StaffRecord });
    for (const [field, message] of errors) faults.push({ row, field, message });
  }
  return { sound, faults };
}

/**
 * A number that is given to a new person would hand them the old one's account and payslips.
 * A new surname with a new address is only a marriage.
 */
function isAnotherPerson(stored: StoredEmployee, record: StaffRecord): boolean {
  const differs = (field: StaffField): boolean =>
    Boolean(stored[field] && record[field]) && stored[field]?.toLowerCase() !== record[field]?.toLowerCase();
  const name = stored.editedFields.includes('firstName') ? 'lastName' : 'firstName';
  return differs('workEmail') && ([name, 'personalIdNumber', 'birthDate'] as const).some(differs);
}

/** The faults that show only beside the other rows and the stored staff. */
export function clashesOf(
  rows: CheckedRow[],
  staff: Map<string, StoredEmployee>,
  language: Language,
): RowFault[] {
  const faults: RowFault[] = [];
  const listed = new Set(rows.map(({ record }) => record.employeeNumber));
  const unlisted = [...staff.values()].filter(({ employeeNumber }) => !listed.has(employeeNumber));
  const owners = new Map(unlisted.map(({ workEmail, employeeNumber }) => [workEmail, employeeNumber]));
  const firstRows = { employeeNumber: new Map<string, number>(), workEmail: new Map<string, number>() };

  for (const { row, record } of rows) {
    const refuse = (field: string, words: Words): void =>
      void faults.push({ row, field, message: words[language] });
    for (const field of ['employeeNumber', 'workEmail'] as const) {
      const first = firstRows[field].get(record[field]);
      if (first) refuse(field, { en: `Row ${first} has the same.`, sv: `Rad ${first} har samma.` });
      else firstRows[field].set(record[field], row);
    }
    const owner = owners.get(record.workEmail);
    if (owner) {
      refuse('workEmail', {
        en: `It belongs to employee number ${owner}, not ${record.employeeNumber}.`,
        sv: `Den tillhör anställningsnummer ${owner}, inte ${record.employeeNumber}.`,
      });
    }
    const stored = staff.get(record.employeeNumber);
    if (stored && isAnotherPerson(stored, record)) {
      const holder = `${stored.firstName} ${stored.lastName} (${stored.workEmail})`;
      refuse('employeeNumber', {
        en: `It belongs to ${holder}. Give a new person a new number. If it is the same person, change the work email in an import of its own.`,
        sv: `Det tillhör ${holder}. Ge en ny person ett nytt nummer. Är det samma person, ändra e-postadressen i en egen import.`,
      });
    }
    const { employmentStart, employmentEnd } = merge(stored, record).values;
    if (employmentEnd && employmentEnd < employmentStart) {
      refuse('employmentEnd', ENDS_BEFORE_START);
    }
  }
  return faults;
}
