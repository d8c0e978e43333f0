import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ListRow, Notice, Text } from '@/components';
import { useSessionState } from '@/features/session/context';
import { useSignIn } from '@/features/session/use-sign-in';
import { useFailureText } from '@/hooks/use-failure-text';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';

import { WelcomeFrame } from './welcome-frame';

export function SignInScreen(): ReactNode {
  const t = useT();
  const textOf = useFailureText();
  const state = useSessionState();
  const signIn = useSignIn();
  const { cramped } = useTheme();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown }>();

  const start = async (): Promise<void> => {
    setBusy(true);
    setFailure(undefined);
    await signIn().catch((error: unknown) => setFailure({ error }));
    setBusy(false);
  };

  return (
    <WelcomeFrame>
      {failure ? (
        <Notice tone="danger" announce title={t('signIn.failed')} message={textOf(failure.error)} />
      ) : state.status === 'signedOut' && state.expired ? (
        <Notice tone="warning" announce title={t('signIn.expired')} message={t('signIn.expiredDetail')} />
      ) : cramped ? null : (
        <View>
          {' '}
          <ListRow icon="clock" title={t('signIn.clock')} detail={t('signIn.clockDetail')} />
          <ListRow icon="absence" title={t('signIn.absence')} detail={t('signIn.absenceDetail')} />
          <ListRow icon="receipt" title={t('signIn.pay')} detail={t('signIn.payDetail')} />
        </View>
      )}
      <Button label={t('signIn.button')} busy={busy} onPress={start} />
      <Text variant="caption" color="muted" centered>
        {t('signIn.help')}
      </Text>
    </WelcomeFrame>
  );
}
