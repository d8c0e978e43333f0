import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { PHONE_TIME_HEADER, type RefusalBody } from '@timecard/domain';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { isSchema, type Schema } from 'yup';

import manifest from '../../../package.json' with { type: 'json' };
import { writeHeaders } from './author';
import { record, REFUSAL_FIELDS } from './shapes';

declare module 'fastify' {
  interface FastifySchema {
    /** For the document alone: the parts of a route that its handler reads or writes by itself. */
    unchecked?: FastifySchema;
  }
}

const REFUSAL = record<RefusalBody>('Refusal', REFUSAL_FIELDS);

// yup describes every object as having an empty default.
export const jsonSchemaOf = (schema: Schema): object =>
  JSON.parse(
    JSON.stringify(convertSchema(schema), (name, value: unknown) => (name === 'default' ? undefined : value)),
  );

function responsesOf({ response }: FastifySchema): object {
  const shapes = Object.entries({ '4xx': REFUSAL, ...(response as Record<string, object>) });
  return Object.fromEntries(
    shapes.map(([status, shape]) => {
      const description = status.startsWith('4') ? 'A refusal. A broken rule is 422.' : 'Done.';
      const isJson = !('content' in shape) && shape.type !== 'null';
      return [
        status,
        { description, ...(isJson ? { content: { 'application/json': { schema: shape } } } : shape) },
      ];
    }),
  );
}

function described({ unchecked, ...checked }: FastifySchema, method: string | string[]): FastifySchema {
  const schema = { ...checked, ...unchecked };
  const [scheme] = schema.security ?? [];
  const headers = scheme && 'hrKey' in scheme ? writeHeaders.omit([PHONE_TIME_HEADER]) : writeHeaders;
  const parts = Object.entries({ ...(method !== 'GET' && scheme && { headers }), ...schema });
  return {
    ...Object.fromEntries(
      parts.map(([name, part]) => [name, isSchema(part) ? jsonSchemaOf(part as Schema) : part]),
    ),
    response: responsesOf(schema),
  };
}

/** Lists each named record once, so that a generated client has one type for it. */
function withSharedRecords({ paths, components, ...rest }: { paths?: object; components?: object }): object {
  const schemas: Record<string, object> = {};
  const referring: object = JSON.parse(JSON.stringify(paths), (_name, value) => {
    if (typeof value?.title !== 'string') return value;
    schemas[value.title] = value;
    return { $ref: `#/components/schemas/${value.title}` };
  });
  return { ...rest, paths: referring, components: { ...components, schemas } };
}

/** Serves /openapi.json, made from the schemas of every route that has a summary. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  // Fastify's own would compile each answer's shape at start, and coerce values to it.
  app.setSerializerCompiler(() => JSON.stringify);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Timecard', version: manifest.version },
      components: {
        securitySchemes: {
          employee: { type: 'http', scheme: 'bearer', description: 'An access token from /auth/token.' },
          hrKey: { type: 'http', scheme: 'bearer', description: "One of the company's API keys." },
        },
      },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: schema?.summary ? described(schema, route.method) : { hide: true },
    }),
  });
  let document: object | undefined;
  app.get(
    '/openapi.json',
    { schema: { summary: 'This document', security: [], response: { 200: { type: 'object' } } } },
    () => (document ??= withSharedRecords(app.swagger())),
  );
}
