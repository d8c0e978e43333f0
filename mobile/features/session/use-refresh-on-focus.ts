import { useFocusEffect } from '@react-navigation/native';
import type { QueryFilters } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from './context';

// Long enough for the screen to be painted first.
const AFTER_PAINT_MS = 100;

/**
 * A tab stays mounted, and whoever comes back to one is often looking for HR's decision.
 * A list is read again if it is stale, and the one record named by `id` always.
 */
export function useRefreshOnFocus(queryName: string, id?: string): void {
  const { queries } = useAccount();
  useFocusEffect(
    useCallback(() => {
      const focusedAt = Date.now();
      const filter: QueryFilters = {
        ...(id ? { queryKey: [queryName, id] } : { queryKey: [queryName], stale: true }),
        predicate: ({ state }) => state.dataUpdatedAt <= focusedAt,
      };
      const timer = setTimeout(
        () => void queries.refetchQueries(filter, { cancelRefetch: false }),
        AFTER_PAINT_MS,
      );
      return () => clearTimeout(timer);
    }, [queries, queryName, id]),
  );
}
