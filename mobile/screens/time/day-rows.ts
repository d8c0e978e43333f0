import { formatDays, formatDuration, isoWeekOf, weekdayOf, type CalendarDate } from '@timecard/domain';

import type { DayView } from './day-view';
import type { Voice } from './wording';

export interface Week {
  name: string;
  range: string;
  /** None among the days still to come, where it would repeat the one above. */
  total?: string;
  level: 2 | 3;
}

/** A day in the list, with the headings that stand above it. */
interface DayRow {
  day: DayView;
  week?: Week;
  isFirstToCome?: boolean;
}

function weeksOf(days: readonly DayView[]): DayView[][] {
  const weeks: DayView[][] = [];
  for (const day of days) {
    if (weeks.length === 0 || weekdayOf(day.date) === 0) weeks.push([]);
    weeks.at(-1)!.push(day);
  }
  return weeks;
}

function titleOf(days: readonly DayView[], { t, language }: Voice): Pick<Week, 'name' | 'range'> {
  const range = { start: days[0]!.date, end: days.at(-1)!.date };
  return { name: t('time.week', { week: isoWeekOf(range.start) }), range: formatDays(range, language) };
}

function totalOf(days: readonly DayView[], { t }: Voice): string {
  const worked = formatDuration(days.reduce((sum, day) => sum + day.workedMinutes, 0));
  const expected = days.reduce((sum, day) => sum + (day.expectedMinutes ?? 0), 0);
  return expected > 0 ? t('time.workedOf', { worked, expected: formatDuration(expected) }) : worked;
}

/** The days so far with the latest first, which keeps today in view, and then those to come. */
export function dayRowsOf(
  days: readonly DayView[],
  isChosen: (day: DayView) => boolean,
  today: CalendarDate,
  voice: Voice,
): DayRow[] {
  const soFar: DayRow[] = [];
  const toCome: DayRow[] = [];
  for (const week of weeksOf(days)) {
    const [latest, ...earlier] = week.filter((day) => isChosen(day) && day.date <= today).reverse();
    if (latest) {
      const heading: Week = { ...titleOf(week, voice), total: totalOf(week, voice), level: 2 };
      soFar.unshift({ day: latest, week: heading }, ...earlier.map((day) => ({ day })));
    }
    const [next, ...later] = week.filter((day) => isChosen(day) && day.date > today);
    if (next) {
      const heading: Week = { ...titleOf([next, ...later], voice), level: 3 };
      const isFirstToCome = toCome.length === 0;
      toCome.push({ day: next, week: heading, isFirstToCome }, ...later.map((day) => ({ day })));
    }
  }
  return [...soFar, ...toCome];
}
