import type { Calendar } from '../calendar/calendar';
import { earliest, toInstant, type Instant } from '../calendar/instants';
import type { ClockEntry } from '../clock/entry';
import { isOpenAbsence, type AbsenceRequest } from './absence';
import type { AbsenceEdit, NewAbsence } from './schemas';

// What each action does to a request, with no checks: the app shows a queued action this way
// even when it expects a refusal. `rules.ts` adds the checks.

export function editedAbsence(absence: AbsenceRequest, edit: AbsenceEdit): AbsenceRequest {
  return {
    ...absence,
    reasonCode: edit.reasonCode ?? absence.reasonCode,
    fromAt: toInstant(edit.fromAt ?? absence.fromAt),
    toAt: edit.toAt === undefined ? absence.toAt : edit.toAt && toInstant(edit.toAt),
    partDayPercent: edit.partDayPercent ?? absence.partDayPercent,
    comment: edit.comment ?? absence.comment,
    status: absence.status === 'draft' ? (edit.status ?? 'draft') : absence.status,
    version: absence.version + 1,
    clockedInAt: null,
  };
}

export function createdAbsence(
  input: NewAbsence & { id: string },
  employeeId: string,
  now: Instant,
): AbsenceRequest {
  const blank: AbsenceRequest = {
    id: input.id,
    employeeId,
    reasonCode: input.reasonCode,
    fromAt: now,
    toAt: null,
    partDayPercent: 100,
    comment: '',
    status: input.status ?? 'pending',
    decidedAt: null,
    decisionNote: '',
    decisionSeen: false,
    receivedAt: null,
    version: 0,
    clockedInAt: null,
  };
  return editedAbsence(blank, input);
}

/** Coming back is no edit: the status and the version stay. */
export const endedAbsence = (absence: AbsenceRequest, toAt: Instant): AbsenceRequest => ({
  ...absence,
  toAt: toInstant(toAt),
  clockedInAt: null,
});

export const withdrawnAbsence = (absence: AbsenceRequest): AbsenceRequest => ({
  ...absence,
  status: 'withdrawn',
  clockedInAt: null,
});

/** Someone who is away only part of each day clocks in without being back. */
const isInterruptedBy = (absence: AbsenceRequest, inAt: Instant): boolean =>
  isOpenAbsence(absence) && absence.partDayPercent === 100 && inAt >= absence.fromAt;

/** The absence as an In leaves it, if that ends it: only on the day it began. */
export function absenceEndedByClockIn(
  absence: AbsenceRequest,
  entry: ClockEntry,
  calendar: Calendar,
): AbsenceRequest | undefined {
  const ends =
    entry.outAt === null &&
    isInterruptedBy(absence, entry.inAt) &&
    entry.date === calendar.dateOf(absence.fromAt);
  return ends ? endedAbsence(absence, entry.inAt) : undefined;
}

/** Fills `clockedInAt` from the starts of entries, of which the first since `fromAt` is enough. */
export function withClockIns<Absence extends AbsenceRequest>(
  absence: Absence,
  inAts: readonly Instant[],
): Absence {
  const during = inAts.filter((inAt) => isInterruptedBy(absence, inAt));
  if (!during[0]) return absence;
  return { ...absence, clockedInAt: during.reduce(earliest, absence.clockedInAt ?? during[0]) };
}
