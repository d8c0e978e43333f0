import { useState, type ReactNode } from 'react';

import { ButtonRow, EmptyState, FilterPills, Notice, QueryState, Screen } from '@/components';
import { useClaims } from '@/features/expenses/hooks';
import { expenseList } from '@/features/expenses/queued-expenses';
import { tripList } from '@/features/expenses/queued-trips';
import { useRefreshOnFocus } from '@/features/session/use-refresh-on-focus';
import { needsConnection } from '@/hooks/use-failure-text';
import { useT } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

import { ClaimMonths } from './claim-months';

type Filter = 'all' | 'expenses' | 'trips';

export function ExpensesScreen({ navigation }: RouteProps<'Expenses'>): ReactNode {
  const t = useT();
  const expenses = useClaims(expenseList);
  const trips = useClaims(tripList);
  const [filter, setFilter] = useState<Filter>('all');
  useRefreshOnFocus(expenseList.name);
  useRefreshOnFocus(tripList.name);

  const error = expenses.error ?? trips.error;
  const refetch = (): Promise<unknown> => Promise.all([expenses.refetch(), trips.refetch()]);
  const hasAny = expenses.records.length + trips.records.length > 0;
  const shown = {
    expenses: filter === 'trips' ? [] : expenses.records,
    trips: filter === 'expenses' ? [] : trips.records,
  };
  const isKnown = hasAny || (expenses.isWhole && trips.isWhole);

  return (
    <Screen
      title={t('common.tabs.Expenses')}
      actions={[
        {
          icon: 'add',
          label: t('expenses.addWithoutReceipt'),
          onPress: () => navigation.navigate('Expense'),
        },
      ]}
      onRefresh={refetch}
    >
      <ButtonRow
        buttons={[
          { label: t('expenses.scan'), icon: 'camera', onPress: () => navigation.navigate('ScanReceipt') },
          {
            label: t('expenses.trip.title'),
            icon: 'trip',
            variant: 'tinted',
            onPress: () => navigation.navigate('Trip'),
          },
        ]}
      />
      {hasAny && error ? (
        <Notice
          tone="neutral"
          icon={needsConnection(error) ? 'offline' : 'alert'}
          title={t(needsConnection(error) ? 'expenses.partOffline' : 'expenses.partFailed')}
          actions={[{ label: t('common.tryAgain'), onPress: () => void refetch() }]}
        />
      ) : null}
      {hasAny && (
        <FilterPills<Filter>
          label={t('expenses.show')}
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: t('common.all') },
            { value: 'expenses', label: t('expenses.filters.expenses') },
            { value: 'trips', label: t('expenses.filters.trips') },
          ]}
        />
      )}
      <QueryState query={{ data: isKnown ? shown : undefined, error, refetch }}>
        {(claims) =>
          claims.expenses.length + claims.trips.length > 0 ? (
            <ClaimMonths {...claims} />
          ) : (
            <EmptyState
              icon={filter === 'trips' ? 'trip' : 'receipt'}
              title={t(`expenses.empty.${filter}`)}
              message={t('expenses.emptyDetail')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
