import { setLocale } from 'yup';

import type { Words } from '../language';

const TYPE_NAMES: Record<string, Words> = {
  string: { en: 'text', sv: 'text' },
  number: { en: 'a number', sv: 'ett tal' },
  boolean: { en: 'true or false', sv: 'true eller false' },
  array: { en: 'a list', sv: 'en lista' },
  object: { en: 'a JSON object', sv: 'ett JSON-objekt' },
};

export const REQUIRED: Words = { en: 'This is required.', sv: 'Detta måste fyllas i.' };

/** Gives yup's built-in checks our sentences. None repeats the value, which may be private. */
export function installOwnMessages(): void {
  setLocale({
    mixed: {
      required: REQUIRED,
      defined: REQUIRED,
      notNull: {
        en: 'Cannot be null. Give a value, or leave it out.',
        sv: 'Får inte vara null. Ange ett värde eller utelämna det.',
      },
      oneOf: ({ values }): Words => ({
        en: `Must be one of: ${values}.`,
        sv: `Måste vara något av: ${values}.`,
      }),
      notType: ({ type }): Words => ({
        en: `Must be ${TYPE_NAMES[type]?.en ?? type}.`,
        sv: `Måste vara ${TYPE_NAMES[type]?.sv ?? type}.`,
      }),
    },
    string: {
      min: ({ min }): Words => ({ en: `Use at least ${min} characters.`, sv: `Använd minst ${min} tecken.` }),
      max: ({ max }): Words => ({ en: `Use at most ${max} characters.`, sv: `Använd högst ${max} tecken.` }),
      email: { en: 'Enter a valid email address.', sv: 'Ange en giltig e-postadress.' },
    },
    number: {
      min: ({ min }): Words => ({ en: `Must be at least ${min}.`, sv: `Måste vara minst ${min}.` }),
      max: ({ max }): Words => ({ en: `Must be at most ${max}.`, sv: `Får vara högst ${max}.` }),
      integer: { en: 'Must be a whole number.', sv: 'Måste vara ett heltal.' },
    },
    array: {
      length: ({ length }): Words => ({ en: `Must have ${length} items.`, sv: `Måste ha ${length} poster.` }),
      min: ({ min }): Words => ({ en: `Must have at least ${min}.`, sv: `Måste ha minst ${min}.` }),
      max: ({ max }): Words => ({ en: `Must have at most ${max}.`, sv: `Får ha högst ${max}.` }),
    },
  });
}
