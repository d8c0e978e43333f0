import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import {
  Button,
  FilterPills,
  ListRow,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  Text,
  useFailureDialog,
} from '@/components';
import { useAppearance, type Appearance } from '@/features/appearance/appearance';
import { useClockLocation } from '@/features/location/use-clock-location';
import { useT } from '@/i18n';
import { THEME_CHOICES } from '@/theme';

import { useSignOut } from './use-sign-out';

// Each in its own language, so that it can be found from any other.
const LANGUAGE_NAMES = [
  { value: 'en', label: 'English' },
  { value: 'sv', label: 'Svenska' },
] as const;

export function SettingsScreen(): ReactNode {
  const t = useT();
  const location = useClockLocation();
  const [appearance, changeAppearance] = useAppearance();
  const showFailure = useFailureDialog();
  const signOut = useSignOut();
  const change = (part: Partial<Appearance>): void => void changeAppearance(part).catch(showFailure);

  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.location')}>
        <RowGroup>
          {location.offered ? (
            <SwitchRow
              icon="location"
              title={t('settings.locationSwitch')}
              detail={t('settings.locationOn')}
              value={location.consent === 'given'}
              onChange={(given) => void location.setConsent(given).catch(showFailure)}
            />
          ) : (
            <ListRow
              icon="location"
              tone="neutral"
              title={t('settings.locationOff')}
              detail={t('settings.locationOffDetail')}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('settings.language')}>
        <FilterPills
          label={t('settings.language')}
          options={[{ value: 'system', label: t('settings.followPhone') }, ...LANGUAGE_NAMES]}
          value={appearance.language}
          onChange={(language) => change({ language })}
        />
      </Section>
      <Section title={t('settings.theme')}>
        <FilterPills
          label={t('settings.theme')}
          options={THEME_CHOICES.map((value) => ({
            value,
            label: t(`settings.${value === 'system' ? 'followPhone' : value}`),
          }))}
          value={appearance.theme}
          onChange={(theme) => change({ theme })}
        />
      </Section>
      <Button label={t('settings.signOut')} icon="signOut" variant="tinted" tone="danger" onPress={signOut} />
      <Text variant="caption" color="muted" centered>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
