import { useNavigation } from '@react-navigation/native';
import type { ClockEntry } from '@timecard/domain';
import type { ReactNode } from 'react';

import { Notice, useFailureDialog, type Action } from '@/components';
import type { Shown } from '@/features/queue/item';
import { useAccount } from '@/features/session/context';
import { useT } from '@/i18n';
import { joined } from '@/i18n/joined';
import type { Navigation } from '@/navigation/routes';

/** Says why an entry does not count. One that a lock refused can go again once the lock is gone. */
export function RefusedEntries(props: { entries: readonly Shown<ClockEntry>[]; locked: boolean }): ReactNode {
  const t = useT();
  const { queue } = useAccount();
  const navigation = useNavigation<Navigation>();
  const showFailure = useFailureDialog();
  const refused = props.entries.filter(({ refusal }) => refusal);
  if (refused.length === 0) return null;

  const unlocked = props.locked ? [] : refused.filter(({ refusal }) => refusal?.code === 'period_locked');
  const sendAgain = async (): Promise<void> => {
    for (const item of unlocked.flatMap(({ id }) => queue.stuckOn(id))) await queue.sendAgain(item);
  };
  const again: Action = { label: t('unsent.sendAgain'), onPress: () => void sendAgain().catch(showFailure) };
  const show: Action = { label: t('unsent.show'), onPress: () => navigation.navigate('Unsent') };
  const first = refused.find((entry) => !unlocked.includes(entry));
  const correct = first &&
    !props.locked && {
      label: t('unsent.correct'),
      onPress: () => navigation.navigate('Entry', { date: first.date, entryId: first.id }),
    };
  return (
    <Notice
      tone="danger"
      title={t('time.refused', { count: refused.length })}
      message={joined([first?.refusal?.message ?? t('time.refusedByLock'), t('time.refusedKept')], ' ')}
      actions={[...(unlocked.length > 0 ? [again] : correct ? [correct] : []), show]}
    />
  );
}
