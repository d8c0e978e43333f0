import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Page, Payslip } from '@timecard/domain';

import { PDF_TYPE } from '@/services/pdf';

import { allPages } from '../api/all-pages';
import { getFile, type Bytes } from '../api/get-file';
import { useLiveQuery } from '../profile/use-live-query';
import { useAccount } from '../session/context';

/** Latest pay date first. */
export function usePayslips(): UseQueryResult<Payslip[]> {
  const { api } = useAccount();
  return useLiveQuery({
    queryKey: ['payslips'],
    queryFn: ({ signal }) =>
      allPages((cursor) =>
        api.call<Page<Payslip>>({ url: '/payslips', params: { cursor }, proof: 'items', signal }),
      ),
  });
}

/** The PDF itself, which is held in memory only while it is shown. */
export function usePayslipFile(fileId: string): UseQueryResult<Bytes> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['payslipFile', fileId],
    queryFn: ({ signal }) => getFile(api, fileId, PDF_TYPE, signal),
    gcTime: 0,
    staleTime: Infinity,
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
  });
}
