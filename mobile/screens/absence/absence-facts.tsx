import { capitalised, formatWeekday, type CalendarDate, type Instant } from '@timecard/domain';
import type { ReactNode } from 'react';

import { FieldRow, ListRow, RowGroup } from '@/components';
import type { StandingAbsence } from '@/features/absence/standing';
import { AbsenceStatusChip } from '@/features/absence/status-chip';
import { reasonIcon, useReasonName } from '@/features/absence/wording';
import { useCalendar } from '@/features/settings/hooks';
import { useLanguage, useT } from '@/i18n';

export function AbsenceFacts({ absence }: { absence: StandingAbsence }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const reasonName = useReasonName();
  const { reasonCode, fromAt, toAt, partDayPercent: percent, comment } = absence;

  const day = (date: CalendarDate): string =>
    `${capitalised(formatWeekday(date, language))} ${date.slice(0, 4)}`;
  const moment = (instant: Instant): string =>
    `${day(calendar.dateOf(instant))}, ${calendar.timeOf(instant)}`;
  const start = calendar.isStartOfDay(fromAt)
    ? { label: t('absence.form.firstDay'), children: day(calendar.dateOf(fromAt)) }
    : { label: t('absence.form.from'), children: moment(fromAt) };
  const end =
    toAt && calendar.isStartOfDay(toAt)
      ? { label: t('absence.form.lastDay'), children: day(calendar.lastDayBefore(toAt)) }
      : { label: t('absence.form.to'), children: toAt ? moment(toAt) : t('absence.detail.noEnd') };

  return (
    <RowGroup>
      <ListRow
        icon={reasonIcon(reasonCode)}
        title={reasonName(reasonCode)}
        trailing={<AbsenceStatusChip absence={absence} />}
      />
      <FieldRow icon="calendar" {...start} />
      <FieldRow icon="calendarCheck" {...end} />
      {percent < 100 && (
        <FieldRow icon="percent" label={t('absence.form.percent')}>
          {t('common.percent', { percent })}
        </FieldRow>
      )}
      {comment !== '' && (
        <FieldRow icon="comment" label={t('absence.form.comment')}>
          {comment}
        </FieldRow>
      )}
    </RowGroup>
  );
}
