import { absenceReturnSchema } from '@timecard/domain';
import type { FastifyRequest } from 'fastify';

import { hrAuthorOf } from '../http/author';
import { idParams as params } from '../http/input';
import { pageQuery as querystring } from '../http/paging';
import type { Routes } from '../http/routes';
import { pageWith } from '../http/shapes';
import type { SoleWrite } from '../writes/write';
import { decideRequest, returnFromAbsence } from './actions';
import { DECISIONS, decisionSchema } from './decisions';
import { awaitingDecision, awayNow, readAbsence, receivedAbsence } from './overview';
import { ABSENCE_LINE, MARKED_ABSENCE } from './shapes';
import type { MarkedAbsence } from './tables';

export const hrAbsenceRoutes: Routes = (api, services) => {
  const { db, writer } = services;

  async function change(
    request: FastifyRequest,
    id: string,
    rule: (write: SoleWrite) => Promise<MarkedAbsence>,
  ): Promise<MarkedAbsence> {
    const { employeeId } = await receivedAbsence(db, request.company, id);
    return writer.alone(hrAuthorOf(request, employeeId), rule);
  }

  api.get(
    '/absences/away',
    { schema: { summary: 'Who is away now', querystring, response: { 200: pageWith(ABSENCE_LINE) } } },
    ({ company, query }) => awayNow(services, company, query),
  );

  api.get(
    '/absences/pending',
    {
      schema: {
        summary: 'Requests that await a decision',
        querystring,
        response: { 200: pageWith(ABSENCE_LINE) },
      },
    },
    ({ company, query }) => awaitingDecision(services, company, query),
  );

  api.get(
    '/absences/:id',
    { schema: { summary: 'One request', params, response: { 200: ABSENCE_LINE } } },
    (request) => readAbsence(db, request.company, request.params.id),
  );

  for (const { verb, status, summary } of DECISIONS) {
    api.post(
      `/absences/:id/${verb}`,
      { schema: { summary, params, body: decisionSchema, response: { 200: MARKED_ABSENCE } } },
      (request) => {
        const { id } = request.params;
        return change(request, id, (write) =>
          decideRequest(write, id, { status, note: '', ...request.body }),
        );
      },
    );
  }

  api.post(
    '/absences/:id/end',
    {
      schema: {
        summary: "End an open absence for someone who can't",
        params,
        body: absenceReturnSchema,
        response: { 200: MARKED_ABSENCE },
      },
    },
    (request) => {
      const { id } = request.params;
      return change(request, id, (write) => returnFromAbsence(write, id, request.body.toAt));
    },
  );
};
