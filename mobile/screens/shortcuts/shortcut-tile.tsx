import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

export interface TileProps {
  shortcut: Shortcut;
  label: string;
  onPress: () => void;
  onLongPress: () => void;
}

export function ShortcutTile({ shortcut, label, ...presses }: TileProps): ReactNode {
  return (
    <View style={styles.cell}>
      <Card tone="primary" {...presses} style={styles.tile}>
        <IconBadge name={SHORTCUT_ICONS[shortcut.key]} size={36} solid />
        <Text variant="label">{label}</Text>
      </Card>
      <FavouriteStar shortcut={shortcut} style={styles.star} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
  tile: { flexGrow: 1, padding: SPACE.md },
  star: { position: 'absolute', top: SPACE.xs, right: 2 },
});
