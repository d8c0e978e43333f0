import { formatDate } from '@timecard/domain';
import type { ReactNode } from 'react';

import { FormScreen, RowGroup } from '@/components';
import { useSession } from '@/features/session/context';
import { useLanguage, useT } from '@/i18n';

import {
  Footnote,
  ProfileField,
  ReadOnlyRow,
  useSectionForm,
  WithProfile,
  type SectionProps,
} from './section-parts';

export const PersonalScreen = (): ReactNode => <WithProfile section="personal" page={PersonalForm} />;

function PersonalForm({ title, profile }: SectionProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const { person } = useSession();
  const { firstName, lastName, personalIdNumber, birthDate } = profile.employee;
  const form = useSectionForm('personal', {
    initialValues: { firstName, lastName },
    toInput: (values) => values,
    // Home greets by the stored first name, which the next sign-in also brings up to date.
    onSaved: (values) =>
      person
        .change((stored) => stored && { ...stored, firstName: values.firstName.trim() })
        .catch(() => undefined),
  });
  return (
    <FormScreen form={form} title={title}>
      <RowGroup>
        <ProfileField
          name="firstName"
          label={t('profile.personal.firstName')}
          icon="user"
          autoComplete="given-name"
          autoCapitalize="words"
        />
        <ProfileField
          name="lastName"
          label={t('profile.personal.lastName')}
          icon="user"
          autoComplete="family-name"
          autoCapitalize="words"
        />
      </RowGroup>
      <RowGroup>
        <ReadOnlyRow
          locked
          label={t('profile.personal.personalIdNumber')}
          icon="idCard"
          value={personalIdNumber}
        />
        <ReadOnlyRow
          locked
          label={t('profile.personal.birthDate')}
          icon="calendar"
          value={birthDate && formatDate(birthDate, language)}
        />
      </RowGroup>
      <Footnote>{t('profile.personal.fromEmployer')}</Footnote>
    </FormScreen>
  );
}
