import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { BODY_LINE_HEIGHT, colors, sizes, space } from '@/styles/tokens';

const FADE_STEPS = Array.from({ length: 8 }, (_, step) => ({ opacity: (step + 1) / 9 }));
/** What a line needs above and below it to make a full-size target. */
const REACH = (sizes.target - BODY_LINE_HEIGHT) / 2;

interface Props {
  expanded: boolean;
  rightToLeft: boolean;
  onPress(): void;
}

/**
 * Folded, it lies over the end of the last line, so the card's height never depends on it.
 * It is one element in both states, so it keeps focus.
 */
export function FoldControl({ expanded, rightToLeft, onPress }: Props): ReactElement {
  const side = rightToLeft ? styles.atLeft : styles.atRight;
  return (
    <Pressable
      role="button"
      aria-expanded={expanded}
      onPress={onPress}
      style={[styles.target, side, expanded ? styles.below : styles.over]}
    >
      {({ pressed }) => (
        <>
          {!expanded && FADE_STEPS.map((step, index) => <View key={index} style={[styles.fade, step]} />)}
          {/* Only the words dim when pressed: the ground has text to cover. */}
          <Text variant="strong" tone={pressed ? 'muted' : 'teal'} style={styles.label}>
            {expanded ? 'See less' : 'See more'}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: REACH },
  atRight: { flexDirection: 'row', right: 0, alignSelf: 'flex-end' },
  atLeft: { flexDirection: 'row-reverse', left: 0, alignSelf: 'flex-start' },
  over: { position: 'absolute', bottom: -REACH },
  below: { marginBottom: -REACH },
  fade: { width: space.xs, backgroundColor: colors.surface },
  label: { paddingHorizontal: space.xxs, backgroundColor: colors.surface },
});
