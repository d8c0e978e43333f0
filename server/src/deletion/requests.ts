import {
  DELETION_STATUSES,
  filledText,
  notFound,
  Refusal,
  text,
  type DeletionRequest,
  type Page,
} from '@timecard/domain';
import { randomUUID } from 'node:crypto';
import { object, string, type InferType } from 'yup';

import type { Company } from '../companies/company';
import { NAME_COLUMNS, type EmployeeName } from '../companies/staff';
import type { Database } from '../db/database';
import { limitOf, pageOf, pageQuery, serialCursorOf } from '../http/paging';
import type { Services } from '../services';
import type { Author, SoleWrite } from '../writes/write';
import { erasePersonalData, purgeFreeSpace } from './erase';

const COLUMNS = [
  'deletionRequests.id',
  'employeeId',
  'status',
  'requestedAt',
  'decidedAt',
  'decisionNote',
] as const;

export const deletionQuery = pageQuery.shape({ status: string().oneOf(DELETION_STATUSES) });

export const latestRequest = (db: Database, employeeId: string): Promise<DeletionRequest | undefined> =>
  db
    .selectFrom('deletionRequests')
    .select(COLUMNS)
    .where('employeeId', '=', employeeId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();

/** Oldest first. */
export async function deletionPage(
  db: Database,
  company: Company,
  query: InferType<typeof deletionQuery>,
): Promise<Page<DeletionRequest & EmployeeName>> {
  const limit = limitOf(query);
  const rows = await db
    .selectFrom('deletionRequests')
    .innerJoin('employees', 'employees.id', 'deletionRequests.employeeId')
    .select([...COLUMNS, ...NAME_COLUMNS, 'number'])
    .where('companyId', '=', company.id)
    .where('number', '>', serialCursorOf(query) ?? 0)
    .$if(!!query.status, (list) => list.where('status', '=', query.status!))
    .orderBy('number')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageOf(rows, limit, ({ number }) => [`${number}`]);
  return { items: items.map(({ number, ...request }) => request), nextCursor };
}

function announced({ announce }: SoleWrite, action: string, request: DeletionRequest): DeletionRequest {
  announce({ type: 'deletionRequest', action, recordId: request.id, record: request });
  return request;
}

/** Asking while a request waits gives that request. */
export async function requestDeletion(write: SoleWrite): Promise<DeletionRequest> {
  const { trx, employee, now } = write;
  const latest = await latestRequest(trx, employee.id);
  if (latest?.status === 'pending') return latest;
  const request: DeletionRequest = {
    id: randomUUID(),
    employeeId: employee.id,
    status: 'pending',
    requestedAt: now,
    decidedAt: null,
    decisionNote: '',
  };
  await trx.insertInto('deletionRequests').values(request).execute();
  return announced(write, 'requested', request);
}

export const DECISIONS = {
  grant: {
    status: 'granted',
    summary: 'Grant a deletion request, which erases the data at once and for good',
    body: object({ note: text() }),
  },
  decline: {
    status: 'declined',
    summary: 'Decline a deletion request, with the reason',
    body: object({ note: filledText().required() }),
  },
} as const;

interface Decision {
  id: string;
  status: 'granted' | 'declined';
  note?: string;
}

async function decide(write: SoleWrite, { id, status, note = '' }: Decision): Promise<DeletionRequest> {
  const { trx, now } = write;
  const request = await trx
    .selectFrom('deletionRequests')
    .select(COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (request.status === status) return request;
  if (request.status !== 'pending') {
    throw new Refusal('already_decided', {
      en: `This request has already been ${request.status}.`,
      sv: `Begäran är redan avgjord, med status ${request.status}.`,
    });
  }
  const decision = { status, decidedAt: now, decisionNote: note.trim() };
  await trx.updateTable('deletionRequests').set(decision).where('id', '=', id).execute();
  if (status === 'granted') await erasePersonalData(trx, request.employeeId);
  return announced(write, status, { ...request, ...decision });
}

/** Repeating a decision erases nothing more, but does finish a purge that was cut short. */
export async function decideDeletion(
  { db, writer }: Services,
  company: Company,
  decision: Decision,
  authorFor: (employeeId: string) => Author,
): Promise<DeletionRequest> {
  const { employeeId } = await db
    .selectFrom('deletionRequests')
    .innerJoin('employees', 'employees.id', 'deletionRequests.employeeId')
    .select('employeeId')
    .where('deletionRequests.id', '=', decision.id)
    .where('companyId', '=', company.id)
    .executeTakeFirstOrThrow(notFound);
  const request = await writer.alone(authorFor(employeeId), (write) => decide(write, decision));
  if (request.status === 'granted') await purgeFreeSpace(db);
  return request;
}
