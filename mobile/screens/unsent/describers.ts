import { describeAbsence } from '../absence/describe-absence';
import { describeExpense, describeTrip } from '../expenses/describe-claims';
import { describeEntry } from './describe-entry';
import type { Describer } from './describer';

/** One for each area that queues actions. */
export const DESCRIBERS: Describer[] = [describeEntry, describeAbsence, describeExpense, describeTrip];
