import {
  createAbsence,
  editAbsence,
  endAbsence,
  notFound,
  withdrawAbsence,
  type AbsenceContext,
  type AbsenceEdit,
  type AbsenceRequest,
  type Instant,
  type NewAbsence,
} from '@timecard/domain';

import type { Action } from '../queue/item';
import { mergedEdit } from '../queue/merged-edit';
import type { Account } from '../session/account';
import { cachedSettings, calendarOf } from '../settings/query';
import { entryClose } from '../time/queued';
import { absenceCreate, absenceEdit, absenceReturn, absenceSeen, absenceWithdraw } from './queued';

function absenceContextOf({ employeeId, queries, timeBook, now }: Account): AbsenceContext {
  const settings = cachedSettings(queries);
  return {
    ...settings,
    employeeId,
    calendar: calendarOf(settings),
    now: now(),
    absences: timeBook.get().counted.absences,
  };
}

function named(absences: readonly AbsenceRequest[], id: string): AbsenceRequest {
  const absence = absences.find((candidate) => candidate.id === id);
  if (!absence) throw notFound();
  return absence;
}

export interface ReportedAbsence {
  absenceId: string;
  /** The shift that the report clocked out of. */
  closedEntryId?: string;
}

/**
 * Reports an absence from this instant with no end, and clocks out at the same instant. Both are
 * stored even where a refusal is expected. Undefined for the second half of a double tap.
 */
export function reportAbsenceNow(account: Account, reasonCode: string): Promise<ReportedAbsence | undefined> {
  return account.taps.once(async (now) => {
    const absenceId = account.newId();
    const closedEntryId = account.timeBook.get().openEntry?.id;
    const out = closedEntryId === undefined ? [] : [entryClose.of(closedEntryId, { outAt: now })];
    await account.queue.add([
      ...out,
      absenceCreate.of(absenceId, { reasonCode, fromAt: now, reportedAt: now }),
    ]);
    return { absenceId, closedEntryId };
  });
}

/** Throws what the server is likely to answer to a report from this instant. */
export function checkReportNow(account: Account, reasonCode: string): void {
  createAbsence({ id: '', reasonCode }, absenceContextOf(account));
}

/** Saves a draft or submits a request, if the server's own rule allows it. Returns its id. */
export async function requestAbsence(
  account: Account,
  request: NewAbsence & { fromAt: Instant },
): Promise<string> {
  const context = absenceContextOf(account);
  const input = { ...request, reportedAt: context.now };
  const { id } = createAbsence({ ...input, id: account.newId() }, context);
  await account.queue.add([absenceCreate.of(id, input)]);
  return id;
}

/** Where the request has stuck actions, the one action that is returned stands for them too. */
function planEdit(account: Account, id: string, edit: AbsenceEdit): Action {
  const context = absenceContextOf(account);
  const stuck = account.queue.stuckOn(id);
  const input = mergedEdit(stuck, { ...edit, reportedAt: context.now });
  const refused = stuck.find(absenceCreate.matches);
  if (refused) {
    const request = { ...refused.input, ...input };
    createAbsence({ ...request, id }, context);
    return absenceCreate.of(id, request);
  }
  editAbsence(named(context.absences, id), input, context);
  return absenceEdit.of(id, input);
}

/** Also how a failed request is corrected. */
export const changeAbsence = async (account: Account, id: string, edit: AbsenceEdit): Promise<void> =>
  account.queue.add([planEdit(account, id, edit)], { replacing: account.queue.stuckOn(id) });

/** "I'm back": `toAt` is the first instant back. */
export async function comeBack(account: Account, id: string, toAt: Instant): Promise<void> {
  const stuck = account.queue.stuckOn(id);
  if (stuck.some(absenceCreate.matches)) return changeAbsence(account, id, { toAt });
  const context = absenceContextOf(account);
  endAbsence(named(context.absences, id), toAt, context);
  return account.queue.add([absenceReturn.of(id, { toAt })], {
    replacing: stuck.filter(absenceReturn.matches),
  });
}

/** A request that the server refused never existed there, so it is only discarded. */
export async function takeBackAbsence(account: Account, id: string): Promise<void> {
  const replacing = account.queue.stuckOn(id);
  if (replacing.some(absenceCreate.matches)) return account.queue.add([], { replacing });
  withdrawAbsence(named(account.timeBook.get().counted.absences, id));
  return account.queue.add([absenceWithdraw.of(id, null)], { replacing });
}

export const markDecisionSeen = ({ queue }: Account, id: string): Promise<void> =>
  queue.add([absenceSeen.of(id, null)]);
