import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useOpenAbsence, useStandingAbsences, type StandingAbsence } from '@/features/absence/standing';
import { useAbsenceName } from '@/features/absence/wording';

import { isHeldUp, useDelivery } from './use-delivery';

function Undelivered({ absence }: { absence: StandingAbsence }): ReactNode {
  const name = useAbsenceName()(absence);
  const delivery = useDelivery(absence);
  // What is simply on its way would only make the screen jump.
  if (!delivery || !isHeldUp(delivery)) return null;
  return <Notice {...delivery} message={absence.refusal ? `${name}\n${delivery.message}` : name} />;
}

/** The requests, returns and withdrawals that have not reached the employer. The open absence has its card. */
export function UndeliveredNotices(): ReactNode {
  const open = useOpenAbsence();
  return useStandingAbsences()
    .filter(({ id, syncState }) => syncState !== 'synced' && id !== open?.id)
    .map((absence) => <Undelivered key={absence.id} absence={absence} />);
}
