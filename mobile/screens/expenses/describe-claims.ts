import { formatMoney, formatSpan, isEditableClaim } from '@timecard/domain';

import {
  expenseCreate,
  expenseDelete,
  expenseEdit,
  expenseList,
  expenseSubmit,
  receiptUpload,
} from '@/features/expenses/queued-expenses';
import { tripCreate, tripEdit, tripList } from '@/features/expenses/queued-trips';
import { expenseName } from '@/features/expenses/wording';

import type { Describer } from '../unsent/describer';

const EXPENSE_STEPS = [
  { action: expenseCreate, icon: 'receipt', words: 'create' },
  { action: expenseEdit, icon: 'edit', words: 'edit' },
  { action: receiptUpload, icon: 'image', words: 'receipt' },
  { action: expenseSubmit, icon: 'send', words: 'submit' },
  { action: expenseDelete, icon: 'bin', words: 'delete' },
] as const;

export const describeExpense: Describer = (item, { t, language, account, navigation }) => {
  const step = EXPENSE_STEPS.find(({ action }) => action.kind === item.kind);
  if (!step) return undefined;
  const expense = expenseList.find(account, item.recordId);
  return {
    icon: step.icon,
    title: t(`expenses.queued.${step.words}`),
    detail:
      expense && `${expenseName(expense, t)} · ${formatMoney(expense.amount, expense.currency, language)}`,
    correct:
      expense && isEditableClaim(expense)
        ? () => navigation.navigate('Expense', { expenseId: expense.id })
        : undefined,
  };
};

export const describeTrip: Describer = (item, { t, language, calendar, account, navigation }) => {
  if (!(tripCreate.matches(item) || tripEdit.matches(item))) return undefined;
  const { destination, departAt, returnAt } = item.input;
  const trip = tripList.find(account, item.recordId);
  return {
    icon: 'trip',
    title: t(item.kind === tripCreate.kind ? 'expenses.queued.tripCreate' : 'expenses.queued.tripEdit'),
    detail: `${destination} · ${formatSpan(departAt, returnAt, calendar, language)}`,
    correct:
      trip && isEditableClaim(trip) ? () => navigation.navigate('Trip', { tripId: trip.id }) : undefined,
  };
};
