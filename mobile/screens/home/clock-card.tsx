import { formatMoment, type Instant } from '@timecard/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Card, Row, Text } from '@/components';
import { useCalendar } from '@/features/settings/hooks';
import { ZoneNote } from '@/features/settings/zone-note';
import { useTimeBook, useToday } from '@/features/time/hooks';
import { useLanguage, useT } from '@/i18n';
import { SPACE, useTheme } from '@/theme';

import { DayProgress } from './day-progress';
import { RunningTimer, StoppedTimer } from './running-timer';
import { useClockToggle } from './use-clock-toggle';

// Where these don't fit side by side, the button takes a line of its own.
const STATE_WIDTH = 132;
const BUTTON_WIDTH = 166;

/** Both states have the same shape, so the button never moves under the finger. */
export function ClockCard(): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const today = useToday();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { openEntry, counted } = useTimeBook();
  const { toggle } = useClockToggle();
  const lastOut = counted.entries.at(-1)?.outAt;

  const timeOf = (instant: Instant): string =>
    calendar.dateOf(instant) === today ? calendar.timeOf(instant) : formatMoment(instant, calendar, language);
  const detail = openEntry
    ? t('home.since', { time: timeOf(openEntry.inAt) })
    : lastOut && calendar.dateOf(lastOut) === today
      ? t('home.lastOut', { time: timeOf(lastOut) })
      : t('home.notYet');

  return (
    <Card tone="primary">
      <Row spread style={styles.top}>
        <View style={[styles.state, { flexBasis: STATE_WIDTH * fontScale }]}>
          <View role="status" style={styles.status}>
            <View
              style={[
                styles.dot,
                openEntry
                  ? { backgroundColor: colors.tones.success.ink }
                  : { borderWidth: 2, borderColor: colors.muted },
              ]}
            />
            <Text variant="strong" color={openEntry ? 'success' : 'secondary'}>
              {t(openEntry ? 'home.clockedIn' : 'home.clockedOut')}
            </Text>
          </View>
          {openEntry ? <RunningTimer since={openEntry.inAt} /> : <StoppedTimer />}
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        </View>
        <Button
          size="large"
          variant={openEntry ? 'outlined' : 'filled'}
          icon={openEntry ? 'clockOut' : 'clockIn'}
          label={t(openEntry ? 'home.clockOut' : 'home.clockIn')}
          onPress={toggle}
          style={[
            styles.button,
            openEntry && { borderWidth: 2, backgroundColor: colors.surface },
            { flexBasis: BUTTON_WIDTH * fontScale },
          ]}
        />
      </Row>
      <DayProgress />
      <ZoneNote />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { rowGap: SPACE.md, marginBottom: SPACE.sm },
  state: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  button: { flexGrow: 1, maxWidth: '100%', minHeight: 72 },
});
