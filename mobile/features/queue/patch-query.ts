import type { QueryClient } from '@tanstack/react-query';

/** Changes cached data without making it look freshly read. */
export function patchQuery<Data>(
  queries: QueryClient,
  key: string[],
  patch: (data: Data | undefined) => Data,
): void {
  queries.setQueryData<Data>(key, patch, { updatedAt: queries.getQueryState(key)?.dataUpdatedAt ?? 0 });
}
