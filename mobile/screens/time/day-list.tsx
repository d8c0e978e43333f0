import { useNavigation } from '@react-navigation/native';
import { remarksOn, type CalendarDate } from '@timecard/domain';
import { Fragment, memo, useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, FilterPills, Row, Text } from '@/components';
import { useReasonName } from '@/features/absence/wording';
import { useDayContext, useTimeBook, type Report } from '@/features/time/hooks';
import type { Navigation } from '@/navigation/routes';
import { SPACE } from '@/theme';

import { DayCard } from './day-card';
import { dayRowsOf, type Week } from './day-rows';
import { dayViewOf, type DayView } from './day-view';
import { useVoice } from './wording';

const FILTERS = {
  all: () => true,
  worked: (day: DayView) => day.hasEntries,
  absence: (day: DayView) => day.absences.length > 0,
  check: (day: DayView) => day.needsCheck,
};
type Filter = keyof typeof FILTERS;

/** What fits under the summary on a phone. The rest is drawn right after. */
const FIRST_PAINT_DAYS = 4;

const WeekHeading = memo(function WeekHeading(props: Week & { spaced: boolean }): ReactNode {
  const { name, range, total, level, spaced } = props;
  return (
    <Row spread style={[styles.heading, spaced && styles.spaced]}>
      <Text variant="label" level={level}>
        {name}
        <Text variant="caption" color="muted" style={styles.range}>
          {`  ${range}`}
        </Text>
      </Text>
      {total ? (
        <Text variant="label" color="secondary" numeric>
          {total}
        </Text>
      ) : null}
    </Row>
  );
});

export function DayList({ report }: { report: Report }): ReactNode {
  const voice = useVoice();
  const { t } = voice;
  const context = useDayContext();
  const { counted } = useTimeBook();
  const reasonName = useReasonName();
  const navigation = useNavigation<Navigation>();
  const onOpen = useCallback((date: CalendarDate) => navigation.navigate('Day', { date }), [navigation]);
  const [choice, setChoice] = useState<{ filter: Filter; periodId: string }>();
  // A filter carried over to another period would seem to have lost its days.
  const filter = choice?.periodId === report.id ? choice.filter : 'all';
  const setFilter = (chosen: Filter): void => setChoice({ filter: chosen, periodId: report.id });

  const days = useMemo(() => {
    const sources = { ...context, voice, report, reasonName, remarks: remarksOn(report, counted, context) };
    return report.days
      .filter(({ date }) => date >= context.plan.employmentStart)
      .map((day) => dayViewOf(day, sources));
  }, [context, counted, reasonName, report, voice]);

  const today = context.calendar.dateOf(context.now);
  const rows = useMemo(() => dayRowsOf(days, FILTERS[filter], today, voice), [days, filter, today, voice]);
  const lateRows = useDeferredValue(rows, []);
  const drawn = [...rows.slice(0, FIRST_PAINT_DAYS), ...lateRows.slice(FIRST_PAINT_DAYS, rows.length)];
  const toCheck = days.filter(FILTERS.check).length;

  return (
    <View style={styles.list}>
      <FilterPills<Filter>
        label={t('time.filter')}
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'all', label: t('common.all') },
          { value: 'worked', label: t('time.worked') },
          { value: 'absence', label: t('time.absence') },
          { value: 'check', label: toCheck > 0 ? `${t('time.toCheck')} ${toCheck}` : t('time.toCheck') },
        ]}
      />
      {filter !== 'all' && rows.length === 0 && (
        <EmptyState
          icon={filter === 'check' ? 'checkCircle' : 'calendar'}
          title={t(`time.noDays.${filter}`)}
          action={{ label: t('time.showAllDays'), onPress: () => setFilter('all') }}
        />
      )}
      {/* By place, so that another period or filter fills the cards that are there instead of making new ones. */}
      {drawn.map(({ day, week, isFirstToCome }, place) => (
        <Fragment key={place}>
          {isFirstToCome && (
            <Text variant="heading" level={2} style={styles.toCome}>
              {t('time.toCome')}
            </Text>
          )}
          {week && <WeekHeading {...week} spaced={place > 0 && !isFirstToCome} />}
          <DayCard day={day} onOpen={onOpen} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, marginTop: -SPACE.xs },
  heading: { marginTop: 2, paddingHorizontal: SPACE.xs },
  spaced: { marginTop: 10 },
  range: { fontWeight: '400' },
  toCome: { marginTop: SPACE.lg, paddingHorizontal: SPACE.xs },
});
