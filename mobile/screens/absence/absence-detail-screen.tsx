import { useNavigation } from '@react-navigation/native';
import { formatMoment, isEditableAbsence, isOpenAbsence } from '@timecard/domain';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { Button, ButtonRow, Notice, Screen } from '@/components';
import { markDecisionSeen } from '@/features/absence/absence-actions';
import { useAbsences } from '@/features/absence/hooks';
import { useStandingAbsence, type StandingAbsence } from '@/features/absence/standing';
import { STATUS_TONES } from '@/features/absence/status-chip';
import { useAccount } from '@/features/session/context';
import { useCalendar } from '@/features/settings/hooks';
import { ZoneNote } from '@/features/settings/zone-note';
import { useLanguage, useT } from '@/i18n';
import type { Navigation, RouteProps } from '@/navigation/routes';

import { AbsenceFacts } from './absence-facts';
import { LastDaySheet } from './last-day-sheet';
import { MissingAbsence } from './missing-absence';
import { useDelivery } from './use-delivery';
import { useEndAbsence } from './use-end-absence';
import { useWithdraw } from './use-withdraw';

/** HR's answer. Showing it clears its to-do. */
function Decision({ absence }: { absence: StandingAbsence }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const account = useAccount();
  const { id, status, decidedAt, decisionNote, decisionSeen } = absence;
  const marked = useRef(false);
  useEffect(() => {
    if (!decidedAt || decisionSeen || marked.current) return;
    marked.current = true;
    // If this can't be stored, the to-do simply stays.
    markDecisionSeen(account, id).catch(() => undefined);
  }, [account, decidedAt, decisionSeen, id]);

  if (!decidedAt) return null;
  const title = `${t(`absence.status.${status}`)} ${formatMoment(decidedAt, calendar, language)}`;
  return <Notice tone={STATUS_TONES[status]} title={title} message={decisionNote} />;
}

function AbsenceDetail({ absence }: { absence: StandingAbsence }): ReactNode {
  const t = useT();
  const navigation = useNavigation<Navigation>();
  const { sendNow } = useAccount();
  const { refetch } = useAbsences();
  const delivery = useDelivery(absence);
  const withdraw = useWithdraw(absence, absence.refusedOutright ? navigation.goBack : undefined);
  const { endOrAsk } = useEndAbsence(absence);
  const [asksLastDay, setAsksLastDay] = useState(false);
  const isOpen = isOpenAbsence(absence) && !absence.refusedOutright;
  const isEditable = isEditableAbsence(absence);
  const edit = (): void => navigation.navigate('AbsenceForm', { absenceId: absence.id });

  const buttons = (
    <>
      {isOpen && <Button label={t('absence.back')} onPress={() => endOrAsk(() => setAsksLastDay(true))} />}
      {isEditable && (
        <ButtonRow
          buttons={[
            { variant: 'tinted', icon: 'edit', label: t('common.edit'), onPress: edit },
            {
              variant: 'tinted',
              tone: 'danger',
              icon: 'undo',
              label: t('absence.withdraw'),
              onPress: withdraw,
            },
          ]}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('absence.detail.title')}
      footer={(isOpen || isEditable) && buttons}
      onRefresh={() => Promise.all([sendNow(), refetch()])}
    >
      <Decision absence={absence} />
      {delivery && (!absence.decidedAt || absence.syncState !== 'synced') && (
        <Notice {...delivery} announce />
      )}
      <AbsenceFacts absence={absence} />
      <ZoneNote />
      {asksLastDay && isOpen && <LastDaySheet absence={absence} onClose={() => setAsksLastDay(false)} />}
    </Screen>
  );
}

export function AbsenceDetailScreen({ route }: RouteProps<'AbsenceDetail'>): ReactNode {
  const absence = useStandingAbsence(route.params.absenceId);
  return absence ? <AbsenceDetail key={absence.id} absence={absence} /> : <MissingAbsence />;
}
