import { calendarDate, checked, countryCode, isEmailAddress, text, type Words } from '@timecard/domain';
import { object, type InferType, type StringSchema } from 'yup';

export const MAX_IMPORT_ROWS = 100_000;

const line = (): StringSchema =>
  text(200).matches(/^\P{Cc}*$/u, {
    message: {
      en: 'Must be one line, with no control characters.',
      sv: 'Måste vara en rad, utan styrtecken.',
    },
  });

const email = (): StringSchema =>
  text(254).concat(
    checked(
      'email',
      { en: 'Must be one email address.', sv: 'Måste vara en enda e-postadress.' },
      isEmailAddress,
    ),
  );

/** One person as HR knows them. A field that is left out stays as it is, and null empties it. */
export const staffRecordSchema = object({
  employeeNumber: line().required(),
  firstName: line().required(),
  lastName: line().required(),
  workEmail: email().required(),
  employmentStart: calendarDate().required(),
  employmentEnd: calendarDate().nullable(),
  externalId: line().nullable(),
  personalIdNumber: line().nullable(),
  birthDate: calendarDate().nullable(),
  title: line().nullable(),
  department: line().nullable(),
  managerName: line().nullable(),
  workPhone: line().nullable(),
  mobilePhone: line().nullable(),
  privateEmail: email().nullable(),
  street: line().nullable(),
  postalCode: line().nullable(),
  city: line().nullable(),
  country: countryCode().nullable(),
});

export type StaffRecord = InferType<typeof staffRecordSchema>;
export type StaffField = keyof StaffRecord;

export const STAFF_FIELDS = Object.keys(staffRecordSchema.fields) as StaffField[];
export const REQUIRED_FIELDS: StaffField[] = [
  'employeeNumber',
  'firstName',
  'lastName',
  'workEmail',
  'employmentStart',
];
export const DATE_FIELDS: StaffField[] = ['employmentStart', 'employmentEnd', 'birthDate'];

export const ENDS_BEFORE_START: Words = {
  en: 'Must not be before the employment starts.',
  sv: 'Får inte vara innan anställningen börjar.',
};

/** Values not yet checked, with their place in the file or list. */
export interface StaffRow {
  row: number;
  values: Partial<Record<StaffField, unknown>>;
}

export interface RowFault {
  row: number;
  field?: string;
  message: string;
}
