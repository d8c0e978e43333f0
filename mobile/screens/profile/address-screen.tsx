import { countryChoices } from '@timecard/domain';
import type { ReactNode } from 'react';

import { ChoiceField, FormScreen, RowGroup } from '@/components';
import { useSettings } from '@/features/settings/hooks';
import { useLanguage, useT } from '@/i18n';

import { ProfileField, useSectionForm, WithProfile, type SectionProps } from './section-parts';

export const AddressScreen = (): ReactNode => <WithProfile section="address" page={AddressForm} />;

function AddressForm({ title, profile }: SectionProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const company = useSettings();
  const { street, postalCode, city, country } = profile.address;
  const form = useSectionForm('address', {
    initialValues: { street, postalCode, city, country: country || company.country },
    toInput: (values) => values,
  });
  return (
    <FormScreen form={form} title={title}>
      <RowGroup>
        <ProfileField
          name="street"
          label={t('profile.address.street')}
          icon="home"
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <ProfileField
          name="postalCode"
          label={t('profile.address.postalCode')}
          icon="hashtag"
          autoComplete="postal-code"
          autoCapitalize="characters"
        />
        <ProfileField name="city" label={t('profile.address.city')} icon="building" autoCapitalize="words" />
        <ChoiceField
          name="country"
          label={t('profile.address.country')}
          icon="globe"
          options={countryChoices(language, company.country)}
        />
      </RowGroup>
    </FormScreen>
  );
}
