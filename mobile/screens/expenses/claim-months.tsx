import {
  capitalised,
  chronologically,
  monthName,
  type CalendarDate,
  type Expense,
  type Trip,
} from '@timecard/domain';
import { type ReactNode } from 'react';

import { Section, useFirstFew } from '@/components';
import type { Shown } from '@/features/queue/item';
import { useCalendar } from '@/features/settings/hooks';
import { useLanguage } from '@/i18n';

import { ExpenseCard, TripCard } from './claim-cards';

const SHOWN_AT_FIRST = 40;

const monthOf = (date: CalendarDate): string => date.slice(0, 7);

/** Expenses and trips together under their months, latest first. */
export function ClaimMonths({
  expenses,
  trips,
}: {
  expenses: Shown<Expense>[];
  trips: Shown<Trip>[];
}): ReactNode {
  const language = useLanguage();
  const calendar = useCalendar();

  const lines = [
    ...expenses.map((expense) => ({
      id: expense.id,
      date: expense.date,
      card: <ExpenseCard key={expense.id} expense={expense} />,
    })),
    ...trips.map((trip) => ({
      id: trip.id,
      date: calendar.dateOf(trip.departAt),
      card: <TripCard key={trip.id} trip={trip} />,
    })),
    // The id keeps the cards of one day in their places as they are saved and read again.
  ].sort((a, b) => chronologically(b.date + b.id, a.date + a.id));
  const [shown, showAll] = useFirstFew(lines, SHOWN_AT_FIRST);

  return (
    <>
      {[...new Set(shown.map(({ date }) => monthOf(date)))].map((month) => (
        <Section key={month} title={`${capitalised(monthName(month, language))} ${month.slice(0, 4)}`}>
          {shown.filter(({ date }) => monthOf(date) === month).map(({ card }) => card)}
        </Section>
      ))}
      {showAll}
    </>
  );
}
