import {
  checkDeletable,
  correctTrip,
  createExpense,
  createTrip,
  editExpense,
  type Claim,
  type Expense,
  type ExpenseContext,
  type ExpenseFields,
  type TripFields,
} from '@timecard/domain';

import type { Action } from '../queue/item';
import { notStored } from '../queue/queue';
import type { Account } from '../session/account';
import { cachedSettings, calendarOf } from '../settings/query';
import type { ClaimList } from './claim-list';
import {
  awaitsUpload,
  expenseCreate,
  expenseDelete,
  expenseEdit,
  expenseList,
  expenseSubmit,
  imageGone,
  receiptUpload,
} from './queued-expenses';
import { tripCreate, tripEdit, tripList } from './queued-trips';

/** A fresh scan in the cache, the image that the expense has already, or none. */
export type Receipt = { uri: string } | { fileId: string } | null;

export interface ExpenseSaving {
  /** Left out for a new expense. */
  id?: string;
  fields: ExpenseFields;
  receipt: Receipt;
  submit: boolean;
}

export function expenseContextOf({ employeeId, queries, now }: Account): ExpenseContext {
  const settings = cachedSettings(queries);
  return { ...settings, employeeId, today: calendarOf(settings).dateOf(now()) };
}

/** Nothing where the server has no such record: it is new, or was refused, discarded or deleted. */
const created = <Record extends Claim>(
  list: ClaimList<Record>,
  account: Account,
  id: string,
): Record | undefined =>
  account.queue.stuckOn(id).some((item) => account.queue.kindOf(item).creates)
    ? undefined
    : list.find(account, id);

function planEdit(account: Account, expense: Expense, { fields, receipt }: ExpenseSaving): Action {
  const edit = receipt === null ? { ...fields, receiptImageId: null } : fields;
  editExpense(expense, edit, expenseContextOf(account));
  return expenseEdit.of(expense.id, edit);
}

function planCreate(account: Account, id: string, { fields }: ExpenseSaving): Action {
  createExpense({ ...fields, id }, expenseContextOf(account));
  return expenseCreate.of(id, fields);
}

/** Queues the fields, the receipt and the submission, in that order. Also how a failed one is corrected. */
export async function saveExpense(account: Account, saving: ExpenseSaving): Promise<void> {
  const { queue, receipts, newId } = account;
  const { id = newId(), receipt, submit } = saving;
  const replacing = queue.stuckOn(id);
  const expense = created(expenseList, account, id);
  const actions = [expense ? planEdit(account, expense, saving) : planCreate(account, id, saving)];

  if (receipt && 'uri' in receipt) {
    const fileId = newId();
    await receipts.keep(fileId, receipt.uri).catch(() => {
      throw notStored();
    });
    actions.push(receiptUpload.of(id, { fileId }));
  } else if (receipt && awaitsUpload(receipt.fileId, replacing)) {
    actions.push(receiptUpload.of(id, receipt));
  } else if (receipt && receipt.fileId !== expense?.receiptImageId) {
    // Its upload was discarded while the form was open.
    throw imageGone();
  }
  if (submit) actions.push(expenseSubmit.of(id, null));
  await queue.add(actions, { replacing });
}

/** A draft that the server refused never existed there, so it is only discarded. */
export async function dropDraft(account: Account, id: string): Promise<void> {
  const expense = created(expenseList, account, id);
  if (expense) checkDeletable(expense);
  return account.queue.add(expense ? [expenseDelete.of(id, null)] : [], {
    replacing: account.queue.stuckOn(id),
  });
}

/** Submits a new trip, or the correction of a returned or failed one. */
export async function saveTrip(account: Account, fields: TripFields, savedId?: string): Promise<void> {
  const { queue, queries, employeeId, newId, now } = account;
  const id = savedId ?? newId();
  const replacing = queue.stuckOn(id);
  const context = { employeeId, country: cachedSettings(queries).country, now: now() };
  const trip = created(tripList, account, id);
  if (trip) correctTrip(trip, fields, context);
  else createTrip({ ...fields, id }, context);
  return queue.add([(trip ? tripEdit : tripCreate).of(id, fields)], { replacing });
}
