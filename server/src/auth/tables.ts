import type { Instant } from '@timecard/domain';
import type { JSONColumnType } from 'kysely';

export interface SignInTables {
  passwords: { employeeId: string; passwordHash: string };
  invitations: { tokenHash: string; employeeId: string; expiresAt: Instant };
  signInAttempts: { emailHash: string; count: number; expiresAt: Instant };
  /** oidc-provider's interactions, grants, codes and refresh tokens. */
  oidcRecords: {
    idHash: string;
    model: string;
    payload: JSONColumnType<Record<string, unknown>>;
    employeeId: string | null;
    grantId: string | null;
    /** How many refreshes lie between the sign-in and this refresh token. */
    rotations: number | null;
    /** When a code was redeemed, or a later refresh token was first used. */
    spentAt: Instant | null;
    expiresAt: Instant;
  };
  serverSecrets: { name: string; value: string };
}
