import {
  checked,
  countryCode,
  currencyCode,
  filledText,
  LOCATION_MODES,
  PERIOD_LENGTHS,
  wholeNumber,
} from '@timecard/domain';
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

const companyName = filledText(200);
const timeZone = checked(
  'time-zone',
  {
    en: 'Must be an IANA time zone, such as Europe/Stockholm.',
    sv: 'Måste vara en IANA-tidszon, som Europe/Stockholm.',
  },
  (name) => zoneSpelling(name) !== undefined,
);
const country = countryCode();
const currencyDefault = currencyCode();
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
  expenseCategories: array(filledText(50).required()).min(1).max(100),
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
  label: filledText(100).required(),
  translations: object({ en: filledText(100), sv: filledText(100) }).default(undefined),
  requiresDates: boolean().required(),
  allowsPartDay: boolean().required(),
});
