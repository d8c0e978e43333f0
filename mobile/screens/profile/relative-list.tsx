import { MAX_RELATIVES } from '@timecard/domain';
import { useState, type ReactNode } from 'react';
import type { Schema } from 'yup';

import {
  Button,
  EmptyState,
  FormSheet,
  ListRow,
  RowGroup,
  Screen,
  showToast,
  useDialog,
  useFailureDialog,
  useForm,
  type IconName,
} from '@/components';
import { useAccount } from '@/features/session/context';
import { useT } from '@/i18n';

type Relative = { id: string; name: string };

interface ListProps<Person extends Relative> {
  section: 'children' | 'nextOfKin';
  icon: IconName;
  people: Person[];
  blank: Omit<Person, 'id'>;
  schema: Schema;
  detailOf: (person: Person) => string;
  save: (items: Person[]) => Promise<void>;
  /** The form's fields. */
  children: ReactNode;
}

/** A list of people, each edited in a sheet of their own. */
export function RelativeList<Person extends Relative>(props: ListProps<Person>): ReactNode {
  const { section, icon, people, blank, detailOf } = props;
  const t = useT();
  const { newId } = useAccount();
  const [edited, setEdited] = useState<Person>();
  return (
    <Screen
      title={t(`profile.${section}.title`)}
      footer={
        <Button
          label={t(`profile.${section}.add`)}
          icon="add"
          disabled={people.length >= MAX_RELATIVES}
          onPress={() => setEdited({ ...blank, id: newId() } as Person)}
        />
      }
    >
      {people.length === 0 ? (
        <EmptyState
          icon={icon}
          title={t(`profile.${section}.empty`)}
          message={t(`profile.${section}.emptyMessage`)}
        />
      ) : (
        <RowGroup>
          {people.map((person) => (
            <ListRow
              key={person.id}
              icon={icon}
              title={person.name}
              detail={detailOf(person)}
              onPress={() => setEdited(person)}
            />
          ))}
        </RowGroup>
      )}
      {edited && <RelativeSheet {...props} person={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}

function RelativeSheet<Person extends Relative>(
  props: ListProps<Person> & { person: Person; onClose: () => void },
): ReactNode {
  const { section, people, schema, save, person, onClose, children } = props;
  const t = useT();
  const ask = useDialog();
  const showFailure = useFailureDialog();
  const isListed = people.some(({ id }) => id === person.id);

  async function finish(items: Person[], confirmation: string): Promise<void> {
    await save(items);
    showToast(confirmation);
    onClose();
  }

  const form = useForm({
    initialValues: person,
    schema,
    onSubmit: (values) =>
      finish(
        isListed ? people.map((other) => (other.id === person.id ? values : other)) : [...people, values],
        t('profile.saved'),
      ),
  });

  async function remove(): Promise<void> {
    const title = t('profile.relative.removeTitle', { name: person.name });
    if (!(await ask({ tone: 'danger', icon: 'bin', title, confirm: t('profile.relative.remove') }))) return;
    await finish(
      people.filter(({ id }) => id !== person.id),
      t('profile.relative.removed'),
    );
  }

  return (
    <FormSheet form={form} title={t(`profile.${section}.${isListed ? 'edit' : 'add'}`)} onClose={onClose}>
      <RowGroup>{children}</RowGroup>
      {isListed && (
        <Button
          label={t('profile.relative.remove')}
          icon="bin"
          variant="plain"
          tone="danger"
          size="small"
          onPress={() => void remove().catch(showFailure)}
        />
      )}
    </FormSheet>
  );
}
