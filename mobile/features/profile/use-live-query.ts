import { useNavigation } from '@react-navigation/native';
import { onlineManager, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRefreshOnFocus } from '../session/use-refresh-on-focus';

/** For what is never stored on the phone. It is read as its screen is made, and whenever that comes into view. */
export function useLiveQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  // Asked each time, since `useIsFocused` would redraw the screen whenever it comes or goes.
  const navigation = useNavigation();
  const query = useQuery({
    ...options,
    enabled: (cached) => navigation.isFocused() || !cached.isFetched(),
    staleTime: 0,
  });
  const { refetch } = query;
  useRefreshOnFocus(options.queryKey[0] as string);
  // Being offline is only a hint, so a call decides whether a connection is missing.
  useEffect(
    () => onlineManager.subscribe((online) => void (!online && navigation.isFocused() && refetch())),
    [navigation, refetch],
  );
  return query;
}
