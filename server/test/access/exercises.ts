import { draftWithReceipt, LUNCH, picture, submitted, TRIP, upload } from '../expenses/support';
import { payslipWith } from '../support/records';
import { accepted, addShift, at } from '../support/time';

/** In the owner's name and in her records' texts, so that a reply which shows any of them is caught. */
export const MARK = 'Ownersson';
/** In her company's settings, which only her colleagues may see too. */
export const COMPANY_MARK = 'Ownerbolaget';

/** One record of every kind, each in a state that its routes accept. */
export async function recordsOf(owner, hr) {
  const leave = (from, to) =>
    accepted(
      owner.post('/absences', { reasonCode: 'holiday', fromAt: at(from), toAt: at(to), comment: MARK }),
    );
  await addShift(owner, '08-03 08:00', '08-03 16:00', { comment: MARK });
  await accepted(owner.post('/periods/2026-08-01/complete'));
  await accepted(owner.post('/periods/2026-08-01/reopen-request', { note: MARK }));
  await accepted(owner.put('/me/union', { unionName: MARK }));
  await accepted(
    hr.put('/hr/absence-reasons/study', { label: COMPANY_MARK, requiresDates: true, allowsPartDay: true }),
  );
  await accepted(hr.put('/hr/holidays/2026-12-24', { name: COMPANY_MARK }));
  for (const url of ['/hr/schedules', `/hr/employees/${owner.id}/schedules`])
    await accepted(hr.put(`${url}/2026-01-01`, WEEK));
  const records = {
    owner,
    entry: await addShift(owner, '09-01 08:00', '09-01 16:00', { comment: MARK }),
    absence: await leave('10-05', '10-07'),
    draft: await draftWithReceipt(owner, { merchant: MARK }),
    spareDraft: await draftWithReceipt(owner, { merchant: MARK }),
    expense: await submitted(owner, { merchant: MARK }),
    trip: await accepted(owner.post('/trips', { ...TRIP, purpose: MARK })),
    payslip: await accepted(
      hr.post(`/hr/employees/${owner.id}/payslips`, payslipWith({ periodLabel: MARK })),
    ),
    deletion: await accepted(owner.post('/me/deletion-request')),
  };
  await accepted(owner.post('/absences', { reasonCode: 'sick', comment: MARK }));
  return records;
}

const WEEK = { minutes: [480, 480, 480, 480, 480, 0, 0] };
const NOTE = { note: 'See HR' };
const DAYS = '?from=2026-01-01&to=2026-12-31';

export interface Exercise {
  /** For the path's `{...}`, in order. */
  path?: string[];
  query?: string;
  body?: unknown;
  send?: (client) => Promise<unknown>;
  /** It names one of the owner's records, so a stranger must get this status. */
  strangerGets?: number;
}

export const isHr = (route: string) => route.includes(' /hr/');

export function call(client, route: string, { path = [], query = '', body, send }: Exercise) {
  if (send) return send(client);
  const [method, pattern] = route.split(' ');
  const values = [...path];
  return client.send(method, pattern.replace(/{\w+}/g, () => values.shift()) + query, body);
}

const each = (routes: string, exercise: Exercise = {}) =>
  Object.fromEntries(routes.split(/,\s*/).map((route) => [route, exercise]));

