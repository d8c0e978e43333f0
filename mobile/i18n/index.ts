import type { Language } from '@timecard/domain';
import { createInstance, type ParseKeys, type TFunction, type TOptions } from 'i18next';
import { createContext, createElement, useContext, useMemo, type ReactNode } from 'react';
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

const WordsContext = createContext<{ t: Translate; language: Language }>({ t: i18n.t, language: 'en' });

/** i18next works every text out afresh, and a list asks for the same few in each row. */
function remembering(t: Translate): Translate {
  const texts: Partial<Record<ParseKeys, string>> = {};
  return ((key: ParseKeys, values?: TOptions) =>
    values ? t(key, values) : (texts[key] ??= t(key))) as Translate;
}

/** Follows the language once for the whole app: `useTranslation` is too costly to call in every row. */
export function WordsProvider({ children }: { children: ReactNode }): ReactNode {
  const {
    t,
    i18n: { language },
  } = useTranslation(undefined, { i18n });
  const value = useMemo(() => ({ t: remembering(t), language: language as Language }), [t, language]);
  return createElement(WordsContext, { value }, children);
}

export const useT = (): Translate => useContext(WordsContext).t;

export const useLanguage = (): Language => useContext(WordsContext).language;
