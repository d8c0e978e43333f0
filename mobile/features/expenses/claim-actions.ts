import {
  checkDeletable,
  correctTrip,
  createExpense,
  createTrip,
  editExpense,
  notFound,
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

function named<Record extends Claim>(list: ClaimList<Record>, account: Account, id: string): Record {
  const record = list.find(account, id);
  if (!record) throw notFound();
  return record;
}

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
  const isNew = saving.id === undefined || replacing.some(expenseCreate.matches);
  const actions = [
    isNew ? planCreate(account, id, saving) : planEdit(account, named(expenseList, account, id), saving),
  ];

  if (receipt && 'uri' in receipt) {
    const fileId = newId();
    await receipts.keep(fileId, receipt.uri).catch(() => {
      throw notStored();
    });
    actions.push(receiptUpload.of(id, { fileId }));
  } else if (receipt && awaitsUpload(receipt.fileId, replacing)) {
    actions.push(receiptUpload.of(id, receipt));
  }
  if (submit) actions.push(expenseSubmit.of(id, null));
  await queue.add(actions, { replacing });
}

/** A draft that the server refused never existed there, so it is only discarded. */
export async function dropDraft(account: Account, id: string): Promise<void> {
  const replacing = account.queue.stuckOn(id);
  checkDeletable(named(expenseList, account, id));
  return account.queue.add(replacing.some(expenseCreate.matches) ? [] : [expenseDelete.of(id, null)], {
    replacing,
  });
}

/** Submits a new trip, or the correction of a returned or failed one. */
export async function saveTrip(account: Account, fields: TripFields, savedId?: string): Promise<void> {
  const { queue, queries, employeeId, newId, now } = account;
  const id = savedId ?? newId();
  const replacing = queue.stuckOn(id);
  const context = { employeeId, country: cachedSettings(queries).country, now: now() };
  const isNew = savedId === undefined || replacing.some(tripCreate.matches);
  if (isNew) createTrip({ ...fields, id }, context);
  else correctTrip(named(tripList, account, id), fields, context);
  return queue.add([(isNew ? tripCreate : tripEdit).of(id, fields)], { replacing });
}
