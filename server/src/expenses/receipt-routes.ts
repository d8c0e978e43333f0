import { createHash } from 'node:crypto';
import { once } from 'node:events';

import multipart from '@fastify/multipart';
import { invalidInput, RECEIPT_MAX_BYTES, uuid } from '@timecard/domain';
import type { FastifyRequest } from 'fastify';
import { object } from 'yup';

import { codeOf } from '../db/errors';
import { authorOf } from '../http/author';
import { idParams as params, MAX_BODY_BYTES } from '../http/input';
import type { Routes } from '../http/routes';
import { BYTES, objectOf } from '../http/shapes';
import { attachReceipt, expenses } from './expense-actions';
import { cleanReceipt, receiptTooHeavy } from './receipt-image';
import { EXPENSE } from './shapes';

const querystring = object({
  fileId: uuid().meta({ jsonSchema: { description: 'The receiptImageId to give it.' } }),
});

const noFile = (): Error =>
  invalidInput({
    en: 'Send the image as the one file of a multipart/form-data body.',
    sv: 'Skicka bilden som enda fil i ett multipart/form-data-anrop.',
  });

async function uploadOf(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > RECEIPT_MAX_BYTES + MAX_BODY_BYTES) throw receiptTooHeavy();
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  const files: Buffer[] = [];
  try {
    for await (const part of request.files()) {
      // By itself, the library reads an oversized file to its end before refusing it.
      const overflow = once(part.file, 'limit').then(() => Promise.reject(new RequestFileTooLargeError()));
      files.push(await Promise.race([part.toBuffer(), overflow]));
    }
  } catch (error) {
    throw codeOf(error) === 'FST_REQ_FILE_TOO_LARGE' ? receiptTooHeavy() : noFile();
  }
  if (!files[0]) throw noFile();
  return files[0];
}

export const receiptRoutes: Routes = async (api, { db, writer }) => {
  await api.register(multipart, {
    limits: { fileSize: RECEIPT_MAX_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });

  api.post(
    '/expenses/:id/receipt',
    {
      schema: {
        summary: 'Attach or replace the receipt of a draft or returned expense',
        description:
          'One JPEG, PNG or WebP file under any field name, of at most 1 MB and 1600 pixels a side.',
        consumes: ['multipart/form-data'],
        unchecked: { body: objectOf({ file: BYTES }) },
        params,
        querystring,
        response: { 200: EXPENSE },
      },
    },
    async (request) => {
      const { id } = request.params;
      await expenses.own(db, request.account.employee.id, id);
      const upload = await uploadOf(request);
      const image = await cleanReceipt(upload);
      const author = authorOf(request, createHash('sha256').update(upload).digest('hex'));
      return writer.alone(author, (write) => attachReceipt(write, id, image, request.query.fileId));
    },
  );
};
