import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Choice } from '@/services/choice-input';
import { RADIUS, SPACE, themedStyles } from '@/theme';

import { Tappable } from './tappable';
import { Text } from './text';

interface Props<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few, all in view. */
export function FilterPills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Text variant="label" color={chosen ? 'onInk' : 'secondary'} centered>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACE.xs },
  pill: {
    paddingVertical: 7,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.tones.primary.ink, borderColor: colors.tones.primary.ink },
}));
