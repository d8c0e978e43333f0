import { useNavigation } from '@react-navigation/native';
import {
  awaitsRealEnd,
  formatDuration,
  formatSpan,
  isEditableAbsence,
  shiftEndedBy,
  workedMinutesOf,
} from '@timecard/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, IconBadge, ListRow, RowGroup, Text, useReveal } from '@/components';
import type { StandingAbsence } from '@/features/absence/standing';
import { useCalendar } from '@/features/settings/hooks';
import { useTimeBook } from '@/features/time/hooks';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useNow } from '@/hooks/use-now';
import { useLanguage, useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';
import { SPACE } from '@/theme';

import { OpenAbsenceRow } from './open-absence-row';
import { isHeldUp, useDelivery, type Delivery } from './use-delivery';
import { useEndAbsence } from './use-end-absence';
import { useWithdraw } from './use-withdraw';

function Verdict(delivery: Delivery): ReactNode {
  const t = useT();
  const { tone, icon, title, actions } = delivery;
  const message = isHeldUp(delivery)
    ? `${delivery.message} ${t('absence.delivery.urgent')}`
    : delivery.message;
  const reveal = useReveal();
  const view = useRef<View>(null);
  // The sheet may have been scrolled to reach a reason.
  useEffect(() => reveal(view.current, { animated: false }), [reveal]);
  useAnnouncement(`${title}. ${message}`);
  return (
    <>
      <View ref={view} collapsable={false} role="status" style={styles.verdict}>
        <IconBadge name={icon} tone={tone} size={64} round />
        <Text variant="heading" centered style={styles.title}>
          {title}
        </Text>
        <Text variant="small" color="secondary" centered>
          {message}
        </Text>
      </View>
      {actions && (
        <ButtonRow buttons={actions.map((action) => ({ ...action, variant: 'outlined', size: 'small' }))} />
      )}
    </>
  );
}

interface Props {
  absence: StandingAbsence;
  onChangeReason: () => void;
  onClose: () => void;
  /** For an absence that was open before the sheet was: the steps that make way for a new one. */
  replacing?: { askLastDay: () => void; onEnded: () => void };
}

/** What has been reported, whether the employer has it, and how to undo it. */
export function ReportReceipt({ absence, onChangeReason, onClose, replacing }: Props): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const now = useNow();
  const navigation = useNavigation<Navigation>();
  const delivery = useDelivery(absence, onClose);
  const withdraw = useWithdraw(absence, onClose);
  const { endOrAsk } = useEndAbsence(absence, replacing?.onEnded);
  const { entries } = useTimeBook();
  const shift = replacing ? undefined : shiftEndedBy(absence, entries);
  const forgotten = shift && awaitsRealEnd(shift, [absence], now) ? shift : undefined;

  const goOn = (): void => {
    onClose();
    if (forgotten)
      navigation.navigate('Entry', { date: forgotten.date, entryId: forgotten.id, forgotten: 'yes' });
  };

  return (
    <>
      {delivery && <Verdict {...delivery} />}
      <RowGroup>
        <OpenAbsenceRow absence={absence} />
        {shift && (
          <ListRow
            icon="clockOut"
            tone={forgotten ? 'warning' : 'primary'}
            title={t(forgotten ? 'absence.report.realEnd' : 'absence.report.clockedOut', {
              time: calendar.timeOf(absence.fromAt),
            })}
            detail={`${formatSpan(shift.inAt, absence.fromAt, calendar, language)} · ${formatDuration(workedMinutesOf(shift))}`}
          />
        )}
      </RowGroup>
      <View style={styles.buttons}>
        <Button label={t(forgotten ? 'home.setEnd' : 'common.done')} onPress={goOn} />
        {replacing && (
          <Button
            variant="tinted"
            label={t('absence.report.another')}
            onPress={() => endOrAsk(replacing.askLastDay)}
          />
        )}
        {isEditableAbsence(absence) && (
          <ButtonRow
            buttons={[
              { variant: 'plain', label: t('absence.report.changeReason'), onPress: onChangeReason },
              { variant: 'plain', tone: 'danger', label: t('absence.withdraw'), onPress: withdraw },
            ]}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', gap: SPACE.xs },
  title: { marginTop: SPACE.sm },
  buttons: { gap: SPACE.sm },
});
