import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import { useOpenAbsence } from '@/features/absence/standing';
import { useAccount } from '@/features/session/context';

import { AwayCard } from './away-card';
import { ReportNowButton } from './report-now-button';
import { UndeliveredNotices } from './undelivered-notices';
import { useWelcomeBack } from './use-end-absence';

/** A clock-in on the first day ends the absence without a question, so it must not go unmentioned. */
function useWelcomeAtClockIn(openId: string | undefined): void {
  const { timeBook } = useAccount();
  const welcomeBack = useWelcomeBack();
  const lastOpenId = useRef(openId);
  const noteChange = useEffectEvent(() => {
    const { absences, openEntry } = timeBook.get();
    const ended = absences.find(({ id, toAt }) => id === lastOpenId.current && toAt === openEntry?.inAt);
    lastOpenId.current = openId;
    if (ended) welcomeBack(ended);
  });
  useEffect(() => noteChange(), [openId]);
}

/** Home's part under the clock. Whoever is at work, if only part of the day, can fall ill. */
export function HomeAbsence(): ReactNode {
  const open = useOpenAbsence();
  useWelcomeAtClockIn(open?.id);
  return (
    <>
      {open && <AwayCard absence={open} />}
      <ReportNowButton variant="outlined" hidden={open?.partDayPercent === 100 && !open.clockedInAt} />
      <UndeliveredNotices />
    </>
  );
}
