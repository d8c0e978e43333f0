import { useState, type ReactNode } from 'react';

import { Button, ListRow, RowGroup, Section } from '@/components';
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
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? todos : todos.slice(0, FIRST_FEW);
  return (
    <Section title={t('home.todo')}>
      <RowGroup>
        {todos.length === 0 && <NoTodos />}
        {shown.map(({ key, ...todo }) => (
          <ListRow key={key} {...todo} />
        ))}
        {shown.length < todos.length && (
          <Button
            variant="plain"
            label={t('common.showAll', { count: todos.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
