import { formatDuration } from '@timecard/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components';
import { SPACE, type Tone } from '@/theme';

import { signedDuration } from './wording';

export interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

export const differenceFigure = (label: string, minutes: number): Figure => ({
  label,
  value: signedDuration(minutes),
  tone: minutes === 0 ? undefined : minutes < 0 ? 'warning' : 'success',
});

/** Small labelled values side by side, or `paired` in two columns. */
export function Figures({ figures, paired }: { figures: readonly Figure[]; paired?: boolean }): ReactNode {
  return (
    <Row spread style={styles.figures}>
      {figures.map(({ label, value, tone }) => (
        <View key={label} accessible style={[styles.figure, paired && styles.paired]}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="strong" color={tone} numeric>
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
}

/** The large total that a summary begins with. */
export function Total(props: { label: string; minutes: number; trailing?: ReactNode }): ReactNode {
  return (
    <Row spread style={styles.total}>
      <View accessible style={styles.figure}>
        <Text variant="caption" color="muted">
          {props.label}
        </Text>
        <Text variant="display" numeric>
          {formatDuration(props.minutes)}
        </Text>
      </View>
      {props.trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: SPACE.lg, rowGap: SPACE.sm },
  figure: { maxWidth: '100%' },
  paired: { flexGrow: 1, flexBasis: '40%' },
  total: { alignItems: 'flex-start' },
});
