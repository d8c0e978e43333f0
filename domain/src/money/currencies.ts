import { codes } from 'currency-codes';
import type { StringSchema } from 'yup';

import { checked } from '../values/schemas';

// ISO 4217 also has codes for metals, accounting units and tests. They begin with X, as do these real ones.
const SHARED_CURRENCIES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

const CURRENCIES = [...codes().filter((code) => !code.startsWith('X')), ...SHARED_CURRENCIES].sort();

/** The company's own currency first, and then every other. */
export const currenciesFor = (currencyDefault: string): string[] => [
  ...new Set([currencyDefault, ...CURRENCIES]),
];

export const currencyCode = (): StringSchema =>
  checked(
    'currency',
    { en: 'Must be a currency code, such as SEK.', sv: 'Måste vara en valutakod, som SEK.' },
    (code) => CURRENCIES.includes(code),
  );
