import {
  periodDetailOf,
  periodOf,
  type CurrentPeriod,
  type DateRange,
  type Instant,
  type PeriodDetail,
  type ReportOwner,
  type TimeRecords,
} from '@timecard/domain';

import { absencesOnDays, withoutMarks } from '../absences/queries';
import { daysKey, entriesOnDays, openEntry } from '../clock/queries';
import { workPlanOf, type Account } from '../companies/staff';
import type { Read } from '../db/lookups';
import { periodRowOf } from './queries';
import type { PeriodRow } from './tables';

/** One employee's records at one moment. A write is one too. */
export interface View extends Account {
  read: Read;
  now: Instant;
}

export const ownerOf = ({ employee, company }: Account): ReportOwner => ({
  employeeId: employee.id,
  reportDueDays: company.settings.reportDueDays,
});

export const currentRangeOf = ({ company, now }: Pick<View, 'company' | 'now'>): DateRange =>
  periodOf(company.calendar.dateOf(now), company.settings.periodLength);

export interface StoredReport extends TimeRecords {
  row: PeriodRow;
}

export async function storedReport(
  { read, employee, company }: View,
  period: DateRange,
): Promise<StoredReport> {
  const [row, entries, absences] = await Promise.all([
    periodRowOf(read, employee.id, period),
    read(entriesOnDays, daysKey(employee.id, period)),
    absencesOnDays(read, employee.id, period, company.calendar),
  ]);
  return { row, entries, absences: absences.map(withoutMarks) };
}

export const detailOf = (view: View, period: DateRange, report: StoredReport): PeriodDetail =>
  periodDetailOf(period, report.row, report, {
    calendar: view.company.calendar,
    plan: workPlanOf(view),
    now: view.now,
    ...ownerOf(view),
  });

export const periodDetail = async (view: View, period: DateRange): Promise<PeriodDetail> =>
  detailOf(view, period, await storedReport(view, period));

export async function currentPeriod(view: View): Promise<CurrentPeriod> {
  const [detail, [open]] = await Promise.all([
    periodDetail(view, currentRangeOf(view)),
    view.read(openEntry, { employeeId: view.employee.id }),
  ]);
  return { ...detail, openEntry: open ?? null };
}
