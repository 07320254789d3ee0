import type { ReactionType } from '@student-social/contract/enums';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { REACTION_EMOJI } from '@/lib/reactions';
import { sizes } from '@/styles/tokens';

const LINE_SCALE = 1.25;

/** Sized like an icon, and like one hidden from screen readers. */
export function ReactionEmoji({ type, size }: { type: ReactionType; size: keyof typeof sizes.icon }): ReactElement {
  const fontSize = sizes.icon[size];
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * LINE_SCALE }}
    >
      {REACTION_EMOJI[type]}
    </Text>
  );
}
