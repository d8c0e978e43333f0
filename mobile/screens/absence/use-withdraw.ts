import { shiftToResume, type AbsenceRequest } from '@timecard/domain';

import { showToast, useDialog, useOneAtATime } from '@/components';
import { takeBackAbsence } from '@/features/absence/absence-actions';
import { useAbsenceName } from '@/features/absence/wording';
import { useAccount } from '@/features/session/context';
import { useCalendar } from '@/features/settings/hooks';
import { changeEntry } from '@/features/time/clock-actions';
import { useT } from '@/i18n';

/** Asks, withdraws, and offers to resume a shift that the report has only just ended. */
export function useWithdraw(absence: AbsenceRequest, onWithdrawn?: () => void): () => void {
  const t = useT();
  const account = useAccount();
  const calendar = useCalendar();
  const nameOf = useAbsenceName();
  const ask = useDialog();
  const run = useOneAtATime();

  const withdraw = async (): Promise<void> => {
    const confirmed = await ask({
      tone: 'danger',
      icon: 'undo',
      title: t('absence.withdrawal.title'),
      message: t('absence.withdrawal.message', { absence: nameOf(absence) }),
      confirm: t('absence.withdraw'),
      cancel: t('absence.withdrawal.keep'),
    });
    if (!confirmed) return;
    await takeBackAbsence(account, absence.id);
    onWithdrawn?.();

    const shift = shiftToResume(absence, account.timeBook.get().counted.entries, account.now());
    if (!shift) return showToast(t('absence.withdrawal.done'));
    const resumes = await ask({
      icon: 'clockIn',
      title: t('absence.withdrawal.resumeTitle'),
      message: t('absence.withdrawal.resumeMessage', { time: calendar.timeOf(absence.fromAt) }),
      confirm: t('absence.withdrawal.resume'),
      cancel: t('absence.withdrawal.stayOut'),
    });
    if (resumes) await changeEntry(account, shift.id, { outAt: null });
  };
  return () => run(withdraw);
}
