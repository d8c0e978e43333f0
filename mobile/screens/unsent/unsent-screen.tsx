import { useState, type ReactNode } from 'react';

import { Button, EmptyState, Screen, showToast, Text, useFirstFew } from '@/components';
import { useUnsentItems } from '@/features/queue/hooks';
import { useAccount } from '@/features/session/context';
import { useT } from '@/i18n';

import { UnsentCard } from './unsent-card';

// A long queue is redrawn after each item that is sent, so only its start is shown at first.
const PAGE_SIZE = 20;

export function UnsentScreen(): ReactNode {
  const t = useT();
  const { queue, senders, sendNow } = useAccount();
  const items = useUnsentItems();
  const [sending, setSending] = useState(false);
  const stuck = items.filter((item) => queue.isStuck(item));
  const waiting = items.filter((item) => !stuck.includes(item));
  const [shown, showAll] = useFirstFew([...stuck, ...waiting], stuck.length + PAGE_SIZE);

  const send = async (): Promise<void> => {
    setSending(true);
    await sendNow();
    setSending(false);
    if (Object.values(senders).some((lane) => lane.hasUnsent()))
      showToast(t('unsent.stillStalled'), 'warning');
  };

  return (
    <Screen
      title={t('unsent.title')}
      footer={
        waiting.length > 0 && <Button label={t('unsent.sendNow')} icon="send" busy={sending} onPress={send} />
      }
    >
      {items.length === 0 ? (
        <EmptyState
          icon="checkCircle"
          tone="success"
          title={t('unsent.empty')}
          message={t('unsent.emptyDetail')}
        />
      ) : (
        <Text variant="small" color="secondary">
          {t('unsent.explanation')}
        </Text>
      )}
      {shown.map((item) => (
        <UnsentCard key={item.key} item={item} />
      ))}
      {showAll}
    </Screen>
  );
}
