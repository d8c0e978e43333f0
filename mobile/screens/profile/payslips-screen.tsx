import { formatDate, formatMoney } from '@timecard/domain';
import type { ReactNode } from 'react';

import { EmptyState, ListRow, RowGroup, Screen, Text } from '@/components';
import { usePayslips } from '@/features/payslips/hooks';
import { LiveState } from '@/features/profile/live-state';
import { useLanguage, useT } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

export function PayslipsScreen({ navigation }: RouteProps<'Payslips'>): ReactNode {
  const t = useT();
  const language = useLanguage();
  const query = usePayslips();
  return (
    <Screen title={t('payslips.title')} onRefresh={query.refetch}>
      <LiveState query={query}>
        {(payslips) =>
          payslips.length === 0 ? (
            <EmptyState icon="payslip" title={t('payslips.empty')} message={t('payslips.emptyMessage')} />
          ) : (
            <RowGroup>
              {payslips.map(({ id, periodLabel, payDate, netAmount, currency }) => (
                <ListRow
                  key={id}
                  title={periodLabel}
                  detail={t('payslips.paid', { date: formatDate(payDate, language) })}
                  trailing={
                    <Text variant="strong" numeric>
                      {formatMoney(netAmount, currency, language)}
                    </Text>
                  }
                  onPress={() => navigation.navigate('Payslip', { payslipId: id })}
                />
              ))}
            </RowGroup>
          )
        }
      </LiveState>
    </Screen>
  );
}
