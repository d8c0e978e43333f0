import { randomUUID } from 'node:crypto';

import { notFound } from '@timecard/domain';

import type { Database } from '../db/database';
import type { FileTables } from './tables';

type FileRow = FileTables['files'];

export type StoredFile = Pick<FileRow, 'name' | 'contentType' | 'content'>;

type NewFile = Omit<FileRow, 'id' | 'ownerOnly'> & Partial<FileRow>;

/** Returns the file's id. */
export async function storeFile(db: Database, { id = randomUUID(), ...file }: NewFile): Promise<string> {
  await db
    .insertInto('files')
    .values({ id, ownerOnly: false, ...file })
    .execute();
  return id;
}

export async function removeFile(db: Database, id: string): Promise<void> {
  await db.deleteFrom('files').where('id', '=', id).execute();
}

export const ownFile = (db: Database, employeeId: string, id: string): Promise<StoredFile> =>
  db
    .selectFrom('files')
    .select(['name', 'contentType', 'content'])
    .where('id', '=', id)
    .where('employeeId', '=', employeeId)
    .executeTakeFirstOrThrow(notFound);

export const companyFile = (db: Database, companyId: string, id: string): Promise<StoredFile> =>
  db
    .selectFrom('files')
    .innerJoin('employees', 'employees.id', 'files.employeeId')
    .select(['name', 'contentType', 'content'])
    .where('files.id', '=', id)
    .where('companyId', '=', companyId)
    .where('ownerOnly', '=', false)
    .executeTakeFirstOrThrow(notFound);
