import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components';
import { withFavouriteToggled, type Shortcut } from '@/features/shortcuts/arrangement';
import { useShortcuts } from '@/features/shortcuts/use-shortcuts';
import { useT } from '@/i18n';
import { hapticTick } from '@/services/haptics';

interface Props {
  shortcut: Shortcut;
  style?: StyleProp<ViewStyle>;
}

export function FavouriteStar({ shortcut: { key, favourite }, style }: Props): ReactNode {
  const t = useT();
  const [shortcuts, store] = useShortcuts();
  return (
    <IconButton
      role="switch"
      aria-checked={favourite}
      icon={favourite ? 'starFilled' : 'star'}
      color={favourite ? 'warning' : 'muted'}
      label={t('shortcuts.favourite', { name: t(`shortcuts.names.${key}`) })}
      onPress={() => {
        hapticTick();
        void store(withFavouriteToggled(shortcuts, key));
      }}
      style={style}
    />
  );
}
