import { weekdayOf, type CalendarDate } from '../calendar/dates';
import { chronologically } from '../calendar/instants';
import type { Employment } from '../company/settings';

/** Minutes for each weekday, Monday first. It holds until a later schedule begins. */
export interface Schedule {
  from: CalendarDate;
  minutes: number[];
}

export interface Holiday {
  date: CalendarDate;
  name: string;
}

/** When one employee is expected to work. */
export interface WorkPlan extends Employment {
  /** Oldest first. */
  schedules: Schedule[];
  holidays: Holiday[];
}

/** The company's schedules hold until the employee's own first one begins. */
export function schedulesInForce(companyDefault: readonly Schedule[], own: readonly Schedule[]): Schedule[] {
  const inherited = companyDefault.filter(({ from }) => own.every((schedule) => from < schedule.from));
  return [...inherited, ...own].sort((a, b) => chronologically(a.from, b.from));
}

export const holidayOn = (date: CalendarDate, plan: WorkPlan): Holiday | undefined =>
  plan.holidays.find((holiday) => holiday.date === date);

/** Null where no schedule is in force, so that no target is shown. */
export function scheduledMinutesOn(date: CalendarDate, plan: WorkPlan): number | null {
  const schedule = plan.schedules.filter(({ from }) => from <= date).pop();
  if (!schedule) return null;
  const employed = plan.employmentStart <= date && date <= (plan.employmentEnd ?? date);
  return employed && !holidayOn(date, plan) ? schedule.minutes[weekdayOf(date)]! : 0;
}
