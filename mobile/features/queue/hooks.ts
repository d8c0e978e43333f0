import { useContext, useMemo, useSyncExternalStore } from 'react';

import { useAccount } from '../session/context';
import { QueueItemsContext } from '../session/records';
import type { QueueItem } from './item';

export const useQueueItems = (): readonly QueueItem[] => useContext(QueueItemsContext);

/** The items that the banner counts and the unsent list shows. */
export function useUnsentItems(): QueueItem[] {
  const { queue } = useAccount();
  const items = useQueueItems();
  return useMemo(() => items.filter((item) => !queue.kindOf(item).quiet), [items, queue]);
}

/** Whether the last try to send got no answer, as opposed to a send that is simply under way. */
export function useSendingStalled(): boolean {
  const { time, money } = useAccount().senders;
  const timeStalled = useSyncExternalStore(time.stalled.subscribe, time.stalled.get);
  const moneyStalled = useSyncExternalStore(money.stalled.subscribe, money.stalled.get);
  return timeStalled || moneyStalled;
}
