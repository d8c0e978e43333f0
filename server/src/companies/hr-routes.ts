import { holidaySchema, scheduleSchema, type Page, type Schedule } from '@timecard/domain';
import type { FastifyRequest } from 'fastify';

import { hrAuthorOf } from '../http/author';
import { wholeList } from '../http/paging';
import type { Routes } from '../http/routes';
import { reasonCodeSchema, reasonSchema, settingsEditSchema } from './schemas';
import { COMPANY_SETTINGS, HOLIDAYS, SCHEDULES } from './shapes';
import { employeeParams, findEmployee } from './staff';
import {
  changeSettings,
  retireReason,
  setCompanySchedule,
  setHoliday,
  setOwnSchedule,
  setReason,
} from './update';

export const hrSettingsRoutes: Routes = (api, { db }) => {
  api.get(
    '/settings',
    {
      schema: { summary: "The company's settings and absence reasons", response: { 200: COMPANY_SETTINGS } },
    },
    ({ company }) => company.settings,
  );

  api.patch(
    '/settings',
    {
      schema: {
        summary: 'Change settings; those left out stay',
        body: settingsEditSchema,
        response: { 200: COMPANY_SETTINGS },
      },
    },
    async ({ company, body }) => (await changeSettings(db, company.id, body)).settings,
  );

  api.put(
    '/absence-reasons/:code',
    {
      schema: {
        summary: 'Add, change or bring back an absence reason',
        params: reasonCodeSchema,
        body: reasonSchema,
        response: { 200: COMPANY_SETTINGS },
      },
    },
    async ({ company, params, body }) => (await setReason(db, company.id, { ...params, ...body })).settings,
  );

  api.post(
    '/absence-reasons/:code/retire',
    {
      schema: {
        summary: 'Stop offering an absence reason',
        params: reasonCodeSchema,
        response: { 200: COMPANY_SETTINGS },
      },
    },
    async ({ company, params }) => (await retireReason(db, company.id, params.code)).settings,
  );
};

export const hrHolidayRoutes: Routes = (api, { db }) => {
  const params = holidaySchema.pick(['date']);

  api.get(
    '/holidays',
    { schema: { summary: 'Public holidays', response: { 200: HOLIDAYS } } },
    ({ company }) => wholeList(company.holidays),
  );

  api.put(
    '/holidays/:date',
    {
      schema: {
        summary: 'Make a day a holiday',
        params,
        body: holidaySchema.pick(['name']),
        response: { 200: HOLIDAYS },
      },
    },
    (request) => setHoliday(db, request.company.id, request.params.date, request.body.name).then(wholeList),
  );

  api.delete(
    '/holidays/:date',
    { schema: { summary: 'Remove a holiday', params, response: { 200: HOLIDAYS } } },
    (request) => setHoliday(db, request.company.id, request.params.date).then(wholeList),
  );
};

export const hrScheduleRoutes: Routes = (api, { db, writer }) => {
  const params = scheduleSchema.pick(['from']);
  const ownParams = employeeParams.concat(params);
  const body = scheduleSchema.pick(['minutes']);

  async function setOwn(
    request: FastifyRequest,
    who: string,
    from: string,
    minutes?: number[],
  ): Promise<Page<Schedule>> {
    const { id } = await findEmployee(db, request.company, who);
    return wholeList(
      await writer.alone(hrAuthorOf(request, id), (write) => setOwnSchedule(write, from, minutes)),
    );
  }

  api.get(
    '/schedules',
    { schema: { summary: "The company's default schedules", response: { 200: SCHEDULES } } },
    ({ company }) => wholeList(company.schedules),
  );

  api.put(
    '/schedules/:from',
    {
      schema: {
        summary: 'Set the default minutes for each weekday, Monday first, from a date',
        params,
        body,
        response: { 200: SCHEDULES },
      },
    },
    (request) =>
      setCompanySchedule(db, request.company.id, request.params.from, request.body.minutes).then(wholeList),
  );

  api.delete(
    '/schedules/:from',
    { schema: { summary: 'Remove a default schedule', params, response: { 200: SCHEDULES } } },
    (request) => setCompanySchedule(db, request.company.id, request.params.from).then(wholeList),
  );

  api.get(
    '/employees/:employee/schedules',
    { schema: { summary: "Someone's own schedules", params: employeeParams, response: { 200: SCHEDULES } } },
    async (request) =>
      wholeList((await findEmployee(db, request.company, request.params.employee)).schedules),
  );

  api.put(
    '/employees/:employee/schedules/:from',
    {
      schema: {
        summary: "Set someone's own schedule from a date",
        params: ownParams,
        body,
        response: { 200: SCHEDULES },
      },
    },
    (request) => setOwn(request, request.params.employee, request.params.from, request.body.minutes),
  );

  api.delete(
    '/employees/:employee/schedules/:from',
    {
      schema: {
        summary: "Remove one of someone's own schedules",
        params: ownParams,
        response: { 200: SCHEDULES },
      },
    },
    (request) => setOwn(request, request.params.employee, request.params.from),
  );
};
