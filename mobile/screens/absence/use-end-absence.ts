import { endWithoutAsking, formatAbsenceTimes, type AbsenceRequest, type Instant } from '@timecard/domain';

import { showToast, useOneAtATime } from '@/components';
import { comeBack } from '@/features/absence/absence-actions';
import { useAccount } from '@/features/session/context';
import { useCalendar } from '@/features/settings/hooks';
import { useLanguage, useT } from '@/i18n';
import { hapticSuccess } from '@/services/haptics';

/** Confirms what an absence came to. */
export function useWelcomeBack(): (ended: AbsenceRequest) => void {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  return (ended) =>
    showToast(t('absence.away.ended', { times: formatAbsenceTimes(ended, calendar, language) }));
}

interface Ending {
  endAt: (toAt: Instant) => Promise<void>;
  /** "I'm back": ends it now on the day it began, and otherwise calls `askLastDay`. */
  endOrAsk: (askLastDay: () => void) => void;
}

/** Unless `onEnded` leads on to something else, the employee is welcomed back. */
export function useEndAbsence(absence: AbsenceRequest, onEnded?: () => void): Ending {
  const welcomeBack = useWelcomeBack();
  const calendar = useCalendar();
  const account = useAccount();
  const run = useOneAtATime();

  const endAt = async (toAt: Instant): Promise<void> => {
    await comeBack(account, absence.id, toAt);
    hapticSuccess();
    if (onEnded) onEnded();
    else welcomeBack({ ...absence, toAt });
  };
  return {
    endAt,
    endOrAsk(askLastDay) {
      const toAt = endWithoutAsking(absence, calendar, account.now());
      if (toAt) run(() => endAt(toAt));
      else askLastDay();
    },
  };
}
