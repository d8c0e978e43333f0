import { useEffect, useRef, type ComponentProps, type CSSProperties, type ReactNode } from 'react';

import { TabBar } from './tab-bar';

// The navigators' own views hide a screen in ways that make a browser style and lay out all of it again.

const PILE: CSSProperties = { position: 'relative', flex: 1, overflow: 'hidden', isolation: 'isolate' };
const COVER: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' };

const LAY_OUT_AFTER_MS = 50;

/** Hides a screen that is out of sight, from the keyboard and screen readers too, and keeps it laid out. */
function Cover({ inSight, children }: { inSight: boolean; children: ReactNode }): ReactNode {
  const cover = useRef<HTMLDivElement>(null);
  useEffect(() => {
    // A browser lays out hidden content only when asked for its size.
    const layOut = (): unknown => cover.current?.firstElementChild?.getBoundingClientRect();
    const changes = new MutationObserver(() => setTimeout(layOut, LAY_OUT_AFTER_MS));
    changes.observe(cover.current!, { childList: true, subtree: true });
    return () => changes.disconnect();
  }, []);
  return (
    <div
      ref={cover}
      aria-hidden={!inSight || undefined}
      style={{ ...COVER, contentVisibility: inSight ? 'visible' : 'hidden', zIndex: inSight ? 1 : 0 }}
    >
      {children}
    </div>
  );
}

interface PileProps {
  state: { index: number; routes: readonly { key: string }[] };
  descriptors: Record<string, { render(): ReactNode }>;
}

function Pile({ state, descriptors }: PileProps): ReactNode {
  return (
    <div style={PILE}>
      {state.routes.map(({ key }, index) => (
        <Cover key={key} inSight={index === state.index}>
          {descriptors[key]!.render()}
        </Cover>
      ))}
    </div>
  );
}

export const STACK_LAYOUT = { layout: (props: PileProps): ReactNode => <Pile {...props} /> };

export const TAB_LAYOUT = {
  layout: (props: PileProps & ComponentProps<typeof TabBar>): ReactNode => (
    <>
      <Pile {...props} />
      <TabBar {...props} />
    </>
  ),
};
