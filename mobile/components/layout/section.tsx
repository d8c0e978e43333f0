import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme';

import { Text } from '../text';

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Row spread>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </View>
  );
}

/** Things side by side, which wrap when the screen is narrow or the text large. */
export function Row({ spread, style, ...rest }: ViewProps & { spread?: boolean }): ReactNode {
  return <View {...rest} style={[styles.row, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  spread: { justifyContent: 'space-between' },
});
