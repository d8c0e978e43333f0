import { useNavigation } from '@react-navigation/native';
import {
  formatDays,
  formatDuration,
  isoWeekOf,
  remarksOn,
  weekdayOf,
  type CalendarDate,
} from '@timecard/domain';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, FilterPills, Row, Text } from '@/components';
import { useReasonName } from '@/features/absence/wording';
import { useDayContext, useTimeBook, type Report } from '@/features/time/hooks';
import type { Navigation } from '@/navigation/routes';
import { SPACE } from '@/theme';

import { DayCard } from './day-card';
import { dayViewOf, type DayView } from './day-view';
import { useVoice, type Voice } from './wording';

const FILTERS = {
  all: () => true,
  worked: (day: DayView) => day.hasEntries,
  absence: (day: DayView) => day.absences.length > 0,
  check: (day: DayView) => day.needsCheck,
};
type Filter = keyof typeof FILTERS;

/** What fits under the summary on a phone. The rest is drawn right after. */
const FIRST_PAINT_DAYS = 4;

function weeksOf(days: readonly DayView[]): DayView[][] {
  const weeks: DayView[][] = [];
  for (const day of days) {
    if (weeks.length === 0 || weekdayOf(day.date) === 0) weeks.push([]);
    weeks.at(-1)!.push(day);
  }
  return weeks;
}

interface WeekProps {
  /** All its days in the period, whichever of them are shown. */
  week: readonly DayView[];
  shown: readonly DayView[];
  /** Among the days still to come, where its total would repeat the one above. */
  ahead?: boolean;
  voice: Voice;
  onOpen: (date: CalendarDate) => void;
}

function Week({ week, shown, ahead, voice: { t, language }, onOpen }: WeekProps): ReactNode {
  if (shown.length === 0) return null;
  const { date: start } = week[0]!;
  const range = { start: ahead ? shown[0]!.date : start, end: (ahead ? shown : week).at(-1)!.date };
  const worked = formatDuration(week.reduce((sum, day) => sum + day.workedMinutes, 0));
  const expected = week.reduce((sum, day) => sum + (day.expectedMinutes ?? 0), 0);
  return (
    <View style={styles.week}>
      <Row spread style={styles.heading}>
        <Text variant="label" level={ahead ? 3 : 2}>
          {t('time.week', { week: isoWeekOf(start) })}
          <Text variant="caption" color="muted" style={styles.range}>
            {`  ${formatDays(range, language)}`}
          </Text>
        </Text>
        {!ahead && (
          <Text variant="label" color="secondary" numeric>
            {expected > 0 ? t('time.workedOf', { worked, expected: formatDuration(expected) }) : worked}
          </Text>
        )}
      </Row>
      {shown.map((day) => (
        <DayCard key={day.date} day={day} onOpen={onOpen} />
      ))}
    </View>
  );
}

/** The days so far with the latest first, which keeps today in view, and then those to come. */
export function DayList({ report }: { report: Report }): ReactNode {
  const voice = useVoice();
  const { t } = voice;
  const context = useDayContext();
  const { counted } = useTimeBook();
  const reasonName = useReasonName();
  const navigation = useNavigation<Navigation>();
  const onOpen = useCallback((date: CalendarDate) => navigation.navigate('Day', { date }), [navigation]);
  const [filter, setFilter] = useState<Filter>('all');
  const limit = useDeferredValue(Infinity, FIRST_PAINT_DAYS);

  const days = useMemo(() => {
    const sources = { ...context, voice, report, reasonName, remarks: remarksOn(report, counted, context) };
    return report.days
      .filter(({ date }) => date >= context.plan.employmentStart)
      .map((day) => dayViewOf(day, sources));
  }, [context, counted, reasonName, report, voice]);

  const today = context.calendar.dateOf(context.now);
  const chosen = days.filter(FILTERS[filter]);
  const soFar = chosen.filter(({ date }) => date <= today).reverse();
  const toCome = chosen.filter(({ date }) => date > today);
  const drawn = [...soFar, ...toCome].slice(0, limit);
  const weeks = weeksOf(days);
  const toCheck = days.filter(FILTERS.check).length;

  const weeksWith = (among: DayView[], ahead?: boolean): ReactNode[] =>
    weeks.map((week) => (
      <Week
        key={week[0]!.date}
        shown={among.filter((day) => week.includes(day) && drawn.includes(day))}
        {...{ week, ahead, voice, onOpen }}
      />
    ));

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
      {filter !== 'all' && chosen.length === 0 && (
        <EmptyState
          icon={filter === 'check' ? 'checkCircle' : 'calendar'}
          title={t(`time.noDays.${filter}`)}
          action={{ label: t('time.showAllDays'), onPress: () => setFilter('all') }}
        />
      )}
      {weeksWith(soFar).reverse()}
      {toCome.some((day) => drawn.includes(day)) && (
        <Text variant="heading" level={2} style={styles.toCome}>
          {t('time.toCome')}
        </Text>
      )}
      {weeksWith(toCome, true)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm, marginTop: -SPACE.xs },
  week: { gap: 6, marginBottom: SPACE.sm },
  heading: { paddingHorizontal: SPACE.xs },
  range: { fontWeight: '400' },
  toCome: { marginTop: SPACE.sm, paddingHorizontal: SPACE.xs },
});
