import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  attempt,
  centsOf,
  countryChoices,
  countryName,
  currenciesFor,
  editableMoney,
  formatMoney,
  LANGUAGES,
  readTypedMoney,
  toMoney,
} from '../src';

test.each([
  ['1 249,50', '1249.50'],
  ['1249.50', '1249.50'],
  ['1\u00a0249,5', '1249.50'],
  ['1\u202f249,50', '1249.50'],
  ['1.249,50', '1249.50'],
  ['1,249.50', '1249.50'],
  ['1’249.50', '1249.50'],
  ['1 249', '1249.00'],
  ['1,249,000', '1249000.00'],
  [' 120 ', '120.00'],
  ['120,', '120.00'],
  ['120:-', '120.00'],
  ['119:50', '119.50'],
  ['120 kr', '120.00'],
  [',5', '0.50'],
  ['007', '7.00'],
  ['-0', '0.00'],
  ['−5', '-5.00'],
])('%j is read as %s', (typed, sum) => {
  expect(readTypedMoney(typed)).toBe(sum);
});

test.each([
  ['1,249', 'amount_ambiguous'],
  ['1.249', 'amount_ambiguous'],
  ['0,125', 'amount_decimals'],
  ['1249.505', 'amount_decimals'],
  ['1 20', 'amount_unreadable'],
  ['1,249,50', 'amount_unreadable'],
  ['12.3.4', 'amount_unreadable'],
  ['1e3', 'amount_unreadable'],
  ['.', 'amount_unreadable'],
  ['kr', 'amount_unreadable'],
  ['9'.repeat(13), 'amount_too_large'],
  [' ', 'invalid_input'],
])('%j is refused as %s', (typed, code) => {
  expect(attempt(() => readTypedMoney(typed, 'amount'))).toMatchObject({
    code,
    details: { field: 'amount' },
  });
});

test('sums are written the way each language does', () => {
  expect(formatMoney('1234567.5', 'SEK', 'en')).toBe('1,234,567.50\u00a0SEK');
  expect(formatMoney('-1249.50', 'EUR', 'sv')).toBe('−1\u00a0249,50\u00a0EUR');
  expect(formatMoney('999', 'SEK', 'sv')).toBe('999,00\u00a0SEK');
});

test('any sum that is shown is read back exactly', () => {
  const sums = fc.tuple(fc.integer({ min: 0, max: 999_999_999_999 }), fc.integer({ min: 0, max: 99 }));
  fc.assert(
    fc.property(sums, fc.constantFrom(...LANGUAGES), ([whole, cents], language) => {
      const sum = `${whole}.${`${cents}`.padStart(2, '0')}`;
      expect(toMoney(sum)).toBe(sum);
      expect(centsOf(sum)).toBe(whole * 100 + cents);
      expect(readTypedMoney(editableMoney(sum, language))).toBe(sum);
      expect(readTypedMoney(formatMoney(sum, '', language))).toBe(sum);
    }),
    { seed: 1 },
  );
});

test("the company's currency comes first, and codes that are no money are left out", () => {
  const currencies = currenciesFor('SEK');
  expect(currencies.lastIndexOf('SEK')).toBe(0);
  expect(currencies).toEqual(expect.arrayContaining(['EUR', 'XOF']));
  expect(currencies).not.toContain('XTS');
});

test('countries have their everyday names, in the order of each alphabet', () => {
  const labels = (language) => countryChoices(language, 'SE').map(({ label }) => label);
  expect(labels('en').slice(0, 3)).toEqual(['Sweden', 'Afghanistan', 'Åland Islands']);
  expect(labels('sv').slice(-3)).toEqual(['Åland', 'Österrike', 'Östtimor']);
  expect(countryName('CN', 'en')).toBe('China');
  for (const language of LANGUAGES) expect(new Set(labels(language)).size).toBe(250);
});
