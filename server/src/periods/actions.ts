import {
  approvePeriod,
  beforeEmployment,
  completePeriod,
  reopenPeriod,
  requestReopening,
  timePeriodOf,
  type DateRange,
  type PeriodDetail,
} from '@timecard/domain';

import { openEntry } from '../clock/queries';
import { rowSet } from '../db/bulk';
import type { Write } from '../writes/write';
import { detailOf, ownerOf, storedReport, type StoredReport } from './reports';
import type { PeriodRow } from './tables';

function stage(
  write: Write,
  action: string,
  period: DateRange,
  report: StoredReport,
  change: Partial<PeriodRow>,
): PeriodDetail {
  const row = { ...report.row, ...change };
  const detail = detailOf(write, period, { ...report, row });
  write.store(rowSet('periods', [row], ['employeeId', 'start']));
  const record = timePeriodOf(period, row, detail.totalMinutes, ownerOf(write));
  write.announce({ type: 'period', action, recordId: period.start, record });
  return detail;
}

export async function completeReport(
  write: Write,
  period: DateRange,
  confirmedMinutes?: number,
): Promise<PeriodDetail> {
  const { read, employee, company, now } = write;
  const [report, open] = await Promise.all([
    storedReport(write, period),
    read(openEntry, { employeeId: employee.id }),
  ]);
  const isUntouched = report.row.status === 'open' && report.entries.length === 0;
  if (period.end < employee.employmentStart && isUntouched) {
    throw beforeEmployment('id', employee.employmentStart);
  }
  const entries = [...report.entries.filter(({ outAt }) => outAt !== null), ...open];
  const state = completePeriod({ ...period, ...report.row }, confirmedMinutes, {
    calendar: company.calendar,
    now,
    entries,
  });
  return stage(write, 'completed', period, report, { ...state, completedBy: write.by });
}

export async function askToReopen(write: Write, period: DateRange, note: string): Promise<PeriodDetail> {
  const report = await storedReport(write, period);
  return stage(write, 'reopen_requested', period, report, requestReopening(report.row, note, write.now));
}

export async function approveReport(write: Write, period: DateRange, note = ''): Promise<PeriodDetail> {
  const report = await storedReport(write, period);
  return stage(write, 'approved', period, report, approvePeriod(report.row, note));
}

export async function reopenReport(write: Write, period: DateRange, note = ''): Promise<PeriodDetail> {
  const report = await storedReport(write, period);
  const state = reopenPeriod(report.row, note);
  return stage(write, 'reopened', period, report, { ...state, completedBy: null, absenceChanged: false });
}
