import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { SPACE, useTheme, type Tone } from '@/theme';

import { Icon, IconBadge, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** A chip or a sum. It drops under the title where there is no room beside it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A line of a list or a menu, for a `RowGroup`. */
export function ListRow({ title, detail, icon, tone, trailing, onPress }: RowProps): ReactNode {
  const { cramped } = useTheme();
  const content = (
    <>
      {icon && !cramped && <IconBadge name={icon} tone={tone} />}
      <View style={styles.middle}>
        <View style={[styles.words, cramped && styles.wholeLine]}>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevronRight" color="muted" />
    </Tappable>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ title, detail, icon, value, onChange, disabled }: SwitchRowProps): ReactNode {
  const { colors, cramped } = useTheme();
  // The browser's switch takes its thumb's colour from a prop of its own.
  const thumb = { thumbColor: colors.onHeader, activeThumbColor: colors.onHeader };
  return (
    <Tappable
      role="switch"
      aria-label={title}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && !cramped && <Icon name={icon} />}
      <View style={styles.switchWords}>
        <Text>{title}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <View aria-hidden {...INERT} style={styles.switch}>
        <Switch
          value={value}
          trackColor={{ false: colors.muted, true: colors.tones.primary.ink }}
          {...thumb}
        />
      </View>
    </Tappable>
  );
}

// The whole row is the control, so the switch inside it must take no focus in a browser.
const INERT = { inert: true };

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 60,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  wholeLine: { flexBasis: '100%' },
  switchWords: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
