import { randomUUID } from 'node:crypto';

import {
  absenceEndedByClockIn,
  approvePeriod,
  attempt,
  clockActionSchema,
  clockBatchSchema,
  closeEntry,
  completePeriod,
  editEntry,
  entryEditSchema,
  isLockedStatus,
  isReportDue,
  openAbsenceOf,
  openEntryOf,
  parse,
  periodBefore,
  periodDetailOf,
  periodOf,
  Refusal,
  removeEntry,
  reopenPeriod,
  requestReopening,
  startEntry,
  UNTOUCHED_PERIOD,
} from '@timecard/domain';

import { absencesOf } from './absence-routes';
import { page, store } from './records';

const rangeOf = ({ api }, date) => periodOf(date, api.settings.periodLength);
const stateOf = (request, date) => request.employee.periods[rangeOf(request, date).start] ?? UNTOUCHED_PERIOD;
const todayOf = ({ api, now }) => api.calendar.dateOf(now);

const contextOf = (request) => ({
  ...request.api.settings,
  plan: request.api.settings,
  calendar: request.api.calendar,
  now: request.now,
  employeeId: request.employee.id,
  entries: request.employee.entries,
  isLocked: (date) => isLockedStatus(stateOf(request, date).status),
});

function detailOf(request, date) {
  const records = { entries: request.employee.entries, absences: absencesOf(request.employee) };
  return periodDetailOf(rangeOf(request, date), stateOf(request, date), records, contextOf(request));
}

function allPeriods(request) {
  const { employmentStart, periodLength } = request.api.settings;
  const periods = [];
  let range = rangeOf(request, todayOf(request));
  for (; range.end >= employmentStart; range = periodBefore(range, periodLength)) {
    periods.push(detailOf(request, range.start));
  }
  return periods;
}

function recorded({ employee, now }, kind, id, after) {
  const before = employee.entries.find((entry) => entry.id === id) ?? null;
  (employee.history[id] ??= []).push({ kind, by: 'employee', at: now, before, after });
  if (after) return store(employee.entries, after);
  employee.entries = employee.entries.filter((entry) => entry !== before);
  return before;
}

const changingPeriod = (rule) => (request, id) => {
  request.employee.periods[id] = rule(detailOf(request, id), request.body, contextOf(request));
  return detailOf(request, id);
};

export const timeRoutes = {
  'POST /clock'(request) {
    const action = parse(clockActionSchema, request.body);
    if (!action.inAt) {
      const closed = closeEntry(action, contextOf(request));
      return recorded(request, 'out', closed.id, closed);
    }
    const entry = startEntry({ id: randomUUID(), ...action }, contextOf(request));
    const open = openAbsenceOf(request.employee.absences);
    const ended = open && absenceEndedByClockIn(open, entry, request.api.calendar);
    if (ended) store(request.employee.absences, ended);
    return recorded(request, action.outAt ? 'add' : 'in', entry.id, entry);
  },
  'POST /clock/batch'(request) {
    const entries = [];
    for (const { idempotencyKey, ...body } of parse(clockBatchSchema, request.body).actions) {
      const entry = attempt(() =>
        request.api.once(idempotencyKey, () => timeRoutes['POST /clock']({ ...request, body })),
      );
      if (entry instanceof Refusal)
        return {
          entries,
          refusals: [{ index: entries.length, ...entry.toBody(request.headers['Accept-Language']) }],
        };
      entries.push(entry);
    }
    return { entries, refusals: [] };
  },
  'PUT /clock/:id': (request, id) =>
    recorded(request, 'edit', id, editEntry(id, parse(entryEditSchema, request.body), contextOf(request))),
  'DELETE /clock/:id': (request, id) =>
    recorded(request, 'delete', removeEntry(id, contextOf(request)).id, null),
  'GET /clock/:id/history': ({ employee }, id) => page(employee.history[id] ?? []),

  'GET /periods/current': (request) => ({
    ...detailOf(request, todayOf(request)),
    openEntry: openEntryOf(request.employee.entries) ?? null,
  }),
  'GET /periods/:id': detailOf,
  'GET /periods'(request) {
    const dates = { today: todayOf(request), accountCreatedOn: request.api.accountCreatedOn };
    const isDue = (period) => isReportDue(period, { ...dates, hasEntries: period.entries.length > 0 });
    return page(allPeriods(request).filter((period) => !request.query.due || isDue(period)));
  },
  'POST /periods/:id/complete': changingPeriod((period, body, context) =>
    completePeriod(period, body.totalMinutes, context),
  ),
  'POST /periods/:id/reopen-request': changingPeriod((period, { note }, { now }) =>
    requestReopening(period, note, now),
  ),
  'HR /periods/:id/approve': changingPeriod((period, { note = '' }) => approvePeriod(period, note)),
  'HR /periods/:id/reopen': changingPeriod((period, { note = '' }) => reopenPeriod(period, note)),
};
