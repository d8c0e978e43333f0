import type { StringSchema } from 'yup';

import type { Language } from '../language';
import { checked } from '../values/schemas';

/** An exact sum as a decimal string. Stored ones have two decimals, such as `1249.50`. */
export type Money = string;

/** With two decimals more, a sum is still an exact whole number of cents. */
export const MAX_WHOLE_DIGITS = 12;

const DECIMAL = new RegExp(`^-?\\d{1,${MAX_WHOLE_DIGITS}}(\\.\\d{1,2})?$`);

/** `parse` also reads a JSON number, which keeps every digit at this size. */
export const money = (): StringSchema =>
  checked(
    'money',
    {
      en: 'Must be a sum with at most two decimals after a point, such as "1249.50".',
      sv: 'Måste vara ett belopp med högst två decimaler efter en punkt, som "1249.50".',
    },
    (value) => DECIMAL.test(value),
  ).meta({ takesNumbers: true, jsonSchema: { pattern: DECIMAL.source } });

export function centsOf(sum: Money): number {
  const [whole, decimals = ''] = sum.split('.');
  return Number(whole + decimals.padEnd(2, '0'));
}

/** The stored spelling of a checked sum: `120` becomes `120.00`. */
export function toMoney(sum: string): Money {
  const cents = centsOf(sum);
  const digits = `${Math.abs(cents)}`.padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

const NO_BREAK_SPACE = '\u00a0';

// Spelled out here because Intl's marks differ between phones.
const MARKS: Record<Language, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  sv: { group: NO_BREAK_SPACE, decimal: ',' },
};

/** `1249.50` or `1249,50`: what a field starts from. */
export const editableMoney = (sum: Money, language: Language): string =>
  toMoney(sum).replace('.', MARKS[language].decimal);

/** `1,249.50 SEK` or `1 249,50 SEK` */
export function formatMoney(sum: Money, currency: string, language: Language): string {
  const grouped = editableMoney(sum, language).replace(/\B(?=(\d{3})+\D)/g, MARKS[language].group);
  return `${grouped.replace('-', '−')}${NO_BREAK_SPACE}${currency}`;
}
