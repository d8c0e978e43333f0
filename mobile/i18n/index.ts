import type { Language } from '@timecard/domain';
import { createInstance, type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import * as en from './locales/en';
import * as sv from './locales/sv';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const WORDS: Record<Language, typeof en> = { en, sv };

const i18n = createInstance();

// Hermes has no Intl.PluralRules. Without it i18next picks `_one` for 1 and `_other` for the rest,
// which is right for both languages.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...WORDS.en } }, sv: { translation: { ...WORDS.sv } } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export type Translate = TFunction;

export const currentLanguage = (): Language => i18n.language as Language;

export const setLanguage = (language: Language): void => void i18n.changeLanguage(language);

export const useT = (): Translate => useTranslation(undefined, { i18n }).t;

export const useLanguage = (): Language => useTranslation(undefined, { i18n }).i18n.language as Language;
