import { formatDate } from '@timecard/domain';
import type { ReactNode } from 'react';

import { RowGroup, Screen } from '@/components';
import { useSettings } from '@/features/settings/hooks';
import { useLanguage, useT } from '@/i18n';

import { Footnote, ReadOnlyRow, WithProfile, type SectionProps } from './section-parts';

export const WorkScreen = (): ReactNode => <WithProfile section="work" page={WorkInformation} />;

function WorkInformation({ title, profile: { employee } }: SectionProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const { companyName } = useSettings();
  return (
    <Screen title={title}>
      <RowGroup>
        <ReadOnlyRow label={t('profile.work.employer')} icon="building" value={companyName} />
        <ReadOnlyRow
          label={t('profile.work.employeeNumber')}
          icon="hashtag"
          value={employee.employeeNumber}
        />
        <ReadOnlyRow label={t('profile.work.jobTitle')} icon="briefcase" value={employee.title} />
        <ReadOnlyRow label={t('profile.work.department')} icon="team" value={employee.department} />
        <ReadOnlyRow label={t('profile.work.managerName')} icon="user" value={employee.managerName} />
        <ReadOnlyRow
          label={t('profile.work.employmentStart')}
          icon="calendar"
          value={formatDate(employee.employmentStart, language)}
        />
      </RowGroup>
      <Footnote>{t('profile.fromEmployer')}</Footnote>
    </Screen>
  );
}
