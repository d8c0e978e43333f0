import { text, wholeNumber, type AbsenceDecision } from '@timecard/domain';
import { object } from 'yup';

/** HR's verbs, with the status that each gives. */
export const DECISIONS: { verb: string; status: AbsenceDecision['status']; summary: string }[] = [
  { verb: 'approve', status: 'approved', summary: 'Approve a pending request' },
  { verb: 'reject', status: 'rejected', summary: 'Reject a pending request' },
  { verb: 'register', status: 'registered', summary: 'Record a pending request that needs no approval' },
];

export const VERSION_HELP = 'the version that was read; by default, the one last listed or shown to HR';

export const decisionSchema = object({
  note: text(),
  version: wholeNumber(1, 2 ** 31 - 1).meta({ jsonSchema: { description: VERSION_HELP } }),
});
