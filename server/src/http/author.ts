import { hash } from 'node:crypto';

import { idempotencyKey, instant, parse, PHONE_TIME_HEADER } from '@timecard/domain';
import type { FastifyRequest } from 'fastify';
import { object } from 'yup';

import type { Author } from '../writes/write';

const KEY_HEADER = 'Idempotency-Key';

export const writeHeaders = object({ [KEY_HEADER]: idempotencyKey(), [PHONE_TIME_HEADER]: instant() });

type Request = Pick<FastifyRequest, 'headers' | 'method' | 'url' | 'body'>;

function fromHeaders({ headers, method, url }: Request, body: unknown): Omit<Author, 'employeeId' | 'by'> {
  const { [KEY_HEADER]: key, [PHONE_TIME_HEADER]: phoneTime } = parse(writeHeaders, {
    [KEY_HEADER]: headers['idempotency-key'],
    [PHONE_TIME_HEADER]: headers['phone-time'],
  });
  if (key === undefined) return { phoneTime };
  // A checked body has its fields in the schema's order, so equal bodies give equal text.
  const fingerprint = hash('sha256', JSON.stringify([method, url, body]), 'base64url');
  return { phoneTime, idempotency: { key, fingerprint } };
}

/** The signed-in employee as a write's author. `compared` is what must match when a key is sent again. */
export const authorOf = (
  request: Request & Pick<FastifyRequest, 'account'>,
  compared: unknown = request.body,
): Author => ({ employeeId: request.account.employee.id, by: 'employee', ...fromHeaders(request, compared) });

/** HR as the author of a write to someone's records. */
export const hrAuthorOf = (request: Request, employeeId: string): Author => ({
  employeeId,
  by: 'hr',
  idempotency: fromHeaders(request, request.body).idempotency,
});
