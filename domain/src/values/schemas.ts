import { number, string, type NumberSchema, type StringSchema } from 'yup';

import { isCalendarDate } from '../calendar/dates';
import { FIRST_YEAR, LAST_YEAR } from '../calendar/offset-changes';
import type { Words } from '../language';
import { installOwnMessages, REQUIRED } from './messages';

// yup reads its messages as each schema is built, and every schema imports this module first.
installOwnMessages();

const MAX_TEXT_LENGTH = 2000;

const INSTANT =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):?[0-5]\d)$/;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
// NUL and halves of surrogate pairs can't be stored as UTF-8 text.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** A string that, when present, passes the check. */
export const checked = (name: string, words: Words, check: (value: string) => boolean): StringSchema =>
  string().test({ name, message: words, skipAbsent: true, test: (value) => check(value!) });

const FIRST_DATE_YEAR = 1900;

// In UTC, so that whatever is accepted can be sent back as it was stored.
function isWithinYears(value: string, first: number): boolean {
  const year = new Date(value).getUTCFullYear();
  return first <= year && year <= LAST_YEAR;
}

export const instant = (): StringSchema =>
  checked(
    'instant',
    {
      en: `Must be a real time from ${FIRST_YEAR} to ${LAST_YEAR} with an offset, such as 2026-09-14T08:00:00+02:00.`,
      sv: `Måste vara en verklig tid från ${FIRST_YEAR} till ${LAST_YEAR} med tidszon, som 2026-09-14T08:00:00+02:00.`,
    },
    (value) => INSTANT.test(value) && isCalendarDate(value.slice(0, 10)) && isWithinYears(value, FIRST_YEAR),
  ).meta({ jsonSchema: { format: 'date-time' } });

export const calendarDate = (): StringSchema =>
  checked(
    'date',
    {
      en: `Must be a real date from ${FIRST_DATE_YEAR} to ${LAST_YEAR}, such as 2026-09-14.`,
      sv: `Måste vara ett verkligt datum från ${FIRST_DATE_YEAR} till ${LAST_YEAR}, som 2026-09-14.`,
    },
    (value) => isCalendarDate(value) && isWithinYears(value, FIRST_DATE_YEAR),
  ).meta({ jsonSchema: { format: 'date' } });

export const uuid = (): StringSchema =>
  checked('uuid', { en: 'Must be a UUID.', sv: 'Måste vara ett UUID.' }, (value) => UUID.test(value)).meta({
    // The converter's own pattern would rule out the newer versions.
    jsonSchema: { format: 'uuid', pattern: undefined },
  });

export const text = (maxLength: number = MAX_TEXT_LENGTH): StringSchema =>
  checked(
    'text',
    { en: 'Contains a character that cannot be stored.', sv: 'Innehåller ett tecken som inte kan sparas.' },
    (value) => !UNSTORABLE.test(value),
  ).max(maxLength);

/** Text that, when present, is more than spaces. */
export const filledText = (maxLength?: number): StringSchema =>
  text(maxLength).test({ name: 'filled', message: REQUIRED, test: (value) => value?.trim() !== '' });

export const idempotencyKey = (): StringSchema => text(200).min(1);

export const wholeNumber = (min: number, max: number): NumberSchema => number().integer().min(min).max(max);
