import { memo, useState, type ComponentProps, type ReactNode } from 'react';

import { Button } from '@/components';
import { useT } from '@/i18n';

import { ReportNowSheet } from './report-now-sheet';

interface Props extends Pick<ComponentProps<typeof Button>, 'variant' | 'size'> {
  /** Takes the button away, and leaves its sheet open. */
  hidden?: boolean;
}

export const ReportNowButton = memo(function ReportNowButton({ hidden, ...look }: Props): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <>
      {!hidden && (
        <Button {...look} icon="absenceNow" label={t('absence.reportNow')} onPress={() => setOpen(true)} />
      )}
      {open && <ReportNowSheet onClose={() => setOpen(false)} />}
    </>
  );
});
