import {
  createdAbsence,
  editedAbsence,
  endedAbsence,
  withdrawnAbsence,
  type AbsenceEdit,
  type AbsenceRequest,
  type Instant,
  type NewAbsence,
} from '@timecard/domain';

import { defineAction, type ActionKind } from '../queue/action-kind';
import type { QueueItem } from '../queue/item';
import { ABSENCES, cacheAbsence } from './absence-cache';
import { postAbsence, postDecisionSeen, postReturn, postWithdrawal, putAbsence } from './calls';

const onAbsences = { lane: 'time', touches: [ABSENCES], settle: cacheAbsence } as const;

export const absenceCreate = defineAction<NewAbsence, AbsenceRequest>({
  ...onAbsences,
  kind: 'absence.create',
  creates: true,
  send: (api, { recordId, input, key }) => postAbsence(api, { ...input, id: recordId }, key),
});

export const absenceEdit = defineAction<AbsenceEdit, AbsenceRequest>({
  ...onAbsences,
  kind: 'absence.edit',
  send: (api, { recordId, input, key }) => putAbsence(api, recordId, input, key),
});

export const absenceReturn = defineAction<{ toAt: Instant }, AbsenceRequest>({
  ...onAbsences,
  kind: 'absence.return',
  independent: true,
  send: (api, { recordId, input, key }) => postReturn(api, recordId, input.toAt, key),
});

export const absenceWithdraw = defineAction<null, AbsenceRequest>({
  ...onAbsences,
  kind: 'absence.withdraw',
  independent: true,
  send: (api, { recordId, key }) => postWithdrawal(api, recordId, key),
});

export const absenceSeen = defineAction<null, AbsenceRequest>({
  ...onAbsences,
  kind: 'absence.seen',
  independent: true,
  quiet: true,
  send: (api, { recordId, key }) => postDecisionSeen(api, recordId, key),
});

export const ABSENCE_ACTIONS: ActionKind[] = [
  absenceCreate,
  absenceEdit,
  absenceReturn,
  absenceWithdraw,
  absenceSeen,
];

export function applyToAbsence(
  absence: AbsenceRequest | undefined,
  item: QueueItem,
  employeeId: string,
): AbsenceRequest | undefined {
  // The server may have it already, if only the reply was lost.
  if (absenceCreate.matches(item)) {
    return absence ?? createdAbsence({ ...item.input, id: item.recordId }, employeeId, item.createdAt);
  }
  if (!absence) return undefined;
  if (absenceEdit.matches(item)) return editedAbsence(absence, item.input);
  if (absenceReturn.matches(item)) return endedAbsence(absence, item.input.toAt);
  if (absenceWithdraw.matches(item)) return withdrawnAbsence(absence);
  return absenceSeen.matches(item) ? { ...absence, decisionSeen: true } : undefined;
}
