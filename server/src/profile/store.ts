import {
  checkRecentSignIn,
  editedProfile,
  notFound,
  sectionOf,
  withMasks,
  type Instant,
  type Profile,
  type ProfileSection,
  type SectionInput,
} from '@timecard/domain';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { EmployeeRow } from '../companies/tables';
import { rowSet } from '../db/bulk';
import type { Database } from '../db/database';
import type { SoleWrite } from '../writes/write';

/** The `type` of a profile's lines in HR's feed. Their `action` is the section. */
export const PROFILE_CHANGE = 'profile';

const EMPLOYEE_DETAILS = [
  'id',
  'companyId',
  'externalId',
  'firstName',
  'lastName',
  'personalIdNumber',
  'birthDate',
  'employeeNumber',
  'title',
  'department',
  'managerName',
  'employmentStart',
] as const;

/** The columns of `employees` that both an import and the employee may write. */
export const SHARED_COLUMNS = {
  personal: ['firstName', 'lastName'],
  contact: ['workPhone', 'mobilePhone', 'privateEmail'],
  address: ['street', 'postalCode', 'city', 'country'],
} as const;

type SharedColumn = (typeof SHARED_COLUMNS)[keyof typeof SHARED_COLUMNS][number];
type SharedValues = Pick<EmployeeRow, SharedColumn>;

const picked = <Row, Name extends keyof Row>(row: Row, names: readonly Name[]): Pick<Row, Name> =>
  Object.fromEntries(names.map((name) => [name, row[name]])) as Pick<Row, Name>;

/** Without masks. */
export async function readProfile(db: Database, employeeId: string): Promise<Profile> {
  const row = await db
    .selectFrom('employees')
    .leftJoin('profiles', 'profiles.employeeId', 'employees.id')
    .selectAll('employees')
    .select(['salary', 'union', 'children', 'nextOfKin'])
    .where('employees.id', '=', employeeId)
    .executeTakeFirstOrThrow(notFound);
  return {
    employee: picked(row, EMPLOYEE_DETAILS),
    contact: { employeeId, ...picked(row, SHARED_COLUMNS.contact), workEmail: row.workEmail },
    address: { employeeId, ...picked(row, SHARED_COLUMNS.address) },
    salary: row.salary ?? {
      employeeId,
      bankName: '',
      clearingNumber: '',
      accountNumber: '',
      updatedAt: null,
    },
    union: row.union ?? { employeeId, unionName: '', memberSince: null },
    children: row.children ?? [],
    nextOfKin: row.nextOfKin ?? [],
  };
}

/** Stores the values as the employee's own, which no later import replaces. */
export async function storeOwnValues(
  trx: Database,
  id: string,
  values: Partial<SharedValues>,
): Promise<void> {
  const { editedFields } = await trx
    .selectFrom('employees')
    .select('editedFields')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const own = new Set([...editedFields, ...Object.keys(values)]);
  await trx
    .updateTable('employees')
    .set({ ...values, editedFields: JSON.stringify([...own]) })
    .where('id', '=', id)
    .execute();
}

const sharedValuesOf = ({ employee, contact, address }: Profile): SharedValues => ({
  ...employee,
  ...contact,
  ...address,
});

async function storeSection(
  write: SoleWrite,
  section: ProfileSection,
  before: Profile,
  after: Profile,
): Promise<void> {
  const employeeId = write.employee.id;
  if (section !== 'personal' && section !== 'contact' && section !== 'address') {
    const own = picked(after, ['salary', 'union', 'children', 'nextOfKin']);
    return write.store(rowSet('profiles', [{ employeeId, ...own }], ['employeeId']));
  }
  const [old, values] = [sharedValuesOf(before), sharedValuesOf(after)];
  // An address is one whole: an import must not put HR's street in the employee's new town.
  const edited = SHARED_COLUMNS[section].filter(
    (name) => section === 'address' || values[name] !== old[name],
  );
  await storeOwnValues(write.trx, employeeId, picked(values, edited));
}

/** Answers with the masked section, since the answer is stored with its idempotency key. */
export async function saveSection<Section extends ProfileSection>(
  write: SoleWrite,
  section: Section,
  input: SectionInput<Section>,
  signedInAt: Instant,
): Promise<object> {
  const { trx, employee, now } = write;
  if (section === 'salary') checkRecentSignIn(signedInAt, now);
  const before = await readProfile(trx, employee.id);
  const after = editedProfile(before, section, input, { now, newId: randomUUID });
  if (!isDeepStrictEqual(before, after)) {
    await storeSection(write, section, before, after);
    write.announce({
      type: PROFILE_CHANGE,
      action: section,
      recordId: employee.id,
      record: sectionOf(after, section),
    });
  }
  return sectionOf(withMasks(after), section);
}
