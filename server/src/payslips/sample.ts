import { addDays, monthName, toMoney, type CalendarDate } from '@timecard/domain';

import type { SeedStep } from '../demo/steps';
import { publishPayslip } from './publish';
import { samplePdf, type SampleSlip } from './sample-pdf';

const PAY_DAY = 25;
const SALARY = 34_500;
const ON_CALL_SHIFT = 450;
const TAX_RATE = 0.22;

const payDayOf = (date: CalendarDate): CalendarDate => `${date.slice(0, 8)}${PAY_DAY}`;

/** One for each pay day since the employment began. */
export const addSamplePayslips: SeedStep = async ({ writer, now }, { company, veteran }) => {
  const today = company.calendar.dateOf(now());
  for (
    let payDate = payDayOf(veteran.employmentStart);
    payDate <= today;
    payDate = payDayOf(addDays(payDate, 10))
  ) {
    const onCall = ON_CALL_SHIFT * (1 + (Number(payDate.slice(5, 7)) % 4));
    const tax = Math.round((SALARY + onCall) * TAX_RATE);
    const slip: SampleSlip = {
      employer: company.settings.companyName,
      employee: `${veteran.firstName} ${veteran.lastName}, ${veteran.employeeNumber}`,
      payDate,
      periodLabel: `${monthName(payDate, 'en')} ${payDate.slice(0, 4)}`,
      currency: company.settings.currencyDefault,
      lines: [
        ['Monthly salary', `${SALARY}`],
        ['On-call pay', `${onCall}`],
        ['Tax', `${-tax}`],
      ],
      netAmount: toMoney(`${SALARY + onCall - tax}`),
    };
    const pdf = await samplePdf(slip);
    await writer.alone({ employeeId: veteran.id, by: 'hr' }, (write) => publishPayslip(write, slip, pdf));
  }
};
