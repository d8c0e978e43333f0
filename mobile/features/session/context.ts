import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Account } from './account';
import type { Person, Session, SessionState } from './session';

export const SessionContext = createContext<Session | null>(null);
export const AccountContext = createContext<Account | null>(null);

export const useSession = (): Session => useContext(SessionContext)!;

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.get);
}

/** For the signed-in screens only. */
export const useAccount = (): Account => useContext(AccountContext)!;

export function usePerson(): Person | null {
  const { person } = useSession();
  return useSyncExternalStore(person.subscribe, person.get);
}
