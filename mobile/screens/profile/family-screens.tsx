import { childSchema, formatDate, nextOfKinSchema, type Child, type NextOfKin } from '@timecard/domain';
import type { ReactNode } from 'react';

import { DateField } from '@/components';
import { useSaveSection } from '@/features/profile/hooks';
import { useLanguage, useT } from '@/i18n';
import { joined } from '@/i18n/joined';

import { RelativeList } from './relative-list';
import { ProfileField, WithProfile, type SectionProps } from './section-parts';

export const ChildrenScreen = (): ReactNode => <WithProfile section="children" page={ChildList} />;

export const NextOfKinScreen = (): ReactNode => <WithProfile section="nextOfKin" page={NextOfKinList} />;

function ChildList({ profile }: SectionProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const save = useSaveSection();
  return (
    <RelativeList<Omit<Child, 'employeeId'>>
      section="children"
      icon="child"
      people={profile.children}
      blank={{ name: '', birthDate: '' }}
      schema={childSchema}
      detailOf={({ birthDate }) => t('profile.relative.born', { date: formatDate(birthDate, language) })}
      save={(items) => save('children', { items })}
    >
      <ProfileField name="name" label={t('profile.relative.name')} icon="user" autoCapitalize="words" />
      <DateField
        longAgo
        name="birthDate"
        label={t('profile.personal.birthDate')}
        placeholder={t('common.add')}
      />
    </RelativeList>
  );
}

function NextOfKinList({ profile }: SectionProps): ReactNode {
  const t = useT();
  const save = useSaveSection();
  return (
    <RelativeList<Omit<NextOfKin, 'employeeId'>>
      section="nextOfKin"
      icon="heart"
      people={profile.nextOfKin}
      blank={{ name: '', relation: '', phone: '' }}
      schema={nextOfKinSchema}
      detailOf={({ relation, phone }) => joined([relation, phone])}
      save={(items) => save('nextOfKin', { items })}
    >
      <ProfileField name="name" label={t('profile.relative.name')} icon="user" autoCapitalize="words" />
      <ProfileField name="relation" label={t('profile.relative.relation')} icon="heart" />
      <ProfileField name="phone" label={t('profile.relative.phone')} icon="phone" inputMode="tel" />
    </RelativeList>
  );
}
