import {
  createContext,
  startTransition,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import type { Observable } from '@/services/observable';

import type { QueueItem } from '../queue/item';
import type { TimeBook } from '../time/time-book';
import { useAccount } from './context';

export const QueueItemsContext = createContext<readonly QueueItem[]>([]);
export const TimeBookContext = createContext<TimeBook | null>(null);

const CoverContext = createContext<(isCovered: boolean) => void>(() => undefined);

const QUIET_MS = 250;

/** Out of sight, a value follows only once it has come to rest, in a transition that any tap interrupts. */
function useFollowing<Value>(source: Pick<Observable<Value>, 'get' | 'subscribe'>, inSight: boolean): Value {
  const live = useSyncExternalStore(source.subscribe, source.get);
  const [shown, setShown] = useState(live);
  if (inSight && shown !== live) setShown(live);
  useEffect(() => {
    if (shown === live) return undefined;
    const timer = setTimeout(() => startTransition(() => setShown(live)), QUIET_MS);
    return () => clearTimeout(timer);
  }, [live, shown]);
  return inSight ? live : shown;
}

/** Gives a screen the queue and the time book. */
export function RecordsProvider({ inSight, children }: { inSight: boolean; children: ReactNode }): ReactNode {
  const { queue, timeBook } = useAccount();
  const [isCovered, setCovered] = useState(false);
  const items = useFollowing(queue.items, inSight && !isCovered);
  const book = useFollowing(timeBook, inSight && !isCovered);
  return (
    <CoverContext value={setCovered}>
      <QueueItemsContext value={items}>
        <TimeBookContext value={book}>{children}</TimeBookContext>
      </QueueItemsContext>
    </CoverContext>
  );
}

/** For a sheet that changes records: it follows them at once, and the screen behind it afterwards. */
export function RecordsInFront({ children }: { children: ReactNode }): ReactNode {
  const setCovered = useContext(CoverContext);
  useEffect(() => {
    startTransition(() => setCovered(true));
    return () => setCovered(false);
  }, [setCovered]);
  return <RecordsProvider inSight>{children}</RecordsProvider>;
}
