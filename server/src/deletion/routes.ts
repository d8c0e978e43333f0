import { authorOf, hrAuthorOf } from '../http/author';
import { idParams as params } from '../http/input';
import type { Routes } from '../http/routes';
import { objectOf, orNull, pageWith } from '../http/shapes';
import {
  decideDeletion,
  DECISIONS,
  deletionPage,
  deletionQuery,
  latestRequest,
  requestDeletion,
} from './requests';
import { DELETION, DELETION_LINE } from './shapes';

export const deletionRoutes: Routes = (api, { db, writer }) => {
  api.get(
    '/me/deletion-request',
    {
      schema: {
        summary: 'The latest deletion request as {latest}, which is null if there has been none',
        response: { 200: objectOf({ latest: orNull(DELETION) }) },
      },
    },
    async (request) => ({ latest: (await latestRequest(db, request.account.employee.id)) ?? null }),
  );

  api.post(
    '/me/deletion-request',
    { schema: { summary: 'Ask HR to erase personal data', response: { 200: DELETION } } },
    (request) => writer.alone(authorOf(request), requestDeletion),
  );
};

export const hrDeletionRoutes: Routes = (api, services) => {
  api.get(
    '/deletion-requests',
    {
      schema: {
        summary: 'Deletion requests, oldest first',
        querystring: deletionQuery,
        response: { 200: pageWith(DELETION_LINE) },
      },
    },
    ({ company, query }) => deletionPage(services.db, company, query),
  );

  for (const [verb, { status, summary, body }] of Object.entries(DECISIONS)) {
    api.post(
      `/deletion-requests/:id/${verb}`,
      { schema: { summary, params, body, response: { 200: DELETION } } },
      (request) =>
        decideDeletion(
          services,
          request.company,
          { id: request.params.id, status, note: request.body.note },
          (employeeId) => hrAuthorOf(request, employeeId),
        ),
    );
  }
};
