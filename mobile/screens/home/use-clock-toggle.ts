import { AccessibilityInfo } from 'react-native';

import { useFailureDialog } from '@/components';
import { useClockLocation } from '@/features/location/use-clock-location';
import { useAccount } from '@/features/session/context';
import { clockIn, clockOut } from '@/features/time/clock-actions';
import { useTimeBook } from '@/features/time/hooks';
import { useT } from '@/i18n';
import { hapticSuccess } from '@/services/haptics';

/** `toggle` resolves to whether the tap was stored: the second half of a double tap is not. */
export function useClockToggle(): { clockedIn: boolean; toggle: () => Promise<boolean> } {
  const t = useT();
  const account = useAccount();
  const { openEntry } = useTimeBook();
  const { locate, afterClocking } = useClockLocation();
  const showFailure = useFailureDialog();

  const toggle = async (): Promise<boolean> => {
    const tap = openEntry ? clockOut(account, openEntry.id, locate) : clockIn(account, locate);
    if (!(await tap.catch(showFailure))) return false;
    hapticSuccess();
    AccessibilityInfo.announceForAccessibility(t(openEntry ? 'home.clockedOut' : 'home.clockedIn'));
    // The time is stored. A notice that could not be is tried again at the next tap.
    afterClocking().catch(() => undefined);
    return true;
  };
  return { clockedIn: openEntry !== undefined, toggle };
}
