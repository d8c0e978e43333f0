import { isEditableClaim, type Claim } from '@timecard/domain';
import { useState, type ReactNode } from 'react';

import { EmptyState, QueryState, Screen, Text } from '@/components';
import type { ClaimList } from '@/features/expenses/claim-list';
import { useClaims } from '@/features/expenses/hooks';
import type { Shown } from '@/features/queue/item';
import { useT } from '@/i18n';

import { ClaimNotices } from './claim-notices';

interface Props<Record extends Claim> {
  title: string;
  list: ClaimList<Record>;
  id: string;
  formOf: (claim: Shown<Record>) => ReactNode;
  detailsOf: (claim: Shown<Record>) => ReactNode;
}

/** A saved expense or trip: its form while it can be changed, and otherwise what was submitted. */
export function ClaimPage<Record extends Claim>({
  title,
  list,
  id,
  formOf,
  detailsOf,
}: Props<Record>): ReactNode {
  const t = useT();
  const { records, isWhole, error, refetch } = useClaims(list);
  const claim = records.find((record) => record.id === id);

  // Once open, the form stays whatever happens to its record, so that nothing typed is lost.
  const [opened, setOpened] = useState<Shown<Record>>();
  if (!opened && claim && isEditableClaim(claim)) setOpened(claim);
  if (opened) return formOf(claim && isEditableClaim(claim) ? claim : opened);

  return (
    <Screen title={title} onRefresh={refetch}>
      <QueryState query={{ data: claim ?? (isWhole ? null : undefined), error, refetch }}>
        {(found) =>
          found ? (
            <>
              <ClaimNotices claim={found} />
              {detailsOf(found)}
              {found.status !== 'paid' && (
                <Text variant="caption" color="muted" centered>
                  {t('expenses.readOnly')}
                </Text>
              )}
            </>
          ) : (
            <EmptyState
              icon="inbox"
              tone="neutral"
              title={t('expenses.gone')}
              message={t('expenses.goneDetail')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