/** How to call each guarded route, in an order in which its rightful caller still finds the record. */
export function exercisesFor(records): Record<string, Exercise> {
  const { owner, entry, absence, draft, spareDraft, expense, trip, payslip, deletion } = records;
  const on = (record, body?, ...rest) => ({ path: [record.id, ...rest], body, strangerGets: 404 });
  const reusing = (record, body) => ({ body: { ...body, id: record.id }, strangerGets: 409 });
  const { employeeNumber, workEmail, employmentStart } = owner;
  return {
    ...each('GET /settings, GET /me, GET /periods, GET /periods/current, GET /absences, GET /expenses'),
    ...each('GET /trips, GET /payslips, GET /me/deletion-request, POST /me/deletion-request'),
    ...each('GET /periods/{id}, POST /periods/{id}/complete', { path: ['2026-08-01'] }),
    'POST /periods/{id}/reopen-request': { path: ['2026-08-01'], body: NOTE },
    'POST /clock': reusing(entry, { inAt: at('09-02 08:00'), outAt: at('09-02 09:00') }),
    'POST /clock/batch': {
      body: { actions: [{ id: entry.id, outAt: at('09-01 17:00'), idempotencyKey: 'key' }] },
    },
    'PUT /clock/{id}': on(entry, { comment: 'Changed' }),
    ...each('GET /clock/{id}/history, DELETE /clock/{id}', on(entry)),
    'POST /absences': reusing(absence, { reasonCode: 'sick' }),
    'PUT /absences/{id}': on(absence, { comment: 'Changed' }),
    'POST /absences/{id}/return': on(absence, { toAt: at('10-06') }),
    ...each('POST /absences/{id}/seen, POST /absences/{id}/withdraw', on(absence)),
    'PUT /me/personal': { body: { firstName: 'New', lastName: 'Name' } },
    'PUT /me/contact': { body: { mobilePhone: '070-174 06 10' } },
    'PUT /me/address': { body: { postalCode: '903 26' } },
    'PUT /me/salary': { body: { accountNumber: '1234567' } },
    'PUT /me/union': { body: { unionName: 'Kommunal' } },
    ...each('PUT /me/children, PUT /me/nextOfKin', { body: [] }),
    ...each('GET /files/{fileId}, GET /hr/files/{fileId}', on({ id: payslip.fileId })),
    'POST /expenses': reusing(draft, LUNCH),
    'PUT /expenses/{id}': on(draft, { merchant: 'Changed' }),
    'POST /expenses/{id}/receipt': {
      ...on(draft),
      send: async (client) => upload(client, draft.id, await picture().jpeg().toBuffer()),
    },
    'POST /expenses/{id}/submit': on(draft),
    'DELETE /expenses/{id}': on(spareDraft),
    'POST /trips': reusing(trip, TRIP),
    'PUT /trips/{id}': on(trip, { purpose: 'Changed' }),

    ...each('GET /hr/employees, GET /hr/settings, GET /hr/holidays, GET /hr/schedules, GET /hr/changes'),
    ...each('GET /hr/reopen-requests, GET /hr/absences/away, GET /hr/absences/pending, GET /hr/expenses'),
    ...each('GET /hr/trips, GET /hr/profile-changes, GET /hr/payslips, GET /hr/deletion-requests'),
    ...each('GET /hr/export/time, GET /hr/export/absence, GET /hr/export/expenses, GET /hr/export/trips', {
      query: DAYS,
    }),
    'GET /hr/periods/{period}': { path: ['2026-08-01'] },
    'POST /hr/employees': {
      body: { items: [{ employeeNumber, workEmail, employmentStart, firstName: 'New', lastName: 'Name' }] },
    },
    'POST /hr/invitations': { body: { employees: [owner.id] }, strangerGets: 404 },
    'PATCH /hr/settings': { body: { reportDueDays: 9 } },
    'POST /hr/absence-reasons/{code}/retire': on({ id: 'study' }),
    'PUT /hr/absence-reasons/{code}': {
      path: ['study'],
      body: { label: 'Study', requiresDates: true, allowsPartDay: false },
    },
    'PUT /hr/holidays/{date}': { path: ['2026-12-24'], body: { name: 'Eve' } },
    'DELETE /hr/holidays/{date}': { path: ['2026-12-24'] },
    'PUT /hr/schedules/{from}': { path: ['2026-01-01'], body: WEEK },
    'DELETE /hr/schedules/{from}': { path: ['2026-01-01'] },
    ...each('GET /hr/employees/{employee}/schedules, GET /hr/employees/{employee}/profile', on(owner)),
    'PUT /hr/employees/{employee}/schedules/{from}': on(owner, WEEK, '2026-01-01'),
    'DELETE /hr/employees/{employee}/schedules/{from}': on(owner, undefined, '2026-01-01'),
    'POST /hr/employees/{employee}/clock-out': on(owner, { outAt: at('09-14 11:00') }),
    'GET /hr/employees/{employee}/entries/{id}/history': on(owner, undefined, entry.id),
    ...each(
      `GET /hr/employees/{employee}/periods/{period}, POST /hr/employees/{employee}/periods/{period}/approve,
       POST /hr/employees/{employee}/periods/{period}/reopen, POST /hr/employees/{employee}/periods/{period}/complete`,
      on(owner, undefined, '2026-08-01'),
    ),
    ...each('GET /hr/absences/{id}, POST /hr/absences/{id}/approve', on(absence)),
    ...each('POST /hr/absences/{id}/reject, POST /hr/absences/{id}/register', on(absence)),
    'POST /hr/absences/{id}/end': on(absence, { toAt: at('10-06') }),
    ...each('GET /hr/expenses/{id}, POST /hr/expenses/{id}/approve, POST /hr/expenses/{id}/pay', on(expense)),
    'POST /hr/expenses/{id}/return': on(expense, NOTE),
    ...each('GET /hr/trips/{id}, POST /hr/trips/{id}/approve, POST /hr/trips/{id}/pay', on(trip)),
    'POST /hr/trips/{id}/return': on(trip, NOTE),
    'POST /hr/employees/{employee}/payslips': on(owner, payslipWith()),
    'DELETE /hr/payslips/{id}': on(payslip),
    ...each(
      'POST /hr/deletion-requests/{id}/grant, POST /hr/deletion-requests/{id}/decline',
      on(deletion, NOTE),
    ),
    ...each(
      'POST /hr/employees/{employee}/reset-password, POST /hr/employees/{employee}/end-sessions',
      on(owner),
    ),
    'POST /hr/employees/{employee}/leave': on(owner, { employmentEnd: '2026-12-31' }),
  };
}
