import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export function StatusChip({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }): ReactNode {
  const { tint, edge } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: tint, borderColor: edge }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
