import {
  clockActionSchema,
  entryEditSchema,
  instant,
  notFound,
  withoutCoordinates,
  type EntryChange,
  type Page,
} from '@timecard/domain';
import { object } from 'yup';

import { employeeParams, findEmployee } from '../companies/staff';
import type { Read } from '../db/lookups';
import { authorOf, hrAuthorOf } from '../http/author';
import { idParams } from '../http/input';
import type { Routes } from '../http/routes';
import { closeEntryFor, correctEntry, deleteEntry, recordClockAction } from './actions';
import { historyOf } from './queries';

async function historyPage(read: Read, employeeId: string, entryId: string): Promise<Page<EntryChange>> {
  const items = await historyOf(read, employeeId, entryId);
  if (items.length === 0) throw notFound();
  return { items, nextCursor: null };
}

export const clockRoutes: Routes = (api, { writer, read }) => {
  api.post(
    '/clock',
    {
      schema: {
        summary: 'Clock in (inAt), clock out (outAt) or add a whole entry (both)',
        body: clockActionSchema,
      },
    },
    (request) =>
      writer.grouped(authorOf(request, withoutCoordinates(request.body)), (write) =>
        recordClockAction(write, request.body),
      ),
  );

  api.put(
    '/clock/:id',
    { schema: { summary: 'Edit an entry', params: idParams, body: entryEditSchema } },
    (request) =>
      writer.grouped(authorOf(request), (write) => correctEntry(write, request.params.id, request.body)),
  );

  api.delete(
    '/clock/:id',
    { schema: { summary: 'Delete an entry; its history stays', params: idParams } },
    (request) => writer.alone(authorOf(request), (write) => deleteEntry(write, request.params.id)),
  );

  api.get(
    '/clock/:id/history',
    { schema: { summary: "An entry's changes, oldest first", params: idParams } },
    ({ account, params }) => historyPage(read, account.employee.id, params.id),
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
      },
    },
    async ({ company, params }) =>
      historyPage(read, (await findEmployee(db, company, params.employee)).id, params.id),
  );
};
