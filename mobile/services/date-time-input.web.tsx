import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, useTheme } from '@/theme';

import type { DateTimeInputProps } from './picker-props';

const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: SPACE.md,
  border: 0,
  borderRadius: RADIUS.control,
  outlineOffset: -2,
  font: '16px system-ui',
  cursor: 'pointer',
};

/** The browser's own input lies unseen over the row, and shows itself to someone who types. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, label, value, min, max, onChange, disabled, invalid, children } = props;
  const [typing, setTyping] = useState(false);
  const { scheme, colors } = useTheme();
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
        disabled={disabled}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onKeyUp={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        style={{
          ...COVER,
          opacity: typing ? 1 : 0,
          colorScheme: scheme,
          color: colors.text,
          background: colors.surface,
        }}
      />
    </View>
  );
}
