import type { ReactNode } from 'react';

import { Notice, QueryState, type Loadable } from '@/components';
import { needsConnection } from '@/hooks/use-failure-text';
import { useT } from '@/i18n';

interface Props<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** `QueryState` that also says when what it shows could not be read again. */
export function LiveState<Data>({ query, children }: Props<Data>): ReactNode {
  const t = useT();
  return (
    <>
      {query.data !== undefined && needsConnection(query.error) && (
        <Notice
          tone="warning"
          icon="offline"
          title={t('common.connectionNeeded')}
          message={t('common.connectionAdvice')}
          actions={[{ label: t('common.tryAgain'), onPress: () => void query.refetch() }]}
          announce
        />
      )}
      <QueryState query={query}>{children}</QueryState>
    </>
  );
}
