import { setImmediate as nextTurn } from 'node:timers/promises';

import { Refusal, type Instant } from '@timecard/domain';

import type { CompanyCache } from '../companies/company';
import type { Database } from '../db/database';
import { DatabaseAway, isUniqueViolation } from '../db/errors';
import { BUSY, commitAlone, commitTogether, type Job, type Outcome } from './transaction';
import type { Author, SoleWrite, Write } from './write';

const MAX_GROUP_SIZE = 100;

interface Waiting extends Job {
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/**
 * Every change to an employee's records goes through here: lock the employee, replay a known
 * idempotency key, run the rule, and store its rows with the key's result. Rules may run twice.
 */
export class Writer {
  private waiting: Waiting[] = [];
  private isDraining = false;

  constructor(
    private readonly db: Database,
    private readonly companies: CompanyCache,
    private readonly now: () => Instant,
  ) {}

  /** In a transaction of its own. */
  alone<Result>(author: Author, rule: (write: SoleWrite) => Promise<Result>): Promise<Result> {
    return this.runAlone({ author, rule, now: this.now() }) as Promise<Result>;
  }

  /** In one transaction with whatever else is waiting, which shares the round trips and the disk flush. */
  grouped<Result>(author: Author, rule: (write: Write) => Promise<Result>): Promise<Result> {
    return new Promise<unknown>((resolve, reject) => {
      this.waiting.push({ author, rule, now: this.now(), resolve, reject });
      if (!this.isDraining) void this.drain();
    }) as Promise<Result>;
  }

  private runAlone(job: Job): Promise<unknown> {
    return commitAlone(this.db, this.companies, job).catch((error: unknown) => {
      // Someone else took the same id meanwhile. The second run sees that, and refuses properly.
      if (isUniqueViolation(error)) return commitAlone(this.db, this.companies, job);
      throw error;
    });
  }

  private async drain(): Promise<void> {
    this.isDraining = true;
    while (this.waiting.length > 0) {
      await nextTurn();
      await this.runGroup(this.takeGroup());
    }
    this.isDraining = false;
  }

  /** At most one job for each employee, so that each is judged on what the one before it stored. */
  private takeGroup(): Waiting[] {
    const group = new Map<string, Waiting>();
    this.waiting = this.waiting.filter((job) => {
      if (group.size >= MAX_GROUP_SIZE || group.has(job.author.employeeId)) return true;
      group.set(job.author.employeeId, job);
      return false;
    });
    return [...group.values()];
  }

  private async runGroup(group: Waiting[]): Promise<void> {
    let outcomes: Outcome[];
    try {
      outcomes = await commitTogether(this.db, this.companies, group);
    } catch (error) {
      // The commit may have gone through, so only the sender can safely try again.
      if (error instanceof DatabaseAway) return group.forEach(({ reject }) => reject(error));
      // One job's fault is not its neighbours'.
      outcomes = group.map(() => BUSY);
    }
    for (const [index, job] of group.entries()) {
      const outcome = outcomes[index]!;
      if (outcome === BUSY) this.runAlone(job).then(job.resolve, job.reject);
      else if (outcome instanceof Refusal) job.reject(outcome);
      else job.resolve(outcome.result);
    }
  }
}
