import { askForLocationPermission, currentPosition, locationPermission } from '@/services/location';

import { useAccount } from '../session/context';
import { usePreference, type Preference } from '../session/use-preference';
import { useSettings } from '../settings/hooks';
import { stripQueuedCoordinates, type Locate } from '../time/clock-actions';

type Consent = 'unasked' | 'given' | 'declined';

const CONSENT: Preference<Consent> = { name: 'locationConsent', initial: 'unasked' };
const DENIAL_NOTICE: Preference<'unshown' | 'showing' | 'done'> = {
  name: 'locationNotice',
  initial: 'unshown',
};

interface ClockLocation {
  /** The employer lets clock actions carry a position. */
  offered: boolean;
  consent: Consent;
  setConsent: (given: boolean) => Promise<void>;
  /** For a clock action, where the employer and the employee both allow it. */
  locate: Locate | undefined;
  /** To be called after each clock action: it brings up the notice once, and then ends it. */
  afterClocking: () => Promise<void>;
  showsDenial: boolean;
  dismissDenial: () => Promise<void>;
}

export function useClockLocation(): ClockLocation {
  const account = useAccount();
  const offered = useSettings().locationOnClock === 'optional';
  const [consent, storeConsent] = usePreference(CONSENT);
  const [notice, storeNotice] = usePreference(DENIAL_NOTICE);

  const locate: Locate = async () => {
    let permission = await locationPermission();
    if (permission === 'undetermined') {
      permission = await askForLocationPermission();
      if (permission === 'denied' && notice === 'unshown') await storeNotice('showing');
    }
    const position = permission === 'granted' ? await currentPosition() : null;
    // Consent may have been withdrawn while the fix was on its way.
    return account.preferences.get()[CONSENT.name] === 'given' ? position : null;
  };

  return {
    offered,
    consent,
    async setConsent(given) {
      await storeConsent(given ? 'given' : 'declined');
      if (given) void askForLocationPermission();
      else await stripQueuedCoordinates(account);
    },
    locate: offered && consent === 'given' ? locate : undefined,
    async afterClocking() {
      if (notice === 'showing') return storeNotice('done');
      const wanted = offered && consent !== 'declined' && notice === 'unshown';
      if (wanted && (await locationPermission()) === 'denied') await storeNotice('showing');
    },
    showsDenial: notice === 'showing',
    dismissDenial: () => storeNotice('done'),
  };
}
