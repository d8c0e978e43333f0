import { useNavigation } from '@react-navigation/native';

import { useStandingAbsences } from '@/features/absence/standing';
import { STATUS_TONES } from '@/features/absence/status-chip';
import { reasonIcon, useAbsenceName } from '@/features/absence/wording';
import { useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';

import type { Todo } from '../home/todo';

/** Each of HR's decisions, until it is opened. */
export function useDecisionTodos(): Todo[] {
  const t = useT();
  const nameOf = useAbsenceName();
  const navigation = useNavigation<Navigation>();
  return useStandingAbsences()
    .filter(({ decidedAt, decisionSeen }) => decidedAt !== null && !decisionSeen)
    .map((absence) => ({
      key: `absence ${absence.id}`,
      icon: reasonIcon(absence.reasonCode),
      tone: STATUS_TONES[absence.status],
      title: t('absence.decided', { status: t(`absence.status.${absence.status}`).toLowerCase() }),
      detail: nameOf(absence),
      onPress: () => navigation.navigate('AbsenceDetail', { absenceId: absence.id }),
    }));
}
