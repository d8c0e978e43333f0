import type { AbsenceReason } from '@timecard/domain';

type Rules = Pick<AbsenceReason, 'requiresDates' | 'allowsPartDay'>;

const SUDDEN: Rules = { requiresDates: false, allowsPartDay: true };
const PLANNED: Rules = { requiresDates: true, allowsPartDay: true };
const PLANNED_IN_FULL: Rules = { requiresDates: true, allowsPartDay: false };

export const DEFAULT_ABSENCE_REASONS: AbsenceReason[] = [
  { code: 'sick', label: 'Sick', translations: { sv: 'Sjuk' }, ...SUDDEN },
  { code: 'child_care', label: 'Sick child', translations: { sv: 'Vård av barn' }, ...SUDDEN },
  { code: 'holiday', label: 'Holiday', translations: { sv: 'Semester' }, ...PLANNED_IN_FULL },
  { code: 'parental_leave', label: 'Parental leave', translations: { sv: 'Föräldraledighet' }, ...PLANNED },
  { code: 'time_off_in_lieu', label: 'Time off in lieu', translations: { sv: 'Kompledighet' }, ...PLANNED },
  { code: 'unpaid_leave', label: 'Unpaid leave', translations: { sv: 'Tjänstledighet' }, ...PLANNED },
];

export const DEFAULT_EXPENSE_CATEGORIES = ['travel', 'meals', 'lodging', 'supplies', 'other'];

export const DEFAULT_REPORT_DUE_DAYS = 3;
