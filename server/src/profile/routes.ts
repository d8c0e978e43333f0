import {
  PROFILE_SECTIONS,
  SECTION_SCHEMAS,
  withMasks,
  type ProfileSection,
  type SectionInput,
} from '@timecard/domain';

import { employeeParams, findEmployee } from '../companies/staff';
import { authorOf } from '../http/author';
import type { Routes } from '../http/routes';
import { pageWith } from '../http/shapes';
import { profileChangePage, profileChangeQuery } from './changes';
import { PROFILE, PROFILE_CHANGE_LINE, SECTIONS } from './shapes';
import { readProfile, saveSection } from './store';

const SUMMARIES: Record<ProfileSection, string> = {
  personal: 'Save the first and last name',
  contact: 'Save the phone numbers and the private email',
  address: 'Save the address',
  salary: 'Save the bank account; 403 reauth_required if the sign-in is over 5 minutes old',
  union: 'Save the trade union; an empty name means none',
  children: 'Replace the list of children, sent as {items} or as a bare array',
  nextOfKin: 'Replace the list of next of kin, sent as {items} or as a bare array',
};

export const profileRoutes: Routes = (api, { db, writer }) => {
  api.get(
    '/me',
    {
      schema: {
        summary: 'The profile, with the account and personal ID numbers masked',
        response: { 200: PROFILE },
      },
    },
    async (request) => withMasks(await readProfile(db, request.account.employee.id)),
  );

  for (const section of PROFILE_SECTIONS) {
    const body = SECTION_SCHEMAS[section];
    api.put(
      `/me/${section}`,
      {
        schema: { summary: SUMMARIES[section], body, response: { 200: SECTIONS[section] } },
        async preValidation(request) {
          if ('items' in body.fields && Array.isArray(request.body)) request.body = { items: request.body };
        },
      },
      (request) => {
        const input = request.body as SectionInput<typeof section>;
        // Signing in again between two tries does not make it another request.
        const author = authorOf(request, { ...input, recentAuthAt: undefined });
        return writer.alone(author, (write) => saveSection(write, section, input, request.account.authTime));
      },
    );
  }
};

export const hrProfileRoutes: Routes = (api, { db }) => {
  api.get(
    '/employees/:employee/profile',
    {
      schema: {
        summary: "An employee's profile, with the account and personal ID numbers in full",
        params: employeeParams,
        response: { 200: PROFILE },
      },
    },
    async ({ company, params }) => readProfile(db, (await findEmployee(db, company, params.employee)).id),
  );

  api.get(
    '/profile-changes',
    {
      schema: {
        summary: 'What employees have changed in their profiles, latest first',
        querystring: profileChangeQuery,
        response: { 200: pageWith(PROFILE_CHANGE_LINE) },
      },
    },
    ({ company, query }) => profileChangePage(db, company, query),
  );
};
