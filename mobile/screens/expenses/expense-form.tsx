import { newExpenseSchema, type Expense } from '@timecard/domain';
import { useEffect, useState, type ReactNode } from 'react';

import { Button, FormScreen, useDialog, useFailureDialog, useForm } from '@/components';
import { dropDraft, expenseContextOf, saveExpense, type Receipt } from '@/features/expenses/claim-actions';
import {
  expenseFieldsOf,
  expenseValuesOf,
  sumFaultsOf,
  type ExpenseValues,
} from '@/features/expenses/form-values';
import type { Shown } from '@/features/queue/item';
import { useAccount } from '@/features/session/context';
import { useLanguage, useT } from '@/i18n';
import { clearPhotoCache } from '@/services/photo-cache';

import { ClaimNotices } from './claim-notices';
import { ExpenseFields } from './expense-fields';
import { ReceiptField } from './receipt-field';
import { ReceiptScanner } from './scan/receipt-scanner';
import { useLeaveSaved } from './use-leave-saved';

// The sums are read as people type them, before the rules see them.
const schema = newExpenseSchema.omit(['amount', 'vatAmount']);

interface Props {
  expense?: Shown<Expense>;
  beginsWithScan?: boolean;
}

export function ExpenseForm({ expense, beginsWithScan = false }: Props): ReactNode {
  const t = useT();
  const language = useLanguage();
  const account = useAccount();
  const ask = useDialog();
  const showFailure = useFailureDialog();
  const leave = useLeaveSaved(expense === undefined);
  const [initialValues] = useState(() => expenseValuesOf(expense, expenseContextOf(account), language));
  const [step, setStep] = useState<'firstScan' | 'scan' | 'fields'>(beginsWithScan ? 'firstScan' : 'fields');

  const form = useForm<ExpenseValues, 'draft'>({
    initialValues,
    schema,
    validate: (values) => sumFaultsOf(values, language),
    async onSubmit(values, intent) {
      const { receipt } = values;
      await saveExpense(account, {
        id: expense?.id,
        fields: expenseFieldsOf(values),
        receipt,
        submit: intent !== 'draft',
      });
      leave(t('expenses.saved'));
    },
  });

  // A saved receipt has been copied out of the cache by then.
  useEffect(() => () => void clearPhotoCache().catch(() => undefined), []);

  const setReceipt = (receipt: Receipt): void => void form.formik.setFieldValue('receipt', receipt);

  async function deleteDraft({ id }: Expense): Promise<void> {
    const confirmed = await ask({
      tone: 'danger',
      icon: 'bin',
      title: t('expenses.deleteTitle'),
      message: form.values.receipt ? t('expenses.deleteMessage') : undefined,
      confirm: t('common.delete'),
    });
    if (!confirmed) return;
    form.formik.resetForm({ values: form.values });
    await dropDraft(account, id);
    leave(t('expenses.deleted'));
  }

  if (step !== 'fields') {
    return (
      <ReceiptScanner
        isFirstStep={step === 'firstScan'}
        onClose={(uri) => {
          if (uri) setReceipt({ uri });
          setStep('fields');
        }}
      />
    );
  }

  const isReturned = expense?.status === 'returned';
  return (
    <FormScreen
      form={form}
      title={t(expense ? 'expenses.expense' : 'expenses.newExpense')}
      actions={
        expense?.status === 'draft'
          ? [
              {
                icon: 'bin',
                label: t('expenses.deleteDraft'),
                onPress: () => void deleteDraft(expense).catch(showFailure),
              },
            ]
          : undefined
      }
      submitLabel={t(isReturned ? 'expenses.submitAgain' : 'expenses.submit')}
      footer={
        <Button
          variant="plain"
          size="small"
          label={t(isReturned ? 'expenses.saveForLater' : 'common.saveDraft')}
          onPress={() => form.submit('draft')}
        />
      }
    >
      {expense && <ClaimNotices claim={expense} />}
      <ReceiptField
        receipt={form.values.receipt}
        onScan={() => setStep('scan')}
        onRemove={() => setReceipt(null)}
      />
      <ExpenseFields values={form.values} />
    </FormScreen>
  );
}
