import { object } from 'yup';

import type { Instant } from '../calendar/instants';
import type { Words } from '../language';
import { Refusal } from '../refusal';
import { filledText } from '../values/schemas';

export const CLAIM_STATUSES = ['draft', 'submitted', 'returned', 'approved', 'paid'] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

/** What an expense and a trip share: the way from the employee to payroll. */
export interface Claim {
  id: string;
  employeeId: string;
  status: ClaimStatus;
  /** Why HR returned it. Empty in every other status. */
  returnNote: string;
  /** The latest submission. Null for a draft, which HR never sees. */
  submittedAt: Instant | null;
  /** When HR gave it its present status. */
  decidedAt: Instant | null;
}

export const unsubmittedClaim = (id: string, employeeId: string): Claim => ({
  id,
  employeeId,
  status: 'draft',
  returnNote: '',
  submittedAt: null,
  decidedAt: null,
});

export const isEditableClaim = ({ status }: Claim): boolean => status === 'draft' || status === 'returned';

export function checkEditable(claim: Claim): void {
  if (isEditableClaim(claim)) return;
  throw new Refusal('read_only', {
    en: 'This has been submitted and can no longer be changed. Ask your employer to return it.',
    sv: 'Detta är inskickat och kan inte längre ändras. Be din arbetsgivare att skicka tillbaka det.',
  });
}

export function checkDeletable({ status }: Claim): void {
  if (status === 'draft') return;
  throw new Refusal('not_a_draft', {
    en: 'Only a draft can be deleted.',
    sv: 'Bara ett utkast kan tas bort.',
  });
}

export const submittedClaim = <Record extends Claim>(claim: Record, now: Instant): Record => ({
  ...claim,
  status: 'submitted',
  returnNote: '',
  submittedAt: now,
  decidedAt: null,
});

export type ClaimDecision = { status: 'approved' | 'paid' } | { status: 'returned'; note: string };

export const returnNoteSchema = object({ note: filledText().required() });

const DECISIONS: Record<ClaimDecision['status'], { from: ClaimStatus[]; otherwise: Words }> = {
  approved: {
    from: ['submitted'],
    otherwise: {
      en: 'Only what is submitted can be approved.',
      sv: 'Bara det som är inskickat kan godkännas.',
    },
  },
  returned: {
    from: ['submitted', 'approved'],
    otherwise: {
      en: 'Only what is submitted or approved can be returned.',
      sv: 'Bara det som är inskickat eller godkänt kan skickas tillbaka.',
    },
  },
  paid: {
    from: ['approved'],
    otherwise: {
      en: 'Only what is approved can be marked as paid.',
      sv: 'Bara det som är godkänt kan markeras som utbetalt.',
    },
  },
};

export function decideClaim<Record extends Claim>(
  claim: Record,
  decision: ClaimDecision,
  now: Instant,
): Record {
  const { from, otherwise } = DECISIONS[decision.status];
  if (!from.includes(claim.status)) {
    throw new Refusal('wrong_status', {
      en: `${otherwise.en} Its status is "${claim.status}".`,
      sv: `${otherwise.sv} Statusen är "${claim.status}".`,
    });
  }
  const returnNote = decision.status === 'returned' ? decision.note.trim() : '';
  return { ...claim, status: decision.status, returnNote, decidedAt: now };
}
