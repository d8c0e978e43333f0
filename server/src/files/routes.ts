import { uuid } from '@timecard/domain';
import type { FastifyReply } from 'fastify';
import { object } from 'yup';

import type { Routes } from '../http/routes';
import { download } from '../http/shapes';
import { companyFile, ownFile, type StoredFile } from './store';

const params = object({ fileId: uuid().required() });

const FILE = download('application/pdf', 'image/jpeg');

const sendFile = (reply: FastifyReply, { name, contentType, content }: StoredFile): FastifyReply =>
  reply
    .type(contentType)
    .header('content-disposition', `attachment; filename="${name.replace(/[^\w.-]/g, '_')}"`)
    .send(content);

export const fileRoutes: Routes = (api, { db }) => {
  api.get(
    '/files/:fileId',
    {
      schema: {
        summary: "One of the employee's own files: a payslip's PDF or a receipt's JPEG",
        params,
        response: { 200: FILE },
      },
    },
    async (request, reply) =>
      sendFile(reply, await ownFile(db, request.account.employee.id, request.params.fileId)),
  );
};

export const hrFileRoutes: Routes = (api, { db }) => {
  api.get(
    '/files/:fileId',
    {
      schema: {
        summary: "A payslip's PDF, or the receipt of a submitted expense",
        params,
        response: { 200: FILE },
      },
    },
    async (request, reply) =>
      sendFile(reply, await companyFile(db, request.company.id, request.params.fileId)),
  );
};
