import {
  earliest,
  isCalendarDate,
  isReportDue,
  latest,
  periodBefore,
  periodOf,
  timePeriodOf,
  totalMinutesOf,
  type CalendarDate,
  type DateRange,
  type Page,
  type TimePeriod,
} from '@timecard/domain';

import { daysKey, firstEntry, shiftsOnDays } from '../clock/queries';
import type { Account } from '../companies/staff';
import { badCursor, cursorOf, limitOf, pageOf, wholeList, type PageQuery } from '../http/paging';
import { firstReport, storedPeriods, untouchedPeriod } from './queries';
import { currentRangeOf, ownerOf, type View } from './reports';
import type { PeriodRow } from './tables';

const PERIODS_A_PAGE = 12;

/** Newest first, back to the period of `firstDay`. */
function periodsBack(
  { company }: View,
  newest: DateRange,
  firstDay: CalendarDate,
  count = Infinity,
): DateRange[] {
  const periods: DateRange[] = [];
  for (let period = newest; period.end >= firstDay && periods.length < count;) {
    periods.push(period);
    period = periodBefore(period, company.settings.periodLength);
  }
  return periods;
}

async function summaryOf(
  view: View,
  period: DateRange,
  row: PeriodRow,
): Promise<TimePeriod & { hasEntries: boolean }> {
  const shifts = await view.read(shiftsOnDays, daysKey(view.employee.id, period));
  return {
    ...timePeriodOf(period, row, totalMinutesOf(shifts), ownerOf(view)),
    hasEntries: shifts.length > 0,
  };
}

/** That day, or an earlier one with an entry or a report: HR may have moved the employment's start. */
async function firstDayOf(view: View, day: CalendarDate): Promise<CalendarDate> {
  const key = { employeeId: view.employee.id };
  const [[entry], [report]] = await Promise.all([view.read(firstEntry, key), view.read(firstReport, key)]);
  return [currentRangeOf(view).start, entry?.date ?? day, report?.start ?? day].reduce(earliest, day);
}

async function rowsOf({ read, employee }: View, periods: DateRange[]): Promise<PeriodRow[]> {
  if (!periods[0]) return [];
  const stored = await storedPeriods(read, employee.id, {
    start: periods.at(-1)!.start,
    end: periods[0].end,
  });
  const byStart = new Map(stored.map((row) => [row.start, row]));
  return periods.map(({ start }) => byStart.get(start) ?? untouchedPeriod(employee.id, start));
}

const listed = ({ hasEntries, ...period }: TimePeriod & { hasEntries: boolean }): TimePeriod => period;

export async function periodPage(view: View, query: PageQuery): Promise<Page<TimePeriod>> {
  const [lastStart] = cursorOf(query, 1) ?? [];
  const current = currentRangeOf(view);
  if (lastStart !== undefined && !(isCalendarDate(lastStart) && lastStart <= current.start))
    throw badCursor();
  const { periodLength } = view.company.settings;
  const newest = lastStart ? periodBefore(periodOf(lastStart, periodLength), periodLength) : current;
  const limit = limitOf(query, PERIODS_A_PAGE);
  const periods = periodsBack(view, newest, await firstDayOf(view, view.employee.employmentStart), limit + 1);
  const { items, nextCursor } = pageOf(periods, limit, ({ start }) => [start]);
  const rows = await rowsOf(view, items);
  const summaries = await Promise.all(items.map((period, index) => summaryOf(view, period, rows[index]!)));
  return { items: summaries.map(listed), nextCursor };
}

/** Someone whose account was made in advance owes no report for the time before they began. */
export const firstReportDayOf = ({ employee, company }: Account): CalendarDate =>
  latest(company.calendar.dateOf(employee.createdAt), employee.employmentStart);

export async function duePeriods(view: View): Promise<Page<TimePeriod>> {
  const dates = { today: view.company.calendar.dateOf(view.now), accountCreatedOn: firstReportDayOf(view) };
  const periods = periodsBack(view, currentRangeOf(view), await firstDayOf(view, dates.accountCreatedOn));
  const rows = await rowsOf(view, periods);
  const summaries = await Promise.all(
    periods.flatMap((period, index) =>
      isReportDue({ ...period, ...rows[index]! }, { ...dates, hasEntries: true })
        ? [summaryOf(view, period, rows[index]!)]
        : [],
    ),
  );
  const due = summaries.filter((period) => isReportDue(period, { ...dates, hasEntries: period.hasEntries }));
  return wholeList(due.map(listed));
}
