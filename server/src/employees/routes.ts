import { calendarDate, invalidInput, text } from '@timecard/domain';
import { array, boolean, object, type ArraySchema } from 'yup';

import { invite, resetPassword } from '../auth/invitations';
import { endSessionsOf } from '../auth/sessions';
import type { Company } from '../companies/company';
import { employeeParams, findEmployee } from '../companies/staff';
import type { EmployeeRow } from '../companies/tables';
import { languageOf } from '../http/errors';
import { jsonSchemaOf } from '../http/openapi';
import { pageQuery } from '../http/paging';
import type { Routes } from '../http/routes';
import { DATE, INTEGER, objectOf, orNull, pageWith } from '../http/shapes';
import { importStaff } from './import';
import { IMPORT_REFUSAL, IMPORT_RESULT, INVITATION, INVITE_RESULT, LISTED_EMPLOYEE } from './shapes';
import { listStaff, setEmploymentEnd } from './staff';
import { staffRecordSchema, type StaffRow } from './staff-record';

const MAX_UPSERT_ITEMS = 10_000;
const MAX_UPSERT_BYTES = 8 * 2 ** 20;
const MAX_NAMED_INVITEES = 1000;

const upsertSchema = object({
  // The import checks each record itself, so that it can name every faulty one.
  items: (array() as ArraySchema<(StaffRow['values'] | null)[], object>)
    .max(MAX_UPSERT_ITEMS)
    .required()
    .meta({ jsonSchema: { items: jsonSchemaOf(staffRecordSchema) } }),
  dryRun: boolean(),
});

const inviteSchema = object({
  employees: array(text(254).required()).min(1).max(MAX_NAMED_INVITEES),
  all: boolean(),
});

const employmentEndSchema = object({ employmentEnd: calendarDate().nullable().defined() });

export const hrEmployeeRoutes: Routes = (api, services) => {
  const { db } = services;

  api.get(
    '/employees',
    {
      schema: {
        summary: 'The staff, by employee number',
        querystring: pageQuery,
        response: { 200: pageWith(LISTED_EMPLOYEE) },
      },
    },
    (request) => listStaff(services, request.company, request.query),
  );

  api.post(
    '/employees',
    {
      schema: {
        summary: 'Add or update employees by number: all of them, or none',
        body: upsertSchema,
        response: { 200: IMPORT_RESULT, 422: IMPORT_REFUSAL },
      },
      bodyLimit: MAX_UPSERT_BYTES,
    },
    (request) => {
      const { items, dryRun } = request.body;
      const rows = items.map((values, index) => ({ row: index + 1, values: values ?? {} }));
      return importStaff(services, request.company, rows, { dryRun, language: languageOf(request) });
    },
  );

  api.post(
    '/invitations',
    {
      schema: {
        summary: 'Make links for those who have no password yet',
        body: inviteSchema,
        response: { 200: INVITE_RESULT },
      },
    },
    async ({ company, body: { employees, all = false } }) => {
      if (all === !!employees) {
        throw invalidInput({
          en: 'Send either "employees" or "all": true.',
          sv: 'Skicka antingen "employees" eller "all": true.',
        });
      }
      return invite(services, company, api.publicUrl(), employees);
    },
  );

  const named = (request: { company: Company; params: { employee: string } }): Promise<EmployeeRow> =>
    findEmployee(db, request.company, request.params.employee);

  api.post(
    '/employees/:employee/reset-password',
    {
      schema: {
        summary: 'Remove the password, end all sessions and make a new link',
        params: employeeParams,
        response: { 200: INVITATION },
      },
    },
    async (request) => resetPassword(services, request.company, api.publicUrl(), await named(request)),
  );

  api.post(
    '/employees/:employee/end-sessions',
    {
      schema: {
        summary: 'Sign someone out on every phone',
        params: employeeParams,
        response: { 200: objectOf({ ended: INTEGER }) },
      },
    },
    async (request) => ({ ended: await endSessionsOf(db, (await named(request)).id) }),
  );

  api.post(
    '/employees/:employee/leave',
    {
      schema: {
        summary: 'Set the last day of employment, or remove it with null',
        params: employeeParams,
        body: employmentEndSchema,
        response: { 200: objectOf({ employmentEnd: orNull(DATE) }) },
      },
    },
    async (request) => {
      await setEmploymentEnd(services, await named(request), request.body.employmentEnd);
      return request.body;
    },
  );
};
