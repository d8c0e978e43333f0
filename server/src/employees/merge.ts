import type { EmployeeRow } from '../companies/tables';
import { DATE_FIELDS, STAFF_FIELDS, type StaffField, type StaffRecord } from './staff-record';

/** An employee's row as far as HR's staff list reaches. */
export type StaffValues = Pick<EmployeeRow, StaffField>;

export type StoredEmployee = StaffValues & Pick<EmployeeRow, 'id' | 'createdAt' | 'editedFields'>;

export const STORED_COLUMNS = [...STAFF_FIELDS, 'id', 'createdAt', 'editedFields'] as const;

interface Merge {
  values: StaffValues;
  changed: StaffField[];
  /** Fields where the record differs from what the employee has entered. */
  kept: StaffField[];
}

const blankOf = (field: StaffField): string | null => (DATE_FIELDS.includes(field) ? null : '');

/** Lays HR's record over what is stored. Absent fields and the employee's own edits stay. */
export function merge(stored: StoredEmployee | undefined, record: StaffRecord): Merge {
  const values: Record<string, string | null> = {};
  const changed: StaffField[] = [];
  const kept: StaffField[] = [];
  for (const field of STAFF_FIELDS) {
    const current = stored ? stored[field] : blankOf(field);
    const wanted = record[field] === undefined ? current : (record[field] ?? blankOf(field));
    const isOwn = stored?.editedFields.includes(field);
    if (wanted !== current) (isOwn ? kept : changed).push(field);
    values[field] = isOwn ? current : wanted;
  }
  return { values: values as StaffValues, changed, kept };
}
