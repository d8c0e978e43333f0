import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/** A tab that is out of sight is neither redrawn nor reached by the keyboard. A browser has no `freezeOnBlur`. */
export function RestingTab({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const selected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return <Freeze freeze={!selected}>{children}</Freeze>;
}
