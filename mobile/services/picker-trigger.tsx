import type { ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';

import type { PickerProps } from './picker-props';

interface Props extends Pick<PickerProps, 'label' | 'shown' | 'disabled' | 'children'> {
  open: boolean;
  onPress: () => void;
}

/** The row that opens and closes a picker on a phone. */
export function PickerTrigger({ label, shown, disabled, open, onPress, children }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      aria-expanded={open}
      disabled={disabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={({ pressed }) => pressed && { opacity: 0.6 }}
    >
      {children}
    </Pressable>
  );
}
