import { object, string, type InferType } from 'yup';

import { instant, text, uuid, wholeNumber } from '../values/schemas';

/** Fields left out stay as they are. `status: pending` submits a draft. */
export const absenceEditSchema = object({
  reasonCode: text(50),
  fromAt: instant(),
  toAt: instant().nullable(),
  partDayPercent: wholeNumber(1, 100),
  comment: text(),
  status: string().oneOf(['draft', 'pending'] as const),
  /** When the employee tapped, so that a report which waited for a signal is judged as it stood then. */
  reportedAt: instant(),
});

export type AbsenceEdit = InferType<typeof absenceEditSchema>;

/** With only a reason, this reports a pending absence from now with no end. */
export const newAbsenceSchema = absenceEditSchema.shape({ id: uuid(), reasonCode: text(50).required() });

export type NewAbsence = InferType<typeof newAbsenceSchema>;

export const absenceReturnSchema = object({ toAt: instant().required() });
