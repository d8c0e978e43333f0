import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, IconBadge, Text, type IconName } from '@/components';
import type { Shortcut, ShortcutKey } from '@/features/shortcuts/arrangement';
import { SPACE } from '@/theme';

import { FavouriteStar } from './favourite-star';

const SHORTCUT_ICONS: Record<ShortcutKey, IconName> = {
  clock: 'clock',
  absenceNow: 'absenceNow',
  newAbsence: 'absence',
  scanReceipt: 'camera',
  trip: 'trip',
  timeReport: 'report',
  payslips: 'payslip',
  profile: 'user',
};

// Grows with the text, so that large text gives one column instead of broken words.
const MIN_WIDTH = 110;

export interface TileProps {
  shortcut: Shortcut;
  label: string;
  onPress: () => void;
  onLongPress: () => void;
}

export function ShortcutTile({ shortcut, label, ...presses }: TileProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.cell, { minWidth: MIN_WIDTH * fontScale }]}>
      <Card tone="primary" {...presses} style={styles.tile}>
        <IconBadge name={SHORTCUT_ICONS[shortcut.key]} size={36} solid />
        <Text variant="label">{label}</Text>
      </Card>
      <FavouriteStar shortcut={shortcut} style={styles.star} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
  tile: { flexGrow: 1, padding: SPACE.md },
  star: { position: 'absolute', top: SPACE.xs, right: 2 },
});
