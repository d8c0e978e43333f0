import { useEffect } from 'react';
import { Modal } from 'react-native';

import { Sheet } from '@/components';
import { ReportNowSheet } from '@/screens/absence/report-now-sheet';
import { ReportReceipt } from '@/screens/absence/report-receipt';
import { DayEntries } from '@/screens/time/day-records';
import { DayScreen } from '@/screens/time/day-screen';

// Just after Home is up, and before the first tab is drawn.
const AFTER_MS = 100;

/** Metro runs a module when it is first named. These are named early, so that no tap has to wait for them. */
export function useLoadAhead(): void {
  useEffect(() => {
    const timer = setTimeout(
      () => [Modal, Sheet, ReportNowSheet, ReportReceipt, DayScreen, DayEntries],
      AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}
