import { useRef, useState, type ReactNode } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';

import { RADIUS, themedStyles, TYPE, useTheme } from '@/theme';

import { Text } from '../text';
import { FieldFrame, FieldRow, type FieldProps } from './field-row';
import { useFormField } from './form';

type InputOptions =
  'placeholder' | 'multiline' | 'inputMode' | 'autoComplete' | 'autoCapitalize' | 'autoCorrect';

interface Props extends FieldProps, Pick<TextInputProps, InputOptions> {
  /** A unit after the value, such as `%` or `SEK`. */
  suffix?: string;
}

export function TextField({ name, label, icon, hint, disabled, suffix, ...options }: Props): ReactNode {
  const { value, setValue, touch, error, anchor } = useFormField<string>(name);
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  return (
    <FieldFrame ref={anchor} error={error} hint={hint} icon={icon}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => input.current?.focus()}
        style={[styles.row, focused && styles.focused]}
      >
        <FieldRow
          label={label}
          icon={icon}
          invalid={error !== undefined}
          tall={options.multiline}
          trailing={suffix ? <Text color="muted">{suffix}</Text> : null}
        >
          <TextInput
            ref={input}
            aria-label={label}
            aria-invalid={error !== undefined}
            accessibilityHint={error ?? hint}
            value={value}
            onChangeText={setValue}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              // An empty field is no fault yet: its owner may just be looking around.
              if (value !== '') touch();
            }}
            readOnly={disabled}
            keyboardAppearance={scheme}
            placeholderTextColor={colors.muted}
            maxFontSizeMultiplier={2}
            {...options}
            style={[styles.input, options.multiline && styles.multiline]}
          />
        </FieldRow>
      </Pressable>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderRadius: RADIUS.card },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.tones.primary.ink}` },
  // The row shows the focus, in place of the browser's outline.
  input: {
    minHeight: 24,
    padding: 0,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 66, textAlignVertical: 'top' },
}));
