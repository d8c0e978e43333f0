import { isLockedStatus, isWithin, periodOf, type CalendarDate } from '@timecard/domain';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryState, Screen, useReveal } from '@/components';
import { useAccount } from '@/features/session/context';
import { useRefreshOnFocus } from '@/features/session/use-refresh-on-focus';
import { useSettings } from '@/features/settings/hooks';
import { useReport, useToday } from '@/features/time/hooks';
import { PERIOD } from '@/features/time/period-cache';
import { useT } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { SPACE } from '@/theme';

import { AskToReopen } from './ask-to-reopen';
import { CompleteButton } from './complete-button';
import { DayList } from './day-list';
import { PeriodSheet } from './period-sheet';
import { PeriodStatusNotice } from './period-status';
import { PeriodStepper } from './period-stepper';
import { RefusedEntries } from './refused-entries';
import { ReportSummary } from './report-summary';
import { useRouteDate } from './use-route-date';

/** Scrolls back to its own top whenever `subject` changes. */
function FromTheTop({ subject, children }: { subject: string; children: ReactNode }): ReactNode {
  const reveal = useReveal();
  const view = useRef<View>(null);
  const shown = useRef(subject);
  useEffect(() => {
    if (shown.current !== subject) reveal(view.current, { animated: false });
    shown.current = subject;
  }, [reveal, subject]);
  return (
    <View ref={view} collapsable={false} style={styles.body}>
      {children}
    </View>
  );
}

export function TimeScreen({ navigation, route }: RouteProps<'Time'>): ReactNode {
  const t = useT();
  const { queries } = useAccount();
  const today = useToday();
  const period = periodOf(useRouteDate(route.params?.periodId), useSettings().periodLength);
  const { start } = period;
  const query = useReport(start);
  const report = query.data;
  const locked = report !== undefined && isLockedStatus(report.status);
  const [isListOpen, setListOpen] = useState(false);
  useRefreshOnFocus(PERIOD, start);

  const show = (periodId?: CalendarDate): void => {
    setListOpen(false);
    navigation.setParams({ periodId });
  };
  const toCurrent = { icon: 'calendar', label: t('time.currentPeriod'), onPress: () => show() } as const;
  const toList = { icon: 'history', label: t('time.allPeriods'), onPress: () => setListOpen(true) } as const;

  return (
    <Screen
      title={t('time.title')}
      actions={isWithin(today, period) ? [toList] : [toCurrent, toList]}
      headerContent={<PeriodStepper period={period} today={today} onChange={show} />}
      footer={report && (locked ? <AskToReopen period={report} /> : <CompleteButton report={report} />)}
      onRefresh={() => queries.refetchQueries({ type: 'active' })}
    >
      <FromTheTop subject={`${start} ${report?.status}`}>
        <QueryState query={query}>
          {(shown) => (
            <>
              <PeriodStatusNotice period={shown} />
              <RefusedEntries entries={shown.entries} locked={locked} />
              <ReportSummary report={shown} />
              <DayList report={shown} />
            </>
          )}
        </QueryState>
      </FromTheTop>
      {isListOpen && <PeriodSheet onPick={show} onClose={() => setListOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: SPACE.lg } });
