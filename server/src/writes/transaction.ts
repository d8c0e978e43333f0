import { notFound, Refusal, type Instant } from '@timecard/domain';
import { CompiledQuery } from 'kysely';

import type { CompanyCache } from '../companies/company';
import { EMPLOYEE_COLUMNS } from '../companies/staff';
import { rowSet, storeRows, type RowSet } from '../db/bulk';
import { isPostgres, type Database } from '../db/database';
import { lookup, readerOf, type Read } from '../db/lookups';
import type { Author, SoleWrite } from './write';

export interface Job {
  author: Author;
  now: Instant;
  rule: (write: SoleWrite) => Promise<unknown>;
}

interface Accepted {
  result: unknown;
  staged: RowSet[];
}

/** Another transaction holds the employee, so the job has not run. */
export const BUSY = 'busy' as const;

export type Outcome = Accepted | Refusal | typeof BUSY;

const LOCK = 'select id from employees where id = any($1) for no key update';

/**
 * Returns the employees that it locked. Only a sole write waits, so two writes can't deadlock,
 * and a group is never held up by one member. SQLite has one writer at a time anyway.
 */
async function lock(trx: Database, jobs: Job[], isSole: boolean): Promise<string[]> {
  const ids = jobs.map(({ author }) => author.employeeId);
  if (!isPostgres(trx)) return ids;
  const { rows } = await trx.executeQuery<{ id: string }>(
    CompiledQuery.raw(isSole ? LOCK : `${LOCK} skip locked`, [ids]),
  );
  return isSole ? ids : rows.map(({ id }) => id);
}

const accountWithKey = lookup(['employeeId', 'key'], (db, { employeeId, key }) =>
  db
    .selectFrom('employees')
    .innerJoin('companies', 'companies.id', 'employees.companyId')
    .leftJoin('idempotencyKeys as used', (join) =>
      join.on('used.employeeId', '=', employeeId).on('used.key', '=', key),
    )
    .select([...EMPLOYEE_COLUMNS, 'companies.version', 'used.fingerprint', 'used.result'])
    .where('employees.id', '=', employeeId),
);

const keyReused = (): Refusal =>
  new Refusal('idempotency_key_reused', {
    en: 'This Idempotency-Key was already used for another request.',
    sv: 'Denna Idempotency-Key har redan använts för en annan begäran.',
  });

async function judge(trx: Database, read: Read, companies: CompanyCache, job: Job): Promise<Accepted> {
  const { employeeId, by, idempotency, phoneTime } = job.author;
  const { now } = job;
  const key = idempotency ? `${by}:${idempotency.key}` : '';
  const [found] = await read(accountWithKey, { employeeId, key });
  if (!found) throw notFound();
  const { version, fingerprint, result: firstResult, ...employee } = found;
  if (firstResult !== null) {
    if (fingerprint !== idempotency?.fingerprint) throw keyReused();
    return { result: JSON.parse(firstResult), staged: [] };
  }

  const company = await companies.atVersion(trx, employee.companyId, version);
  const staged: RowSet[] = [];
  const store: SoleWrite['store'] = (rows) => void staged.push(rows);
  const announce: SoleWrite['announce'] = ({ type, action, recordId, record }) =>
    store(
      rowSet('changes', [{ companyId: company.id, employeeId, type, action, recordId, record, by, at: now }]),
    );
  const result = await job.rule({ trx, read, employee, company, by, now, phoneTime, store, announce });
  if (idempotency) {
    const answer = { fingerprint: idempotency.fingerprint, result: JSON.stringify(result ?? null) };
    store(rowSet('idempotencyKeys', [{ employeeId, key, ...answer, createdAt: now }]));
  }
  return { result, staged };
}

function merged(staged: RowSet[]): RowSet[] {
  const sets = new Map<string, RowSet>();
  for (const { table, replaceBy, rows } of staged) {
    const name = `${table} ${replaceBy}`;
    if (!sets.has(name)) sets.set(name, { table, replaceBy, rows: [] });
    sets.get(name)!.rows.push(...rows);
  }
  return [...sets.keys()].sort().map((name) => sets.get(name)!);
}

/** Gives the job's result once it is durable. A refusal rolls back whatever the rule wrote. */
export function commitAlone(db: Database, companies: CompanyCache, job: Job): Promise<unknown> {
  return db.transaction().execute(async (trx) => {
    await lock(trx, [job], true);
    const { result, staged } = await judge(trx, readerOf(trx), companies, job);
    await storeRows(trx, merged(staged));
    return result;
  });
}

/** Runs jobs for different employees in one transaction, each judged on its own. Any fault rolls back all. */
export function commitTogether(db: Database, companies: CompanyCache, jobs: Job[]): Promise<Outcome[]> {
  return db.transaction().execute(async (trx) => {
    const locked = await lock(trx, jobs, false);
    const read = readerOf(trx);
    const verdicts = await Promise.allSettled(
      jobs.map((job) => (locked.includes(job.author.employeeId) ? judge(trx, read, companies, job) : BUSY)),
    );
    const outcomes = verdicts.map((verdict): Outcome => {
      if (verdict.status === 'fulfilled') return verdict.value;
      if (verdict.reason instanceof Refusal) return verdict.reason;
      throw verdict.reason;
    });
    const accepted = outcomes.filter((outcome) => outcome !== BUSY && 'staged' in outcome);
    await storeRows(trx, merged(accepted.flatMap(({ staged }) => staged)));
    return outcomes;
  });
}
