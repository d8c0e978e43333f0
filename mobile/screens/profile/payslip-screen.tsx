import { formatDate, type Payslip } from '@timecard/domain';
import { useEffect, useMemo, type ReactNode } from 'react';

import { ButtonRow, EmptyState, QueryState, Screen, showToast, useOneAtATime } from '@/components';
import { usePayslipFile, usePayslips } from '@/features/payslips/hooks';
import { useLanguage, useT } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import type { Pdf } from '@/services/pdf';
import { removePdfCopies } from '@/services/pdf-copies';
import { canSharePdf, savePdf, sharePdf } from '@/services/pdf-sharing';
import { PdfViewer } from '@/services/pdf-viewer';

export function PayslipScreen({ route }: RouteProps<'Payslip'>): ReactNode {
  const t = useT();
  const query = usePayslips();
  const payslip = query.data?.find(({ id }) => id === route.params.payslipId);
  useEffect(() => removePdfCopies, []);
  if (payslip) return <OpenPayslip key={payslip.fileId} payslip={payslip} />;
  return (
    <Screen title={t('payslips.one')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="payslip"
            tone="neutral"
            title={t('payslips.missing')}
            message={t('payslips.missingMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function OpenPayslip({ payslip: { fileId, payDate, periodLabel } }: { payslip: Payslip }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const { data: bytes, error, refetch } = usePayslipFile(fileId);
  const pdf = useMemo(() => bytes && { name: `payslip-${payDate}`, bytes }, [bytes, payDate]);
  return (
    <Screen
      title={periodLabel}
      subtitle={t('payslips.paid', { date: formatDate(payDate, language) })}
      scroll={false}
      footer={pdf && <PdfActions pdf={pdf} />}
    >
      <QueryState query={{ data: pdf, error, refetch }}>
        {(loaded) => (
          <PdfViewer
            pdf={loaded}
            label={t('payslips.one')}
            fallback={
              <EmptyState
                icon="payslip"
                title={t('payslips.cannotShow')}
                message={t('payslips.cannotShowMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

/** A phone refuses a second picker or share sheet while the first is open. */
function PdfActions({ pdf }: { pdf: Pdf }): ReactNode {
  const t = useT();
  const saving = useOneAtATime();
  const sharing = useOneAtATime(t('payslips.notShared'));
  const download = async (): Promise<unknown> => (await savePdf(pdf)) && showToast(t('payslips.downloaded'));
  return (
    <ButtonRow
      buttons={[
        { label: t('payslips.download'), icon: 'download', onPress: () => saving(download) },
        canSharePdf() && {
          label: t('payslips.share'),
          icon: 'share',
          variant: 'tinted',
          onPress: () => sharing(() => sharePdf(pdf)),
        },
      ]}
    />
  );
}
