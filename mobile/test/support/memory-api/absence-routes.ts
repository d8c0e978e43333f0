import { randomUUID } from 'node:crypto';

import {
  absenceEditSchema,
  createAbsence,
  decideAbsence,
  editAbsence,
  endAbsence,
  newAbsenceSchema,
  parse,
  withClockIns,
  withdrawAbsence,
} from '@timecard/domain';

import { named, page, store } from './records';

export function absencesOf({ absences, entries }) {
  const inAts = entries.map(({ inAt }) => inAt);
  return absences.map((absence) => withClockIns(absence, inAts));
}

const contextOf = ({ api, employee, now }) => ({
  ...api.settings,
  calendar: api.calendar,
  employeeId: employee.id,
  absences: absencesOf(employee),
  now,
});

const changing = (rule) => (request, id) => {
  const { absences } = request.employee;
  return store(absences, rule(named(absences, id), request.body, contextOf(request)));
};

export const absenceRoutes = {
  'GET /absences': ({ employee }) => page(absencesOf(employee)),
  'POST /absences': (request) =>
    store(
      request.employee.absences,
      createAbsence({ id: randomUUID(), ...parse(newAbsenceSchema, request.body) }, contextOf(request)),
    ),
  'PUT /absences/:id': changing((absence, body, context) =>
    editAbsence(absence, parse(absenceEditSchema, body), context),
  ),
  'POST /absences/:id/withdraw': changing(withdrawAbsence),
  'POST /absences/:id/return': changing((absence, { toAt }, context) => endAbsence(absence, toAt, context)),
  'POST /absences/:id/seen': changing((absence) => ({ ...absence, decisionSeen: true })),
  'HR /absences/:id/:status': (request, id, status) =>
    changing((absence, { note = '' }, { now }) => decideAbsence(absence, { status, note }, now))(request, id),
};
