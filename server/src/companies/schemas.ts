import { checked, LOCATION_MODES, PERIOD_LENGTHS, text, wholeNumber } from '@timecard/domain';
import { array, boolean, object, string, type InferType } from 'yup';

/** The IANA spelling of a zone typed in any case, or nothing where there is no such zone. */
export function zoneSpelling(typed: string): string | undefined {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions();
    // Intl may answer with another name for the same zone, such as Asia/Calcutta for Asia/Kolkata.
    return timeZone.toLowerCase() === typed.toLowerCase() ? timeZone : typed;
  } catch {
    return undefined;
  }
}

const regions = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

const companyName = text(200).test(
  'not-blank',
  { en: 'Must not be blank.', sv: 'Får inte vara tomt.' },
  (name) => name?.trim() !== '',
);
const timeZone = checked(
  'time-zone',
  {
    en: 'Must be an IANA time zone, such as Europe/Stockholm.',
    sv: 'Måste vara en IANA-tidszon, som Europe/Stockholm.',
  },
  (name) => zoneSpelling(name) !== undefined,
);
export const country = checked(
  'country',
  {
    en: 'Must be a two-letter country code, such as SE.',
    sv: 'Måste vara en landskod med två bokstäver, som SE.',
  },
  (code) =>
    /^[A-Z]{2}$/.test(code) &&
    regions.of(code) !== undefined &&
    new Intl.Locale(`und-${code}`).region === code,
);
const currencyDefault = checked(
  'currency',
  { en: 'Must be a currency code, such as SEK.', sv: 'Måste vara en valutakod, som SEK.' },
  (code) => Intl.supportedValuesOf('currency').includes(code),
);
const periodLength = string().oneOf(PERIOD_LENGTHS);

export const newCompanySchema = object({
  companyName: companyName.required(),
  timeZone: timeZone.required(),
  country: country.required(),
  currencyDefault: currencyDefault.required(),
  periodLength: periodLength.required(),
});

export type NewCompany = InferType<typeof newCompanySchema>;

/** Fields left out stay as they are. */
export const settingsEditSchema = object({
  companyName,
  timeZone,
  country,
  currencyDefault,
  periodLength,
  locationOnClock: string().oneOf(LOCATION_MODES),
  reportDueDays: wholeNumber(1, 60),
  expenseCategories: array(text(50).required()).min(1).max(100),
});

export type SettingsEdit = InferType<typeof settingsEditSchema>;

export const reasonCodeSchema = object({
  code: checked(
    'reason-code',
    {
      en: 'Use up to 50 letters, digits, dots, dashes and underscores.',
      sv: 'Använd högst 50 bokstäver, siffror, punkter, bindestreck och understreck.',
    },
    (code) => /^[\p{L}\d_.-]{1,50}$/u.test(code),
  ).required(),
});

export const reasonSchema = object({
  label: text(100).required(),
  translations: object({ en: text(100).min(1), sv: text(100).min(1) }).default(undefined),
  requiresDates: boolean().required(),
  allowsPartDay: boolean().required(),
});
