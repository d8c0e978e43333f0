import fc from 'fast-check';
import { expect, test } from 'vitest';

import { NOW, startCompany } from '../support/harness';
import { accepted, addShift, at } from '../support/time';

const EDGES = [
  '',
  ' ',
  '\0',
  '\ud800',
  "'; --",
  '__proto__',
  'x'.repeat(2001),
  '0',
  '-1',
  '1e99',
  '2026-13-01',
  '0000-01-01',
];
const DATES = ['1900-01-01', '2026-02-29', '2026-08-01', '2026-09-01', '2026-09-14', '2079-12-31'];
const INSTANTS = [
  '1980-01-01T14:00:00+14:00',
  '2079-12-31T09:59:59-14:00',
  NOW,
  at('09-10 08:00'),
  at('09-10 09:00'),
  at('10-25 02:30'),
];

const junk = fc.oneof(
  fc.constantFrom(...EDGES, ...DATES, null, 2 ** 53, -0.5, true, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Mostly what the published schema asks for, so that requests get past it and into the rules. */
function valueFor(schema, known) {
  const type = [schema.type].flat()[0];
  const fitting = () => {
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.format === 'date') return fc.constantFrom(...DATES);
    if (schema.format === 'date-time') return fc.constantFrom(...INSTANTS);
    if (type === 'boolean') return fc.boolean();
    if (type === 'number' || type === 'integer')
      return fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 1);
    if (type === 'array')
      return fc.array(valueFor(schema.items ?? {}, known), { minLength: schema.minItems, maxLength: 7 });
    if (type !== 'object') return fc.constantFrom(...(schema.format === 'uuid' ? known.ids : known.words));
    const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
      name,
      valueFor(field, known),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  };
  return fc.oneof({ arbitrary: fitting(), weight: 7 }, junk);
}

const inAddress = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

function requestsTo(path, { parameters = [], requestBody }, known) {
  const part = (place) =>
    fc.record(
      Object.fromEntries(
        parameters
          .filter((one) => one.in === place)
          .map(({ name, schema }) => [name, valueFor(schema, known)]),
      ),
      { requiredKeys: parameters.filter((one) => one.in === place && one.required).map(({ name }) => name) },
    );
  const schema = requestBody?.content['application/json']?.schema;
  return fc
    .tuple(part('path'), part('query'), schema ? valueFor(schema, known) : junk)
    .map(([names, query, body]) => ({
      url: `${path.replace(/\{(\w+)\}/g, (_, name) => inAddress(names[name]))}?${Object.entries(query)
        .map(([name, value]) => `${name}=${inAddress(value)}`)
        .join('&')}`,
      body: JSON.stringify(body),
    }));
}

test('no input to any signed-in route gives a 500, and each refusal has a code and a message', async () => {
  const { employee, hr, client } = await startCompany({ rateLimit: 1e6 });
  const entry = await addShift(employee, '09-10 08:00', '09-10 12:00');
  const absence = await accepted(employee.post('/absences', { reasonCode: 'sick' }));
  const known = {
    ids: [entry.id, absence.id, crypto.randomUUID()],
    words: ['sick', 'holiday', employee.workEmail, '5'],
  };
  const { paths } = await accepted(client().get('/openapi.json'));
  const outcomes = new Set();

  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      if (operation.security.length === 0) continue;
      const caller = path.startsWith('/hr/') ? hr : employee;
      for (const { url, body } of fc.sample(requestsTo(path, operation, known), {
        seed: 2026,
        numRuns: 25,
      })) {
        const answer = await caller.send(method.toUpperCase(), url, method === 'get' ? undefined : body, {
          'content-type': 'application/json',
        });

        expect(answer.status, `${method} ${url} ${body}`).toBeLessThan(500);
        if (answer.status >= 400)
          expect(answer.body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
        outcomes.add(answer.status === 200 ? 'accepted' : answer.body.code);
      }
    }
  }
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['accepted', 'invalid_input', 'not_found', 'time_in_future']),
  );
});
