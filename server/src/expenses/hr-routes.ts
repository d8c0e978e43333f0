import { returnNoteSchema, type Claim } from '@timecard/domain';

import { hrAuthorOf } from '../http/author';
import { idParams as params } from '../http/input';
import type { Api, Routes } from '../http/routes';
import { pageWith } from '../http/shapes';
import type { Services } from '../services';
import type { Claims } from './claims';
import { decisionOf, DECISIONS, receivedQuery } from './decisions';
import { expenses } from './expense-actions';
import { EXPENSE, EXPENSE_LINE, TRIP, TRIP_LINE } from './shapes';
import { trips } from './trip-actions';

function addRoutes<Row extends Claim>(
  api: Api,
  { db, writer }: Services,
  claims: Claims<Row>,
  { decided, line, page }: Record<'decided' | 'line' | 'page', object>,
): void {
  const { table, type } = claims;

  api.get(
    `/${table}`,
    {
      schema: {
        summary: `The ${table} that have been submitted, latest first`,
        querystring: receivedQuery,
        response: { 200: page },
      },
    },
    ({ company, query }): Promise<unknown> => claims.receivedPage(db, company, query),
  );

  api.get(
    `/${table}/:id`,
    { schema: { summary: `One ${type}`, params, response: { 200: line } } },
    (request): Promise<unknown> => claims.received(db, request.company, request.params.id),
  );

  for (const { verb, status, summary } of DECISIONS) {
    const schema = {
      summary: summary(type),
      params,
      ...(status === 'returned' && { body: returnNoteSchema }),
      response: { 200: decided },
    };
    api.post(`/${table}/:id/${verb}`, { schema }, async (request): Promise<unknown> => {
      const { id, employeeId } = await claims.received(db, request.company, request.params.id);
      const decision = decisionOf(status, request.body);
      return writer.alone(hrAuthorOf(request, employeeId), (write) => claims.decide(write, id, decision));
    });
  }
}

export const hrExpenseRoutes: Routes = (api, services) => {
  addRoutes(api, services, expenses, { decided: EXPENSE, line: EXPENSE_LINE, page: pageWith(EXPENSE_LINE) });
  addRoutes(api, services, trips, { decided: TRIP, line: TRIP_LINE, page: pageWith(TRIP_LINE) });
};
