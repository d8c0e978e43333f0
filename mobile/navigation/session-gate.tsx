import { hideAsync as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { Button, Notice, QueryState } from '@/components';
import { DialogProvider } from '@/components/dialog';
import { useSession, useSessionState } from '@/features/session/context';
import { AccountProvider } from '@/features/session/providers';
import { SettingsContext, useSettingsQuery } from '@/features/settings/hooks';
import { useOfflineReads } from '@/features/time/hooks';
import { useT } from '@/i18n';
import { SignInScreen } from '@/screens/sign-in/sign-in-screen';
import { WelcomeFrame } from '@/screens/sign-in/welcome-frame';

import { Navigator } from './navigator';

function OfflineReads(): ReactNode {
  useOfflineReads();
  return null;
}

/** The rules need the employer's settings, which are nearly always on the phone already. */
function SignedIn(): ReactNode {
  const settings = useSettingsQuery();
  if (!settings.data) {
    return (
      <WelcomeFrame>
        <QueryState query={settings}>{() => null}</QueryState>
      </WelcomeFrame>
    );
  }
  return (
    <SettingsContext value={settings.data}>
      {/* An open question goes when the session does, so the next person never sees it. */}
      <DialogProvider>
        <OfflineReads />
        <Navigator />
      </DialogProvider>
    </SettingsContext>
  );
}

function Unreadable(): ReactNode {
  const t = useT();
  const session = useSession();
  return (
    <WelcomeFrame>
      <Notice tone="danger" title={t('signIn.unreadable')} message={t('signIn.unreadableDetail')} />
      <Button label={t('common.tryAgain')} onPress={() => void session.start()} />
    </WelcomeFrame>
  );
}

export function SessionGate(): ReactNode {
  const state = useSessionState();
  const starting = state.status === 'starting';
  useEffect(() => {
    if (!starting) void hideSplash();
  }, [starting]);

  switch (state.status) {
    case 'starting':
      return null;
    case 'unreadable':
      return <Unreadable />;
    case 'signedOut':
      return <SignInScreen />;
    case 'signedIn':
      return (
        <AccountProvider account={state.account}>
          <SignedIn />
        </AccountProvider>
      );
  }
}
