import { isUtf8 } from 'node:buffer';

import { attempt, parse, Refusal, uuid } from '@timecard/domain';
import type { FastifyInstance } from 'fastify';
import { object, type Schema } from 'yup';

import { notUtf8, unsupportedContentType } from './errors';

export const MAX_BODY_BYTES = 64 * 1024;

/** The path of a route about one record. */
export const idParams = object({ id: uuid().required() });

/** Takes JSON bodies, and checks every part of a request against its yup schema. */
export function readInputStrictly(app: FastifyInstance): void {
  app.setValidatorCompiler<Schema>(({ schema }) => (input: unknown) => {
    const value: unknown = attempt(() => parse(schema, input));
    return value instanceof Refusal ? { error: value } : { value };
  });

  // Clients label an empty body in many ways, and all of them mean no body.
  const parseJson = app.getDefaultJsonParser('error', 'ignore');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length === 0) done(null);
    else if (isUtf8(body)) void parseJson(request, body.toString(), done);
    else done(notUtf8());
  });
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(body.length === 0 ? null : unsupportedContentType()),
  );
}
