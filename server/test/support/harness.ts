import { randomUUID } from 'node:crypto';

import { toInstant } from '@timecard/domain';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { onTestFinished } from 'vitest';

import { buildApp, type AppOptions } from '../../src/app';
import { hashSecret } from '../../src/auth/bearer';
import { createCompany } from '../../src/companies/create';
import type { NewCompany } from '../../src/companies/schemas';
import type { EmployeeRow } from '../../src/companies/tables';
import { openDatabase, type Storage } from '../../src/db/storage';
import { createServices } from '../../src/services';
import { runCli } from './cli';
import { freshStorage, onPostgres } from './storage';

/** A Monday, 12:00 in Stockholm. */
export const NOW = '2026-09-14T10:00:00.000Z';

type Headers = Record<string, string>;

function clientOf(app: FastifyInstance, secret?: string) {
  async function send(method: InjectOptions['method'], url: string, payload?: unknown, headers?: Headers) {
    const reply = await app.inject({
      method,
      url,
      payload: payload as InjectOptions['payload'],
      headers: { ...(secret && { authorization: `Bearer ${secret}` }), ...headers },
    });
    const isJson = String(reply.headers['content-type']).includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.body,
      raw: reply.rawPayload,
    };
  }
  return {
    send,
    get: (url: string, headers?: Headers) => send('GET', url, undefined, headers),
    post: (url: string, body?: unknown, headers?: Headers) => send('POST', url, body, headers),
    put: (url: string, body?: unknown, headers?: Headers) => send('PUT', url, body, headers),
    patch: (url: string, body?: unknown, headers?: Headers) => send('PATCH', url, body, headers),
    delete: (url: string, headers?: Headers) => send('DELETE', url, undefined, headers),
  };
}

export type Client = ReturnType<typeof clientOf>;

interface ServerOptions extends Partial<AppOptions> {
  now?: string;
  /** Another server's storage, to be its second node. */
  storage?: Storage;
}

/** A server on a fresh database with a clock that stands still, all removed when the test ends. */
export async function startServer({ now = NOW, storage: shared, ...options }: ServerOptions = {}) {
  const storage = shared ?? (await freshStorage());
  const db = await openDatabase(storage);
  let present = toInstant(now);
  const services = createServices(db, () => present);
  const app = await buildApp(services, { publicUrl: 'https://time.example.com', ...options });
  onTestFinished(() => app.close().then(() => db.destroy()));
  let count = 0;

  async function addCompany(settings: Partial<NewCompany> = {}) {
    const company = await createCompany(services, {
      companyName: `Company ${++count}`,
      timeZone: 'Europe/Stockholm',
      country: 'SE',
      currencyDefault: 'SEK',
      periodLength: 'month',
      ...settings,
    });
    const key = randomUUID();
    await db
      .insertInto('apiKeys')
      .values({
        id: randomUUID(),
        companyId: company.id,
        name: 'Payroll',
        keyHash: hashSecret(key),
        createdAt: present,
      })
      .execute();
    return { company, key, hr: clientOf(app, key) };
  }

  async function addToken(
    employeeId: string,
    { authTime = present, expiresAt = toInstant('2079-01-01') } = {},
  ) {
    const token = randomUUID();
    await db
      .insertInto('accessTokens')
      .values({ tokenHash: hashSecret(token), employeeId, grantId: randomUUID(), authTime, expiresAt })
      .execute();
    return token;
  }

  /** An employee who is signed in, with `get`, `post`, `put` and `delete`. */
  async function addEmployee(company: { id: string }, fields: Partial<Omit<EmployeeRow, 'schedules'>> = {}) {
    const number = ++count;
    const row = {
      id: randomUUID() as string,
      companyId: company.id,
      employeeNumber: `${number}`.padStart(4, '0'),
      firstName: 'Åsa',
      lastName: 'Lindkvist',
      workEmail: `employee${number}@example.com`,
      employmentStart: '2026-01-01',
      createdAt: present,
      ...fields,
    };
    await db.insertInto('employees').values(row).execute();
    const token = await addToken(row.id);
    return { ...row, token, ...clientOf(app, token) };
  }

  return {
    app,
    db,
    services,
    storage,
    addCompany,
    addEmployee,
    addToken,
    /** Another process's view of the same PostgreSQL. On SQLite, whose lock would block this thread, the same app. */
    async addNode(): Promise<{ client: (secret?: string) => Client }> {
      if (onPostgres) return startServer({ ...options, now: present, storage });
      return { client: (secret) => clientOf(app, secret) };
    },
    client: (secret?: string) => clientOf(app, secret),
    setNow: (instant: string) => void (present = toInstant(instant)),
    cli: (...args: string[]) => runCli(storage, ...args),
  };
}

/** The usual start: a server with one company, its HR client and one signed-in employee. */
export async function startCompany({
  settings,
  ...options
}: ServerOptions & { settings?: Partial<NewCompany> } = {}) {
  const server = await startServer(options);
  const { company, key, hr } = await server.addCompany(settings);
  return { ...server, company, key, hr, employee: await server.addEmployee(company) };
}
