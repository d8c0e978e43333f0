import type { ReactNode } from 'react';

/** On a phone, `freezeOnBlur` already keeps a tab that is out of sight from being redrawn. */
export const RestingTab = ({ children }: { routeKey: string; children: ReactNode }): ReactNode => children;
