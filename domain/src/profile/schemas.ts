import { array, object, type InferType, type StringSchema } from 'yup';

import { countryCode } from '../countries';
import { calendarDate, checked, filledText, instant, text, uuid } from '../values/schemas';

export const MAX_RELATIVES = 30;

/** Drops the spaces, dots and dashes that people write in a bank's numbers. */
export const withoutSeparators = (typed: string): string => typed.replace(/[\s.\-\u2010-\u2015\u2212]/g, '');

export const isEmailAddress = (value: string): boolean =>
  /^[^\s\p{C}@,;<>:]+@[\p{L}\d_-]+(\.[\p{L}\d-]+)+$/u.test(value);

const isBlank = (value: string): boolean => value.trim() === '';

const line = (): StringSchema => text(200);

const filledLine = (): StringSchema<string> => filledText(200).required();

const phone = (): StringSchema =>
  line().concat(
    checked(
      'phone',
      { en: 'Enter a phone number.', sv: 'Ange ett telefonnummer.' },
      (value) => isBlank(value) || value.replace(/\D/g, '').length >= 3,
    ),
  );

const email = (): StringSchema =>
  checked(
    'email',
    { en: 'Enter a valid email address.', sv: 'Ange en giltig e-postadress.' },
    (value) => isBlank(value) || isEmailAddress(value.trim()),
  ).concat(text(254));

/** Neither a letter nor a mask passes, so a mask is never saved. */
const bankNumber = (): StringSchema =>
  checked('digits', { en: 'Use digits only.', sv: 'Använd bara siffror.' }, (value) =>
    /^\d*$/.test(withoutSeparators(value)),
  ).max(40);

const accountNumber = (): StringSchema =>
  bankNumber().concat(
    checked(
      'account',
      { en: 'An account number has 7 to 15 digits.', sv: 'Ett kontonummer har 7 till 15 siffror.' },
      (value) => {
        const digits = withoutSeparators(value);
        return /\D/.test(digits) || (digits.length >= 7 && digits.length <= 15);
      },
    ),
  );

export const childSchema = object({ id: uuid(), name: filledLine(), birthDate: calendarDate().required() });

export const nextOfKinSchema = object({ id: uuid(), name: filledLine(), relation: line(), phone: phone() });

/** The body of `PUT /me/{section}`. A field that is left out stays as it is; a list is replaced whole. */
export const SECTION_SCHEMAS = {
  personal: object({ firstName: filledText(200), lastName: filledText(200) }),
  contact: object({ workPhone: phone(), mobilePhone: phone(), privateEmail: email() }),
  address: object({
    street: line(),
    postalCode: filledLine(),
    city: line(),
    country: countryCode({ mayBeEmpty: true }),
  }),
  salary: object({
    bankName: line(),
    clearingNumber: bankNumber(),
    accountNumber: accountNumber(),
    /** The app's idea of the last sign-in. The server's own record decides. */
    recentAuthAt: instant(),
  }),
  union: object({ unionName: line(), memberSince: calendarDate().nullable() }),
  children: object({ items: array(childSchema.required()).max(MAX_RELATIVES).required() }),
  nextOfKin: object({ items: array(nextOfKinSchema.required()).max(MAX_RELATIVES).required() }),
};

export type ProfileSection = keyof typeof SECTION_SCHEMAS;

export const PROFILE_SECTIONS = Object.keys(SECTION_SCHEMAS) as ProfileSection[];

export type SectionInput<Section extends ProfileSection> = InferType<(typeof SECTION_SCHEMAS)[Section]>;
