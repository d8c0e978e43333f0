import type { Instant } from '@timecard/domain';

export interface FileTables {
  files: {
    id: string;
    employeeId: string;
    /** What a download is saved as. */
    name: string;
    contentType: string;
    content: Buffer;
    /** It belongs to a draft, so HR never sees it. */
    ownerOnly: boolean;
    createdAt: Instant;
  };
}
