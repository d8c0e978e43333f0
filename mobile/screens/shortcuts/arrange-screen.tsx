import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button, Icon, IconButton, Screen, Tappable, Text } from '@/components';
import { canMove, withMove, type Shortcut } from '@/features/shortcuts/arrangement';
import { useShortcuts } from '@/features/shortcuts/use-shortcuts';
import { useT } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { hapticTick } from '@/services/haptics';
import { CARD_SHADOW, PAGE_COLUMN, RADIUS, SPACE, themedStyles } from '@/theme';

import { FavouriteStar } from './favourite-star';

const HOLD_MS = 150;
const NAME_WIDTH = 96;
// Shorter moves scroll the list, or belong to the swipe that goes back.
const DRAG_DISTANCE = 8;
// Keyboards and screen readers use the arrows.
const POINTER_ONLY = { role: 'none', accessible: false, tabIndex: -1 } as const;

export function ArrangeShortcutsScreen({ navigation }: RouteProps<'ArrangeShortcuts'>): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [stored, store] = useShortcuts();
  // A dropped row must stay where it fell while the order is being stored.
  const [unstored, setUnstored] = useState<Shortcut[]>();
  const [idleDrops, setIdleDrops] = useState(0);
  const shortcuts = unstored ?? stored;
  const nameOf = ({ key }: Shortcut): string => t(`shortcuts.names.${key}`);

  function move(from: number, to: number): void {
    const moved = withMove(shortcuts, from, to);
    const shortcut = shortcuts[from]!;
    const index = moved.indexOf(shortcut);
    // The list puts its rows back only when their order changes, so otherwise it is built anew.
    if (index === from) return setIdleDrops((count) => count + 1);
    setUnstored(moved);
    void store(moved).then(() => setUnstored((shown) => (shown === moved ? undefined : shown)));
    AccessibilityInfo.announceForAccessibility(
      t('shortcuts.position', { name: nameOf(shortcut), place: index + 1, total: moved.length }),
    );
  }

  const stepButton = (shortcut: Shortcut, step: 1 | -1): ReactNode => {
    const from = shortcuts.indexOf(shortcut);
    return (
      <IconButton
        icon={step < 0 ? 'arrowUp' : 'arrowDown'}
        label={t(step < 0 ? 'shortcuts.moveUp' : 'shortcuts.moveDown', { name: nameOf(shortcut) })}
        disabled={!canMove(shortcuts, from, from + step)}
        onPress={() => move(from, from + step)}
      />
    );
  };

  return (
    <Screen
      title={t('shortcuts.arrangeTitle')}
      scroll={false}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <GestureHandlerRootView style={styles.fill}>
        <DraggableFlatList
          key={idleDrops}
          data={shortcuts}
          keyExtractor={({ key }) => key}
          activationDistance={DRAG_DISTANCE}
          onDragBegin={hapticTick}
          onDragEnd={({ from, to }) => move(from, to)}
          containerStyle={styles.fill}
          style={styles.fill}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <Text variant="small" color="muted" style={styles.hint}>
              {t('shortcuts.arrangeHint')}
            </Text>
          }
          renderItem={({ item, drag, isActive }) => (
            <View style={[styles.row, isActive && styles.lifted]}>
              <Tappable {...POINTER_ONLY} onPressIn={drag} style={styles.handle}>
                <Icon name="drag" color="muted" />
              </Tappable>
              <Tappable
                {...POINTER_ONLY}
                delayLongPress={HOLD_MS}
                onLongPress={drag}
                style={[styles.name, { minWidth: NAME_WIDTH * fontScale }]}
              >
                <Text variant="label" selectable={false}>
                  {nameOf(item)}
                </Text>
              </Tappable>
              <FavouriteStar shortcut={item} />
              {stepButton(item, -1)}
              {stepButton(item, 1)}
            </View>
          )}
        />
      </GestureHandlerRootView>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  content: { ...PAGE_COLUMN, padding: SPACE.lg },
  hint: { marginBottom: SPACE.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  lifted: { backgroundColor: colors.tones.primary.tint },
  // A browser would otherwise scroll under a finger that drags the handle.
  handle: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', touchAction: 'none' },
  name: { flex: 1, justifyContent: 'center', minHeight: 56 },
}));
