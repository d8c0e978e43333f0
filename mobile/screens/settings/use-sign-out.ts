import { useDialog, useFailureDialog } from '@/components';
import { useUnsentItems } from '@/features/queue/hooks';
import { useSession } from '@/features/session/context';
import { useT } from '@/i18n';

/** Asks, with a warning if something is unsent, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const t = useT();
  const ask = useDialog();
  const showFailure = useFailureDialog();
  const session = useSession();
  const count = useUnsentItems().length;
  return async () => {
    const question =
      count > 0
        ? ({
            icon: 'unsent',
            title: t('settings.unsentTitle', { count }),
            message: t('settings.unsentMessage'),
          } as const)
        : ({
            icon: 'signOut',
            title: t('settings.signOutTitle'),
            message: t('settings.signOutMessage'),
          } as const);
    if (await ask({ ...question, tone: 'danger', confirm: t('settings.signOut') })) {
      await session.signOut().catch(showFailure);
    }
  };
}
