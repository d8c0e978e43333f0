import type { AbsenceRequest, AbsenceStatus } from '@timecard/domain';
import type { ReactNode } from 'react';

import { StatusChip } from '@/components';
import { useT } from '@/i18n';
import type { Tone } from '@/theme';

import type { SyncState } from '../queue/item';

export const STATUS_TONES: Record<AbsenceStatus, Tone> = {
  draft: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
  registered: 'primary',
};

export function AbsenceStatusChip({
  absence,
}: {
  absence: AbsenceRequest & { syncState?: SyncState };
}): ReactNode {
  const t = useT();
  const { status, syncState, receivedAt } = absence;
  // Nobody is going to decide on a request that never arrived.
  if (syncState === 'failed' && receivedAt === null)
    return <StatusChip label={t('unsent.failed')} tone="danger" />;
  return <StatusChip label={t(`absence.status.${status}`)} tone={STATUS_TONES[status]} />;
}
