import type { ReactNode } from 'react';

export const PAGE_PRESENTATION = 'card';

/** On a phone, the navigators themselves take a screen that is out of sight out of the window. */
export const Cover = ({ children }: { children: ReactNode }): ReactNode => children;
