import { randomUUID } from 'node:crypto';

import {
  checkDeletable,
  checkEditable,
  correctTrip,
  createExpense,
  createTrip,
  decideClaim,
  editExpense,
  expenseEditSchema,
  newExpenseSchema,
  newTripSchema,
  parse,
  submittedClaim,
  tripEditSchema,
} from '@timecard/domain';

import { named, page, store } from './records';

const contextOf = ({ api, employee, now }) => ({
  ...api.settings,
  employeeId: employee.id,
  now,
  today: api.calendar.dateOf(now),
});

const creating = (list, schema, rule) => (request) =>
  store(
    request.employee[list],
    rule({ id: randomUUID(), ...parse(schema, request.body) }, contextOf(request)),
  );

const changing = (list, rule) => (request, id) =>
  store(request.employee[list], rule(named(request.employee[list], id), request));

const deciding = (list) => (request, id, status) =>
  changing(list, (claim, { body, now }) => decideClaim(claim, { status, ...body }, now))(request, id);

export const expenseRoutes = {
  'GET /expenses': ({ employee }) => page(employee.expenses),
  'POST /expenses': creating('expenses', newExpenseSchema, createExpense),
  'PUT /expenses/:id': changing('expenses', (expense, request) =>
    editExpense(expense, parse(expenseEditSchema, request.body), contextOf(request)),
  ),
  'POST /expenses/:id/receipt': changing('expenses', (expense, { query: { fileId = randomUUID() } }) => {
    checkEditable(expense);
    return { ...expense, receiptImageId: fileId };
  }),
  'POST /expenses/:id/submit': changing('expenses', (expense, { now }) => {
    checkEditable(expense);
    return submittedClaim(expense, now);
  }),
  'DELETE /expenses/:id'({ employee }, id) {
    const expense = named(employee.expenses, id);
    checkDeletable(expense);
    employee.expenses = employee.expenses.filter((other) => other !== expense);
    return expense;
  },
  'GET /trips': ({ employee }) => page(employee.trips),
  'POST /trips': creating('trips', newTripSchema, createTrip),
  'PUT /trips/:id': changing('trips', (trip, request) =>
    correctTrip(trip, parse(tripEditSchema, request.body), contextOf(request)),
  ),
  'HR /expenses/:id/:status': deciding('expenses'),
  'HR /trips/:id/:status': deciding('trips'),
};
