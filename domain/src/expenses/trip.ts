import { object, type InferType } from 'yup';

import { minutesBetween, toInstant, type Instant } from '../calendar/instants';
import type { CompanySettings } from '../company/settings';
import { countryCode, countryName } from '../countries';
import { Refusal } from '../refusal';
import { filledText, instant, text, uuid } from '../values/schemas';
import { checkEditable, submittedClaim, unsubmittedClaim, type Claim } from './claim';

/** What the employee fills in. */
export interface TripFields {
  departAt: Instant;
  returnAt: Instant;
  destination: string;
  /** The destination's. */
  country: string;
  purpose: string;
}

export interface Trip extends Claim, TripFields {
  /** Never counted as worked time. */
  travelMinutes: number;
}

/** Fields left out stay as they are. */
export const tripEditSchema = object({
  departAt: instant(),
  returnAt: instant(),
  destination: filledText(200),
  country: countryCode(),
  purpose: text(),
});

export type TripEdit = InferType<typeof tripEditSchema>;

/** By default it is in the company's country. */
export const newTripSchema = tripEditSchema.shape({
  id: uuid(),
  departAt: instant().required(),
  returnAt: instant().required(),
  destination: filledText(200).required(),
});

export type NewTrip = InferType<typeof newTripSchema>;

export interface TripContext extends Pick<CompanySettings, 'country'> {
  employeeId: string;
  now: Instant;
}

export function travelMinutesOf({ departAt, returnAt }: Pick<Trip, 'departAt' | 'returnAt'>): number {
  const minutes = minutesBetween(departAt, returnAt);
  if (minutes > 0) return minutes;
  throw new Refusal(
    'return_before_departure',
    { en: 'The return must be after the departure.', sv: 'Hemkomsten måste vara efter avresan.' },
    { field: 'returnAt' },
  );
}

export function checkDomestic(country: string, companyCountry: string): void {
  if (country === companyCountry) return;
  throw new Refusal(
    'not_domestic',
    {
      en: `Only trips within ${countryName(companyCountry, 'en')} can be registered here.`,
      sv: `Bara resor inom ${countryName(companyCountry, 'sv')} kan registreras här.`,
    },
    { field: 'country' },
  );
}

/** A trip has no draft: saving it submits it. */
export const submittedTrip = (id: string, employeeId: string, filled: TripFields, now: Instant): Trip =>
  submittedClaim(
    {
      ...unsubmittedClaim(id, employeeId),
      departAt: toInstant(filled.departAt),
      returnAt: toInstant(filled.returnAt),
      destination: filled.destination.trim(),
      country: filled.country,
      purpose: filled.purpose.trim(),
      travelMinutes: travelMinutesOf(filled),
    },
    now,
  );

export function createTrip(input: NewTrip & { id: string }, { employeeId, country, now }: TripContext): Trip {
  const trip = submittedTrip(input.id, employeeId, { country, purpose: '', ...input }, now);
  checkDomestic(trip.country, country);
  return trip;
}

/** Corrects a returned trip, and submits it again. */
export function correctTrip(trip: Trip, edit: TripEdit, context: TripContext): Trip {
  checkEditable(trip);
  return createTrip({ ...trip, ...edit }, context);
}
