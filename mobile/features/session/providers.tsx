import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { watchConnection, watchForeground } from '@/services/network';

import type { Account } from './account';
import { AccountContext, SessionContext } from './context';
import { thisPhone } from './phone';
import { Session } from './session';

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [session] = useState(() => new Session(thisPhone()));
  useEffect(() => {
    void session.start();
    return () => void session.stop();
  }, [session]);
  return <SessionContext value={session}>{children}</SessionContext>;
}

/** Wraps the signed-in screens, and sends and reads again on each reconnect and return to the app. */
export function AccountProvider({ account, children }: { account: Account; children: ReactNode }): ReactNode {
  useEffect(() => {
    const stops = [
      watchConnection((connected) => {
        onlineManager.setOnline(connected);
        if (!connected) return;
        void account.sendNow();
        // After a start without a signal, react-query never heard of the break that has now ended.
        void account.queries.refetchQueries(
          { type: 'active', predicate: ({ state }) => state.status === 'error' },
          { cancelRefetch: false },
        );
      }),
      watchForeground((inFront) => {
        focusManager.setFocused(inFront);
        if (inFront) void account.sendNow();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [account]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queries}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
