import { formatDuration, formatPeriod, type CalendarDate, type TimePeriod } from '@timecard/domain';
import type { ReactNode } from 'react';

import { Button, ListRow, Notice, QueryState, RowGroup, Sheet } from '@/components';
import { usePeriodList, useToday } from '@/features/time/hooks';
import { useFailureText } from '@/hooks/use-failure-text';
import { useLanguage, useT } from '@/i18n';
import { joined } from '@/i18n/joined';

import { PeriodStatusChip } from './period-status';

interface Props {
  onPick: (periodId: CalendarDate) => void;
  onClose: () => void;
}

/** Every period back to the start of the employment. */
export function PeriodSheet({ onPick, onClose }: Props): ReactNode {
  const t = useT();
  const language = useLanguage();
  const textOf = useFailureText();
  const today = useToday();
  const list = usePeriodList();
  const rowOf = (period: TimePeriod): ReactNode => {
    const title = formatPeriod(period, language);
    const year = period.end.slice(0, 4);
    const namesYear = title.includes(year) || today.startsWith(year);
    return (
      <ListRow
        key={period.id}
        title={title}
        detail={joined([!namesYear && year, formatDuration(period.totalMinutes)])}
        trailing={<PeriodStatusChip status={period.status} />}
        onPress={() => onPick(period.id)}
      />
    );
  };
  return (
    <Sheet title={t('time.allPeriods')} onClose={onClose}>
      <QueryState query={list}>{(periods) => <RowGroup>{periods.map(rowOf)}</RowGroup>}</QueryState>
      {list.isFetchNextPageError && <Notice tone="warning" message={textOf(list.error)} announce />}
      {list.hasNextPage && (
        <Button
          variant="tinted"
          label={t('time.earlierPeriods')}
          busy={list.isFetchingNextPage}
          onPress={() => void list.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
