import {
  calendarDate,
  completionSchema,
  periodOf,
  Refusal,
  reopenRequestSchema,
  type CalendarDate,
  type DateRange,
} from '@timecard/domain';
import type { FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import type { Account } from '../companies/staff';
import { authorOf } from '../http/author';
import { pageQuery } from '../http/paging';
import type { Routes } from '../http/routes';
import { pageWith } from '../http/shapes';
import { askToReopen, completeReport } from './actions';
import { duePeriods, periodPage } from './lists';
import { currentPeriod, periodDetail, type View } from './reports';
import { CURRENT_PERIOD, PERIOD, PERIOD_DETAIL } from './shapes';

const params = object({ id: calendarDate().required() });

function periodWithId({ company }: Account, id: CalendarDate): DateRange {
  const period = periodOf(id, company.settings.periodLength);
  if (period.start === id) return period;
  throw new Refusal(
    'not_found',
    {
      en: `A period's id is its first day, here ${period.start}.`,
      sv: `En periods id är dess första dag, här ${period.start}.`,
    },
    { field: 'id' },
    404,
  );
}

export const periodRoutes: Routes = (api, { writer, read, now }) => {
  const viewOf = ({ account: { employee, company } }: Pick<FastifyRequest, 'account'>): View => ({
    employee,
    company,
    read,
    now: now(),
  });

  api.get(
    '/periods',
    {
      schema: {
        summary: 'Periods, newest first; with due=true, those that HR is waiting for',
        querystring: pageQuery.shape({ due: string().oneOf(['true', 'false']) }),
        response: { 200: pageWith(PERIOD) },
      },
    },
    (request) =>
      request.query.due === 'true' ? duePeriods(viewOf(request)) : periodPage(viewOf(request), request.query),
  );

  api.get(
    '/periods/current',
    { schema: { summary: 'The current period, and the open entry', response: { 200: CURRENT_PERIOD } } },
    (request) => currentPeriod(viewOf(request)),
  );

  api.get(
    '/periods/:id',
    {
      schema: {
        summary: 'A period by its first day, with entries and days',
        params,
        response: { 200: PERIOD_DETAIL },
      },
    },
    (request) => periodDetail(viewOf(request), periodWithId(request.account, request.params.id)),
  );

  api.post(
    '/periods/:id/complete',
    {
      schema: {
        summary: 'Mark a report complete, which locks it',
        params,
        body: completionSchema,
        response: { 200: PERIOD_DETAIL },
      },
    },
    (request) =>
      writer.grouped(authorOf(request), (write) =>
        completeReport(write, periodWithId(write, request.params.id), request.body.totalMinutes),
      ),
  );

  api.post(
    '/periods/:id/reopen-request',
    {
      schema: {
        summary: 'Ask HR to reopen a locked report',
        params,
        body: reopenRequestSchema,
        response: { 200: PERIOD_DETAIL },
      },
    },
    (request) =>
      writer.grouped(authorOf(request), (write) =>
        askToReopen(write, periodWithId(write, request.params.id), request.body.note),
      ),
  );
};
