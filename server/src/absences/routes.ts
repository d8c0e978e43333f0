import {
  absenceEditSchema,
  absenceReturnSchema,
  newAbsenceSchema,
  type AbsenceRequest,
} from '@timecard/domain';

import { authorOf } from '../http/author';
import { idParams as params } from '../http/input';
import { pageQuery } from '../http/paging';
import type { Routes } from '../http/routes';
import { pageWith } from '../http/shapes';
import type { Author, SoleWrite } from '../writes/write';
import {
  changeAbsence,
  markDecisionSeen,
  requestAbsence,
  returnFromAbsence,
  takeBackAbsence,
} from './actions';
import { absencePage, withoutMarks } from './queries';
import { ABSENCE } from './shapes';
import type { MarkedAbsence } from './tables';

export const absenceRoutes: Routes = (api, { db, read, writer }) => {
  const answer = (
    author: Author,
    rule: (write: SoleWrite) => Promise<MarkedAbsence>,
  ): Promise<AbsenceRequest> => writer.alone(author, rule).then(withoutMarks);

  api.get(
    '/absences',
    {
      schema: {
        summary: 'Absence requests, latest start first',
        querystring: pageQuery,
        response: { 200: pageWith(ABSENCE) },
      },
    },
    (request) => absencePage(db, read, request.account.employee.id, request.query),
  );

  api.post(
    '/absences',
    {
      schema: {
        summary: 'Request an absence; with only a reason, from now and with no end',
        body: newAbsenceSchema,
        response: { 200: ABSENCE },
      },
    },
    (request) => answer(authorOf(request), (write) => requestAbsence(write, request.body)),
  );

  api.put(
    '/absences/:id',
    {
      schema: {
        summary: 'Edit a draft or pending request, or submit a draft',
        params,
        body: absenceEditSchema,
        response: { 200: ABSENCE },
      },
    },
    (request) => answer(authorOf(request), (write) => changeAbsence(write, request.params.id, request.body)),
  );

  api.post(
    '/absences/:id/withdraw',
    { schema: { summary: 'Withdraw a draft or pending request', params, response: { 200: ABSENCE } } },
    (request) => answer(authorOf(request), (write) => takeBackAbsence(write, request.params.id)),
  );

  api.post(
    '/absences/:id/return',
    {
      schema: {
        summary: 'Fill the end of an open absence',
        params,
        body: absenceReturnSchema,
        response: { 200: ABSENCE },
      },
    },
    (request) =>
      answer(authorOf(request), (write) => returnFromAbsence(write, request.params.id, request.body.toAt)),
  );

  api.post(
    '/absences/:id/seen',
    { schema: { summary: "Note that HR's decision was read", params, response: { 200: ABSENCE } } },
    (request) => answer(authorOf(request), (write) => markDecisionSeen(write, request.params.id)),
  );
};
