import { useRef } from 'react';

import { useFailureDialog } from './dialog';

/** Runs a button's action unless one is under way, and says why if it fails. */
export function useOneAtATime(failureTitle?: string): (action: () => Promise<unknown>) => void {
  const showFailure = useFailureDialog(failureTitle);
  const busy = useRef(false);
  return (action) => {
    if (busy.current) return;
    busy.current = true;
    void action()
      .catch(showFailure)
      .finally(() => (busy.current = false));
  };
}
