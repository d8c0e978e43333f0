import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { SPACE, useTheme } from '@/theme';

import { Icon, type IconName } from '../icon';
import { Text } from '../text';

export interface FieldProps {
  /** The value's name in the form. */
  name: string;
  label: string;
  icon?: IconName;
  hint?: string;
  disabled?: boolean;
}

interface RowProps extends Pick<FieldProps, 'label' | 'icon'> {
  invalid?: boolean;
  trailing?: ReactNode;
  /** Keeps the icon by the first line of a value that has several. */
  tall?: boolean;
  children: ReactNode;
}

/** A leading icon, and a small label above the value. Also shows values that can't be edited. */
export function FieldRow({ label, icon, invalid, trailing, tall, children }: RowProps): ReactNode {
  const { cramped } = useTheme();
  return (
    <View style={styles.row}>
      {icon && !cramped && (
        <View style={tall && styles.firstLine}>
          <Icon name={icon} color={invalid ? 'danger' : 'primary'} />
        </View>
      )}
      <View style={styles.body}>
        <Text variant="caption" color={invalid ? 'danger' : 'muted'}>
          {label}
        </Text>
        {typeof children === 'string' ? <Text>{children}</Text> : children}
      </View>
      {trailing}
    </View>
  );
}

interface FrameProps extends Pick<FieldProps, 'hint' | 'icon'> {
  ref: Ref<View>;
  error: string | undefined;
  children: ReactNode;
}

/** A field's control, with its error or its hint under it. */
export function FieldFrame({ ref, error, hint, icon, children }: FrameProps): ReactNode {
  useAnnouncement(error);
  const { cramped } = useTheme();
  const note = [styles.note, icon && !cramped && styles.noteAfterIcon];
  return (
    <View ref={ref} collapsable={false}>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={note}>
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted" style={note}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 62,
    paddingVertical: 10,
    paddingHorizontal: SPACE.lg,
  },
  firstLine: { alignSelf: 'flex-start', marginTop: 10 },
  body: { flex: 1, gap: 2 },
  note: { marginTop: -SPACE.xs, paddingBottom: SPACE.md, paddingHorizontal: SPACE.lg },
  noteAfterIcon: { paddingLeft: SPACE.lg + 22 + SPACE.md },
});
