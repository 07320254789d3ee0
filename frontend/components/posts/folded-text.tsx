import { useFlashListContext } from '@shopify/flash-list';
import { use, useLayoutEffect, useRef, type ReactElement } from 'react';
import { RevealRowContext } from '@/components/ui/reveal-row';
import { startsRightToLeft } from '@/lib/text-parts';
import { setExpanded, useIsExpanded } from '@/stores/expanded';
import { Clamp } from './clamp';
import { FoldControl } from './fold-control';

interface Props {
  /** The record that the text belongs to. */
  id: string;
  text: string;
  testID?: string;
}

/** Five drawn lines, and "See more" exactly when there are more. It must sit on a white ground. */
export function FoldedText({ id, text, testID }: Props): ReactElement {
  const expanded = useIsExpanded(id);
  const revealRow = use(RevealRowContext);
  const list = useFlashListContext();

  // Moves the rows below in the same frame, where the list alone would notice a frame later.
  const drawn = useRef({ id, expanded });
  useLayoutEffect(() => {
    if (drawn.current.id === id && drawn.current.expanded !== expanded) list?.layout();
    drawn.current = { id, expanded };
  }, [id, expanded, list]);

  function toggle(): void {
    if (expanded) revealRow?.();
    setExpanded(id, !expanded);
  }

  const control = <FoldControl expanded={expanded} rightToLeft={startsRightToLeft(text)} onPress={toggle} />;
  return <Clamp text={text} expanded={expanded} testID={testID} control={control} />;
}
