import { formatDate, REAUTH_REQUIRED, Refusal } from '@timecard/domain';
import { useState, type ReactNode } from 'react';

import { FormScreen, Notice, RowGroup, useDialog, useFailureDialog } from '@/components';
import { usePerson } from '@/features/session/context';
import { useSignIn } from '@/features/session/use-sign-in';
import { useCalendar } from '@/features/settings/hooks';
import { useLanguage, useT } from '@/i18n';
import { joined } from '@/i18n/joined';

import { Footnote, ProfileField, useSectionForm, WithProfile, type SectionProps } from './section-parts';

export const SalaryScreen = (): ReactNode => <WithProfile section="salary" page={SalaryForm} />;

function SalaryForm({ title, profile }: SectionProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const ask = useDialog();
  const showFailure = useFailureDialog();
  const signIn = useSignIn();
  const recentAuthAt = usePerson()?.signedInAt;
  const [signedInAgain, setSignedInAgain] = useState(false);
  const { bankName, clearingNumber, accountNumber: mask, updatedAt } = profile.salary;

  // The mask is only a placeholder, so an untouched field keeps the stored account.
  const form = useSectionForm('salary', {
    initialValues: { bankName, clearingNumber, accountNumber: '' },
    toInput: ({ accountNumber, ...bank }) => ({
      ...bank,
      accountNumber: mask && accountNumber.trim() === '' ? undefined : accountNumber,
      recentAuthAt,
    }),
    onRefused(error) {
      setSignedInAgain(false);
      if (error instanceof Refusal && error.code === REAUTH_REQUIRED) signInAgain().catch(showFailure);
    },
  });

  // The dialog's button is the tap that a browser needs before it opens the sign-in window.
  async function signInAgain(): Promise<void> {
    const agreed = await ask({
      icon: 'lock',
      title: t('profile.salary.signInTitle'),
      message: t('profile.salary.signInMessage'),
      confirm: t('profile.salary.signIn'),
    });
    if (agreed && (await signIn())) setSignedInAgain(true);
  }

  const updated =
    updatedAt && t('profile.salary.updated', { date: formatDate(calendar.dateOf(updatedAt), language) });
  return (
    <FormScreen form={signedInAgain ? { ...form, failure: undefined } : form} title={title}>
      {signedInAgain && (
        <Notice
          tone="success"
          title={t('profile.salary.signedIn')}
          message={t('profile.salary.signedInMessage')}
          announce
        />
      )}
      <RowGroup>
        <ProfileField
          name="bankName"
          label={t('profile.salary.bankName')}
          icon="bank"
          autoCapitalize="words"
        />
        <ProfileField
          name="clearingNumber"
          label={t('profile.salary.clearingNumber')}
          icon="hashtag"
          inputMode="numeric"
          autoComplete="off"
        />
        <ProfileField
          name="accountNumber"
          label={t('profile.salary.accountNumber')}
          icon="wallet"
          placeholder={mask || t('common.add')}
          hint={t(mask ? 'profile.salary.keepHint' : 'profile.salary.accountHint')}
          inputMode="numeric"
          autoComplete="off"
        />
      </RowGroup>
      <Footnote>{joined([updated, t('profile.salary.protection')], ' ')}</Footnote>
    </FormScreen>
  );
}
