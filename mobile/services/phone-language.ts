import { LANGUAGES, type Language } from '@timecard/domain';
import { getLocales } from 'expo-localization';

/** The first of the phone's languages that the app speaks. */
export function phoneLanguage(): Language {
  const spoken = getLocales().map(({ languageCode }) =>
    LANGUAGES.find((language) => language === languageCode),
  );
  return spoken.find(Boolean) ?? 'en';
}
