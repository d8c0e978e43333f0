import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { inkOf, Text, type Ink } from './text';

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: 'filled' | 'tinted' | 'outlined' | 'plain';
  tone?: Tone;
  size?: 'small' | 'regular' | 'large';
  busy?: boolean;
}

const LABEL_TYPE = { small: 'label', regular: 'strong', large: 'heading' } as const;

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, variant = 'filled', tone = 'primary', size = 'regular', busy, style, ...rest } = props;
  const { colors } = useTheme();
  const { ink, tint } = colors.tones[tone];
  const color: Ink = variant === 'filled' ? 'onInk' : tone;
  const look = {
    filled: { backgroundColor: ink },
    tinted: { backgroundColor: tint },
    outlined: { borderWidth: 1, borderColor: ink },
    plain: null,
  }[variant];
  return (
    <Tappable
      aria-busy={busy}
      {...rest}
      disabled={props.disabled || busy}
      style={[styles.button, styles[size], look, props.disabled && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkOf(colors, color)} />
      ) : (
        icon && <Icon name={icon} color={color} size={size === 'large' ? 24 : 20} />
      )}
      <Text variant={LABEL_TYPE[size]} color={color} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: Ink;
  /** The round button at the right of a header. */
  onHeader?: boolean;
}

export function IconButton({ icon, label, color, onHeader, style, ...rest }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      {...rest}
      style={[
        styles.round,
        onHeader && { backgroundColor: colors.headerButton },
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color} size={onHeader ? 22 : 24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
  },
  small: { minWidth: 64, paddingHorizontal: SPACE.md },
  regular: { minHeight: 50 },
  large: { minHeight: 60 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
