import { useNavigation } from '@react-navigation/native';
import type { Claim } from '@timecard/domain';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import type { Shown } from '@/features/queue/item';
import { useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';

/** What stands between a claim and its payment. */
export function ClaimNotices({ claim }: { claim: Shown<Claim> }): ReactNode {
  const t = useT();
  const navigation = useNavigation<Navigation>();
  const { status, syncState, refusal, returnNote } = claim;
  const seeUnsent = { label: t('unsent.show'), onPress: () => navigation.navigate('Unsent') };
  return (
    <>
      {refusal && (
        <Notice tone="danger" title={t('expenses.refused')} message={refusal.message} actions={[seeUnsent]} />
      )}
      {status === 'returned' && (
        <Notice tone="warning" icon="undo" title={t('expenses.returnedTitle')} message={returnNote} />
      )}
      {status === 'submitted' && syncState === 'local' && (
        <Notice tone="neutral" icon="unsent" message={t('expenses.unsentDetail')} />
      )}
    </>
  );
}
