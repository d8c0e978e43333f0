import {
  addDays,
  datesIn,
  earliest,
  isWeekend,
  latest,
  periodAfter,
  periodBefore,
  periodOf,
  toInstant,
  weekdayOf,
  type CalendarDate,
  type Holiday,
  type Instant,
} from '@timecard/domain';

import { takeBackAbsence } from '../absences/actions';
import { correctEntry } from '../clock/actions';
import type { Database } from '../db/database';
import { approveReport, completeReport } from '../periods/actions';
import { firstReportDayOf } from '../periods/lists';
import type { Company } from './company';
import { Story } from './sample-story';
import { findEmployee } from './staff';
import { setCompanySchedule, setHoliday } from './update';

const WEEKS_BACK = 13;
const FULL_TIME = [480, 480, 480, 480, 480, 0, 0];
const HOLIDAYS = {
  '01-01': "New Year's Day",
  '01-06': 'Epiphany',
  '05-01': 'May Day',
  '06-06': 'National Day',
  '12-24': 'Christmas Eve',
  '12-25': 'Christmas Day',
  '12-26': 'Boxing Day',
  '12-31': "New Year's Eve",
};

/** `day(-2, 4)` is the Friday two weeks ago. */
type Day = (weeks: number, weekday: number) => CalendarDate;

/** What happens in place of an ordinary working day. */
function unusualDays(story: Story, day: Day): Record<CalendarDate, (date: CalendarDate) => Promise<unknown>> {
  const daysOff = [...datesIn({ start: day(-9, 0), end: day(-9, 4) }), day(-6, 1), day(-4, 4), day(-2, 2)];
  return {
    ...Object.fromEntries(daysOff.map((date) => [date, async () => {}])),
    [day(-6, 0)]: (date) => story.sudden('sick', story.at(date, '06:45'), addDays(date, 1)),
    [day(-4, 3)]: (date) =>
      story.shift(story.at(date, '22:00'), story.at(addDays(date, 1), '06:30'), 'Covered the night shift'),
    [day(-2, 1)]: async (date) => {
      await story.shift(story.at(date, '08:00'), story.at(date, '11:00'));
      await story.sudden('child_care', story.at(date, '11:00'), addDays(date, 1));
    },
    [day(-1, 1)]: async (date) => {
      const { id } = await story.workday(date, '21:30');
      const correction = { outAt: story.at(date, '16:45'), comment: 'Forgot to clock out' };
      await story.write(story.at(date, '21:45'), (write) => correctEntry(write, id, correction));
    },
  };
}

async function planLeave(story: Story, day: Day): Promise<void> {
  await story.decide(
    await story.leave('holiday', day(-9, 0), day(-9, 4), day(-12, 1)),
    'approved',
    'Have a good week off.',
  );
  await story.decide(
    await story.leave('time_off_in_lieu', day(2, 4), day(2, 4), day(-3, 2)),
    'rejected',
    'We are short of staff that day.',
  );
  const dropped = await story.leave('unpaid_leave', day(3, 0), day(3, 1), day(-3, 3));
  await story.write(story.at(day(-3, 4), '09:00'), (write) => takeBackAbsence(write, dropped));
  await story.decide(
    await story.leave('holiday', day(4, 3), day(4, 4), day(-1, 3)),
    'approved',
    'Enjoy the long weekend.',
    { seen: false },
  );
  await story.leave('holiday', day(8, 0), day(8, 4), day(-1, 4), 'Visiting family');
}

const holidaysAround = (today: CalendarDate): Holiday[] =>
  [-1, 0, 1].flatMap((years) =>
    Object.entries(HOLIDAYS).map(([day, name]) => ({
      date: `${Number(today.slice(0, 4)) + years}-${day}`,
      name,
    })),
  );

/**
 * Gives the company a schedule and holidays, and an employee of at least four months' standing a
 * history up to yesterday. The last period that ended is left due, and the earlier ones approved.
 */
export async function addSampleHistory(
  db: Database,
  company: Company,
  employeeId: string,
  now: Instant = toInstant(Date.now()),
): Promise<void> {
  const { periodLength } = company.settings;
  const employee = await findEmployee(db, company, employeeId);
  const today = company.calendar.dateOf(now);
  const day: Day = (weeks, weekday) => addDays(today, weeks * 7 + weekday - weekdayOf(today));
  const firstDay = earliest(day(-WEEKS_BACK, 0), firstReportDayOf({ employee, company }));
  const start = latest(periodOf(firstDay, periodLength).start, employee.employmentStart);

  await setCompanySchedule(db, company.id, start, FULL_TIME);
  const holidays = holidaysAround(today);
  for (const { date, name } of holidays) await setHoliday(db, company.id, date, name);

  const story = new Story(db, company, employeeId);
  const unusual = unusualDays(story, day);
  for (const date of datesIn({ start, end: addDays(today, -1) })) {
    const isWorkday = !isWeekend(date) && !holidays.some((holiday) => holiday.date === date);
    if (unusual[date]) await unusual[date](date);
    else if (isWorkday) await story.workday(date);
  }
  await planLeave(story, day);

  const due = periodBefore(periodOf(today, periodLength), periodLength);
  for (
    let period = periodOf(start, periodLength);
    period.start < due.start;
    period = periodAfter(period, periodLength)
  ) {
    await story.write(story.at(addDays(period.end, 1), '09:00'), (write) => completeReport(write, period));
    await story.write(
      story.at(addDays(period.end, 3), '14:00'),
      (write) => approveReport(write, period),
      'hr',
    );
  }
}
