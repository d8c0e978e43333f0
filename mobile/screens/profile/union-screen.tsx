import type { ReactNode } from 'react';

import { DateField, FormScreen, RowGroup } from '@/components';
import { useToday } from '@/features/time/hooks';
import { useT } from '@/i18n';

import { ProfileField, useSectionForm, WithProfile, type SectionProps } from './section-parts';

export const UnionScreen = (): ReactNode => <WithProfile section="union" page={UnionForm} />;

function UnionForm({ title, profile: { union } }: SectionProps): ReactNode {
  const t = useT();
  const today = useToday();
  const form = useSectionForm('union', {
    initialValues: { unionName: union.unionName, memberSince: union.memberSince ?? '' },
    toInput: ({ unionName, memberSince }) => ({ unionName, memberSince: memberSince || null }),
  });
  return (
    <FormScreen form={form} title={title}>
      <RowGroup>
        <ProfileField
          name="unionName"
          label={t('profile.union.unionName')}
          hint={t('profile.union.hint')}
          icon="team"
          autoCapitalize="words"
        />
        <DateField
          name="memberSince"
          label={t('profile.union.memberSince')}
          placeholder={t('common.add')}
          suggested={today}
          longAgo
          optional
        />
      </RowGroup>
    </FormScreen>
  );
}
