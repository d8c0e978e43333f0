import { ABSENCE_STATUSES, AUTHORS, type AbsenceRequest } from '@timecard/domain';

import { NAME_FIELDS } from '../employees/shapes';
import {
  BOOLEAN,
  ID,
  INSTANT,
  INTEGER,
  noted,
  oneOf,
  orNull,
  record,
  TEXT,
  type Fields,
} from '../http/shapes';
import type { AbsenceLine } from './overview';
import type { MarkedAbsence } from './tables';

const REQUEST_FIELDS: Fields<AbsenceRequest> = {
  id: ID,
  employeeId: ID,
  reasonCode: TEXT,
  fromAt: INSTANT,
  toAt: noted(orNull(INSTANT), 'The first instant back; null while the absence is open.'),
  partDayPercent: INTEGER,
  comment: TEXT,
  status: oneOf(ABSENCE_STATUSES),
  decidedAt: orNull(INSTANT),
  decisionNote: TEXT,
  decisionSeen: BOOLEAN,
  receivedAt: noted(orNull(INSTANT), 'When the employer was told; null for a draft.'),
  version: noted(INTEGER, 'Grows with each edit.'),
  clockedInAt: noted(orNull(INSTANT), 'The first clock-in during an open full-time absence.'),
};

const MARKED_FIELDS: Fields<MarkedAbsence> = {
  ...REQUEST_FIELDS,
  changedAfterCompletion: noted(
    BOOLEAN,
    'It arrived or changed after a report that it touches was complete.',
  ),
  endedBy: orNull(oneOf(AUTHORS)),
};

export const ABSENCE = record<AbsenceRequest>('AbsenceRequest', REQUEST_FIELDS);
export const MARKED_ABSENCE = record<MarkedAbsence>('MarkedAbsence', MARKED_FIELDS);
export const ABSENCE_LINE = record<AbsenceLine>('AbsenceLine', { ...MARKED_FIELDS, ...NAME_FIELDS });
