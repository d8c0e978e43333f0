import { expect, test } from 'vitest';

import { startServer } from '../support/harness';
import { everyRow } from '../support/records';
import { call, COMPANY_MARK, exercisesFor, isHr, MARK, recordsOf, type Exercise } from './exercises';

const PUBLIC_ROUTES = [
  'GET /auth/authorize',
  'GET /auth/config',
  'GET /health',
  'GET /openapi.json',
  'POST /auth/revoke',
  'POST /auth/token',
];

async function startWalk() {
  const server = await startServer();
  const { company, hr } = await server.addCompany();
  const owner = await server.addEmployee(company, { lastName: MARK });
  const records = await recordsOf(owner, hr);
  const exercises = Object.entries(exercisesFor(records));
  const ownersRows = async () =>
    Object.entries(await everyRow(server.db)).flatMap(([table, rows]) =>
      rows.filter((row) => row.includes(table === 'companies' ? company.id : owner.id)),
    );

  /** Calls the routes as someone who must neither see nor change anything of the owner's. */
  async function walkAs(
    stranger,
    routes: typeof exercises,
    statusFor: (exercise: Exercise) => number | undefined,
  ) {
    const before = await ownersRows();
    const secrets = [MARK, ...Object.values(records).map(({ id }) => id)];
    if (stranger.companyId !== company.id) secrets.push(COMPANY_MARK, company.id);
    for (const [route, exercise] of routes) {
      const { status, raw } = await call(stranger, route, exercise);
      const expected = statusFor(exercise);
      if (expected) expect(status, route).toBe(expected);
      else expect([200, 422], route).toContain(status);
      const shown = secrets.filter(
        (secret) => raw.includes(secret) && !JSON.stringify(exercise).includes(secret),
      );
      expect(shown, route).toEqual([]);
    }
    expect(await ownersRows()).toEqual(before);
  }

  return {
    ...server,
    company,
    hr,
    owner,
    exercises,
    employeeRoutes: exercises.filter(([route]) => !isHr(route)),
    hrRoutes: exercises.filter(([route]) => isHr(route)),
    walkAs,
  };
}

test('the walk knows every route in the OpenAPI document', async () => {
  const { client, exercises } = await startWalk();
  const { paths } = (await client().get('/openapi.json')).body;
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(documented.sort()).toEqual([...PUBLIC_ROUTES, ...exercises.map(([route]) => route)].sort());
});

test('each call reaches its record for the rightful caller, so a stranger is refused for who they are', async () => {
  const { owner, hr, exercises } = await startWalk();
  for (const [route, exercise] of exercises) {
    const { status, body } = await call(isHr(route) ? hr : owner, route, exercise);
    expect([200, 409, 422], route).toContain(status);
    expect(body.code, route).not.toBe('invalid_input');
  }
});

test('without a valid token, every route is refused', async () => {
  const { client, exercises, walkAs } = await startWalk();
  for (const token of [undefined, 'made-up']) await walkAs(client(token), exercises, () => 401);
});

test("an employee's token never opens /hr, and HR's key never opens an employee's routes", async () => {
  const { owner, hr, employeeRoutes, hrRoutes, walkAs } = await startWalk();
  await walkAs(owner, hrRoutes, () => 401);
  await walkAs(hr, employeeRoutes, () => 401);
});

test("another employee's id gives 404, in the same company and in another", async () => {
  const { company, addCompany, addEmployee, employeeRoutes, walkAs } = await startWalk();
  for (const employer of [company, (await addCompany()).company]) {
    await walkAs(await addEmployee(employer), employeeRoutes, ({ strangerGets }) => strangerGets);
  }
});

test("one company's key never reaches another's data", async () => {
  const { addCompany, addEmployee, hrRoutes, owner, walkAs } = await startWalk();
  const other = await addCompany();
  await walkAs(other.hr, hrRoutes, ({ strangerGets }) => strangerGets);

  const own = await addEmployee(other.company);
  const [
    ,
    {
      path: [, entryId],
    },
  ] = hrRoutes.find(([route]) => route.endsWith('/history'));
  expect((await other.hr.get(`/hr/employees/${own.id}/entries/${entryId}/history`)).status).toBe(404);
  for (const list of ['expenses', 'trips', 'payslips']) {
    expect((await other.hr.get(`/hr/${list}?employee=${owner.id}`)).status, list).toBe(404);
  }
});
