import { type ReactNode } from 'react';

import { ListRow, RowGroup, Section, useFirstFew } from '@/components';
import { useDuePeriods } from '@/features/time/hooks';
import { useT } from '@/i18n';

import { useTodos } from './use-todos';

// Leaves the shortcuts within reach of someone who is many reports behind.
const FIRST_FEW = 4;

function NoTodos(): ReactNode {
  const t = useT();
  const { data, error, refetch } = useDuePeriods();
  if (data) return <ListRow icon="checkCircle" tone="success" title={t('home.nothingToDo')} />;
  return error ? (
    <ListRow
      icon="offline"
      tone="neutral"
      title={t('home.todosUnknown')}
      detail={t('common.tryAgain')}
      onPress={() => void refetch()}
    />
  ) : (
    <ListRow icon="refresh" tone="neutral" title={t('common.loading')} />
  );
}

export function TodoList(): ReactNode {
  const t = useT();
  const todos = useTodos();
  const [shown, showAll] = useFirstFew(todos, FIRST_FEW);
  return (
    <Section title={t('home.todo')}>
      <RowGroup>
        {todos.length === 0 && <NoTodos />}
        {shown.map(({ key, ...todo }) => (
          <ListRow key={key} {...todo} />
        ))}
        {showAll}
      </RowGroup>
    </Section>
  );
}
