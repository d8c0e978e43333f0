import { expenseEditSchema, newExpenseSchema, newTripSchema, tripEditSchema } from '@timecard/domain';

import { authorOf } from '../http/author';
import { idParams as params } from '../http/input';
import { pageQuery as querystring } from '../http/paging';
import type { Routes } from '../http/routes';
import { pageWith } from '../http/shapes';
import { changeExpense, deleteDraft, draftExpense, expenses, submitExpense } from './expense-actions';
import { EXPENSE, TRIP } from './shapes';
import { resubmitTrip, submitTrip, trips } from './trip-actions';

export const expenseRoutes: Routes = (api, { db, writer }) => {
  api.get(
    '/expenses',
    { schema: { summary: 'Expenses, latest date first', querystring, response: { 200: pageWith(EXPENSE) } } },
    (request) => expenses.ownPage(db, request.account.employee.id, request.query),
  );

  api.post(
    '/expenses',
    { schema: { summary: 'Make a draft expense', body: newExpenseSchema, response: { 200: EXPENSE } } },
    (request) => writer.alone(authorOf(request), (write) => draftExpense(write, request.body)),
  );

  api.put(
    '/expenses/:id',
    {
      schema: {
        summary: 'Edit a draft or returned expense',
        params,
        body: expenseEditSchema,
        response: { 200: EXPENSE },
      },
    },
    (request) =>
      writer.alone(authorOf(request), (write) => changeExpense(write, request.params.id, request.body)),
  );

  api.post(
    '/expenses/:id/submit',
    { schema: { summary: 'Submit a draft or returned expense', params, response: { 200: EXPENSE } } },
    (request) => writer.alone(authorOf(request), (write) => submitExpense(write, request.params.id)),
  );

  api.delete(
    '/expenses/:id',
    { schema: { summary: 'Delete a draft with its receipt', params, response: { 200: EXPENSE } } },
    (request) => writer.alone(authorOf(request), (write) => deleteDraft(write, request.params.id)),
  );

  api.get(
    '/trips',
    { schema: { summary: 'Trips, latest departure first', querystring, response: { 200: pageWith(TRIP) } } },
    (request) => trips.ownPage(db, request.account.employee.id, request.query),
  );

  api.post(
    '/trips',
    { schema: { summary: 'Submit a domestic trip', body: newTripSchema, response: { 200: TRIP } } },
    (request) => writer.alone(authorOf(request), (write) => submitTrip(write, request.body)),
  );

  api.put(
    '/trips/:id',
    {
      schema: {
        summary: 'Correct a returned trip, and submit it again',
        params,
        body: tripEditSchema,
        response: { 200: TRIP },
      },
    },
    (request) =>
      writer.alone(authorOf(request), (write) => resubmitTrip(write, request.params.id, request.body)),
  );
};
