import type { Claim, Instant } from '@timecard/domain';

import type { Company } from '../companies/company';
import { lookup } from '../db/lookups';
import type { Cell, CsvExport } from '../exports/csv';
import { rowsByEmployee, STAFF_COLUMNS, staffCells } from '../exports/staff-rows';

const STATUS_COLUMNS = ['status', 'submittedAt', 'decidedAt'];

function statusCells({ status, submittedAt, decidedAt }: Claim, { calendar }: Company): Cell[] {
  const local = (instant: Instant | null): Cell => instant && calendar.withOffset(instant);
  return [status, local(submittedAt), local(decidedAt)];
}

const expensesOnDays = lookup(['employeeId', 'start', 'end'], (db, { employeeId, start, end }) =>
  db
    .selectFrom('expenses')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .where('date', '>=', start)
    .where('date', '<=', end)
    .where('status', '!=', 'draft')
    .orderBy('date')
    .orderBy('id'),
);

const EXPENSE_COLUMNS = [
  'date',
  'merchant',
  'amount',
  'vatAmount',
  'currency',
  'category',
  'description',
  'receiptImageId',
] as const;

export const EXPENSE_EXPORT: CsvExport = {
  name: 'expenses',
  summary: 'A row for each expense of these days that has been submitted, with its status',
  columns: ['id', ...STAFF_COLUMNS, ...EXPENSE_COLUMNS, ...STATUS_COLUMNS],
  decimals: ['amount', 'vatAmount'],
  rows: ({ db, read }, company, range) =>
    rowsByEmployee(db, company, range, async (employee) =>
      (await read(expensesOnDays, { employeeId: employee.id, ...range })).map((expense) => [
        expense.id,
        ...staffCells(employee),
        ...EXPENSE_COLUMNS.map((column) => expense[column]),
        ...statusCells(expense, company),
      ]),
    ),
};

const tripsLeaving = lookup(['employeeId', 'from', 'to'], (db, { employeeId, from, to }) =>
  db
    .selectFrom('trips')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .where('departAt', '>=', from)
    .where('departAt', '<', to)
    .orderBy('departAt')
    .orderBy('id'),
);

const TRIP_COLUMNS = ['travelMinutes', 'destination', 'country', 'purpose'] as const;

export const TRIP_EXPORT: CsvExport = {
  name: 'trips',
  summary: 'A row for each trip that began on these days, with its status',
  columns: ['id', ...STAFF_COLUMNS, 'date', 'departAt', 'returnAt', ...TRIP_COLUMNS, ...STATUS_COLUMNS],
  rows({ db, read }, company, range) {
    const { calendar } = company;
    const span = { from: calendar.startOfDay(range.start), to: calendar.endOfDay(range.end) };
    return rowsByEmployee(db, company, range, async (employee) =>
      (await read(tripsLeaving, { employeeId: employee.id, ...span })).map((trip) => [
        trip.id,
        ...staffCells(employee),
        calendar.dateOf(trip.departAt),
        calendar.withOffset(trip.departAt),
        calendar.withOffset(trip.returnAt),
        ...TRIP_COLUMNS.map((column) => trip[column]),
        ...statusCells(trip, company),
      ]),
    );
  },
};
