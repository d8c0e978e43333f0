import { CLAIM_STATUSES, parse, returnNoteSchema, text, type ClaimDecision } from '@timecard/domain';
import { string } from 'yup';

import { pageQuery } from '../http/paging';

export const RECEIVED_STATUSES = CLAIM_STATUSES.filter((status) => status !== 'draft');

export const receivedQuery = pageQuery.shape({
  status: string().oneOf(RECEIVED_STATUSES),
  employee: text(254),
});

/** What HR can do with an expense or a trip, by route and by command. */
export const DECISIONS = [
  { verb: 'approve', status: 'approved', summary: (type: string) => `Approve a submitted ${type}` },
  {
    verb: 'return',
    status: 'returned',
    summary: (type: string) => `Return a submitted or approved ${type} for correction`,
  },
  { verb: 'pay', status: 'paid', summary: (type: string) => `Mark an approved ${type} as paid` },
] as const;

export const decisionOf = (status: ClaimDecision['status'], input: unknown): ClaimDecision =>
  status === 'returned' ? { status, ...parse(returnNoteSchema, input) } : { status };
