import { useNavigation } from '@react-navigation/native';
import type { Claim } from '@timecard/domain';

import { useClaims } from '@/features/expenses/hooks';
import { expenseList } from '@/features/expenses/queued-expenses';
import { tripList } from '@/features/expenses/queued-trips';
import { expenseName } from '@/features/expenses/wording';
import { useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';

import type { Todo } from '../home/todo';

const isReturned = ({ status }: Claim): boolean => status === 'returned';

/** One for each expense or trip that waits to be corrected. */
export function useReturnedTodos(): Todo[] {
  const t = useT();
  const navigation = useNavigation<Navigation>();
  const expenses = useClaims(expenseList).records.filter(isReturned);
  const trips = useClaims(tripList).records.filter(isReturned);
  return [
    ...expenses.map((expense): Todo => ({
      key: `expense ${expense.id}`,
      icon: 'receipt',
      tone: 'warning',
      title: t('expenses.todo.expense'),
      detail: `${expenseName(expense, t)} · ${expense.returnNote}`,
      onPress: () => navigation.navigate('Expense', { expenseId: expense.id }),
    })),
    ...trips.map((trip): Todo => ({
      key: `trip ${trip.id}`,
      icon: 'trip',
      tone: 'warning',
      title: t('expenses.todo.trip'),
      detail: `${trip.destination} · ${trip.returnNote}`,
      onPress: () => navigation.navigate('Trip', { tripId: trip.id }),
    })),
  ];
}
