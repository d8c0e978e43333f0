import type { Claim, ClaimStatus } from '@timecard/domain';
import type { ReactNode } from 'react';

import { StatusChip } from '@/components';
import type { Shown } from '@/features/queue/item';
import { useT } from '@/i18n';
import type { Tone } from '@/theme';

const TONES: Record<ClaimStatus, Tone> = {
  draft: 'neutral',
  submitted: 'primary',
  returned: 'warning',
  approved: 'success',
  paid: 'success',
};

/** Says "Submitted" only once the employer has it. */
export function ClaimChip({ claim: { status, syncState } }: { claim: Shown<Claim> }): ReactNode {
  const t = useT();
  if (syncState === 'failed') return <StatusChip label={t('unsent.failed')} tone="danger" />;
  if (syncState === 'local' && status === 'submitted')
    return <StatusChip label={t('unsent.notYet')} tone="neutral" icon="unsent" />;
  return (
    <StatusChip
      label={t(`expenses.status.${status}`)}
      tone={TONES[status]}
      icon={status === 'paid' ? 'check' : undefined}
    />
  );
}
