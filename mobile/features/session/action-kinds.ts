import { ABSENCE_ACTIONS } from '../absence/queued';
import { EXPENSE_ACTIONS } from '../expenses/queued-expenses';
import { TRIP_ACTIONS } from '../expenses/queued-trips';
import type { ActionKind } from '../queue/action-kind';
import { ENTRY_ACTIONS } from '../time/queued';

/** Every kind of action that the queue can send. */
export const ACTION_KINDS: ActionKind[] = [
  ...ENTRY_ACTIONS,
  ...ABSENCE_ACTIONS,
  ...EXPENSE_ACTIONS,
  ...TRIP_ACTIONS,
];
