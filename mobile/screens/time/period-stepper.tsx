import { formatPeriod, periodAfter, periodBefore, type CalendarDate, type DateRange } from '@timecard/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components';
import { useSettings } from '@/features/settings/hooks';
import { useLanguage, useT } from '@/i18n';
import { SPACE } from '@/theme';

interface Props {
  period: DateRange;
  today: CalendarDate;
  onChange: (periodId: CalendarDate) => void;
}

/** In the header: the period's name, between the ways to its neighbours. */
export function PeriodStepper({ period, today, onChange }: Props): ReactNode {
  const t = useT();
  const language = useLanguage();
  const { periodLength, employmentStart } = useSettings();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevronLeft"
        color="onHeader"
        label={t('time.previousPeriod')}
        disabled={period.start <= employmentStart}
        onPress={() => onChange(periodBefore(period, periodLength).start)}
      />
      <Text
        variant="strong"
        color="onHeader"
        centered
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {formatPeriod(period, language)}
      </Text>
      <IconButton
        icon="chevronRight"
        color="onHeader"
        label={t('time.nextPeriod')}
        disabled={period.end >= today}
        onPress={() => onChange(periodAfter(period, periodLength).start)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', margin: -SPACE.md },
  name: { flex: 1 },
});
