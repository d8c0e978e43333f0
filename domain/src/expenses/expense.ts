import { object, type InferType } from 'yup';

import { addDays, type CalendarDate } from '../calendar/dates';
import type { CompanySettings } from '../company/settings';
import type { Words } from '../language';
import { currencyCode } from '../money/currencies';
import { centsOf, money, toMoney, type Money } from '../money/money';
import { Refusal } from '../refusal';
import { calendarDate, text, uuid } from '../values/schemas';
import { checkEditable, unsubmittedClaim, type Claim } from './claim';

export const RECEIPT_MAX_BYTES = 2 ** 20;
/** In pixels. */
export const RECEIPT_MAX_EDGE = 1600;

/** What the employee fills in. */
export interface ExpenseFields {
  date: CalendarDate;
  merchant: string;
  /** With VAT. */
  amount: Money;
  currency: string;
  vatAmount: Money;
  category: string;
  description: string;
}

export interface Expense extends Claim, ExpenseFields {
  receiptImageId: string | null;
}

const fields = object({
  date: calendarDate(),
  merchant: text(200),
  amount: money(),
  currency: currencyCode(),
  vatAmount: money(),
  category: text(50),
  description: text(),
});

/** Fields left out stay as they are. `receiptImageId: null` removes the receipt. */
export const expenseEditSchema = fields.shape({ receiptImageId: uuid().nullable() });

export type ExpenseEdit = InferType<typeof expenseEditSchema>;

/** Fields left out are those of `blankExpense`. */
export const newExpenseSchema = fields.shape({ id: uuid(), amount: money().required() });

export type NewExpense = InferType<typeof newExpenseSchema>;

export interface ExpenseContext extends Pick<CompanySettings, 'currencyDefault' | 'expenseCategories'> {
  employeeId: string;
  today: CalendarDate;
}

/** What a new expense starts from. */
export const blankExpense = ({
  today,
  currencyDefault,
  expenseCategories,
}: ExpenseContext): Omit<ExpenseFields, 'amount'> => ({
  date: today,
  merchant: '',
  currency: currencyDefault,
  vatAmount: '0.00',
  category: expenseCategories.includes('other') ? 'other' : expenseCategories[0]!,
  description: '',
});

const refused = (code: string, field: keyof Expense, words: Words): Refusal =>
  new Refusal(code, words, { field });

/** The rules that need nothing but the two sums. */
export function checkSums({ amount, vatAmount }: Pick<Expense, 'amount' | 'vatAmount'>): void {
  if (centsOf(amount) <= 0) {
    throw refused('amount_not_positive', 'amount', {
      en: 'The amount must be more than 0.',
      sv: 'Beloppet måste vara större än 0.',
    });
  }
  if (centsOf(vatAmount) < 0) {
    throw refused('vat_negative', 'vatAmount', {
      en: 'VAT cannot be less than 0.',
      sv: 'Momsen kan inte vara mindre än 0.',
    });
  }
  if (centsOf(vatAmount) > centsOf(amount)) {
    throw refused('vat_exceeds_amount', 'vatAmount', {
      en: 'VAT cannot be more than the amount.',
      sv: 'Momsen kan inte vara större än beloppet.',
    });
  }
}

/** A category that is no longer offered may stay on the expense that has it. */
function allowed(expense: Expense, context: ExpenseContext, before?: Expense): Expense {
  const { expenseCategories, today } = context;
  checkSums(expense);
  // East of the company, it may be tomorrow already.
  if (expense.date > addDays(today, 1)) {
    throw refused('date_in_future', 'date', {
      en: 'The date cannot be in the future.',
      sv: 'Datumet kan inte ligga i framtiden.',
    });
  }
  if (expense.category !== before?.category && !expenseCategories.includes(expense.category)) {
    throw refused('unknown_category', 'category', {
      en: 'Your employer does not offer this category. Choose another.',
      sv: 'Din arbetsgivare har inte den här kategorin. Välj en annan.',
    });
  }
  return expense;
}

export function editedExpense(expense: Expense, edit: ExpenseEdit): Expense {
  const { amount, vatAmount, merchant, description, ...rest } = { ...expense, ...edit };
  return {
    ...rest,
    merchant: merchant.trim(),
    amount: toMoney(amount),
    vatAmount: toMoney(vatAmount),
    description: description.trim(),
    receiptImageId: edit.receiptImageId === null ? null : expense.receiptImageId,
  };
}

export const draftedExpense = (id: string, employeeId: string, filled: ExpenseFields): Expense =>
  editedExpense({ ...unsubmittedClaim(id, employeeId), ...filled, receiptImageId: null }, {});

export function createExpense(
  { id, ...input }: NewExpense & { id: string },
  context: ExpenseContext,
): Expense {
  const filled = { ...blankExpense(context), ...input };
  return allowed(draftedExpense(id, context.employeeId, filled), context);
}

export function editExpense(expense: Expense, edit: ExpenseEdit, context: ExpenseContext): Expense {
  checkEditable(expense);
  if (edit.receiptImageId && edit.receiptImageId !== expense.receiptImageId) {
    throw refused('receipt_not_uploaded', 'receiptImageId', {
      en: 'A receipt is attached by uploading it.',
      sv: 'Ett kvitto bifogas genom att laddas upp.',
    });
  }
  return allowed(editedExpense(expense, edit), context, expense);
}
