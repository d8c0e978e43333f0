import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Section, showToast } from '@/components';
import type { ShortcutKey } from '@/features/shortcuts/arrangement';
import { useShortcuts } from '@/features/shortcuts/use-shortcuts';
import { useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';
import { hapticTick } from '@/services/haptics';
import { SPACE } from '@/theme';

import { ReportNowSheet } from '../absence/report-now-sheet';
import { useClockToggle } from '../home/use-clock-toggle';
import { ShortcutTile, type TileProps } from './shortcut-tile';

export function ShortcutGrid(): ReactNode {
  const t = useT();
  const navigation = useNavigation<Navigation>();
  const [shortcuts] = useShortcuts();
  const [reporting, setReporting] = useState(false);

  const actions: Record<Exclude<ShortcutKey, 'clock'>, () => void> = {
    absenceNow: () => setReporting(true),
    newAbsence: () => navigation.navigate('AbsenceForm'),
    scanReceipt: () => navigation.navigate('ScanReceipt'),
    trip: () => navigation.navigate('Trip'),
    timeReport: () => navigation.navigate('Tabs', { screen: 'Time' }),
    payslips: () => navigation.navigate('Payslips'),
    profile: () => navigation.navigate('Tabs', { screen: 'Profile' }),
  };
  const arrange = (): void => navigation.navigate('ArrangeShortcuts');
  const onLongPress = (): void => {
    hapticTick();
    arrange();
  };

  return (
    <Section
      title={t('shortcuts.title')}
      trailing={
        <Button
          label={t('shortcuts.arrange')}
          aria-label={t('shortcuts.arrangeTitle')}
          variant="plain"
          size="small"
          onPress={arrange}
          style={styles.arrange}
        />
      }
    >
      <View role="group" aria-label={t('shortcuts.title')} style={styles.grid}>
        {shortcuts.map((shortcut) => {
          const { key } = shortcut;
          const tile = { shortcut, onLongPress };
          return key === 'clock' ? (
            <ClockTile key={key} {...tile} />
          ) : (
            <ShortcutTile key={key} {...tile} label={t(`shortcuts.names.${key}`)} onPress={actions[key]} />
          );
        })}
      </View>
      {reporting && <ReportNowSheet onClose={() => setReporting(false)} />}
    </Section>
  );
}

/** Apart from the grid, so that clocking redraws only this tile. */
function ClockTile(props: Pick<TileProps, 'shortcut' | 'onLongPress'>): ReactNode {
  const t = useT();
  const { clockedIn, toggle } = useClockToggle();
  // The clock card may be scrolled out of sight, so the tap is confirmed here.
  const onPress = async (): Promise<void> => {
    if (await toggle()) showToast(t(clockedIn ? 'shortcuts.left' : 'shortcuts.arrived'));
  };
  return (
    <ShortcutTile
      {...props}
      label={t(clockedIn ? 'shortcuts.clockOut' : 'shortcuts.clockIn')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  arrange: { marginVertical: -10, marginRight: -SPACE.md },
});
