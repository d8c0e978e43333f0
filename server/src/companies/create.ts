import { randomUUID } from 'node:crypto';

import { parse, Refusal } from '@timecard/domain';

import { rowSet, storeRows } from '../db/bulk';
import { isUniqueViolation } from '../db/errors';
import type { Services } from '../services';
import { companyOf, type Company } from './company';
import { DEFAULT_ABSENCE_REASONS, DEFAULT_EXPENSE_CATEGORIES, DEFAULT_REPORT_DUE_DAYS } from './defaults';
import { newCompanySchema, zoneSpelling, type NewCompany } from './schemas';
import type { CompanyRow } from './tables';

export function refuseTakenName(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  throw new Refusal(
    'name_taken',
    { en: 'A company with this name already exists.', sv: 'Det finns redan ett företag med det namnet.' },
    { field: 'companyName' },
    409,
  );
}

export async function createCompany({ db, now }: Services, input: NewCompany): Promise<Company> {
  const { companyName, timeZone, ...settings } = parse(newCompanySchema, input);
  const row: CompanyRow = {
    id: randomUUID(),
    version: 1,
    name: companyName.trim(),
    timeZone: zoneSpelling(timeZone)!,
    ...settings,
    locationOnClock: 'off',
    reportDueDays: DEFAULT_REPORT_DUE_DAYS,
    absenceReasons: DEFAULT_ABSENCE_REASONS,
    retiredAbsenceReasons: [],
    expenseCategories: DEFAULT_EXPENSE_CATEGORIES,
    schedules: [],
    holidays: [],
    createdAt: now(),
  };
  await storeRows(db, [rowSet('companies', [row])]).catch(refuseTakenName);
  return companyOf(row);
}
