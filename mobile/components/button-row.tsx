import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

import { Button } from './button';
import { Row } from './layout/section';

/** Buttons that share a line, or take one each where they don't fit. */
export function ButtonRow({ buttons }: { buttons: (ComponentProps<typeof Button> | false)[] }): ReactNode {
  return (
    <Row style={styles.row}>
      {buttons.map((button) => button && <Button key={button.label} {...button} style={styles.button} />)}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACE.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
