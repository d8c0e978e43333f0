import { addMinutes, DAY_MINUTES, minutesBetween, toInstant, type Instant } from '@timecard/domain';
import { errors, type Adapter, type AdapterPayload } from 'oidc-provider';

import type { Services } from '../../services';
import { hashSecret } from '../bearer';
import { endSession } from '../sessions';
import { CLIENT_ID } from '../site';

/** A sign-in ends after this long without a refresh. */
export const IDLE_SESSION_DAYS = 90;

/** No duplicate of a request is this late, so a spent refresh token shown after it is a copy. */
const LATE_DUPLICATE_MINUTES = 60;
const SPENT_TOKEN_MEMORY_DAYS = 7;

/** Keeps nothing. Browser sessions go here, so every sign-in asks for the password. */
class Forgetful implements Adapter {
  async upsert(_id: string, _payload: AdapterPayload, _seconds: number): Promise<void> {}
  async find(_id: string): Promise<AdapterPayload | void> {}
  async findByUid(): Promise<void> {}
  async findByUserCode(): Promise<void> {}
  async consume(_id: string): Promise<void> {}
  async destroy(_id: string): Promise<void> {}
  async revokeByGrantId(_grantId: string): Promise<void> {}
}

class Stored extends Forgetful {
  constructor(
    protected readonly services: Services,
    private readonly model: string,
  ) {
    super();
  }

  protected expiryIn(seconds: number): Instant {
    return addMinutes(this.services.now(), seconds / 60);
  }

  override async upsert(id: string, { jti, ...payload }: AdapterPayload, seconds: number): Promise<void> {
    const isGrant = this.model === 'Grant';
    const row = {
      model: this.model,
      payload: JSON.stringify(payload),
      employeeId: payload.accountId ?? payload.result?.login?.accountId ?? null,
      grantId: isGrant ? id : (payload.grantId ?? null),
      rotations: payload.rotations ?? null,
      // A grant's row lives as long as its newest refresh token.
      expiresAt: isGrant ? addMinutes(this.services.now(), DAY_MINUTES) : this.expiryIn(seconds),
    };
    await this.services.db
      .insertInto('oidcRecords')
      .values({ idHash: hashSecret(id), ...row })
      .onConflict((conflict) => conflict.column('idHash').doUpdateSet(row))
      .execute();
  }

  protected row(id: string): Promise<{ payload: AdapterPayload; spentAt: Instant | null } | undefined> {
    return this.services.db
      .selectFrom('oidcRecords')
      .select(['payload', 'spentAt'])
      .where('idHash', '=', hashSecret(id))
      .where('model', '=', this.model)
      .where('expiresAt', '>', this.services.now())
      .executeTakeFirst();
  }

  override async find(id: string): Promise<AdapterPayload | undefined> {
    const row = await this.row(id);
    return row && { ...row.payload, jti: id };
  }

  /** One statement decides, so of two racing requests only one redeems a code. */
  override async consume(id: string): Promise<void> {
    const { numUpdatedRows } = await this.services.db
      .updateTable('oidcRecords')
      .set({ spentAt: this.services.now() })
      .where('idHash', '=', hashSecret(id))
      .where('spentAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new errors.InvalidGrant('authorization code already consumed');
  }

  override async destroy(id: string): Promise<void> {
    await this.services.db.deleteFrom('oidcRecords').where('idHash', '=', hashSecret(id)).execute();
  }
}

/**
 * A refresh token works until a later one is used, which proves that a reply arrived.
 * So a phone can send the same token however many replies it loses.
 */
class RefreshTokens extends Stored {
  override async upsert(id: string, payload: AdapterPayload, seconds: number): Promise<void> {
    await super.upsert(id, payload, seconds);
    await this.services.db
      .updateTable('oidcRecords')
      .set({ expiresAt: this.expiryIn(seconds) })
      .where('idHash', '=', hashSecret(payload.grantId!))
      .execute();
  }

  override async find(id: string): Promise<AdapterPayload | undefined> {
    const row = await this.row(id);
    if (!row?.spentAt) return row && { ...row.payload, jti: id };
    // oidc-provider ends the whole sign-in when it is shown a consumed token.
    const isCopy = minutesBetween(row.spentAt, this.services.now()) > LATE_DUPLICATE_MINUTES;
    return isCopy ? { ...row.payload, jti: id, consumed: true } : undefined;
  }

  override async consume(id: string): Promise<void> {
    const used = (await this.row(id))?.payload;
    if (!used) return;
    const spentAt = this.services.now();
    await this.services.db
      .updateTable('oidcRecords')
      .set({ spentAt, expiresAt: addMinutes(spentAt, SPENT_TOKEN_MEMORY_DAYS * DAY_MINUTES) })
      .where('grantId', '=', used.grantId!)
      .where('rotations', '<', used.rotations!)
      .where('spentAt', 'is', null)
      .execute();
  }
}

/** These live in a table of their own, which the API reads without oidc-provider. */
class AccessTokens extends Stored {
  override async upsert(
    id: string,
    { accountId, grantId, extra }: AdapterPayload,
    seconds: number,
  ): Promise<void> {
    const { db } = this.services;
    await db
      .insertInto('accessTokens')
      .values({
        tokenHash: hashSecret(id),
        employeeId: accountId!,
        grantId: grantId!,
        authTime: toInstant(Number(extra!.authTime) * 1000),
        expiresAt: this.expiryIn(seconds),
      })
      .execute();
    if (await new Stored(this.services, 'Grant').find(grantId!)) return;
    await endSession(db, grantId!);
    throw new errors.InvalidGrant('grant not found');
  }

  override async find(id: string): Promise<AdapterPayload | undefined> {
    const token = await this.services.db
      .selectFrom('accessTokens')
      .select(['grantId', 'employeeId as accountId'])
      .where('tokenHash', '=', hashSecret(id))
      .executeTakeFirst();
    return token && { ...token, jti: id, clientId: CLIENT_ID };
  }

  override async destroy(id: string): Promise<void> {
    await this.services.db.deleteFrom('accessTokens').where('tokenHash', '=', hashSecret(id)).execute();
  }

  override async revokeByGrantId(grantId: string): Promise<void> {
    await endSession(this.services.db, grantId);
  }
}

export function adapterFor(services: Services, model: string): Adapter {
  if (model === 'AccessToken') return new AccessTokens(services, model);
  if (model === 'RefreshToken') return new RefreshTokens(services, model);
  return ['AuthorizationCode', 'Grant', 'Interaction'].includes(model)
    ? new Stored(services, model)
    : new Forgetful();
}
