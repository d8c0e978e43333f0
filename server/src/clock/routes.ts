import {
  clockActionSchema,
  clockBatchSchema,
  entryEditSchema,
  instant,
  Refusal,
  withoutCoordinates,
  type ClockAction,
  type ClockEntry,
} from '@timecard/domain';
import type { FastifyRequest } from 'fastify';
import { object } from 'yup';

import { employeeParams, findEmployee } from '../companies/staff';
import { authorOf, hrAuthorOf } from '../http/author';
import { languageOf } from '../http/errors';
import { idParams } from '../http/input';
import { wholeList } from '../http/paging';
import type { Routes } from '../http/routes';
import { closeEntryFor, correctEntry, deleteEntry, recordClockAction } from './actions';
import { historyOf } from './queries';
import { BATCH_ANSWER, ENTRY, HISTORY } from './shapes';

export const clockRoutes: Routes = (api, { writer, read }) => {
  // A key is compared as if sent to /clock, so an action may come alone in one try and in a batch in the next.
  function record(
    { account, headers }: Pick<FastifyRequest, 'account' | 'headers'>,
    action: ClockAction,
  ): Promise<ClockEntry> {
    const author = authorOf({
      account,
      headers,
      method: 'POST',
      url: '/clock',
      body: withoutCoordinates(action),
    });
    return writer.grouped(author, (write) => recordClockAction(write, action));
  }

  api.post(
    '/clock',
    {
      schema: {
        summary: 'Clock in (inAt), clock out (outAt) or add a whole entry (both)',
        body: clockActionSchema,
        response: { 200: ENTRY },
      },
    },
    (request) => record(request, request.body),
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
    async (request) => {
      const entries: ClockEntry[] = [];
      try {
        for (const { idempotencyKey, ...action } of request.body.actions) {
          const headers = { ...request.headers, 'idempotency-key': idempotencyKey };
          entries.push(await record({ account: request.account, headers }, action));
        }
        return { entries, refusal: null };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { entries, refusal: error.toBody(languageOf(request)) };
      }
    },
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
