import { balanceOf, formatDay, formatDuration, isLockedStatus, type CalendarDate } from '@timecard/domain';
import type { ReactNode } from 'react';

import { Card, Divider } from '@/components';
import { ZoneNote } from '@/features/settings/zone-note';
import { useToday, type Report } from '@/features/time/hooks';
import { joined } from '@/i18n/joined';

import { DayChart } from './day-chart';
import { differenceFigure, Figures, Total, type Figure } from './figures';
import { PeriodStatusChip } from './period-status';
import { useVoice, type Voice } from './wording';

/** None without a schedule. */
export function balanceFigures(report: Report, today: CalendarDate, { t }: Voice): Figure[] {
  const balance = balanceOf(report.days, today);
  if (!balance) return [];
  return [
    {
      label: t(report.end < today ? 'time.expected' : 'time.expectedSoFar'),
      value: formatDuration(balance.expectedMinutes),
    },
    differenceFigure(t('time.difference'), balance.differenceMinutes),
  ];
}

/** Today's time is in the total but not yet in the difference, so it is named. */
export function totalLabel(report: Report, today: CalendarDate, { t }: Voice): string {
  const day = report.days.find(({ date }) => date === today);
  const duration = day?.workedMinutes && day.expectedMinutes !== null && formatDuration(day.workedMinutes);
  return joined([t('time.worked'), duration ? t('time.ofWhichToday', { duration }) : ''], ', ');
}

function dateFigure(report: Report, today: CalendarDate, { t, language, calendar }: Voice): Figure {
  if (isLockedStatus(report.status) && report.completedAt) {
    return { label: t('time.completed'), value: formatDay(calendar.dateOf(report.completedAt), language) };
  }
  const value = formatDay(report.dueDate, language);
  return { label: t(report.dueDate < today ? 'time.overdue' : 'time.due'), value };
}

export function ReportSummary({ report }: { report: Report }): ReactNode {
  const voice = useVoice();
  const today = useToday();
  return (
    <Card>
      <Total
        label={totalLabel(report, today, voice)}
        minutes={report.totalMinutes}
        trailing={<PeriodStatusChip status={report.status} />}
      />
      <DayChart days={report.days} today={today} />
      <Divider />
      <Figures figures={[...balanceFigures(report, today, voice), dateFigure(report, today, voice)]} />
      <ZoneNote />
    </Card>
  );
}
