import { randomUUID } from 'node:crypto';

import {
  createAbsence,
  decideAbsence,
  editAbsence,
  endAbsence,
  presentOf,
  toInstant,
  withClockIns,
  withdrawAbsence,
  type AbsenceContext,
  type AbsenceDecision,
  type AbsenceEdit,
  type AbsenceRequest,
  type Instant,
  type NewAbsence,
} from '@timecard/domain';

import { firstClockInSince } from '../clock/queries';
import { idTaken, type SoleWrite, type Write } from '../writes/write';
import { absenceById, absencesBetween, NO_END, ownAbsence } from './queries';
import { markedIfLate, stageAbsence } from './store';
import type { MarkedAbsence } from './tables';

const presentFor = ({ now, phoneTime }: Write): Instant => presentOf(now, phoneTime).now;

/** Runs a rule that sets a request's times, among the absences that it could clash with. */
async function judgedFrom(
  write: Write,
  fromAt: Instant,
  rule: (context: AbsenceContext) => AbsenceRequest,
): Promise<AbsenceRequest> {
  const { read, employee, company } = write;
  const since = toInstant(fromAt);
  const [absences, clockIns] = await Promise.all([
    absencesBetween(read, employee.id, since, NO_END),
    read(firstClockInSince, { employeeId: employee.id, since }),
  ]);
  const absence = rule({
    employeeId: employee.id,
    employmentStart: employee.employmentStart,
    calendar: company.calendar,
    now: presentFor(write),
    receivedAt: write.now,
    absenceReasons: company.settings.absenceReasons,
    retiredAbsenceReasons: company.settings.retiredAbsenceReasons,
    absences,
  });
  return withClockIns(
    absence,
    clockIns.map(({ inAt }) => inAt),
  );
}

export async function requestAbsence(write: Write, input: NewAbsence): Promise<MarkedAbsence> {
  const id = input.id ?? randomUUID();
  if (input.id && (await write.read(absenceById, { id })).length > 0) throw idTaken();
  const created = await judgedFrom(write, input.fromAt ?? presentFor(write), (context) =>
    createAbsence({ ...input, id }, context),
  );
  const absence = await markedIfLate(write, undefined, {
    ...created,
    changedAfterCompletion: false,
    endedBy: null,
  });
  return stageAbsence(write, 'submitted', absence, { isNew: true });
}

const stageChange = async (
  write: Write,
  action: string,
  before: MarkedAbsence,
  after: Partial<MarkedAbsence>,
): Promise<MarkedAbsence> =>
  stageAbsence(write, action, await markedIfLate(write, before, { ...before, ...after }));

export async function changeAbsence(write: Write, id: string, edit: AbsenceEdit): Promise<MarkedAbsence> {
  const before = await ownAbsence(write.read, write.employee.id, id);
  const after = await judgedFrom(write, edit.fromAt ?? before.fromAt, (context) =>
    editAbsence(before, edit, context),
  );
  const endedBy = after.toAt === before.toAt ? before.endedBy : null;
  return stageChange(write, before.status === 'draft' ? 'submitted' : 'edited', before, {
    ...after,
    endedBy,
  });
}

export async function takeBackAbsence(write: Write, id: string): Promise<MarkedAbsence> {
  const before = await ownAbsence(write.read, write.employee.id, id);
  return stageChange(write, 'withdrawn', before, withdrawAbsence(before));
}

/** "I'm back", or HR saying so for someone who can't. */
export async function returnFromAbsence(write: Write, id: string, toAt: Instant): Promise<MarkedAbsence> {
  const before = await ownAbsence(write.read, write.employee.id, id);
  const after = endAbsence(before, toAt, { calendar: write.company.calendar, now: presentFor(write) });
  return after === before ? before : stageChange(write, 'ended', before, { ...after, endedBy: write.by });
}

export async function markDecisionSeen(
  { read, trx, employee }: SoleWrite,
  id: string,
): Promise<MarkedAbsence> {
  const absence = await ownAbsence(read, employee.id, id);
  if (absence.decidedAt === null) return absence;
  await trx.updateTable('absences').set({ decisionSeen: true }).where('id', '=', id).execute();
  return { ...absence, decisionSeen: true };
}

/** Without a version, the decision is on the one that HR last read. */
export async function decideRequest(
  write: SoleWrite,
  id: string,
  decision: AbsenceDecision,
): Promise<MarkedAbsence> {
  const before = await ownAbsence(write.read, write.employee.id, id);
  const reading = await write.trx
    .deleteFrom('absenceReadings')
    .where('absenceId', '=', id)
    .returning('version')
    .executeTakeFirst();
  const after = decideAbsence(
    before,
    { ...decision, version: decision.version ?? reading?.version },
    write.now,
  );
  const clockedInAt = after.status === 'rejected' ? null : before.clockedInAt;
  return stageAbsence(write, decision.status, { ...before, ...after, clockedInAt });
}
