import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { RADIUS, useTheme } from '@/theme';

import type { PickerProps } from './picker-props';
import { PickerTrigger } from './picker-trigger';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

/** A wheel under the row on iOS. Elsewhere the platform's own list lies unseen over the row. */
export function ChoiceInput({ options, ...props }: PickerProps & { options: readonly Choice[] }): ReactNode {
  const { label, value, onChange, disabled, children } = props;
  const [open, setOpen] = useState(false);
  const [focused, setFocused] = useState(false);
  const { colors } = useTheme();
  const inline = Platform.OS === 'ios';

  const picker = (
    <Picker
      testID={`${label} picker`}
      accessibilityLabel={inline ? undefined : label}
      prompt={label}
      enabled={!disabled}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      itemStyle={{ color: colors.text }}
      style={inline ? undefined : styles.cover}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return inline ? (
    <>
      <PickerTrigger {...props} open={open} onPress={() => setOpen(!open)} />
      {open && picker}
    </>
  ) : (
    // Android would otherwise add this view only once it has an outline, and move the open list into it.
    <View collapsable={false} style={focused && [styles.focused, { outlineColor: colors.tones.primary.ink }]}>
      <View aria-hidden>{children}</View>
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  // The unseen list's own focus ring is unseen too.
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2, borderRadius: RADIUS.control },
  // Android's screen reader skips a view that is wholly transparent.
  cover: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
