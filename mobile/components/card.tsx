import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACE, themedStyles, useTheme, type Tone } from '@/theme';

import { Tappable } from './tappable';

interface CardProps extends Omit<ViewProps, 'hitSlop'> {
  /** Tints it, with a thin edge in place of the shadow. */
  tone?: Tone;
  onPress?: () => void;
}

export function Card({ tone, onPress, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme().colors;
  const look = [
    styles.padded,
    tone
      ? [styles.tinted, { backgroundColor: tones[tone].tint, borderColor: tones[tone].edge }]
      : styles.raised,
    style,
  ];
  return onPress ? <Tappable {...rest} onPress={onPress} style={look} /> : <View {...rest} style={look} />;
}

/** One card of rows or fields, with a line between each two. */
export function RowGroup({ children, style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.raised, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  padded: { padding: SPACE.lg, gap: SPACE.sm },
  raised: { backgroundColor: colors.surface, borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
  tinted: { borderRadius: RADIUS.tinted, borderWidth: 1 },
  divider: { height: 1, backgroundColor: colors.border, opacity: 0.7 },
}));
