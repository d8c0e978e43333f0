import { generateKeyPair, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

import type { JWK } from 'oidc-provider';

import type { Database } from '../db/database';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** Made by whichever node needs it first, and shared by all. */
async function sharedSecret(
  db: Database,
  name: string,
  make: () => string | Promise<string>,
): Promise<string> {
  const stored = db.selectFrom('serverSecrets').select('value').where('name', '=', name);
  const found = await stored.executeTakeFirst();
  if (found) return found.value;
  await db
    .insertInto('serverSecrets')
    .values({ name, value: await make() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await stored.executeTakeFirstOrThrow()).value;
}

async function newSigningKey(): Promise<string> {
  const { privateKey } = await promisify(generateKeyPair)('ec', { namedCurve: 'P-256' });
  return JSON.stringify(privateKey.export({ format: 'jwk' }));
}

export const cookieKeyOf = (db: Database): Promise<string> => sharedSecret(db, 'cookieKey', newSecret);

export const signingKeyOf = async (db: Database): Promise<JWK> =>
  JSON.parse(await sharedSecret(db, 'signingKey', newSigningKey)) as JWK;
