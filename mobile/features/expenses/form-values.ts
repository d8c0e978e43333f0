import {
  attempt,
  blankExpense,
  centsOf,
  checkSums,
  editableMoney,
  instantOfTyped,
  readTypedMoney,
  Refusal,
  travelMinutesOf,
  typedOf,
  type Calendar,
  type CalendarDate,
  type Expense,
  type ExpenseContext,
  type ExpenseFields,
  type Language,
  type Money,
  type Trip,
  type TripFields,
  type TypedTime,
} from '@timecard/domain';

import type { Receipt } from './claim-actions';

/** The two sums are as typed. */
export type ExpenseValues = ExpenseFields & { receipt: Receipt };

export function expenseValuesOf(
  expense: Expense | undefined,
  context: ExpenseContext,
  language: Language,
): ExpenseValues {
  if (!expense) return { ...blankExpense(context), amount: '', vatAmount: '', receipt: null };
  const { date, merchant, amount, currency, vatAmount, category, description, receiptImageId } = expense;
  return {
    date,
    merchant,
    amount: editableMoney(amount, language),
    currency,
    vatAmount: centsOf(vatAmount) === 0 ? '' : editableMoney(vatAmount, language),
    category,
    description,
    receipt: receiptImageId === null ? null : { fileId: receiptImageId },
  };
}

const amountOf = ({ amount }: ExpenseValues): Money => readTypedMoney(amount, 'amount');

const vatOf = ({ vatAmount }: ExpenseValues): Money => readTypedMoney(vatAmount.trim() || '0', 'vatAmount');

export function expenseFieldsOf(values: ExpenseValues): ExpenseFields {
  const { receipt, ...typed } = values;
  const fields = { ...typed, amount: amountOf(values), vatAmount: vatOf(values) };
  checkSums(fields);
  return fields;
}

/** What is wrong with either sum, by field. */
export function sumFaultsOf(values: ExpenseValues, language: Language): Record<string, string> {
  const refusals = [vatOf, expenseFieldsOf]
    .map((read) => attempt(() => read(values)))
    .filter((result) => result instanceof Refusal);
  return Object.fromEntries(refusals.map(({ details, words }) => [details.field, words[language]]));
}

export type TripValues = Omit<TripFields, 'departAt' | 'returnAt'> &
  Record<'departAt' | 'returnAt', TypedTime>;

export const blankTripValues = (today: CalendarDate, country: string): TripValues => ({
  departAt: { date: today, time: '' },
  returnAt: { date: today, time: '' },
  destination: '',
  country,
  purpose: '',
});

export const tripValuesOf = (
  { departAt, returnAt, destination, country, purpose }: Trip,
  calendar: Calendar,
): TripValues => ({
  departAt: typedOf(departAt, calendar),
  returnAt: typedOf(returnAt, calendar),
  destination,
  country,
  purpose,
});

export const tripFieldsOf = (values: TripValues, calendar: Calendar): TripFields => ({
  ...values,
  departAt: instantOfTyped(values.departAt, calendar),
  returnAt: instantOfTyped(values.returnAt, calendar),
});

/** Nothing while a date or a time is still to be chosen. */
export function travelTimeOf(values: TripValues, calendar: Calendar): number | Refusal | undefined {
  if ([values.departAt, values.returnAt].some(({ date, time }) => date === '' || time === ''))
    return undefined;
  return attempt(() => travelMinutesOf(tripFieldsOf(values, calendar)));
}
