import { dayNumberOf, formatMoment, formatWeekday, type AbsenceRequest } from '@timecard/domain';
import type { ReactNode } from 'react';

import { ListRow } from '@/components';
import { reasonIcon, useReasonName } from '@/features/absence/wording';
import { useCalendar } from '@/features/settings/hooks';
import { useNow } from '@/hooks/use-now';
import { useLanguage, useT } from '@/i18n';
import { joined } from '@/i18n/joined';

/** The reason, since when, and which day this is. */
export function OpenAbsenceRow({
  absence,
  onPress,
}: {
  absence: AbsenceRequest;
  onPress?: () => void;
}): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const reasonName = useReasonName();
  const { reasonCode, fromAt, partDayPercent: percent, clockedInAt } = absence;
  const day = dayNumberOf(absence, calendar, useNow());

  const moment = calendar.isStartOfDay(fromAt)
    ? formatWeekday(calendar.dateOf(fromAt), language)
    : day === 1
      ? t('absence.away.today', { time: calendar.timeOf(fromAt) })
      : formatMoment(fromAt, calendar, language);
  const facts = [
    t('absence.away.since', { moment }),
    !clockedInAt && t('absence.away.day', { number: day }),
    percent < 100 && t('common.percent', { percent }),
  ];
  return (
    <ListRow
      icon={reasonIcon(reasonCode)}
      title={reasonName(reasonCode)}
      detail={joined(facts)}
      onPress={onPress}
    />
  );
}
