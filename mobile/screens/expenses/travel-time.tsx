import { formatDuration } from '@timecard/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconBadge, Row, Text } from '@/components';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useT } from '@/i18n';
import { SPACE } from '@/theme';

/** In hours and in minutes, once both ends are known. */
export function TravelTime({ minutes }: { minutes: number | undefined }): ReactNode {
  const t = useT();
  const isKnown = minutes !== undefined;
  useAnnouncement(isKnown ? `${t('expenses.trip.travelTime')} ${formatDuration(minutes)}` : undefined);
  return (
    <Card tone="primary" style={styles.card}>
      <IconBadge name="trip" solid />
      <View style={styles.words}>
        <Text variant="caption" color="secondary">
          {t('expenses.trip.travelTime')}
        </Text>
        {isKnown ? (
          <Row style={styles.figures}>
            <Text variant="title" color="primary" numeric>
              {formatDuration(minutes)}
            </Text>
            <Text variant="small" color="secondary" numeric>
              {t('expenses.trip.minutes', { count: minutes })}
            </Text>
          </Row>
        ) : (
          <Text variant="small">{t('expenses.trip.chooseTimes')}</Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  words: { flex: 1 },
  figures: { alignItems: 'baseline' },
});
