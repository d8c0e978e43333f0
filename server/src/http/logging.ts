import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

import { codeOf } from '../db/errors';

export interface LogOptions {
  level: string;
  /** Standard output by default. */
  stream?: { write: (line: string) => void };
}

/** The route's pattern, never its address: paths and query strings can hold secrets. */
const routeOf = (request: FastifyRequest): string => request.routeOptions?.url ?? 'unknown';

export const loggerOf = (options: LogOptions): FastifyServerOptions['logger'] => ({
  ...options,
  serializers: {
    req: (request) => ({ method: request.method, route: routeOf(request) }),
    // A database error's other fields quote the row.
    err: (error) => ({
      type: error.name,
      code: codeOf(error),
      message: error.message,
      stack: error.stack ?? '',
    }),
  },
});

export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const { statusCode: status, elapsedTime } = reply;
  request.log.info(
    { method: request.method, route: routeOf(request), status, ms: Math.round(elapsedTime) },
    'request',
  );
  done();
}
