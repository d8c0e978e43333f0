import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { joined } from '@/i18n/joined';
import { SPACE, type Tone } from '@/theme';

import { Button } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'info',
  neutral: 'info',
  success: 'checkCircle',
  warning: 'warning',
  danger: 'alert',
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** The first is the main one. */
  actions?: readonly Action[];
  /** Reads it aloud as it appears. */
  announce?: boolean;
}

export function Notice({ tone = 'primary', icon, title, message, actions = [], announce }: Props): ReactNode {
  useAnnouncement(announce ? joined([title, message], '. ') : undefined);
  return (
    <Card tone={tone} role={announce ? 'alert' : undefined} style={styles.card}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} size={20} />
      <View style={styles.body}>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                {...action}
                size="small"
                tone={tone}
                variant={index === 0 ? 'outlined' : 'plain'}
                style={styles.action}
              />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACE.md, gap: 10 },
  body: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.sm },
  action: { maxWidth: '100%' },
});
