import { formatDate, type Payslip } from '@timecard/domain';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, QueryState, Row, Screen, showToast, useDialog } from '@/components';
import { usePayslipFile, usePayslips } from '@/features/payslips/hooks';
import { useFailureText } from '@/hooks/use-failure-text';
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
        {() => <EmptyState icon="payslip" title={t('payslips.missing')} />}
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

function PdfActions({ pdf }: { pdf: Pdf }): ReactNode {
  const t = useT();
  const ask = useDialog();
  const textOf = useFailureText();
  const running = useRef(false);

  // A phone refuses a second picker or share sheet while the first is open.
  async function runAlone(action: () => Promise<unknown>, failureTitle: string): Promise<void> {
    if (running.current) return;
    running.current = true;
    await action().catch((error: unknown) =>
      ask({ tone: 'danger', title: failureTitle, message: textOf(error) }),
    );
    running.current = false;
  }
  const download = async (): Promise<unknown> => (await savePdf(pdf)) && showToast(t('payslips.downloaded'));

  return (
    <Row>
      <Button
        label={t('payslips.download')}
        icon="download"
        onPress={() => runAlone(download, t('common.form.notSaved'))}
        style={styles.action}
      />
      {canSharePdf() && (
        <Button
          label={t('payslips.share')}
          icon="share"
          variant="tinted"
          onPress={() => runAlone(() => sharePdf(pdf), t('payslips.notShared'))}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
