import { addDays, currenciesFor } from '@timecard/domain';
import { useMemo, type ReactNode } from 'react';

import { ChoiceField, DateField, RowGroup, TextField } from '@/components';
import type { ExpenseValues } from '@/features/expenses/form-values';
import { categoryName } from '@/features/expenses/wording';
import { useSettings } from '@/features/settings/hooks';
import { useToday } from '@/features/time/hooks';
import { useT } from '@/i18n';

export function ExpenseFields({ values }: { values: ExpenseValues }): ReactNode {
  const t = useT();
  const today = useToday();
  const { currencyDefault, expenseCategories } = useSettings();
  const currencies = useMemo(
    () => currenciesFor(currencyDefault).map((code) => ({ value: code, label: code })),
    [currencyDefault],
  );
  const categories = [...new Set([...expenseCategories, values.category])].map((value) => ({
    value,
    label: categoryName(value, t),
  }));
  const sum = { inputMode: 'decimal', suffix: values.currency } as const;

  return (
    <RowGroup>
      <DateField name="date" label={t('expenses.fields.date')} max={addDays(today, 1)} />
      <TextField name="merchant" icon="store" label={t('expenses.fields.merchant')} autoCapitalize="words" />
      <TextField
        name="amount"
        icon="wallet"
        label={t('expenses.fields.amount')}
        placeholder={t('expenses.amountPlaceholder')}
        {...sum}
      />
      <ChoiceField name="currency" icon="money" label={t('expenses.fields.currency')} options={currencies} />
      <TextField name="vatAmount" icon="percent" label={t('expenses.fields.vat')} placeholder="0" {...sum} />
      <ChoiceField name="category" icon="tag" label={t('expenses.fields.category')} options={categories} />
      <TextField
        name="description"
        icon="comment"
        label={t('expenses.fields.description')}
        placeholder={t('common.form.optional')}
        multiline
      />
    </RowGroup>
  );
}
