import { useFlashListContext } from '@shopify/flash-list';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { space } from '@/styles/tokens';

/** Scrolls the row that holds the caller back into view, if its top has left it. */
export const RevealRowContext = createContext<(() => void) | null>(null);

interface Props {
  index: number;
  /** How much of the list's top something pinned lies over. */
  coveredTop?: number;
  children: ReactNode;
}

export function RevealableRow({ index, coveredTop = 0, children }: Props): ReactElement {
  const context = useFlashListContext();

  function reveal(): void {
    const list = context?.getRef();
    const row = list?.getLayout(index);
    if (!list || !row) return;
    const top = list.getFirstItemOffset() + row.y - coveredTop;
    if (top < list.getAbsoluteLastScrollOffset())
      list.scrollToOffset({ offset: Math.max(0, top - space.md), animated: false });
  }
  return <RevealRowContext value={reveal}>{children}</RevealRowContext>;
}
