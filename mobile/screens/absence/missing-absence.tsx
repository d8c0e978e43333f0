import type { ReactNode } from 'react';

import { EmptyState, QueryState, Screen } from '@/components';
import { useAbsences } from '@/features/absence/hooks';
import { useT } from '@/i18n';

/** In place of a request that the phone does not have, or not yet. */
export function MissingAbsence(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('common.tabs.Absence')}>
      <QueryState query={useAbsences()}>
        {() => (
          <EmptyState
            icon="absence"
            tone="neutral"
            title={t('absence.detail.missing')}
            message={t('absence.detail.missingAdvice')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
