import type { ReactNode } from 'react';

import { FormScreen, RowGroup } from '@/components';
import { useT } from '@/i18n';

import {
  Footnote,
  ProfileField,
  ReadOnlyRow,
  useSectionForm,
  WithProfile,
  type SectionProps,
} from './section-parts';

export const ContactScreen = (): ReactNode => <WithProfile section="contact" page={ContactForm} />;

function ContactForm({ title, profile }: SectionProps): ReactNode {
  const t = useT();
  const { mobilePhone, workPhone, privateEmail, workEmail } = profile.contact;
  const form = useSectionForm('contact', {
    initialValues: { mobilePhone, workPhone, privateEmail },
    toInput: (values) => values,
  });
  return (
    <FormScreen form={form} title={title}>
      <RowGroup>
        <ProfileField
          name="mobilePhone"
          label={t('profile.contact.mobilePhone')}
          icon="phone"
          inputMode="tel"
          autoComplete="tel"
        />
        <ProfileField
          name="workPhone"
          label={t('profile.contact.workPhone')}
          icon="briefcase"
          inputMode="tel"
        />
        <ProfileField
          name="privateEmail"
          label={t('profile.contact.privateEmail')}
          icon="mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
        />
      </RowGroup>
      <RowGroup>
        <ReadOnlyRow locked label={t('profile.contact.workEmail')} icon="mail" value={workEmail} />
      </RowGroup>
      <Footnote>{t('profile.contact.workEmailNote')}</Footnote>
    </FormScreen>
  );
}
