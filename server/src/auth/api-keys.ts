import { randomUUID } from 'node:crypto';

import { parse, text, type Instant } from '@timecard/domain';
import { object } from 'yup';

import type { Services } from '../services';
import { hashSecret } from './bearer';
import { newSecret } from './secrets';

interface ApiKey {
  id: string;
  name: string;
  createdAt: Instant;
  revokedAt: Instant | null;
}

const newKeySchema = object({ name: text(100).required() });

/** The key itself is returned this once, and only its hash is kept. */
export async function createApiKey({ db, now }: Services, companyId: string, name: string): Promise<string> {
  // The prefix lets secret scanners and people recognise it.
  const key = `timecard_${newSecret()}`;
  await db
    .insertInto('apiKeys')
    .values({
      id: randomUUID(),
      companyId,
      ...parse(newKeySchema, { name }),
      keyHash: hashSecret(key),
      createdAt: now(),
    })
    .execute();
  return key;
}

export const listApiKeys = ({ db }: Services, companyId: string): Promise<ApiKey[]> =>
  db
    .selectFrom('apiKeys')
    .select(['id', 'name', 'createdAt', 'revokedAt'])
    .where('companyId', '=', companyId)
    .orderBy('createdAt')
    .execute();

export async function revokeApiKey(services: Services, companyId: string, nameOrId: string): Promise<ApiKey> {
  const [key, namesake] = (await listApiKeys(services, companyId)).filter(
    ({ id, name, revokedAt }) => !revokedAt && [id, name.toLowerCase()].includes(nameOrId.toLowerCase()),
  );
  if (!key) throw new Error(`No key in use is called "${nameOrId}". See "timecard keys list".`);
  if (namesake)
    throw new Error(`Several keys are called "${nameOrId}". Give the id from "timecard keys list".`);
  await services.db
    .updateTable('apiKeys')
    .set({ revokedAt: services.now() })
    .where('id', '=', key.id)
    .execute();
  return key;
}
