import { returnNoteSchema, type Claim } from '@timecard/domain';

import { hrAuthorOf } from '../http/author';
import { idParams as params } from '../http/input';
import type { Api, Routes } from '../http/routes';
import type { Services } from '../services';
import type { Claims } from './claims';
import { decisionOf, DECISIONS, receivedQuery } from './decisions';
import { expenses } from './expense-actions';
import { trips } from './trip-actions';

function addRoutes<Row extends Claim>(api: Api, { db, writer }: Services, claims: Claims<Row>): void {
  const { table, type } = claims;

  api.get(
    `/${table}`,
    {
      schema: { summary: `The ${table} that have been submitted, latest first`, querystring: receivedQuery },
    },
    ({ company, query }): Promise<unknown> => claims.receivedPage(db, company, query),
  );

  api.get(`/${table}/:id`, { schema: { summary: `One ${type}`, params } }, (request): Promise<unknown> =>
    claims.received(db, request.company, request.params.id),
  );

  for (const { verb, status, summary } of DECISIONS) {
    const schema = {
      summary: summary(type),
      params,
      ...(status === 'returned' && { body: returnNoteSchema }),
    };
    api.post(`/${table}/:id/${verb}`, { schema }, async (request): Promise<unknown> => {
      const { id, employeeId } = await claims.received(db, request.company, request.params.id);
      const decision = decisionOf(status, request.body);
      return writer.alone(hrAuthorOf(request, employeeId), (write) => claims.decide(write, id, decision));
    });
  }
}

export const hrExpenseRoutes: Routes = (api, services) => {
  addRoutes(api, services, expenses);
  addRoutes(api, services, trips);
};
