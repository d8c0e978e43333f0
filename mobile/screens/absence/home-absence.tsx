import type { ReactNode } from 'react';

import { useOpenAbsence } from '@/features/absence/standing';

import { AwayCard } from './away-card';
import { ReportNowButton } from './report-now-button';
import { UndeliveredNotices } from './undelivered-notices';

/** Home's part under the clock. Whoever is at work, if only part of the day, can fall ill. */
export function HomeAbsence(): ReactNode {
  const open = useOpenAbsence();
  return (
    <>
      {open && <AwayCard absence={open} />}
      <ReportNowButton variant="outlined" hidden={open?.partDayPercent === 100 && !open.clockedInAt} />
      <UndeliveredNotices />
    </>
  );
}
