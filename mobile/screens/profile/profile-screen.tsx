import type { ReactNode } from 'react';

import { Button, ListRow, RowGroup, Screen, Section } from '@/components';
import { useProfile } from '@/features/profile/hooks';
import { LiveState } from '@/features/profile/live-state';
import { useT } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

import { useSignOut } from '../settings/use-sign-out';
import { ProfileBanner } from './profile-banner';
import { ProfileMenu } from './profile-menu';

export function ProfileScreen({ navigation }: RouteProps<'Profile'>): ReactNode {
  const t = useT();
  const profile = useProfile();
  const signOut = useSignOut();
  return (
    <Screen
      title={t('common.tabs.Profile')}
      headerContent={<ProfileBanner employee={profile.data?.employee} />}
      onRefresh={profile.refetch}
    >
      <LiveState query={profile}>{(data) => <ProfileMenu profile={data} />}</LiveState>
      <Section title={t('profile.groups.app')}>
        <RowGroup>
          <ListRow
            icon="settings"
            title={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          <ListRow
            icon="shield"
            title={t('profile.deletion.title')}
            onPress={() => navigation.navigate('Deletion')}
          />
        </RowGroup>
      </Section>
      <Button label={t('settings.signOut')} icon="signOut" variant="tinted" tone="danger" onPress={signOut} />
    </Screen>
  );
}
