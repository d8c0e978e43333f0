import { memo, type ReactNode } from 'react';
import { StyleSheet, Text as PlainText, type TextProps } from 'react-native';

import { withJoints } from '@/i18n/word-joints';
import { themedStyles, TYPE, useTheme, type Colors, type Tone } from '@/theme';

const PLAIN_INKS = ['text', 'secondary', 'muted', 'onInk', 'onHeader', 'onHeaderMuted'] as const;

export type Ink = Tone | (typeof PLAIN_INKS)[number];

export const inkOf = (colors: Colors, ink: Ink): string =>
  ink in colors.tones ? colors.tones[ink as Tone].ink : colors[ink as Exclude<Ink, Tone>];

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: Ink;
  centered?: boolean;
  /** Digits of equal width, for times and sums that tick or line up. */
  numeric?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
}

const hyphenated = (children: ReactNode): TextProps => ({
  // Without it, Android ignores soft hyphens.
  android_hyphenationFrequency: 'normal',
  children: typeof children === 'string' ? withJoints(children) : children,
});

export const Text = memo(function Text(props: Props): ReactNode {
  const { variant = 'body', color = 'text', centered, numeric, level, style, ...rest } = props;
  const inks = useInks();
  const { cramped } = useTheme();
  return (
    <PlainText
      // The largest type needs less help, and a sum in it has to fit on a line.
      maxFontSizeMultiplier={variant === 'display' ? 1.4 : 2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      {...(cramped && hyphenated(rest.children))}
      style={[variants[variant], inks[color], centered && styles.centered, numeric && styles.numeric, style]}
    />
  );
});

const useInks = themedStyles((colors) => {
  const inks = [...PLAIN_INKS, ...(Object.keys(colors.tones) as Tone[])];
  return Object.fromEntries(inks.map((ink) => [ink, { color: inkOf(colors, ink) }]));
});
const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
