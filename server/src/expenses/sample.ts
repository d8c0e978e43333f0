import {
  addDays,
  instantOfTyped,
  type Claim,
  type ClaimDecision,
  type ExpenseFields,
  type NewExpense,
} from '@timecard/domain';

import type { Sample } from '../demo/steps';
import type { Services } from '../services';
import type { Claims } from './claims';
import { attachReceipt, draftExpense, expenses, submitExpense } from './expense-actions';
import { submitTrip, trips } from './trip-actions';

interface SampleExpense extends Omit<ExpenseFields, 'date' | 'currency'> {
  daysAgo: number;
  decisions: ClaimDecision[];
}

const APPROVED: ClaimDecision = { status: 'approved' };

const EXPENSES: SampleExpense[] = [
  {
    daysAgo: 2,
    merchant: 'Sample Hardware',
    amount: '349.00',
    vatAmount: '69.80',
    category: 'supplies',
    description: 'Cable ties and fuses',
    decisions: [],
  },
  {
    daysAgo: 9,
    merchant: 'Sample Bistro',
    amount: '448.00',
    vatAmount: '48.00',
    category: 'meals',
    description: 'Lunch',
    decisions: [{ status: 'returned', note: 'Please add who was at the lunch.' }],
  },
  {
    daysAgo: 40,
    merchant: 'Sample Hotel',
    amount: '1344.00',
    vatAmount: '144.00',
    category: 'lodging',
    description: 'One night in Örebro',
    decisions: [APPROVED, { status: 'paid' }],
  },
];

async function drawnReceipt({ merchant, date, description, amount, vatAmount }: NewExpense): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const line = (y: number, left = '', right = ''): string =>
    `<text x="50" y="${y}">${left}</text><text x="550" y="${y}" text-anchor="end">${right}</text>`;
  const rule = (y: number): string =>
    `<path d="M50 ${y}h500" stroke="#444" stroke-width="2" stroke-dasharray="8"/>`;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="760" font-family="monospace" font-size="28">
    <rect width="600" height="760" fill="#f6f3ea"/>
    <text x="300" y="110" text-anchor="middle" font-size="44" font-weight="bold">${merchant}</text>
    <text x="300" y="165" text-anchor="middle">${date}</text>
    ${rule(220)}${line(300, description, amount)}${rule(380)}
    <g font-weight="bold" font-size="36">${line(460, 'TOTAL SEK', amount)}</g>${line(520, 'of which VAT', vatAmount)}
    <text x="300" y="680" text-anchor="middle">Thank you</text>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}

/** A few expenses and a trip for the demo, made by the same rules as real ones. */
export async function addSampleExpenses(
  { writer, now }: Services,
  { company, veteran }: Sample,
): Promise<void> {
  const { calendar } = company;
  const today = calendar.dateOf(now());
  const author = { employeeId: veteran.id, by: 'employee' } as const;

  async function decide<Row extends Claim>(
    claims: Claims<Row>,
    id: string,
    decisions: ClaimDecision[],
  ): Promise<void> {
    for (const decision of decisions) {
      await writer.alone({ ...author, by: 'hr' }, (write) => claims.decide(write, id, decision));
    }
  }

  for (const { daysAgo, decisions, ...fields } of EXPENSES) {
    const input = { ...fields, date: addDays(today, -daysAgo) };
    const image = await drawnReceipt(input);
    const { id } = await writer.alone(author, (write) => draftExpense(write, input));
    await writer.alone(author, (write) => attachReceipt(write, id, image));
    await writer.alone(author, (write) => submitExpense(write, id));
    await decide(expenses, id, decisions);
  }

  const at = (time: string): string => instantOfTyped({ date: addDays(today, -9), time }, calendar);
  const trip = {
    departAt: at('07:15'),
    returnAt: at('17:40'),
    destination: 'Västerås',
    purpose: 'Service visit',
  };
  const { id } = await writer.alone(author, (write) => submitTrip(write, trip));
  await decide(trips, id, [APPROVED]);
}
