import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from './context';

/** A tab stays mounted, and whoever comes back to one is often looking for HR's decision. */
export function useRefreshOnFocus(queryName: string): void {
  const { queries } = useAccount();
  useFocusEffect(
    useCallback(
      () => void queries.refetchQueries({ queryKey: [queryName], stale: true }, { cancelRefetch: false }),
      [queries, queryName],
    ),
  );
}
