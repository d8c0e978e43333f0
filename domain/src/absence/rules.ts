import type { Calendar } from '../calendar/calendar';
import type { CalendarDate } from '../calendar/dates';
import { earliest, latest, toInstant, type Instant } from '../calendar/instants';
import { isInFuture } from '../clock/phone-clock';
import { beforeEmployment, timeInFuture } from '../clock/refusals';
import {
  isCounted,
  isEditableAbsence,
  isOpenAbsence,
  type AbsenceReason,
  type AbsenceRequest,
} from './absence';
import { createdAbsence, editedAbsence, endedAbsence, withdrawnAbsence } from './changes';
import { countedEndOf } from './counting';
import {
  absenceChanged,
  absenceClash,
  absenceEndsBeforeStart,
  absenceNotEditable,
  absenceNotOpen,
  absenceNotPending,
  endRequired,
  partDayNotAllowed,
  unknownReason,
} from './refusals';
import type { AbsenceEdit, NewAbsence } from './schemas';

export interface AbsenceContext {
  employeeId: string;
  employmentStart: CalendarDate;
  calendar: Calendar;
  now: Instant;
  /** The server's own time, where `now` is the phone's. */
  receivedAt?: Instant;
  absenceReasons: readonly AbsenceReason[];
  retiredAbsenceReasons: readonly AbsenceReason[];
  /** At least the open absence, and the counted ones that end after the new start. */
  absences: readonly AbsenceRequest[];
}

type Reasons = Pick<AbsenceContext, 'absenceReasons' | 'retiredAbsenceReasons'>;

export const reasonNamed = (
  code: string,
  { absenceReasons, retiredAbsenceReasons }: Reasons,
): AbsenceReason | undefined =>
  [...absenceReasons, ...retiredAbsenceReasons].find((reason) => reason.code === code);

/** An open absence reaches to the present, and covers at least its first instant. */
function reachOf(absence: AbsenceRequest, calendar: Calendar, present: Instant): Instant {
  const firstInstantOver = toInstant(Date.parse(absence.fromAt) + 1);
  return absence.toAt ?? latest(countedEndOf(absence, calendar, present), firstInstantOver);
}

function checkNoClash(
  absence: AbsenceRequest,
  reportedAt: Instant | undefined,
  context: AbsenceContext,
): void {
  const { calendar, now } = context;
  const present = earliest(toInstant(reportedAt ?? now), now);
  const reach = reachOf(absence, calendar, present);
  const clash = context.absences.find(
    (other) =>
      other.id !== absence.id &&
      isCounted(other) &&
      ((other.toAt === null && absence.toAt === null) ||
        latest(other.fromAt, absence.fromAt) < earliest(reachOf(other, calendar, present), reach)),
  );
  if (clash) throw absenceClash(clash, reasonNamed(clash.reasonCode, context), calendar);
}

function judged(
  absence: AbsenceRequest,
  before: AbsenceRequest | undefined,
  reportedAt: Instant | undefined,
  context: AbsenceContext,
): AbsenceRequest {
  const { fromAt, toAt, reasonCode } = absence;
  // A request keeps its reason even after HR has retired it.
  const reason =
    before?.reasonCode === reasonCode
      ? reasonNamed(reasonCode, context)
      : context.absenceReasons.find(({ code }) => code === reasonCode);
  if (!reason) throw unknownReason();
  if (toAt !== null && toAt < fromAt) throw absenceEndsBeforeStart();
  if (absence.partDayPercent !== 100 && !reason.allowsPartDay) throw partDayNotAllowed();
  if (absence.status === 'draft') return absence;

  if (toAt === null && (reason.requiresDates || isInFuture(fromAt, context.now))) throw endRequired();
  const keepsStart = before?.status === 'pending' && before.fromAt === fromAt;
  if (!keepsStart && context.calendar.dateOf(fromAt) < context.employmentStart) {
    throw beforeEmployment('fromAt', context.employmentStart);
  }
  // Time already held is not judged again: an open absence may since have run across a booked one.
  const holdsSameTime = keepsStart && before.toAt === toAt;
  if (!holdsSameTime) checkNoClash(absence, reportedAt, context);
  return { ...absence, receivedAt: absence.receivedAt ?? context.receivedAt ?? context.now };
}

export const createAbsence = (input: NewAbsence & { id: string }, context: AbsenceContext): AbsenceRequest =>
  judged(createdAbsence(input, context.employeeId, context.now), undefined, input.reportedAt, context);

export function editAbsence(
  absence: AbsenceRequest,
  edit: AbsenceEdit,
  context: AbsenceContext,
): AbsenceRequest {
  if (!isEditableAbsence(absence)) throw absenceNotEditable();
  return judged(editedAbsence(absence, edit), absence, edit.reportedAt, context);
}

export function withdrawAbsence(absence: AbsenceRequest): AbsenceRequest {
  if (!isEditableAbsence(absence)) throw absenceNotEditable();
  return withdrawnAbsence(absence);
}

/** "I'm back". No other request can stand in its way, and today can be the last day away. */
export function endAbsence(
  absence: AbsenceRequest,
  toAt: Instant,
  { calendar, now }: Pick<AbsenceContext, 'calendar' | 'now'>,
): AbsenceRequest {
  const end = toInstant(toAt);
  if (absence.toAt === end) return absence;
  if (!isOpenAbsence(absence)) throw absenceNotOpen();
  if (end < absence.fromAt) throw absenceEndsBeforeStart();
  if (isInFuture(end, calendar.endOfDay(calendar.dateOf(now)))) throw timeInFuture('toAt', end, calendar);
  return endedAbsence(absence, end);
}

export interface AbsenceDecision {
  status: 'approved' | 'rejected' | 'registered';
  note: string;
  /** The version that HR read, where known. */
  version?: number;
}

export function decideAbsence(
  absence: AbsenceRequest,
  decision: AbsenceDecision,
  now: Instant,
): AbsenceRequest {
  if (absence.status !== 'pending') throw absenceNotPending(absence);
  if (decision.version !== undefined && decision.version !== absence.version) throw absenceChanged();
  return {
    ...absence,
    status: decision.status,
    decidedAt: now,
    decisionNote: decision.note,
    decisionSeen: false,
  };
}
