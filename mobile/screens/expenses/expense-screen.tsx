import { formatDate, formatMoney, type Expense } from '@timecard/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, FieldRow, Row, RowGroup, Text } from '@/components';
import { expenseList } from '@/features/expenses/queued-expenses';
import { categoryName, expenseName } from '@/features/expenses/wording';
import type { Shown } from '@/features/queue/item';
import { useLanguage, useT } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

import { ClaimChip } from './claim-chip';
import { ClaimPage } from './claim-page';
import { ExpenseForm } from './expense-form';
import { ReceiptRow } from './receipt-row';

function ExpenseDetails({ expense }: { expense: Shown<Expense> }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const { date, amount, vatAmount, currency, category, description, receiptImageId } = expense;
  return (
    <>
      <Card>
        <Row spread>
          <Text variant="display" numeric style={styles.sum}>
            {formatMoney(amount, currency, language)}
          </Text>
          <ClaimChip claim={expense} />
        </Row>
        <Text color="secondary">{expenseName(expense, t)}</Text>
      </Card>
      <RowGroup>
        <FieldRow icon="calendar" label={t('expenses.fields.date')}>
          {formatDate(date, language)}
        </FieldRow>
        <FieldRow icon="percent" label={t('expenses.fields.vat')}>
          {formatMoney(vatAmount, currency, language)}
        </FieldRow>
        <FieldRow icon="tag" label={t('expenses.fields.category')}>
          {categoryName(category, t)}
        </FieldRow>
        {description ? (
          <FieldRow icon="comment" label={t('expenses.fields.description')}>
            {description}
          </FieldRow>
        ) : null}
        {receiptImageId === null ? (
          <FieldRow icon="receipt" label={t('expenses.receipt.title')}>
            {t('expenses.receipt.none')}
          </FieldRow>
        ) : (
          <ReceiptRow receipt={{ fileId: receiptImageId }} />
        )}
      </RowGroup>
    </>
  );
}

export function ExpenseScreen({ route }: RouteProps<'Expense'>): ReactNode {
  const t = useT();
  const id = route.params?.expenseId;
  if (id === undefined) return <ExpenseForm />;
  return (
    <ClaimPage
      key={id}
      title={t('expenses.expense')}
      list={expenseList}
      id={id}
      formOf={(expense) => <ExpenseForm expense={expense} />}
      detailsOf={(expense) => <ExpenseDetails expense={expense} />}
    />
  );
}

export const ScanReceiptScreen = (): ReactNode => <ExpenseForm beginsWithScan />;

const styles = StyleSheet.create({ sum: { maxWidth: '100%' } });
