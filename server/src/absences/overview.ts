import { countedEndOf, notFound, type Page } from '@timecard/domain';
import { type SelectQueryBuilder } from 'kysely';

import type { Company } from '../companies/company';
import { NAME_COLUMNS, type EmployeeName } from '../companies/staff';
import { rowSet, storeRows } from '../db/bulk';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { sortedPage, type PageQuery } from '../http/paging';
import type { Services } from '../services';
import { absenceOf, isCountedRow, selectAbsences, type AbsenceRow } from './queries';
import type { MarkedAbsence } from './tables';

export type AbsenceLine = MarkedAbsence & EmployeeName;

type Query = SelectQueryBuilder<Tables, 'absences' | 'employees', AbsenceRow & EmployeeName>;

/** The only way in for HR, which leaves out whatever has not left the drafts. */
const selectReceived = (db: Database, company: Company): Query =>
  selectAbsences(db)
    .innerJoin('employees', 'employees.id', 'absences.employeeId')
    .select(NAME_COLUMNS)
    .where('companyId', '=', company.id)
    .where('receivedAt', 'is not', null);

/** Remembers which version HR has in front of it, for a decision that names none. */
async function noteRead(db: Database, absences: AbsenceLine[]): Promise<void> {
  const readings = absences
    .filter(({ status }) => status === 'pending')
    .map(({ id, version }) => ({ absenceId: id, version }))
    .sort((a, b) => a.absenceId.localeCompare(b.absenceId));
  await storeRows(db, [rowSet('absenceReadings', readings, ['absenceId'])]);
}

/** Finds a request in order to act on it, which does not count as reading it. */
export async function receivedAbsence(db: Database, company: Company, id: string): Promise<AbsenceLine> {
  return absenceOf(
    await selectReceived(db, company).where('absences.id', '=', id).executeTakeFirstOrThrow(notFound),
  );
}

export async function readAbsence(db: Database, company: Company, id: string): Promise<AbsenceLine> {
  const absence = await receivedAbsence(db, company, id);
  await noteRead(db, [absence]);
  return absence;
}

async function earliestFirst(
  db: Database,
  matching: Query,
  query: PageQuery,
  keep: (absence: AbsenceLine) => boolean = () => true,
): Promise<Page<AbsenceLine>> {
  const page = await sortedPage(matching, query, ['fromAt', 'absences.id']);
  const items = page.items.map(absenceOf).filter(keep);
  await noteRead(db, items);
  return { ...page, items };
}

export const awaitingDecision = (
  { db }: Services,
  company: Company,
  query: PageQuery,
): Promise<Page<AbsenceLine>> =>
  earliestFirst(db, selectReceived(db, company).where('status', '=', 'pending'), query);

/** Someone who has clocked in again is back, even before they have given their last day away. */
export function awayNow(services: Services, company: Company, query: PageQuery): Promise<Page<AbsenceLine>> {
  const now = services.now();
  const covering = selectReceived(services.db, company)
    .where(isCountedRow)
    .where(({ or, eb }) =>
      or([eb('employmentEnd', 'is', null), eb('employmentEnd', '>=', company.calendar.dateOf(now))]),
    )
    .where(({ or, and, eb }) =>
      or([eb('toAt', 'is', null), and([eb('fromAt', '<=', now), eb('toAt', '>', now)])]),
    );
  return earliestFirst(
    services.db,
    covering,
    query,
    (absence) => countedEndOf(absence, company.calendar, now) >= now,
  );
}
