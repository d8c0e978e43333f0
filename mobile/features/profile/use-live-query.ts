import { useIsFocused } from '@react-navigation/native';
import { onlineManager, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** For what is never stored on the phone. It is read as its screen is made, and whenever that comes into view. */
export function useLiveQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  const enabled = useIsFocused();
  const query = useQuery({ ...options, enabled: (cached) => enabled || !cached.isFetched(), staleTime: 0 });
  const { refetch } = query;
  // Being offline is only a hint, so a call decides whether a connection is missing.
  useEffect(
    () => onlineManager.subscribe((online) => void (enabled && !online && refetch())),
    [enabled, refetch],
  );
  return query;
}
