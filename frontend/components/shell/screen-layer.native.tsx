import type { ReactNode } from 'react';

/** Phones keep a covered screen's layout and hide it themselves. */
export function ScreenLayer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
