import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Tappable, Text, useBottomBarLayout, type IconName } from '@/components';
import { RecordsProvider } from '@/features/session/records';
import { useT } from '@/i18n';
import { UnsentBanner } from '@/screens/unsent/unsent-banner';
import { hapticTick } from '@/services/haptics';
import { PAGE_COLUMN, RADIUS, TAB_BAR_HEIGHT, themedStyles } from '@/theme';

import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Time: 'clock',
  Absence: 'absence',
  Expenses: 'receipt',
  Profile: 'user',
};

interface ButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  selected: boolean;
}

const TabButton = memo(function TabButton({ route, selected, navigation }: ButtonProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const name = route.name as keyof TabParams;
  const color = selected ? 'primary' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(`common.tabs.${name}`)}
      onPress={() => {
        hapticTick();
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!selected) navigation.navigate(name, route.params);
      }}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon name={TAB_ICONS[name]} color={color} />
      </View>
      <Text variant="badge" color={color} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
        {t(`common.tabs.${name}`)}
      </Text>
    </Tappable>
  );
});

const Unsent = memo(function Unsent({ navigation }: Pick<BottomTabBarProps, 'navigation'>): ReactNode {
  return (
    <RecordsProvider inSight>
      <UnsentBanner onPress={() => navigation.navigate('Unsent')} />
    </RecordsProvider>
  );
});

export function TabBar({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View
      role="navigation"
      onLayout={useBottomBarLayout()}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <Unsent navigation={navigation} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton key={route.key} {...{ route, navigation }} selected={index === state.index} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { ...PAGE_COLUMN, flexDirection: 'row', minHeight: TAB_BAR_HEIGHT },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: { paddingVertical: 3, paddingHorizontal: 16, borderRadius: RADIUS.round, overflow: 'hidden' },
  selected: { backgroundColor: colors.tones.primary.tint },
}));
