import {
  COUNTED_STATUSES,
  notFound,
  withClockIns,
  type AbsenceRequest,
  type Calendar,
  type DateRange,
  type Instant,
  type Page,
} from '@timecard/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

import type { Database } from '../db/database';
import { lookup, type Read } from '../db/lookups';
import type { Tables } from '../db/tables';
import { sortedPage, type PageQuery } from '../http/paging';
import type { MarkedAbsence } from './tables';

/** Sorts after every instant. */
export const NO_END = '9999';

export type AbsenceRow = Tables['absences'] & { firstClockIn: Instant | null };

const firstClockIn = sql<Instant | null>`case when absences."toAt" is null then (
  select min(entry."inAt") from "clockEntries" entry
  where entry."employeeId" = absences."employeeId" and entry."inAt" >= absences."fromAt"
) end`;

export const isCountedRow = sql<SqlBool>`absences.status in (${sql.join(COUNTED_STATUSES.map((status) => sql.lit(status)))})`;

export const selectAbsences = (db: Database): SelectQueryBuilder<Tables, 'absences', AbsenceRow> =>
  db.selectFrom('absences').selectAll('absences').select(firstClockIn.as('firstClockIn'));

export const absenceOf = <Row extends AbsenceRow>({
  firstClockIn,
  ...stored
}: Row): Omit<Row, 'firstClockIn'> & MarkedAbsence =>
  withClockIns(
    { ...stored, clockedInAt: null } as Omit<Row, 'firstClockIn'> & MarkedAbsence,
    firstClockIn ? [firstClockIn] : [],
  );

export const withoutMarks = ({
  changedAfterCompletion,
  endedBy,
  ...request
}: MarkedAbsence): AbsenceRequest => request;

export const absenceById = lookup(['id'], (db, { id }) => selectAbsences(db).where('id', '=', id));

const countedOpen = lookup(['employeeId'], (db, { employeeId }) =>
  selectAbsences(db).where('employeeId', '=', employeeId).where('toAt', 'is', null).where(isCountedRow),
);

const countedClosed = lookup(['employeeId', 'from', 'to'], (db, { employeeId, from, to }) =>
  selectAbsences(db)
    .where('employeeId', '=', employeeId)
    .where('toAt', '>', from)
    .where('fromAt', '<', to)
    .where(isCountedRow)
    .orderBy('toAt'),
);

export async function ownAbsence(read: Read, employeeId: string, id: string): Promise<MarkedAbsence> {
  const [row] = await read(absenceById, { id });
  if (row?.employeeId !== employeeId) throw notFound();
  return absenceOf(row);
}

/** One at most. */
export const openAbsences = async (read: Read, employeeId: string): Promise<MarkedAbsence[]> =>
  (await read(countedOpen, { employeeId })).map(absenceOf);

/** The counted absences that touch a span, and the open one. */
export async function absencesBetween(
  read: Read,
  employeeId: string,
  from: Instant,
  to: Instant,
): Promise<MarkedAbsence[]> {
  const [closed, open] = await Promise.all([
    read(countedClosed, { employeeId, from, to }),
    openAbsences(read, employeeId),
  ]);
  return [...closed.map(absenceOf), ...open];
}

export const absencesOnDays = (
  read: Read,
  employeeId: string,
  days: DateRange,
  calendar: Calendar,
): Promise<MarkedAbsence[]> =>
  absencesBetween(read, employeeId, calendar.startOfDay(days.start), calendar.endOfDay(days.end));

/** Latest start first. The open absence is always on the first page, and only there. */
export async function absencePage(
  db: Database,
  read: Read,
  employeeId: string,
  query: PageQuery,
): Promise<Page<AbsenceRequest>> {
  const [page, [open]] = await Promise.all([
    sortedPage(selectAbsences(db).where('employeeId', '=', employeeId), query, ['fromAt', 'id'], 'desc'),
    openAbsences(read, employeeId),
  ]);
  const items = page.items.map(absenceOf).filter(({ id }) => !query.cursor || id !== open?.id);
  if (!query.cursor && open && !items.some(({ id }) => id === open.id)) items.push(open);
  return { ...page, items: items.map(withoutMarks) };
}
