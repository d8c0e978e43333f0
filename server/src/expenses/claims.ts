import {
  decideClaim,
  notFound,
  type Claim,
  type ClaimDecision,
  type ClaimStatus,
  type Page,
} from '@timecard/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Company } from '../companies/company';
import { findEmployee, NAME_COLUMNS, type EmployeeName } from '../companies/staff';
import { rowSet } from '../db/bulk';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { sortedPage, type PageQuery } from '../http/paging';
import { idTaken, type SoleWrite, type Write } from '../writes/write';
import type { ExpenseTables } from './tables';

type Query<Row> = SelectQueryBuilder<Tables & { claims: Claim }, 'claims', Row>;

export interface ReceivedQuery extends PageQuery {
  status?: ClaimStatus;
  employee?: string;
}

/** The stored expenses, or the stored trips: all that is done alike to both. */
export class Claims<Row extends Claim> {
  constructor(
    readonly table: keyof ExpenseTables,
    /** Its name in the changes feed. */
    readonly type: 'expense' | 'trip',
    /** The column that lists are sorted by. */
    private readonly when: keyof Row & string,
  ) {}

  own(db: Database, employeeId: string, id: string): Promise<Row> {
    return this.ofEmployee(db, employeeId).where('claims.id', '=', id).executeTakeFirstOrThrow(notFound);
  }

  ownPage(db: Database, employeeId: string, query: PageQuery): Promise<Page<Row>> {
    return this.latestFirst(this.ofEmployee(db, employeeId), query);
  }

  received(db: Database, company: Company, id: string): Promise<Row & EmployeeName> {
    return this.ofCompany(db, company).where('claims.id', '=', id).executeTakeFirstOrThrow(notFound);
  }

  async receivedPage(
    db: Database,
    company: Company,
    query: ReceivedQuery,
  ): Promise<Page<Row & EmployeeName>> {
    let rows = this.ofCompany(db, company);
    if (query.status) rows = rows.where('claims.status', '=', query.status);
    if (query.employee) {
      rows = rows.where('claims.employeeId', '=', (await findEmployee(db, company, query.employee)).id);
    }
    return this.latestFirst(rows, query);
  }

  async add(write: SoleWrite, claim: Row): Promise<Row> {
    if (await this.all(write.trx).where('claims.id', '=', claim.id).executeTakeFirst()) throw idTaken();
    write.store(rowSet(this.table, [claim as never]));
    return claim;
  }

  replace(write: Write, claim: Row): Row {
    write.store(rowSet(this.table, [claim as never], ['id']));
    return claim;
  }

  /** Tells HR of the status that the claim has just been given. */
  announce(write: Write, claim: Row): Row {
    write.announce({ type: this.type, action: claim.status, recordId: claim.id, record: claim });
    return claim;
  }

  async decide(write: SoleWrite, id: string, decision: ClaimDecision): Promise<Row> {
    const claim = await this.own(write.trx, write.employee.id, id);
    return this.announce(write, this.replace(write, decideClaim(claim, decision, write.now)));
  }

  private all(db: Database): Query<Row> {
    return db.selectFrom(sql.table(this.table).as('claims')).selectAll('claims') as unknown as Query<Row>;
  }

  private ofEmployee(db: Database, employeeId: string): Query<Row> {
    return this.all(db).where('claims.employeeId', '=', employeeId);
  }

  /** HR's only way in, which leaves out the drafts. */
  private ofCompany(db: Database, company: Company): Query<Row & EmployeeName> {
    return this.all(db)
      .innerJoin('employees', 'employees.id', 'claims.employeeId')
      .select(NAME_COLUMNS)
      .where('employees.companyId', '=', company.id)
      .where('claims.status', '!=', 'draft') as unknown as Query<Row & EmployeeName>;
  }

  private latestFirst<Line extends Row>(rows: Query<Line>, query: PageQuery): Promise<Page<Line>> {
    return sortedPage(rows, query, [`claims.${this.when}`, 'claims.id'], 'desc');
  }
}
