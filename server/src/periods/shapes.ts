import {
  AUTHORS,
  PERIOD_STATUSES,
  type CurrentPeriod,
  type Day,
  type DayAbsence,
  type PeriodDetail,
  type TimePeriod,
} from '@timecard/domain';

import { ABSENCE } from '../absences/shapes';
import { ENTRY } from '../clock/shapes';
import { NAME_FIELDS } from '../employees/shapes';
import {
  BOOLEAN,
  DATE,
  ID,
  INSTANT,
  INTEGER,
  listOf,
  noted,
  NUMBER,
  oneOf,
  orNull,
  pageWith,
  record,
  TEXT,
  type Fields,
} from '../http/shapes';
import type { ReportLine } from './overview';

const PERIOD_FIELDS: Fields<TimePeriod> = {
  id: noted(DATE, 'Its first day.'),
  employeeId: ID,
  start: DATE,
  end: noted(DATE, 'Its last day.'),
  status: oneOf(PERIOD_STATUSES),
  completedAt: orNull(INSTANT),
  note: noted(TEXT, "HR's note with the last approval or reopening."),
  reopenRequestedAt: orNull(INSTANT),
  reopenRequestNote: TEXT,
  dueDate: DATE,
  totalMinutes: INTEGER,
  totalHours: noted(NUMBER, 'Rounded to two decimals, so add up totalMinutes instead.'),
};

const DAY_ABSENCE = record<DayAbsence>('DayAbsence', {
  absenceId: ID,
  fromAt: INSTANT,
  toAt: INSTANT,
  percent: INTEGER,
  wholeDay: BOOLEAN,
  minutes: noted(orNull(INTEGER), "What it takes off the day's schedule; null without one."),
});

const DAY = record<Day>('Day', {
  date: DATE,
  workedMinutes: INTEGER,
  expectedMinutes: noted(orNull(INTEGER), 'The schedule less absence; null without a schedule.'),
  absences: listOf(DAY_ABSENCE),
});

const DETAIL_FIELDS: Fields<PeriodDetail> = {
  ...PERIOD_FIELDS,
  entries: listOf(ENTRY),
  absences: listOf(ABSENCE),
  days: listOf(DAY),
};

export const PERIOD = record<TimePeriod>('TimePeriod', PERIOD_FIELDS);
export const PERIOD_DETAIL = record<PeriodDetail>('PeriodDetail', DETAIL_FIELDS);
export const CURRENT_PERIOD = record<CurrentPeriod>('CurrentPeriod', {
  ...DETAIL_FIELDS,
  openEntry: noted(orNull(ENTRY), 'It may belong to an earlier period.'),
});

export const REPORT_LINES = pageWith(
  record<ReportLine>('ReportLine', {
    ...NAME_FIELDS,
    ...PERIOD_FIELDS,
    due: noted(BOOLEAN, 'HR is waiting for it.'),
    completedBy: orNull(oneOf(AUTHORS)),
    absenceChanged: noted(BOOLEAN, 'An absence in it has arrived or changed since it was completed.'),
  }),
);
