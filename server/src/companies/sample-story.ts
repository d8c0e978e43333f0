import {
  addDays,
  addMinutes,
  type AbsenceDecision,
  type CalendarDate,
  type ClockEntry,
  type Instant,
} from '@timecard/domain';

import { decideRequest, markDecisionSeen, requestAbsence, returnFromAbsence } from '../absences/actions';
import { recordClockAction } from '../clock/actions';
import type { Database } from '../db/database';
import { createServices, type Services } from '../services';
import type { Author, SoleWrite } from '../writes/write';
import type { Company } from './company';

/** One employee's past, played through the real rules with the clock set back. */
export class Story {
  private now: Instant = '';
  private readonly services: Services;

  constructor(
    db: Database,
    private readonly company: Company,
    private readonly employeeId: string,
  ) {
    this.services = createServices(db, () => this.now);
  }

  at(date: CalendarDate, time: string, minutesOff = 0): Instant {
    return addMinutes(this.company.calendar.instantsAt(date, time)[0]!, minutesOff);
  }

  write<Result>(
    when: Instant,
    rule: (write: SoleWrite) => Promise<Result>,
    by: Author['by'] = 'employee',
  ): Promise<Result> {
    this.now = when;
    return this.services.writer.alone({ employeeId: this.employeeId, by }, rule);
  }

  async shift(inAt: Instant, outAt: Instant, comment?: string): Promise<ClockEntry> {
    await this.write(inAt, (write) => recordClockAction(write, { inAt, comment }));
    return this.write(outAt, (write) => recordClockAction(write, { outAt }));
  }

  /** A morning and an afternoon that differ by a few minutes from day to day. */
  async workday(date: CalendarDate, leavesAt = '16:40'): Promise<ClockEntry> {
    const drift = (salt: number): number =>
      ((Number(date.slice(8)) * salt + Number(date.slice(5, 7))) % 15) - 7;
    await this.shift(this.at(date, '08:00', drift(7)), this.at(date, '12:00', drift(4)));
    return this.shift(this.at(date, '12:40', drift(4)), this.at(date, leavesAt, drift(11)));
  }

  async leave(
    reasonCode: string,
    first: CalendarDate,
    last: CalendarDate,
    askedOn: CalendarDate,
    comment = '',
  ): Promise<string> {
    const { calendar } = this.company;
    const input = { reasonCode, fromAt: calendar.startOfDay(first), toAt: calendar.endOfDay(last), comment };
    return (await this.write(this.at(askedOn, '12:15'), (write) => requestAbsence(write, input))).id;
  }

  async sudden(reasonCode: string, fromAt: Instant, lastDay: CalendarDate): Promise<void> {
    const { id } = await this.write(fromAt, (write) => requestAbsence(write, { reasonCode }));
    const toAt = this.company.calendar.endOfDay(lastDay);
    await this.write(this.at(addDays(lastDay, 1), '07:00'), (write) => returnFromAbsence(write, id, toAt));
    await this.decide(id, 'registered');
  }

  async decide(
    id: string,
    status: AbsenceDecision['status'],
    note = '',
    { seen = true } = {},
  ): Promise<void> {
    await this.write(addMinutes(this.now, 180), (write) => decideRequest(write, id, { status, note }), 'hr');
    if (seen) await this.write(this.now, (write) => markDecisionSeen(write, id));
  }
}
