import type { Instant } from '@timecard/domain';

export interface BearerTables {
  accessTokens: {
    tokenHash: string;
    employeeId: string;
    grantId: string;
    /** When the password was last typed. A refresh does not renew it. */
    authTime: Instant;
    expiresAt: Instant;
  };
  apiKeys: {
    id: string;
    companyId: string;
    name: string;
    keyHash: string;
    createdAt: Instant;
    revokedAt: Instant | null;
  };
}
