import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFailureText, needsConnection } from '@/hooks/use-failure-text';
import { useT } from '@/i18n';
import { SPACE, useTheme, type Tone } from '@/theme';

import { Button } from './button';
import { IconBadge, type IconName } from './icon';
import type { Action } from './notice';
import { Text } from './text';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconBadge name={icon} tone={tone} size={64} round />
      <Text variant="heading" centered style={styles.spaced}>
        {title}
      </Text>
      {message ? (
        <Text variant="small" color="muted" centered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="outlined" size="small" style={styles.spaced} />}
    </View>
  );
}

export function Loading(): ReactNode {
  const t = useT();
  const { tones } = useTheme().colors;
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} color={tones.primary.ink} />
    </View>
  );
}

/** The part of a react-query result that is needed here, so that derived data can pass as one. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused?: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the data when there is any, and otherwise why not and what to do. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const t = useT();
  const textOf = useFailureText();
  if (query.data !== undefined) return children(query.data);
  if (!query.error && !query.isPaused) return <Loading />;
  const retry = { label: t('common.tryAgain'), onPress: () => void query.refetch() };
  return query.isPaused || needsConnection(query.error) ? (
    <EmptyState
      icon="offline"
      tone="neutral"
      title={t('common.connectionNeeded')}
      message={t('common.connectionAdvice')}
      action={retry}
    />
  ) : (
    <EmptyState
      icon="alert"
      tone="danger"
      title={t('common.loadFailed')}
      message={textOf(query.error)}
      action={retry}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg },
  spaced: { marginTop: SPACE.md },
});
