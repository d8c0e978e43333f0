import {
  clockActionSchema,
  clockBatchSchema,
  entryEditSchema,
  instant,
  withoutCoordinates,
  type ClockAction,
} from '@timecard/domain';
import type { FastifyRequest } from 'fastify';
import { object } from 'yup';

import { employeeParams, findEmployee } from '../companies/staff';
import { authorOf, hrAuthorOf } from '../http/author';
import { languageOf } from '../http/errors';
import { idParams } from '../http/input';
import { wholeList } from '../http/paging';
import type { Routes } from '../http/routes';
import type { Author } from '../writes/write';
import { closeEntryFor, correctEntry, deleteEntry, recordClockAction } from './actions';
import { recordClockBatch } from './batch';
import { historyOf } from './queries';
import { BATCH_ANSWER, ENTRY, HISTORY } from './shapes';

/** A key is compared as if sent to /clock, so an action may come alone in one try and in a batch in the next. */
function clockAuthorOf(
  { account, headers }: FastifyRequest,
  action: ClockAction,
  key = headers['idempotency-key'],
): Author {
  const body = withoutCoordinates(action);
  return authorOf({
    account,
    headers: { ...headers, 'idempotency-key': key },
    method: 'POST',
    url: '/clock',
    body,
  });
}

export const clockRoutes: Routes = (api, { writer, read }) => {
  api.post(
    '/clock',
    {
      schema: {
        summary: 'Clock in (inAt), clock out (outAt) or add a whole entry (both)',
        body: clockActionSchema,
        response: { 200: ENTRY },
      },
    },
    (request) =>
      writer.grouped(clockAuthorOf(request, request.body), (write) => recordClockAction(write, request.body)),
  );

  api.post(
    '/clock/batch',
    {
      schema: {
        summary: 'Send clock actions in order, each as to /clock, until one is refused',
        body: clockBatchSchema,
        response: { 200: BATCH_ANSWER },
      },
    },
    (request) =>
      recordClockBatch(
        writer,
        request.body,
        (action, key) => clockAuthorOf(request, action, key),
        languageOf(request),
      ),
  );

  api.put(
    '/clock/:id',
    {
      schema: { summary: 'Edit an entry', params: idParams, body: entryEditSchema, response: { 200: ENTRY } },
    },
    (request) =>
      writer.grouped(authorOf(request), (write) => correctEntry(write, request.params.id, request.body)),
  );

  api.delete(
    '/clock/:id',
    { schema: { summary: 'Delete an entry; its history stays', params: idParams, response: { 200: ENTRY } } },
    (request) => writer.alone(authorOf(request), (write) => deleteEntry(write, request.params.id)),
  );

  api.get(
    '/clock/:id/history',
    { schema: { summary: "An entry's changes, oldest first", params: idParams, response: { 200: HISTORY } } },
    ({ account, params }) => historyOf(read, account.employee.id, params.id).then(wholeList),
  );
};

export const hrClockRoutes: Routes = (api, { db, writer, read }) => {
  api.post(
    '/employees/:employee/clock-out',
    {
      schema: {
        summary: "Close someone's open entry",
        params: employeeParams,
        body: object({ outAt: instant().required() }),
        response: { 200: ENTRY },
      },
    },
    async (request) => {
      const { id } = await findEmployee(db, request.company, request.params.employee);
      return writer.alone(hrAuthorOf(request, id), (write) => closeEntryFor(write, request.body.outAt));
    },
  );

  api.get(
    '/employees/:employee/entries/:id/history',
    {
      schema: {
        summary: "The changes to someone's entry, oldest first",
        params: employeeParams.concat(idParams),
        response: { 200: HISTORY },
      },
    },
    async ({ company, params }) =>
      historyOf(read, (await findEmployee(db, company, params.employee)).id, params.id).then(wholeList),
  );
};
