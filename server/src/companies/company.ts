import {
  Calendar,
  offsetChangesOf,
  type CompanySettings,
  type Holiday,
  type OffsetChange,
  type Schedule,
} from '@timecard/domain';

import type { Database } from '../db/database';
import type { CompanyRow } from './tables';

/** A company as the rules need it. Shared between requests, so never changed in place. */
export interface Company {
  id: string;
  version: number;
  settings: CompanySettings;
  schedules: Schedule[];
  holidays: Holiday[];
  offsetChanges: OffsetChange[];
  calendar: Calendar;
}

const zones = new Map<string, Pick<Company, 'offsetChanges' | 'calendar'>>();

function zoneNamed(timeZone: string): Pick<Company, 'offsetChanges' | 'calendar'> {
  if (!zones.has(timeZone)) {
    const offsetChanges = offsetChangesOf(timeZone);
    zones.set(timeZone, { offsetChanges, calendar: new Calendar(offsetChanges) });
  }
  return zones.get(timeZone)!;
}

export function companyOf(row: CompanyRow): Company {
  const { id, version, name, schedules, holidays, createdAt, ...settings } = row;
  return {
    id,
    version,
    settings: { companyId: id, companyName: name, ...settings },
    schedules,
    holidays,
    ...zoneNamed(row.timeZone),
  };
}

export const loadCompany = async (db: Database, id: string): Promise<Company> =>
  companyOf(await db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirstOrThrow());

/** Each process's copies. A caller brings the version it has just read, so none is ever stale. */
export class CompanyCache {
  private readonly companies = new Map<string, Company>();

  async atVersion(db: Database, id: string, version: number): Promise<Company> {
    const known = this.companies.get(id);
    if (known?.version === version) return known;
    const company = await loadCompany(db, id);
    this.companies.set(id, company);
    return company;
  }
}
