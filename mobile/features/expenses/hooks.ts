import { useQuery } from '@tanstack/react-query';
import type { Claim } from '@timecard/domain';
import { useMemo } from 'react';

import type { Loadable } from '@/components';

import { useQueueItems } from '../queue/hooks';
import type { Shown } from '../queue/item';
import { useAccount } from '../session/context';
import { getReceipt } from './calls';
import type { Receipt } from './claim-actions';
import type { ClaimList } from './claim-list';
import { awaitsUpload } from './queued-expenses';

export interface Claims<Record> {
  /** What is known so far, which is at least all that is unsent. */
  records: Shown<Record>[];
  /** The server's list has been read since the app started. */
  isWhole: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function useClaims<Record extends Claim>(list: ClaimList<Record>): Claims<Record> {
  const account = useAccount();
  const items = useQueueItems();
  const { data, dataUpdatedAt, error, refetch } = useQuery(list.query(account.api));
  const records = useMemo(
    () => [...list.overlay(account, data, items).shown.values()],
    [account, data, items, list],
  );
  return { records, isWhole: dataUpdatedAt > 0, error, refetch };
}

/** What an `Image` can show: from the phone while the receipt is unsent, and then from the server. */
export function useReceiptUri(receipt: NonNullable<Receipt>): Loadable<string> {
  const { api, receipts } = useAccount();
  const items = useQueueItems();
  const fileId = 'fileId' in receipt ? receipt.fileId : '';
  const isUnsent = awaitsUpload(fileId, items);
  const { data, error, refetch } = useQuery({
    queryKey: ['receipt', fileId, isUnsent],
    queryFn: async ({ signal }) =>
      (isUnsent && (await receipts.uriOf(fileId))) || getReceipt(api, fileId, signal),
    enabled: fileId !== '',
    staleTime: 'static',
    gcTime: 0,
  });
  return { data: 'uri' in receipt ? receipt.uri : data, error, refetch };
}
