import { MINUTE_MS, Refusal, type Instant } from '@timecard/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { companyWithKey, signedInWith } from '../auth/bearer';
import type { Services } from '../services';

export type Guard = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Counts each account's requests in this process, minute by minute. */
function rateLimiter(perMinute: number, now: () => Instant): (account: string, reply: FastifyReply) => void {
  const counts = new Map<string, number>();
  let countedMinute = 0;
  return (account, reply) => {
    const ms = Date.parse(now());
    const minute = Math.floor(ms / MINUTE_MS);
    if (minute !== countedMinute) counts.clear();
    countedMinute = minute;
    const count = (counts.get(account) ?? 0) + 1;
    counts.set(account, count);
    if (count <= perMinute) return;
    void reply.header('retry-after', Math.ceil((MINUTE_MS - (ms % MINUTE_MS)) / 1000));
    throw new Refusal(
      'rate_limited',
      { en: 'Too many requests. Try again in a minute.', sv: 'För många anrop. Försök igen om en minut.' },
      {},
      429,
    );
  };
}

const bearerOf = ({ headers }: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

function unauthorized(reply: FastifyReply, en: string, sv: string): Refusal {
  void reply.header('www-authenticate', 'Bearer');
  return new Refusal('unauthorized', { en, sv }, {}, 401);
}

export function employeeGuard(services: Services, perMinute: number): Guard {
  const count = rateLimiter(perMinute, services.now);
  return async (request, reply) => {
    const token = bearerOf(request);
    const account = token && (await signedInWith(services, token));
    if (!account) throw unauthorized(reply, 'Sign in to continue.', 'Logga in för att fortsätta.');
    count(account.employee.id, reply);
    request.account = account;
  };
}

export function hrGuard(services: Services, perMinute: number): Guard {
  const count = rateLimiter(perMinute, services.now);
  return async (request, reply) => {
    const key = bearerOf(request);
    const company = key && (await companyWithKey(services, key));
    if (!company) {
      throw unauthorized(
        reply,
        'Send a valid API key as "Authorization: Bearer <key>".',
        'Skicka en giltig API-nyckel som "Authorization: Bearer <nyckel>".',
      );
    }
    count(company.id, reply);
    request.company = company;
  };
}
