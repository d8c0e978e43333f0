import {
  calendarDate,
  completionSchema,
  PERIOD_STATUSES,
  periodOf,
  text,
  type DateRange,
  type PeriodDetail,
} from '@timecard/domain';
import type { FastifyRequest } from 'fastify';
import { object, string, type InferType } from 'yup';

import { employeeParams, findEmployee } from '../companies/staff';
import { hrAuthorOf } from '../http/author';
import { pageQuery } from '../http/paging';
import type { Routes } from '../http/routes';
import type { Write } from '../writes/write';
import { approveReport, completeReport, reopenReport } from './actions';
import { reopenRequests, reportsIn } from './overview';
import { periodDetail } from './reports';
import { PERIOD_DETAIL, REPORT_LINES } from './shapes';

const periodParams = object({
  period: calendarDate()
    .required()
    .meta({ jsonSchema: { format: 'date', description: 'Any day in the period.' } }),
});
const params = employeeParams.concat(periodParams);
const noteSchema = object({ note: text() });

export const hrPeriodRoutes: Routes = (api, services) => {
  const { db, read, writer, now } = services;

  async function change(
    request: FastifyRequest,
    { employee, period }: InferType<typeof params>,
    rule: (write: Write, period: DateRange) => Promise<PeriodDetail>,
  ): Promise<PeriodDetail> {
    const { id } = await findEmployee(db, request.company, employee);
    return writer.alone(hrAuthorOf(request, id), (write) =>
      rule(write, periodOf(period, write.company.settings.periodLength)),
    );
  }

  api.get(
    '/periods/:period',
    {
      schema: {
        summary: 'Who has and has not completed a period',
        params: periodParams,
        querystring: pageQuery.shape({ status: string().oneOf(PERIOD_STATUSES) }),
        response: { 200: REPORT_LINES },
      },
    },
    ({ company, params, query }) =>
      reportsIn(services, company, periodOf(params.period, company.settings.periodLength), query),
  );

  api.get(
    '/reopen-requests',
    {
      schema: {
        summary: 'Reports that employees have asked to have reopened',
        querystring: pageQuery,
        response: { 200: REPORT_LINES },
      },
    },
    ({ company, query }) => reopenRequests(services, company, query),
  );

  api.get(
    '/employees/:employee/periods/:period',
    {
      schema: {
        summary: "Someone's report, with entries and days",
        params,
        response: { 200: PERIOD_DETAIL },
      },
    },
    async ({ company, params }) =>
      periodDetail(
        { read, company, now: now(), employee: await findEmployee(db, company, params.employee) },
        periodOf(params.period, company.settings.periodLength),
      ),
  );

  api.post(
    '/employees/:employee/periods/:period/approve',
    {
      schema: {
        summary: 'Approve a completed report',
        params,
        body: noteSchema,
        response: { 200: PERIOD_DETAIL },
      },
    },
    (request) =>
      change(request, request.params, (write, period) => approveReport(write, period, request.body.note)),
  );

  api.post(
    '/employees/:employee/periods/:period/reopen',
    {
      schema: {
        summary: 'Unlock a report, which gives the employee a to-do',
        params,
        body: noteSchema,
        response: { 200: PERIOD_DETAIL },
      },
    },
    (request) =>
      change(request, request.params, (write, period) => reopenReport(write, period, request.body.note)),
  );

  api.post(
    '/employees/:employee/periods/:period/complete',
    {
      schema: {
        summary: "Complete a report for someone who can't",
        params,
        body: completionSchema,
        response: { 200: PERIOD_DETAIL },
      },
    },
    (request) =>
      change(request, request.params, (write, period) =>
        completeReport(write, period, request.body.totalMinutes),
      ),
  );
};
