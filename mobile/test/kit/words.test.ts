import * as en from '@/i18n/locales/en';
import * as sv from '@/i18n/locales/sv';

const blanksOf = (words) =>
  typeof words === 'string'
    ? [...new Set(words.match(/{{\w+}}/g))].sort()
    : Object.fromEntries(Object.entries(words).map(([key, value]) => [key, blanksOf(value)]));

test('each Swedish sentence has the same blanks as its English one', () => {
  expect(blanksOf(sv)).toEqual(blanksOf(en));
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.requireActual('@/i18n');
    const { t } = jest.requireActual('react-i18next').getI18n();
    expect([1, 2].map((count) => t('unsent.count', { count }))).toEqual(['1 unsent item', '2 unsent items']);
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
