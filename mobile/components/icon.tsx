import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme, type Tone } from '@/theme';

import * as glyphs from './glyphs';
import { inkOf, type Ink } from './text';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Ink;
}

/** Decoration only: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  const Glyph = glyphs[name];
  return <Glyph aria-hidden width={size} height={size} fill={inkOf(colors, color)} style={styles.glyph} />;
});

interface BadgeProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
  /** Filled with the tone's ink, for use on a tinted card. */
  solid?: boolean;
}

/** An icon in a rounded square. */
export function IconBadge({ name, tone = 'primary', size = 40, round, solid }: BadgeProps): ReactNode {
  const { ink, tint } = useTheme().colors.tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: round ? RADIUS.round : RADIUS.control,
        backgroundColor: solid ? ink : tint,
      }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={solid ? 'onInk' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
