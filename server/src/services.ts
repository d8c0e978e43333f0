import { toInstant, type Instant } from '@timecard/domain';

import { CompanyCache } from './companies/company';
import type { Database } from './db/database';
import { readerOf, type Read } from './db/lookups';
import { Writer } from './writes/writer';

/** What routes and commands work with. One for each process. */
export interface Services {
  db: Database;
  now: () => Instant;
  /** Answers the lookups of concurrent requests together. Inside a write, use the write's own. */
  read: Read;
  companies: CompanyCache;
  writer: Writer;
}

export function createServices(db: Database, now: () => Instant = () => toInstant(Date.now())): Services {
  const companies = new CompanyCache();
  return { db, now, companies, read: readerOf(db, setImmediate), writer: new Writer(db, companies, now) };
}
