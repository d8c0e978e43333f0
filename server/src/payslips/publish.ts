import {
  calendarDate,
  currencyCode,
  filledText,
  money,
  notFound,
  Refusal,
  toMoney,
  type Payslip,
} from '@timecard/domain';
import { randomUUID } from 'node:crypto';
import { object, type InferType } from 'yup';

import type { Company } from '../companies/company';
import { rowSet } from '../db/bulk';
import type { Database } from '../db/database';
import { ownFile, removeFile, storeFile } from '../files/store';
import type { SoleWrite } from '../writes/write';

export const MAX_PAYSLIP_BYTES = 10 * 2 ** 20;

// Readers look this far from either end for a PDF's marks.
const MARK_RANGE = 1024;

/** By default it is in the company's currency. */
export const payslipSchema = object({
  payDate: calendarDate().required(),
  periodLabel: filledText(100).required(),
  netAmount: money().required(),
  currency: currencyCode(),
});

export interface Published extends Payslip {
  outcome: 'created' | 'replaced' | 'unchanged';
}

export function checkPayslipSize(bytes: number): void {
  if (bytes <= MAX_PAYSLIP_BYTES) return;
  throw new Refusal(
    'too_large',
    {
      en: 'The payslip is larger than the limit of 10 MB.',
      sv: 'Lönebeskedet är större än gränsen på 10 MB.',
    },
    { field: 'pdf' },
    413,
  );
}

function checkPdf(pdf: Buffer): void {
  checkPayslipSize(pdf.length);
  if (!pdf.subarray(0, MARK_RANGE).includes('%PDF-')) {
    throw new Refusal(
      'not_a_pdf',
      { en: 'The file is not a PDF.', sv: 'Filen är inte en PDF.' },
      { field: 'pdf' },
    );
  }
  if (!pdf.subarray(-MARK_RANGE).includes('%%EOF')) {
    throw new Refusal(
      'pdf_cut_short',
      { en: 'The PDF is cut short: its end is missing.', sv: 'PDF-filen är ofullständig: slutet saknas.' },
      { field: 'pdf' },
    );
  }
}

/** One person has one payslip for a pay date and period, so publishing again replaces it. */
export async function publishPayslip(
  { trx, store, employee, company, now }: SoleWrite,
  input: InferType<typeof payslipSchema>,
  pdf: Buffer,
): Promise<Published> {
  checkPdf(pdf);
  const { payDate, currency = company.settings.currencyDefault } = input;
  const key = { employeeId: employee.id, payDate, periodLabel: input.periodLabel.trim() };
  const netAmount = toMoney(input.netAmount);
  const stored = await trx
    .selectFrom('payslips')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (stored) {
    const { content } = await ownFile(trx, employee.id, stored.fileId);
    const isSame = stored.netAmount === netAmount && stored.currency === currency && content.equals(pdf);
    if (isSame) return { ...stored, outcome: 'unchanged' };
    await removeFile(trx, stored.fileId);
  }
  const fileId = await storeFile(trx, {
    employeeId: employee.id,
    name: `payslip-${payDate}.pdf`,
    contentType: 'application/pdf',
    content: pdf,
    createdAt: now,
  });
  const payslip = { id: stored?.id ?? randomUUID(), ...key, netAmount, currency, fileId };
  store(rowSet('payslips', [payslip], ['id']));
  return { ...payslip, outcome: stored ? 'replaced' : 'created' };
}

/** Takes back a payslip that went to the wrong person or date, with its file. */
export async function removePayslip(db: Database, company: Company, id: string): Promise<Payslip> {
  return db.transaction().execute(async (trx) => {
    const payslip = await trx
      .deleteFrom('payslips')
      .where('id', '=', id)
      .where('employeeId', 'in', trx.selectFrom('employees').select('id').where('companyId', '=', company.id))
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
    await removeFile(trx, payslip.fileId);
    return payslip;
  });
}
