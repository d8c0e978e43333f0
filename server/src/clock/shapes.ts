import {
  AUTHORS,
  ENTRY_SOURCES,
  type ClockBatchAnswer,
  type ClockEntry,
  type EntryChange,
  type EntryValues,
  type PlacedRefusal,
} from '@timecard/domain';

import {
  BOOLEAN,
  DATE,
  ID,
  INSTANT,
  INTEGER,
  listOf,
  noted,
  NUMBER,
  objectOf,
  oneOf,
  orNull,
  pageWith,
  record,
  REFUSAL_FIELDS,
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

export const BATCH_ANSWER = objectOf<ClockBatchAnswer>({
  entries: noted(listOf(ENTRY), 'One for each action from the first, as far as they were accepted.'),
  refusals: noted(
    listOf(
      objectOf<PlacedRefusal>({
        index: noted(INTEGER, 'The place in actions, from 0.'),
        ...REFUSAL_FIELDS,
      }),
    ),
    'Of the next action, and of those after it that are refused too. Send again any action that is in neither list.',
  ),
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
