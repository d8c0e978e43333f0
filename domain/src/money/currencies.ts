import { data as iso4217 } from 'currency-codes';
import type { StringSchema } from 'yup';

import { checked } from '../values/schemas';

// ISO 4217 also has codes for metals, accounting units and tests. They begin with X, as do these real ones.
const SHARED_CURRENCIES = ['XAF', 'XCD', 'XOF', 'XPF'];

/** The company's own currency first, and then every other that a receipt can be in. */
export const currenciesFor = (currencyDefault: string): string[] => [
  currencyDefault,
  ...iso4217
    .map(({ code }) => code)
    .filter((code) => code !== currencyDefault && (!code.startsWith('X') || SHARED_CURRENCIES.includes(code)))
    .sort(),
];

export const currencyCode = (): StringSchema =>
  checked(
    'currency',
    { en: 'Must be a currency code, such as SEK.', sv: 'Måste vara en valutakod, som SEK.' },
    (code) => /^[A-Z]{3}$/.test(code),
  );
