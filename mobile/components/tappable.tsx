import type { ReactNode } from 'react';
import {
  Platform,
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// Browsers wait 50 ms before showing a press, unless told not to.
const AT_ONCE = { delayPressIn: 0 };

/** In a browser, Space presses a button by itself, but not a switch, a radio or a tab. */
function spaceKeyFor({ role = 'button', disabled, onPress }: TappableProps): object | null {
  if (Platform.OS !== 'web' || role === 'button' || disabled) return null;
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** The base of all that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...AT_ONCE}
      {...spaceKeyFor(props)}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

// Or a browser would put a caret in the label, and search the next screen for a new place for it.
const UNSELECTABLE = Platform.select<object>({ web: { userSelect: 'none' } });

const styles = StyleSheet.create({
  target: { ...UNSELECTABLE, minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
