import { AUTHORS } from '@timecard/domain';

import { MARKED_ABSENCE } from '../absences/shapes';
import { ENTRY } from '../clock/shapes';
import { DELETION } from '../deletion/shapes';
import { EXPENSE, TRIP } from '../expenses/shapes';
import {
  BOOLEAN,
  ID,
  INSTANT,
  INTEGER,
  listOf,
  noted,
  objectOf,
  oneOf,
  orNull,
  record,
  TEXT,
} from '../http/shapes';
import { PERIOD } from '../periods/shapes';
import { ANY_SECTION } from '../profile/shapes';
import type { Change, FeedPage } from './feed';
import type { ChangeType } from './tables';

const RECORDS: Record<ChangeType, object> = {
  entry: ENTRY,
  period: PERIOD,
  absence: MARKED_ABSENCE,
  expense: EXPENSE,
  trip: TRIP,
  profile: ANY_SECTION,
  deletionRequest: DELETION,
};

const CHANGE = record<Change>('Change', {
  position: INTEGER,
  at: INSTANT,
  by: oneOf(AUTHORS),
  employeeId: ID,
  employeeNumber: orNull(TEXT),
  type: oneOf(Object.keys(RECORDS) as ChangeType[]),
  action: noted(TEXT, 'What happened, such as clocked_in or approved.'),
  recordId: TEXT,
  record: { anyOf: Object.values(RECORDS), description: 'The whole record as the change left it.' },
});

export const FEED_PAGE = objectOf<FeedPage>({ items: listOf(CHANGE), nextCursor: TEXT, hasMore: BOOLEAN });
