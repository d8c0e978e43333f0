import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { call, exercisesFor, isHr, recordsOf } from '../access/exercises';
import { startCompany } from '../support/harness';
import { accepted } from '../support/time';

const operationsOf = ({ paths }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
  );

/** The schema with its references filled in, and with no room for a field that it does not name. */
const closed = (schema, document) =>
  JSON.parse(JSON.stringify(schema), (_name, value) => {
    if (value?.$ref) return closed(document.components.schemas[value.$ref.split('/').pop()], document);
    return value?.properties ? { ...value, additionalProperties: false } : value;
  });

test('every route describes its answer, and each record is listed once', async () => {
  const { client } = await startCompany();
  const document = await accepted(client().get('/openapi.json'));

  const withoutBody = operationsOf(document).filter(([, { responses }]) => !responses[200]?.content);
  expect(withoutBody.map(([route]) => route).sort()).toEqual(['GET /auth/authorize', 'POST /auth/revoke']);
  expect(document.paths['/clock'].post.responses[200].content['application/json'].schema).toEqual({
    $ref: '#/components/schemas/ClockEntry',
  });
  expect(document.paths['/clock/{id}'].put.parameters[0].schema).toEqual({ type: 'string', format: 'uuid' });
  expect(document.paths['/auth/token'].post.requestBody.content).toHaveProperty([
    'application/x-www-form-urlencoded',
  ]);
  expect(document.paths['/expenses/{id}/receipt'].post.requestBody.content).toHaveProperty([
    'multipart/form-data',
  ]);
});

test('real answers are as the document says, with no field more or less', async () => {
  const { employee, hr, client } = await startCompany();
  const document = await accepted(client().get('/openapi.json'));
  const operations = Object.fromEntries(operationsOf(document));
  const checker = Fastify({ ajv: { customOptions: { coerceTypes: false, removeAdditional: false } } });
  onTestFinished(() => checker.close());
  // Fastify sets up its JSON Schema validator for the first route that needs one.
  await checker.post('/', { schema: { body: { type: 'object' } } }, () => {}).ready();

  const exercises = Object.entries(exercisesFor(await recordsOf(employee, hr)));
  for (const [route, exercise] of exercises) {
    const { status, headers, body } = await call(isHr(route) ? hr : employee, route, exercise);
    const { responses } = operations[route];
    const { content } = responses[status] ?? responses['4XX'];
    const mediaType = headers['content-type'].split(';')[0];
    expect(Object.keys(content), route).toContain(mediaType);
    if (mediaType !== 'application/json') continue;
    const fits = checker.validatorCompiler({ schema: closed(content[mediaType].schema, document) });
    expect(fits(body) || fits.errors, route).toBe(true);
  }
});
