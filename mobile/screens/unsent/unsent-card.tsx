import { formatMoment } from '@timecard/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ListRow, Row, RowGroup, StatusChip, Text, useDialog, useFailureDialog } from '@/components';
import type { QueueItem } from '@/features/queue/item';
import { useAccount } from '@/features/session/context';
import { useCalendar } from '@/features/settings/hooks';
import { useLanguage, useT } from '@/i18n';
import { joined } from '@/i18n/joined';
import { SPACE } from '@/theme';

import { useDescribe } from './use-describe';

const TONES = { failed: 'danger', held: 'warning', waiting: 'neutral' } as const;

export function UnsentCard({ item }: { item: QueueItem }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const { queue } = useAccount();
  const ask = useDialog();
  const showFailure = useFailureDialog();
  const describe = useDescribe();
  const { icon, title, detail, correct } = describe(item);
  const state = item.refusal ? 'failed' : queue.isStuck(item) ? 'held' : 'waiting';
  const moment = formatMoment(item.createdAt, calendar, language);
  const savedAt = detail !== moment && t('unsent.savedAt', { moment });

  const discard = async (): Promise<void> => {
    const lost = queue.discardedWith(item).map(describe);
    const items = lost.map((other) => joined([other.title, other.detail], ', ')).join('\n');
    const confirmed = await ask({
      tone: 'danger',
      icon: 'bin',
      title: t('unsent.discardTitle', { count: lost.length }),
      message: t('unsent.discardMessage', { items }),
      confirm: t('unsent.discard'),
    });
    if (confirmed) await queue.discard(item).catch(showFailure);
  };

  return (
    <RowGroup role="group" aria-label={title}>
      <ListRow
        icon={icon}
        tone={state === 'failed' ? 'danger' : 'primary'}
        title={title}
        detail={joined([detail, savedAt, state === 'held' && t('unsent.heldDetail')], '\n')}
        trailing={<StatusChip label={t(`unsent.${state}`)} tone={TONES[state]} />}
      />
      {item.refusal && (
        <View style={styles.refusal}>
          <Text variant="small" color="danger">
            {item.refusal.message}
          </Text>
          <Row>
            {correct && (
              <Button size="small" variant="tinted" label={t('unsent.correct')} onPress={correct} />
            )}
            <Button
              size="small"
              variant="tinted"
              label={t('unsent.sendAgain')}
              onPress={() => void queue.sendAgain(item).catch(showFailure)}
            />
            <Button
              size="small"
              variant="plain"
              tone="danger"
              label={t('unsent.discard')}
              onPress={discard}
            />
          </Row>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ refusal: { gap: SPACE.md, padding: SPACE.lg } });
