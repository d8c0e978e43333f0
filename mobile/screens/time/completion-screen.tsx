import { useMutation } from '@tanstack/react-query';
import {
  formatPeriod,
  formatWeekday,
  isLockedStatus,
  remarksOn,
  type Day,
  type Remark,
} from '@timecard/domain';
import type { ReactNode } from 'react';

import {
  Button,
  Card,
  Divider,
  ListRow,
  Notice,
  QueryState,
  RowGroup,
  Screen,
  Section,
  showToast,
  Text,
  type IconName,
} from '@/components';
import { useAccount } from '@/features/session/context';
import { useDayContext, useReport, useTimeBook, useToday, type Report } from '@/features/time/hooks';
import { markComplete } from '@/features/time/report-actions';
import { useFailureText } from '@/hooks/use-failure-text';
import { joined } from '@/i18n/joined';
import type { Navigation, RouteProps } from '@/navigation/routes';
import { hapticSuccess } from '@/services/haptics';

import { Figures, Total } from './figures';
import { PeriodStatusNotice } from './period-status';
import { balanceFigures, totalLabel } from './report-summary';
import { useRouteDate } from './use-route-date';
import { dayTitle, remarkText, useVoice } from './wording';

const REMARK_ICONS: Record<Remark['kind'], IconName> = {
  daysToCome: 'calendar',
  emptyDay: 'alert',
  longShift: 'clock',
  shortRest: 'moon',
  openAbsence: 'absence',
};

function Totals({ report }: { report: Report }): ReactNode {
  const voice = useVoice();
  const { t } = voice;
  const today = useToday();
  const count = (test: (day: Day) => boolean): string => `${report.days.filter(test).length}`;
  const days = [
    { label: t('time.completion.daysWorked'), value: count((day) => day.workedMinutes > 0) },
    { label: t('time.completion.daysAway'), value: count((day) => day.absences.length > 0) },
  ];
  return (
    <Card>
      <Total label={totalLabel(report, today, voice)} minutes={report.totalMinutes} />
      <Divider />
      <Figures paired figures={[...balanceFigures(report, today, voice), ...days]} />
    </Card>
  );
}

function Remarks({ report, navigation }: { report: Report; navigation: Navigation }): ReactNode {
  const { t, language } = useVoice();
  const remarks = remarksOn(report, useTimeBook().counted, useDayContext());
  if (remarks.length === 0) return <Notice tone="success" message={t('time.completion.allClear')} />;
  return (
    <Section title={t('time.completion.remarks')}>
      <Text variant="small" color="muted">
        {t('time.completion.remarksAdvice')}
      </Text>
      <RowGroup>
        {remarks.map((remark, index) => (
          <ListRow
            key={index}
            icon={REMARK_ICONS[remark.kind]}
            tone="warning"
            title={remarkText(remark, t)}
            detail={
              remark.kind === 'daysToCome'
                ? t('time.remark.from', { day: formatWeekday(remark.date, language) })
                : dayTitle(remark.date, language)
            }
            onPress={() => navigation.navigate('Day', { date: remark.date })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The summary that is confirmed. The total on it is the one that the server must agree with. */
export function CompletionScreen({ navigation, route }: RouteProps<'Completion'>): ReactNode {
  const { t, language } = useVoice();
  const textOf = useFailureText();
  const account = useAccount();
  const today = useToday();
  const query = useReport(useRouteDate(route.params?.periodId));
  const report = query.data;
  const locked = report !== undefined && isLockedStatus(report.status);
  const completion = useMutation({
    mutationFn: (confirmed: Report) => markComplete(account, confirmed),
    onSuccess(_, confirmed) {
      hapticSuccess();
      showToast(t('time.completion.done', { period: formatPeriod(confirmed, language) }));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const footer = report && !locked && (
    <>
      {completion.error ? (
        <Notice
          tone="danger"
          title={t('time.completion.failed')}
          message={textOf(completion.error)}
          announce
        />
      ) : (
        <Text variant="caption" color="muted" centered maxFontSizeMultiplier={1.4}>
          {joined(
            [t('time.completion.consequence'), report.end >= today && t('time.completion.stillRunning')],
            ' ',
          )}
        </Text>
      )}
      <Button
        icon="lock"
        label={t('time.completion.confirm')}
        busy={completion.isPending}
        onPress={() => completion.mutate(report)}
      />
    </>
  );

  return (
    <Screen
      title={t('time.completion.title')}
      subtitle={report && formatPeriod(report, language)}
      footer={footer}
    >
      <QueryState query={query}>
        {(shown) => (
          <>
            {locked && <PeriodStatusNotice period={shown} />}
            <Totals report={shown} />
            {!locked && <Remarks report={shown} navigation={navigation} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
