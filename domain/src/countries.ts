import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import swedish from 'i18n-iso-countries/langs/sv.json' with { type: 'json' };
import type { StringSchema } from 'yup';

import type { Language } from './language';
import { checked } from './values/schemas';

const NAMES: Record<Language, Record<string, string | string[]>> = {
  en: english.countries,
  sv: swedish.countries,
};

// Where a country has several names, people look for the everyday one. Two countries are called Congo.
const UNHELPFUL_NAME = /Republic|Federation|Province|State of|^Congo$/;

const isCountry = (code: string): boolean => /^[A-Z]{2}$/.test(code) && code in NAMES.en;

/** ISO 3166-1 alpha-2. */
export const countryCode = ({ mayBeEmpty = false } = {}): StringSchema =>
  checked(
    'country',
    {
      en: 'Must be a two-letter country code, such as SE.',
      sv: 'Måste vara en landskod med två bokstäver, som SE.',
    },
    (code) => isCountry(code) || (mayBeEmpty && code === ''),
  );

export function countryName(code: string, language: Language): string {
  const names = isCountry(code) ? [NAMES[language][code]!].flat() : [code];
  return names.find((name) => !UNHELPFUL_NAME.test(name)) ?? names[0]!;
}

// Without Intl's collation. Swedish puts å, ä and ö after z, as these three signs are.
function sortKeyOf(name: string, language: Language): string {
  const lower = name.toLowerCase();
  const ordered =
    language === 'sv' ? lower.replace(/[åäö]/g, (letter) => '{|}'['åäö'.indexOf(letter)]!) : lower;
  return ordered.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Every country as a picker's option: `first`, and then the rest by name. */
export const countryChoices = (language: Language, first?: string): { value: string; label: string }[] =>
  Object.keys(NAMES.en)
    .map((value) => ({ value, label: countryName(value, language) }))
    .map((choice) => ({ choice, key: choice.value === first ? '' : sortKeyOf(choice.label, language) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ choice }) => choice);
