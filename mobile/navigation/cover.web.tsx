import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';

/** Under an opaque page the stack would set `display: none`, which drops the layout that `Cover` keeps. */
export const PAGE_PRESENTATION = 'transparentModal';

// By then a tab that is drawn ahead has its records.
const LAY_OUT_AFTER_MS = 400;

const FILL: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  // Not inherited from the navigator, whose every change of it would restyle the whole screen.
  pointerEvents: 'auto',
};

/** Hides a screen that is out of sight, from the keyboard and screen readers too, and keeps it laid out. */
export function Cover({ children }: { children: ReactNode }): ReactNode {
  const inSight = useIsFocused();
  const cover = useRef<HTMLDivElement>(null);
  useEffect(() => {
    // A browser lays out hidden content only when asked for its size.
    const timer = setTimeout(
      () => cover.current?.firstElementChild?.getBoundingClientRect(),
      LAY_OUT_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return (
    <div ref={cover} style={{ ...FILL, contentVisibility: inSight ? 'visible' : 'hidden' }}>
      {children}
    </div>
  );
}
