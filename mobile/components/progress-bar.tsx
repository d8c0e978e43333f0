import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme } from '@/theme';

/** A thin bar that turns green at its target. */
export function ProgressBar({
  value,
  target,
  label,
}: {
  value: number;
  target: number;
  label: string;
}): ReactNode {
  const { tones } = useTheme().colors;
  const reached = value >= target;
  const percent = reached ? 100 : Math.floor((100 * value) / target);
  const { ink, edge } = tones[reached ? 'success' : 'primary'];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: edge }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.round, overflow: 'hidden' } });
