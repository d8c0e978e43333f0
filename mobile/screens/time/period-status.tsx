import { formatMoment, type PeriodState, type PeriodStatus } from '@timecard/domain';
import type { ReactNode } from 'react';

import { Notice, StatusChip, type IconName } from '@/components';
import { useT } from '@/i18n';
import { joined } from '@/i18n/joined';
import type { Tone } from '@/theme';

import { useVoice } from './wording';

const LOOKS: Record<PeriodStatus, { tone: Tone; icon?: IconName }> = {
  open: { tone: 'primary' },
  complete: { tone: 'neutral', icon: 'lock' },
  approved: { tone: 'success', icon: 'lock' },
  reopened: { tone: 'warning', icon: 'unlock' },
};

export function PeriodStatusChip({ status }: { status: PeriodStatus }): ReactNode {
  const t = useT();
  return <StatusChip label={t(`time.status.${status}`)} {...LOOKS[status]} />;
}

/** Where a report stands with HR, and what has been said about it. */
export function PeriodStatusNotice({ period }: { period: PeriodState }): ReactNode {
  const { t, language, calendar } = useVoice();
  const { status, note, reopenRequestedAt, reopenRequestNote } = period;
  if (status === 'open') return null;
  const moment = reopenRequestedAt && formatMoment(reopenRequestedAt, calendar, language);
  const message = [
    note && t('time.lock.note', { note }),
    moment && t('time.lock.asked', { moment, note: reopenRequestNote }),
    status === 'reopened' && t('time.lock.reopenedAdvice'),
  ];
  return <Notice {...LOOKS[status]} title={t(`time.lock.${status}`)} message={joined(message, '\n')} />;
}
