import { isEditableAbsence } from '@timecard/domain';

import { absenceCreate, absenceEdit, absenceReturn, absenceWithdraw } from '@/features/absence/queued';
import { absenceName } from '@/features/absence/wording';
import { cachedSettings } from '@/features/settings/query';

import type { Describer } from '../unsent/describer';

export const describeAbsence: Describer = (item, { t, language, account, navigation }) => {
  const absenceId = item.recordId;
  const absence = account.timeBook.get().absences.find(({ id }) => id === absenceId);
  const detail = absence && absenceName(absence, cachedSettings(account.queries), language);
  const correct =
    absence && isEditableAbsence(absence)
      ? (): void => navigation.navigate('AbsenceForm', { absenceId })
      : undefined;

  if (absenceCreate.matches(item)) {
    const title = t(item.input.status === 'draft' ? 'absence.unsent.draft' : 'absence.unsent.created');
    return { icon: 'absence', title, detail, correct };
  }
  if (absenceEdit.matches(item)) return { icon: 'edit', title: t('absence.unsent.edited'), detail, correct };
  if (absenceReturn.matches(item))
    return { icon: 'calendarCheck', title: t('absence.unsent.ended'), detail, correct };
  return absenceWithdraw.matches(item)
    ? { icon: 'undo', title: t('absence.unsent.withdrawn'), detail }
    : undefined;
};
