import { useMemo, useState, type ReactNode } from 'react';

import { Sheet, useOneAtATime } from '@/components';
import { changeAbsence } from '@/features/absence/absence-actions';
import { useOpenAbsence, useStandingAbsence } from '@/features/absence/standing';
import { useAccount } from '@/features/session/context';
import { RecordsInFront } from '@/features/session/records';
import { useT } from '@/i18n';

import { LastDaySheet } from './last-day-sheet';
import { ReasonButtons } from './reason-buttons';
import { ReasonStep } from './reason-step';
import { ReportReceipt } from './report-receipt';

type Step = 'reason' | 'receipt' | 'changeReason' | 'lastDay';

interface Props {
  onClose: () => void;
}

function Steps({ onClose }: Props): ReactNode {
  const t = useT();
  const account = useAccount();
  const run = useOneAtATime();
  const [earlier] = useState(useOpenAbsence());
  const [step, setStep] = useState<Step>(!earlier ? 'reason' : earlier.clockedInAt ? 'lastDay' : 'receipt');
  const [reportedId, setReportedId] = useState<string>();
  const absence = useStandingAbsence(reportedId ?? earlier?.id);

  // The report reaches the records just before it ends this step, which need not be redrawn for that.
  const reasonSheet = useMemo(() => {
    const onReported = (id: string): void => {
      setReportedId(id);
      setStep('receipt');
    };
    return (
      <Sheet title={t('absence.reportNow')} onClose={onClose}>
        <ReasonStep onReported={onReported} onClose={onClose} />
      </Sheet>
    );
  }, [onClose, t]);
  if (step === 'reason' || !absence) return reasonSheet;

  if (step === 'lastDay')
    return <LastDaySheet absence={absence} onClose={onClose} onNext={() => setStep('reason')} />;

  if (step === 'changeReason') {
    const change = async (reasonCode: string): Promise<void> => {
      if (reasonCode !== absence.reasonCode) await changeAbsence(account, absence.id, { reasonCode });
      setStep('receipt');
    };
    return (
      <Sheet title={t('absence.report.changeReason')} onClose={() => setStep('receipt')}>
        <ReasonButtons current={absence.reasonCode} onChoose={(code) => run(() => change(code))} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t(reportedId ? 'absence.report.title' : 'absence.report.already')} onClose={onClose}>
      <ReportReceipt
        absence={absence}
        onChangeReason={() => setStep('changeReason')}
        onClose={onClose}
        replacing={
          reportedId ? undefined : { askLastDay: () => setStep('lastDay'), onEnded: () => setStep('reason') }
        }
      />
    </Sheet>
  );
}

/** Reports an absence from now. Only one can be open, so an earlier one is shown or ended first. */
export function ReportNowSheet(props: Props): ReactNode {
  return (
    <RecordsInFront>
      <Steps {...props} />
    </RecordsInFront>
  );
}
