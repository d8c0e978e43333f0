import {
  AUTHORS,
  ENTRY_SOURCES,
  type ClockEntry,
  type EntryChange,
  type EntryValues,
} from '@timecard/domain';

import {
  BOOLEAN,
  DATE,
  ID,
  INSTANT,
  INTEGER,
  noted,
  NUMBER,
  oneOf,
  orNull,
  pageWith,
  record,
  TEXT,
  type Fields,
} from '../http/shapes';

const VALUE_FIELDS: Fields<EntryValues> = { inAt: INSTANT, outAt: orNull(INSTANT), comment: TEXT };

export const ENTRY = record<ClockEntry>('ClockEntry', {
  id: ID,
  employeeId: ID,
  date: noted(DATE, "The company's day at inAt. The whole shift belongs to it."),
  ...VALUE_FIELDS,
  inLat: orNull(NUMBER),
  inLng: orNull(NUMBER),
  outLat: orNull(NUMBER),
  outLng: orNull(NUMBER),
  source: oneOf(ENTRY_SOURCES),
  clockSkewMinutes: noted(orNull(INTEGER), "How far ahead the phone's clock was, if over 5 minutes off."),
  lengthConfirmed: noted(BOOLEAN, 'The employee has said that this very long shift is right.'),
});

const VALUES = orNull(record<EntryValues>('EntryValues', VALUE_FIELDS));

export const HISTORY = pageWith(
  record<EntryChange>('EntryChange', {
    kind: oneOf(['in', 'out', 'add', 'edit', 'delete']),
    by: oneOf(AUTHORS),
    at: noted(INSTANT, 'When the server received it.'),
    before: VALUES,
    after: VALUES,
  }),
);
