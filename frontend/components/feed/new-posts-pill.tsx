import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { radii, shadows, space } from '@/styles/tokens';

interface Props {
  visible: boolean;
  busy: boolean;
  onPress(): void;
}

/** Floats over the top of a feed. Its frame is always there, so that a screen reader announces it. */
export function NewPostsPill({ visible, busy, onPress }: Props): ReactElement {
  return (
    <View aria-live="polite" style={styles.frame}>
      {visible && (
        <Button kind="accent" icon="arrow-up" label="New posts" busy={busy} onPress={onPress} style={styles.pill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    zIndex: 1,
    top: space.sm,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: { borderRadius: radii.full, boxShadow: shadows.floating },
});
