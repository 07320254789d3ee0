import { REACTION_TYPES, type ReactionType } from '@student-social/contract/enums';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/components/ui/overlay';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { labelOf } from '@/lib/format';
import { layout } from '@/styles/primitives';
import { borders, colors, FIXED_LABEL, radii, shadows, space } from '@/styles/tokens';
import { ReactionEmoji } from './reaction-emoji';

const CHOICE = { width: 54, height: 58 };
const FRAME = 2 * (space.xs + borders.thin);
const TRAY = { width: REACTION_TYPES.length * CHOICE.width + FRAME, height: CHOICE.height + FRAME };

/** The top left of the action row, in the window. */
export interface Anchor {
  x: number;
  y: number;
}

interface Props {
  anchor: Anchor;
  current: ReactionType | null;
  /** Choosing the current one again gives null. */
  onChoose(type: ReactionType | null): void;
  onClose(): void;
}

/** The five reactions, floating just above the thumb. */
export function ReactionPicker({ anchor, current, onChoose, onClose }: Props): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const place = {
    left: Math.max(0, Math.min(anchor.x, window.width - TRAY.width - space.sm)),
    top: Math.max(insets.top, anchor.y - TRAY.height - space.xs),
  };

  return (
    <Overlay aria-label="Reactions" onRequestClose={onClose}>
      <View onAccessibilityEscape={onClose} style={[styles.tray, place]}>
        {REACTION_TYPES.map((type) => (
          <Tap
            key={type}
            aria-label={labelOf(type)}
            aria-pressed={type === current}
            accessibilityState={{ selected: type === current }}
            onPress={() => onChoose(type === current ? null : type)}
            style={[styles.choice, layout.centre, type === current && styles.current]}
          >
            <ReactionEmoji type={type} size="lg" />
            <Text tone="teal" allowFontScaling={false} style={FIXED_LABEL}>
              {labelOf(type)}
            </Text>
          </Tap>
        ))}
      </View>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={layout.fill} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  tray: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radii.card,
    borderWidth: borders.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  choice: { ...CHOICE, borderRadius: radii.bubble },
  current: { backgroundColor: colors.coralTint },
});
