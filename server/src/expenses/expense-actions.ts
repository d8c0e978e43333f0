import { randomUUID } from 'node:crypto';

import {
  checkDeletable,
  checkEditable,
  createExpense,
  editExpense,
  submittedClaim,
  type Expense,
  type ExpenseContext,
  type ExpenseEdit,
  type NewExpense,
} from '@timecard/domain';

import { removeFile, storeFile } from '../files/store';
import { idTaken, type SoleWrite, type Write } from '../writes/write';
import { Claims } from './claims';

export const expenses = new Claims<Expense>('expenses', 'expense', 'date');

const contextOf = ({ employee, company, now }: Write): ExpenseContext => ({
  ...company.settings,
  employeeId: employee.id,
  today: company.calendar.dateOf(now),
});

const ownExpense = ({ trx, employee }: SoleWrite, id: string): Promise<Expense> =>
  expenses.own(trx, employee.id, id);

async function removeReceipt({ trx }: SoleWrite, { receiptImageId }: Expense): Promise<void> {
  if (receiptImageId !== null) await removeFile(trx, receiptImageId);
}

export const draftExpense = (write: SoleWrite, input: NewExpense): Promise<Expense> =>
  expenses.add(write, createExpense({ id: randomUUID(), ...input }, contextOf(write)));

export async function changeExpense(write: SoleWrite, id: string, edit: ExpenseEdit): Promise<Expense> {
  const before = await ownExpense(write, id);
  const after = editExpense(before, edit, contextOf(write));
  if (after.receiptImageId === null) await removeReceipt(write, before);
  return expenses.replace(write, after);
}

/** Takes the place of any earlier receipt. The image has been through `cleanReceipt`. */
export async function attachReceipt(
  write: SoleWrite,
  id: string,
  image: Buffer,
  fileId: string = randomUUID(),
): Promise<Expense> {
  const { trx, employee, now } = write;
  const expense = await ownExpense(write, id);
  checkEditable(expense);
  await removeReceipt(write, expense);
  if (await trx.selectFrom('files').select('id').where('id', '=', fileId).executeTakeFirst()) throw idTaken();
  await storeFile(trx, {
    id: fileId,
    employeeId: employee.id,
    name: `receipt-${id}.jpg`,
    contentType: 'image/jpeg',
    content: image,
    ownerOnly: expense.status === 'draft',
    createdAt: now,
  });
  return expenses.replace(write, { ...expense, receiptImageId: fileId });
}

export async function submitExpense(write: SoleWrite, id: string): Promise<Expense> {
  const expense = await ownExpense(write, id);
  checkEditable(expense);
  if (expense.receiptImageId !== null) {
    await write.trx
      .updateTable('files')
      .set({ ownerOnly: false })
      .where('id', '=', expense.receiptImageId)
      .execute();
  }
  return expenses.announce(write, expenses.replace(write, submittedClaim(expense, write.now)));
}

export async function deleteDraft(write: SoleWrite, id: string): Promise<Expense> {
  const expense = await ownExpense(write, id);
  checkDeletable(expense);
  await removeReceipt(write, expense);
  await write.trx.deleteFrom('expenses').where('id', '=', id).execute();
  return expense;
}
