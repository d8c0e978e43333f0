import type { ReactNode } from 'react';

import { Notice, useFailureDialog } from '@/components';
import { useClockLocation } from '@/features/location/use-clock-location';
import { useSettings } from '@/features/settings/hooks';
import { useT } from '@/i18n';

export function LocationDenied(): ReactNode {
  const t = useT();
  const showFailure = useFailureDialog();
  const { showsDenial, dismissDenial } = useClockLocation();
  if (!showsDenial) return null;
  const dismiss = { label: t('common.ok'), onPress: () => void dismissDenial().catch(showFailure) };
  return (
    <Notice
      icon="location"
      announce
      title={t('home.deniedTitle')}
      message={t('home.deniedDetail')}
      actions={[dismiss]}
    />
  );
}

/** Asked beside the clock and never in front of it, so that it delays nobody. */
export function LocationQuestion(): ReactNode {
  const t = useT();
  const { companyName } = useSettings();
  const showFailure = useFailureDialog();
  const { offered, consent, setConsent, showsDenial } = useClockLocation();
  if (!offered || consent !== 'unasked' || showsDenial) return null;
  return (
    <Notice
      icon="location"
      title={t('home.consentTitle')}
      message={t('home.consentDetail', { company: companyName })}
      actions={[
        { label: t('home.consentYes'), onPress: () => void setConsent(true).catch(showFailure) },
        { label: t('home.consentNo'), onPress: () => void setConsent(false).catch(showFailure) },
      ]}
    />
  );
}
