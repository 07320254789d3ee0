import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/styles/tokens';

interface Props {
  count: number;
  index: number;
  /** Of the story that is playing, from 0 to 1. */
  progress: number;
}

export function StoryBars({ count, index, progress }: Props): ReactElement {
  return (
    <View
      role="progressbar"
      aria-label={`Story ${index + 1} of ${count}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 10) * 10}
      style={styles.bars}
    >
      {Array.from({ length: count }, (_, bar) => (
        <View key={bar} style={styles.track}>
          {bar <= index && <View style={[styles.played, bar === index && { width: `${progress * 100}%` }]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: space.xxs },
  track: { flex: 1, height: 3, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.muted },
  played: { height: '100%', backgroundColor: colors.surface },
});
