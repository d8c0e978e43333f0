import type { CalendarDate } from '@timecard/domain';
import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Icon, Tappable, Text } from '@/components';
import { RADIUS, SPACE, themedStyles, useTheme } from '@/theme';

import type { DayLine, DayView } from './day-view';

function Line({ line: { kind, text, marks }, failed }: { line: DayLine; failed: boolean }): ReactNode {
  const styles = useStyles();
  if (kind === 'note') {
    return (
      <Text variant="small" color="muted">
        {text}
      </Text>
    );
  }
  if (kind === 'remark') {
    return (
      <View style={styles.remark}>
        <Icon name="warning" color="warning" size={16} />
        <Text variant="small" color="warning" style={styles.shrinking}>
          {text}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <Text numeric>{text}</Text>
      {marks ? (
        <Text variant="caption" color={failed ? 'danger' : 'muted'}>
          {marks}
        </Text>
      ) : null}
    </View>
  );
}

interface Props {
  day: DayView;
  onOpen: (date: CalendarDate) => void;
}

function DayCardView({ day, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const {
    colors: { tones },
    cramped,
  } = useTheme();
  const tint = day.tone && { backgroundColor: tones[day.tone].tint, borderColor: tones[day.tone].edge };
  return (
    <Tappable
      aria-label={day.label}
      onPress={() => onOpen(day.date)}
      style={[styles.card, tint, cramped && styles.wrapping]}
    >
      <View style={[styles.date, day.isToday && styles.today]}>
        <Text variant="badge" color={day.isToday ? 'onInk' : 'muted'}>
          {day.weekday}
        </Text>
        <Text variant="strong" color={day.isToday ? 'onInk' : day.tone ? 'text' : 'muted'} numeric>
          {day.number}
        </Text>
      </View>
      <View style={styles.lines}>
        {day.lines.map((line, index) => (
          <Line key={index} line={line} failed={day.tone === 'danger'} />
        ))}
      </View>
      <View style={cramped ? styles.sumsBelow : styles.sums}>
        {day.total ? (
          <Text variant="label" numeric style={styles.sum}>
            {day.total}
          </Text>
        ) : null}
        {day.difference ? (
          <Text variant="caption" color="muted" numeric style={styles.sum}>
            {day.difference}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
}

/** The label says all that the card shows, so a card is drawn again only when its day changes. */
export const DayCard = memo(
  DayCardView,
  (a, b) =>
    a.day.date === b.day.date &&
    a.day.label === b.day.label &&
    a.day.tone === b.day.tone &&
    a.onOpen === b.onOpen,
);

// A browser skips the layout and painting of cards that are far from the screen.
const DRAWN_WHEN_NEAR = Platform.select<object>({
  web: { contentVisibility: 'auto', containIntrinsicHeight: 'auto 52px' },
});

const useStyles = themedStyles((colors) => ({
  card: {
    ...DRAWN_WHEN_NEAR,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACE.xs,
    paddingRight: SPACE.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.tinted,
  },
  date: { minWidth: 44, alignItems: 'center', padding: 3, borderRadius: SPACE.sm },
  today: { backgroundColor: colors.tones.primary.ink },
  lines: { flex: 1, paddingVertical: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  remark: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrinking: { flexShrink: 1 },
  sums: { maxWidth: '36%' },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  sumsBelow: { flexBasis: '100%' },
  sum: { textAlign: 'right' },
}));
