export const LANGUAGES = ['en', 'sv'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One sentence in every language, so that whoever shows it can choose. */
export type Words = Record<Language, string>;

/** Something the employer named, with optional names in other languages. */
export interface Labelled {
  label: string;
  translations?: Partial<Words>;
}

export const labelIn = (item: Labelled, language: Language): string =>
  item.translations?.[language] ?? item.label;
