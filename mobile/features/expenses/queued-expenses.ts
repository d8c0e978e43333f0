import {
  draftedExpense,
  editedExpense,
  Refusal,
  submittedClaim,
  type Expense,
  type ExpenseEdit,
  type ExpenseFields,
} from '@timecard/domain';

import type { ReceiptFiles } from '@/services/receipt-files';

import { defineAction, type ActionKind } from '../queue/action-kind';
import type { QueueItem } from '../queue/item';
import { deleteExpense, postExpense, postReceipt, postSubmission, putExpense } from './calls';
import { ClaimList } from './claim-list';

export const expenseList: ClaimList<Expense> = new ClaimList(
  'expenses',
  (expense, item, { employeeId, queue }) => {
    // The server may have it already, if only the reply was lost.
    if (expenseCreate.matches(item)) return expense ?? draftedExpense(item.recordId, employeeId, item.input);
    if (!expense) return undefined;
    if (expenseEdit.matches(item)) return editedExpense(expense, item.input);
    if (receiptUpload.matches(item)) return { ...expense, receiptImageId: item.input.fileId };
    // While it can't be submitted, it stays open to correction.
    if (expenseSubmit.matches(item))
      return queue.isStuck(item) ? expense : submittedClaim(expense, item.createdAt);
    return expenseDelete.matches(item) ? null : undefined;
  },
);

const onExpenses = {
  lane: 'money',
  touches: [expenseList.name],
  settle: expenseList.store.bind(expenseList),
} as const;

export const expenseCreate = defineAction<ExpenseFields, Expense>({
  ...onExpenses,
  kind: 'expense.create',
  creates: true,
  send: (api, { recordId, input, key }) => postExpense(api, { ...input, id: recordId }, key),
});

export const expenseEdit = defineAction<ExpenseEdit, Expense>({
  ...onExpenses,
  kind: 'expense.edit',
  send: (api, { recordId, input, key }) => putExpense(api, recordId, input, key),
});

export const imageGone = (): Refusal =>
  new Refusal('receipt_missing', {
    en: 'The receipt image is no longer on this phone. Scan it again.',
    sv: 'Kvittobilden finns inte kvar på telefonen. Skanna kvittot igen.',
  });

export const receiptUpload: ActionKind<{ fileId: string }, Expense> = defineAction({
  ...onExpenses,
  kind: 'expense.receipt',
  async send(api, { recordId, input: { fileId }, key }, receipts) {
    const image = await receipts.partOf(fileId);
    if (!image) throw imageGone();
    return postReceipt(api, recordId, { fileId, image }, key);
  },
  async release({ input: { fileId } }, remaining, receipts) {
    if (!awaitsUpload(fileId, remaining)) await receipts.remove(fileId);
  },
});

export const awaitsUpload = (fileId: string, items: readonly QueueItem[]): boolean =>
  items.some((item) => receiptUpload.matches(item) && item.input.fileId === fileId);

/** Removes what was left behind when the app was closed between two steps. */
export async function removeStrayReceipts(
  receipts: ReceiptFiles,
  items: () => readonly QueueItem[],
): Promise<void> {
  for (const id of await receipts.ids()) if (!awaitsUpload(id, items())) await receipts.remove(id);
}

export const expenseSubmit = defineAction<null, Expense>({
  ...onExpenses,
  kind: 'expense.submit',
  concludes: true,
  send: (api, { recordId, key }) => postSubmission(api, recordId, key),
});

export const expenseDelete = defineAction<null, Expense>({
  ...onExpenses,
  kind: 'expense.delete',
  independent: true,
  send: (api, { recordId, key }) => deleteExpense(api, recordId, key),
  settle: (queries, gone) => expenseList.forget(queries, gone),
});

export const EXPENSE_ACTIONS: ActionKind[] = [
  expenseCreate,
  expenseEdit,
  receiptUpload,
  expenseSubmit,
  expenseDelete,
];
