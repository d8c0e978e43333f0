import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { RecordsProvider } from '@/features/session/records';

/** Around every screen. One that is out of sight never holds up the one in front. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  return <RecordsProvider inSight={useIsFocused()}>{children}</RecordsProvider>;
}

// Home and its first reads go first, and the other tabs follow one by one.
const TURN_MS = 200;

/** A tab is drawn ahead of its first visit, in a transition that any tap interrupts. */
export function TabScene({ turn, children }: { turn: number; children: ReactNode }): ReactNode {
  const inSight = useIsFocused();
  const [isDrawn, setIsDrawn] = useState(inSight);
  if (inSight && !isDrawn) setIsDrawn(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsDrawn(true)), turn * TURN_MS);
    return () => clearTimeout(timer);
  }, [turn]);
  return isDrawn && <Scene>{children}</Scene>;
}
