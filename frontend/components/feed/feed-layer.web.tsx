import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

/**
 * Fills its parent. Unless `shown`, it is out of sight and reach but keeps its layout, and so its scroll position.
 * The browser only swaps two layers that it has painted already. `inert` styles every row again, so it follows.
 */
export function FeedLayer({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement {
  const inReach = useDeferredValue(shown);
  return (
    <div data-testid="feed-layer" aria-hidden={!shown} inert={!inReach} style={{ ...LAYER, opacity: shown ? 1 : 0 }}>
      {children}
    </div>
  );
}

const LAYER = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  willChange: 'opacity',
} as const;
