import { useEffect } from 'react';
import { Modal } from 'react-native';

import { Sheet } from '@/components';
import { Overlay } from '@/components/layout/overlay';
import { useAccount } from '@/features/session/context';
import { OpenAbsenceRow } from '@/screens/absence/open-absence-row';
import { ReasonButtons } from '@/screens/absence/reason-buttons';
import { ReasonStep } from '@/screens/absence/reason-step';
import { ReportNowSheet } from '@/screens/absence/report-now-sheet';
import { ReportReceipt } from '@/screens/absence/report-receipt';
import { DayEntries } from '@/screens/time/day-records';
import { DayScreen } from '@/screens/time/day-screen';

// Just after Home is up, and before the first tab is drawn.
const AFTER_MS = 100;

/** Metro runs a module when it is first named. These are named early, so that no tap has to wait for them. */
export function useLoadAhead(): void {
  const { newId } = useAccount();
  useEffect(() => {
    const name = (): unknown[] => [
      newId(),
      [Modal, Overlay, Sheet, ReportNowSheet, ReasonStep, ReasonButtons, ReportReceipt, OpenAbsenceRow],
      [DayScreen, DayEntries],
    ];
    const timer = setTimeout(name, AFTER_MS);
    return () => clearTimeout(timer);
  }, [newId]);
}
