import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { isSchema, type Schema } from 'yup';

import manifest from '../../../package.json' with { type: 'json' };
import { writeHeaders } from './author';

const REFUSAL = {
  description: 'A refusal, in the language of Accept-Language. A broken rule is 422.',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    field: { type: 'string', description: 'The input field at fault.' },
    refId: { type: 'string', description: 'The record that stands in the way.' },
  },
};

// yup describes every object as having an empty default.
export const jsonSchemaOf = (schema: Schema): object =>
  JSON.parse(
    JSON.stringify(convertSchema(schema), (name, value: unknown) => (name === 'default' ? undefined : value)),
  );

function described(schema: FastifySchema, method: string | string[]): FastifySchema {
  const isEmployeeWrite = method !== 'GET' && schema.security?.some((scheme) => 'employee' in scheme);
  const parts = Object.entries({ ...(isEmployeeWrite && { headers: writeHeaders }), ...schema });
  return {
    response: { '2xx': { description: schema.summary }, '4xx': REFUSAL },
    ...Object.fromEntries(
      parts.map(([name, part]) => [name, isSchema(part) ? jsonSchemaOf(part as Schema) : part]),
    ),
  };
}

/** Serves /openapi.json, made from the schemas of every route that has a summary. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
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
  app.get('/openapi.json', { schema: { summary: 'This document', security: [] } }, () => app.swagger());
}
