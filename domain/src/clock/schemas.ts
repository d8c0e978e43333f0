import { boolean, number, object, string, type InferType } from 'yup';

import { instant, text, uuid } from '../values/schemas';
import { ENTRY_SOURCES } from './entry';

const latitude = number().min(-90).max(90).nullable();
const longitude = number().min(-180).max(180).nullable();

const isPair = (lat?: number | null, lng?: number | null): boolean => (lat == null) === (lng == null);

/** `inAt` alone is In, `outAt` alone is Out, and both add a whole entry. */
export const clockActionSchema = object({
  id: uuid(),
  inAt: instant(),
  outAt: instant().nullable(),
  lat: latitude,
  lng: longitude,
  /** Where a whole entry ended; `lat` and `lng` are then where it began. */
  outLat: latitude,
  outLng: longitude,
  comment: text(),
  /** By default `app` for In and Out, and `edited` for a whole entry. */
  source: string().oneOf(ENTRY_SOURCES),
})
  .test(
    'has-time',
    { en: 'Send inAt, outAt or both.', sv: 'Skicka inAt, outAt eller båda.' },
    ({ inAt, outAt }) => inAt != null || outAt != null,
  )
  .test(
    'whole-position',
    { en: 'A position needs both lat and lng.', sv: 'En position behöver både lat och lng.' },
    ({ lat, lng, outLat, outLng }) => isPair(lat, lng) && isPair(outLat, outLng),
  );

export type ClockAction = InferType<typeof clockActionSchema>;

/** Leaves out the coordinates, which may join an action or be stripped from it between two tries. */
export function withoutCoordinates(action: ClockAction): ClockAction {
  const { lat, lng, outLat, outLng, ...rest } = action;
  return rest;
}

/** Fields left out stay as they are. `outAt: null` resumes the shift. */
export const entryEditSchema = object({
  inAt: instant(),
  outAt: instant().nullable(),
  comment: text(),
  lengthConfirmed: boolean(),
}).test(
  'has-change',
  {
    en: 'Send at least one of inAt, outAt, comment and lengthConfirmed.',
    sv: 'Skicka minst ett av inAt, outAt, comment och lengthConfirmed.',
  },
  ({ inAt, outAt, comment, lengthConfirmed }) =>
    [inAt, outAt, comment, lengthConfirmed].some((value) => value !== undefined),
);

export type EntryEdit = InferType<typeof entryEditSchema>;
