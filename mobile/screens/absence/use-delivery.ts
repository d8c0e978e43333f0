import { useNavigation } from '@react-navigation/native';
import { formatMoment } from '@timecard/domain';

import type { Action, IconName } from '@/components';
import type { StandingAbsence } from '@/features/absence/standing';
import { useSendingStalled } from '@/features/queue/hooks';
import { useCalendar } from '@/features/settings/hooks';
import { useLanguage, useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';
import type { Tone } from '@/theme';

export interface Delivery {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  actions?: Action[];
}

/** Stuck or refused, as opposed to received or simply on its way. */
export const isHeldUp = ({ tone }: Delivery): boolean => tone === 'warning' || tone === 'danger';

/** What the employer knows of a request. `onLeave` runs before one of its actions opens another screen. */
export function useDelivery(absence: StandingAbsence, onLeave?: () => void): Delivery | undefined {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const stalled = useSendingStalled();
  const navigation = useNavigation<Navigation>();
  const { status, syncState, receivedAt, refusal } = absence;

  const leading = (label: string, open: () => void): Action => ({
    label,
    onPress: () => {
      onLeave?.();
      open();
    },
  });

  if (refusal) {
    const { message, refId } = refusal;
    const toClash = refId
      ? [
          leading(t('absence.delivery.showClash'), () =>
            navigation.push('AbsenceDetail', { absenceId: refId }),
          ),
        ]
      : [];
    return {
      tone: 'danger',
      icon: 'alert',
      title: t(receivedAt ? 'absence.delivery.changeRefused' : 'absence.delivery.refused'),
      message,
      actions: [...toClash, leading(t('absence.delivery.resolve'), () => navigation.navigate('Unsent'))],
    };
  }
  if (status === 'draft') {
    return {
      tone: 'neutral',
      icon: 'lock',
      title: t('absence.delivery.draft'),
      message: t('absence.delivery.draftAdvice'),
    };
  }
  if (status === 'withdrawn' && (!receivedAt || syncState === 'synced')) return undefined;
  if (syncState === 'local' || !receivedAt) {
    return {
      tone: stalled ? 'warning' : 'neutral',
      icon: 'unsent',
      title: t(receivedAt ? 'absence.delivery.changeNotYet' : 'absence.delivery.notYet'),
      message: t(stalled ? 'absence.delivery.stalled' : 'absence.delivery.sending'),
    };
  }
  return {
    tone: 'success',
    icon: 'checkCircle',
    title: t('absence.delivery.told'),
    message: t('absence.delivery.received', { moment: formatMoment(receivedAt, calendar, language) }),
  };
}
