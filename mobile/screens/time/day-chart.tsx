import {
  dayOfMonth,
  HOUR_MINUTES,
  weekdayName,
  weekdayOf,
  type CalendarDate,
  type Day,
  type Language,
} from '@timecard/domain';
import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
// The package's index would add its eight other kinds of chart to the app.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import { Row, Text } from '@/components';
import { useLanguage, useT } from '@/i18n';
import { PAGE_COLUMN, SPACE, themedStyles, useTheme } from '@/theme';

const PLOT_HEIGHT = 64;
const LABELS_HEIGHT = 34;
const AXIS_WIDTH = 32;
const LABEL_WIDTH = 32;
const LABEL_OVERHANG = 4;

/** In hours. */
interface Bar {
  date: CalendarDate;
  worked: number;
  away: number;
  target: number;
  label: string;
  isToday: boolean;
}

function barOf(day: Day, days: readonly Day[], today: CalendarDate, language: Language): Bar {
  const away = day.absences.reduce((sum, { minutes }) => sum + (minutes ?? 0), 0);
  const monthLabel = weekdayOf(day.date) === 0 ? `${dayOfMonth(day.date)}` : '';
  return {
    date: day.date,
    worked: day.workedMinutes / HOUR_MINUTES,
    away: away / HOUR_MINUTES,
    target: ((day.expectedMinutes ?? 0) + away) / HOUR_MINUTES,
    label: days.length > 7 ? monthLabel : weekdayName(day.date, language).slice(0, 3),
    isToday: day.date === today,
  };
}

const heightOf = ({ worked, away, target }: Bar): number => Math.max(worked + away, target);

function PlotView({ bars, width }: { bars: Bar[]; width: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const top = 2 * Math.ceil(Math.max(1, ...bars.map(heightOf)) / 2);
  const points = (hours: number): number => (hours * PLOT_HEIGHT) / top;
  const step = (width - AXIS_WIDTH - LABEL_OVERHANG) / bars.length;
  const barWidth = Math.min(28, step * 0.68);
  const spacing = step - barWidth;

  const fillsOf = (bar: Bar): ReactNode => (
    <View style={styles.fills}>
      {bar.away > 0 && <View style={[styles.away, { height: points(bar.away) }]} />}
      {bar.worked > 0 && <View style={[styles.worked, { height: points(bar.worked) }]} />}
      {bar.target > 0 && points(heightOf(bar) - bar.target) > 3 && (
        <View style={[styles.notch, { bottom: points(bar.target) }]} />
      )}
    </View>
  );

  const labelOf = ({ isToday, label }: Bar): ReactNode => (
    <View style={[styles.label, { left: (step - LABEL_WIDTH) / 2 }]}>
      {isToday && <View style={styles.today} />}
      {label ? (
        <Text variant="badge" color="muted" allowFontScaling={false} style={styles.light}>
          {label}
        </Text>
      ) : null}
    </View>
  );

  const data = bars.map((bar) => ({
    value: heightOf(bar),
    labelComponent: () => (bar.isToday || bar.label ? labelOf(bar) : null),
  }));

  return (
    <BarChart
      {...{ data, barWidth, spacing }}
      // The library ignores the same option on a single bar.
      barInnerComponent={(_, index = 0) => fillsOf(bars[index]!)}
      width={width - AXIS_WIDTH}
      height={PLOT_HEIGHT}
      initialSpacing={spacing / 2}
      endSpacing={0}
      maxValue={top}
      noOfSections={2}
      yAxisLabelSuffix=" h"
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisTextStyle={styles.axis}
      yAxisThickness={0}
      xAxisColor={colors.border}
      rulesType="solid"
      rulesColor={colors.tones.neutral.tint}
      frontColor={colors.tones.primary.edge}
      barBorderTopLeftRadius={2}
      barBorderTopRightRadius={2}
      disablePress
      disableScroll
    />
  );
}

// The report is worked out again each minute, and its bars are nearly always the same.
const Plot = memo(PlotView, (a, b) => JSON.stringify(a) === JSON.stringify(b));

// The library's own touch areas must take no focus in a browser.
const INERT = { inert: true };

/** Each day's time against its target. It is drawn after the rest of the screen. */
export function DayChart({ days, today }: { days: readonly Day[]; today: CalendarDate }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, PAGE_COLUMN.maxWidth) - 4 * SPACE.lg;
  const bars = useMemo(() => days.map((day) => barOf(day, days, today, language)), [days, today, language]);
  const drawnBars = useDeferredValue(bars, []);
  if (bars.every((bar) => heightOf(bar) === 0)) return null;

  const judged = days.filter(({ date, expectedMinutes }) => date < today && expectedMinutes);
  const met = judged.filter((day) => day.workedMinutes >= day.expectedMinutes!).length;
  const alternative = [
    t('time.chart'),
    t('time.chartDays', { count: bars.filter(({ worked }) => worked > 0).length }),
    ...(judged.length > 0 ? [t('time.chartTargets', { met, short: judged.length - met })] : []),
  ];
  const legend = [
    { name: t('time.worked'), style: styles.worked, shown: true },
    { name: t('time.expected'), style: styles.target, shown: bars.some(({ target }) => target > 0) },
    { name: t('time.absence'), style: styles.away, shown: bars.some(({ away }) => away > 0) },
  ].filter(({ shown }) => shown);

  return (
    <View accessible role="img" aria-label={alternative.join(' ')}>
      <View
        aria-hidden
        {...INERT}
        style={[styles.plot, drawnBars[0]?.date !== bars[0]?.date && styles.outdated]}
      >
        {drawnBars.length > 0 && <Plot bars={drawnBars} width={width} />}
      </View>
      {legend.length > 1 && (
        <Row aria-hidden style={styles.legend}>
          {legend.map(({ name, style }) => (
            <View key={name} style={styles.key}>
              <View style={[styles.swatch, style]} />
              <Text variant="badge" color="muted" style={styles.light}>
                {name}
              </Text>
            </View>
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  plot: { height: PLOT_HEIGHT + LABELS_HEIGHT, pointerEvents: 'none' },
  outdated: { opacity: 0.3 },
  axis: { fontSize: 11, color: colors.muted },
  fills: {
    height: '100%',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
  },
  worked: { backgroundColor: colors.tones.primary.ink },
  target: { backgroundColor: colors.tones.primary.edge },
  away: { backgroundColor: colors.tones.neutral.tint, borderWidth: 1, borderColor: colors.muted },
  notch: { position: 'absolute', width: '100%', height: 1.5, backgroundColor: colors.surface },
  label: { width: LABEL_WIDTH, alignItems: 'center' },
  today: {
    position: 'absolute',
    top: -4,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.tones.primary.ink,
  },
  light: { fontWeight: '400' },
  legend: { justifyContent: 'center', columnGap: SPACE.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
}));
