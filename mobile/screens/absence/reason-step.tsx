import { useNavigation } from '@react-navigation/native';
import { attempt, formatMoment, isLongShift, Refusal } from '@timecard/domain';
import { useState, type ReactNode } from 'react';

import { Button, Notice, Text, useOneAtATime } from '@/components';
import { checkReportNow, reportAbsenceNow } from '@/features/absence/absence-actions';
import { useAccount } from '@/features/session/context';
import { useCalendar } from '@/features/settings/hooks';
import { useTimeBook } from '@/features/time/hooks';
import { useNow } from '@/hooks/use-now';
import { useLanguage, useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';
import { hapticSuccess } from '@/services/haptics';

import { ReasonButtons, useSuddenReasons } from './reason-buttons';

function ClockOutWarning(): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const now = useNow();
  const { openEntry } = useTimeBook();
  if (!openEntry) return null;
  const message = isLongShift(openEntry, now)
    ? t('absence.report.clocksOutLong', { moment: formatMoment(openEntry.inAt, calendar, language) })
    : t('absence.report.clocksOut');
  return <Notice tone="warning" icon="clockOut" message={message} />;
}

interface Props {
  onReported: (absenceId: string) => void;
  onClose: () => void;
}

/** Says what a tap on a reason is going to do, and does it. */
export function ReasonStep({ onReported, onClose }: Props): ReactNode {
  const t = useT();
  const language = useLanguage();
  const account = useAccount();
  const navigation = useNavigation<Navigation>();
  const run = useOneAtATime();
  const [anyReason] = useSuddenReasons();
  // Worked out once, or the new report would be seen to clash with itself.
  const [expected] = useState(() => anyReason && attempt(() => checkReportNow(account, anyReason.code)));
  const clashId = expected instanceof Refusal ? expected.details.refId : undefined;

  const report = async (reasonCode: string): Promise<void> => {
    const reported = await reportAbsenceNow(account, reasonCode);
    if (!reported) return;
    hapticSuccess();
    onReported(reported.absenceId);
  };
  const showClash = (absenceId: string): void => {
    onClose();
    navigation.navigate('AbsenceDetail', { absenceId });
  };
  const openForm = (): void => {
    onClose();
    navigation.navigate('AbsenceForm');
  };

  return (
    <>
      <Text color="secondary">
        {t(anyReason ? 'absence.report.explanation' : 'absence.report.noReasons')}
      </Text>
      {expected instanceof Refusal && (
        <Notice
          tone="danger"
          title={t('absence.report.expectedRefusal')}
          message={expected.words[language]}
          actions={
            clashId ? [{ label: t('absence.delivery.showClash'), onPress: () => showClash(clashId) }] : []
          }
        />
      )}
      {anyReason && <ClockOutWarning />}
      {anyReason && <ReasonButtons onChoose={(code) => run(() => report(code))} />}
      <Button
        variant={anyReason ? 'plain' : 'filled'}
        icon="calendar"
        label={t(anyReason ? 'absence.report.withDates' : 'absence.newRequest')}
        onPress={openForm}
      />
    </>
  );
}
