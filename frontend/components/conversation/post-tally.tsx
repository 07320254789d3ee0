import { formatCount } from '@student-social/contract/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { counted } from '@/lib/format';
import { chosenTypes, type Tally } from '@/lib/reactions';
import { layout } from '@/styles/primitives';
import { sizes, space } from '@/styles/tokens';
import { ReactionEmoji } from './reaction-emoji';

/** Counts and reach. It is as tall without them, so that the first tap does not move the buttons under the thumb. */
export function PostTally({ tally, onPress }: { tally: Tally; onPress(): void }): ReactElement {
  if (tally.campusReach === 0) {
    return (
      <View style={styles.none}>
        <Text variant="caption" tone="muted">
          No replies or reactions yet
        </Text>
      </View>
    );
  }

  const chosen = chosenTypes(tally.reactionCounts);
  const comments = counted(tally.commentCount, 'comment');
  const reach = `Replies and reactions from ${counted(tally.campusReach, 'campus', 'campuses')}`;
  const spoken = [...chosen.map(({ type, count }) => `${formatCount(count)} ${type}`), comments].join(', ');
  return (
    <Tap testID="post-tally" aria-label={`${spoken}. ${reach}`} onPress={onPress}>
      <View style={layout.wrap}>
        {chosen.map(({ type, count }) => (
          <View key={type} style={styles.line}>
            <ReactionEmoji type={type} size="sm" />
            <Text variant="label">{formatCount(count)}</Text>
          </View>
        ))}
        <Text variant="caption" tone="muted" style={chosen.length > 0 && styles.atEnd}>
          {comments}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" tone="teal" style={layout.shrink}>
          {reach}
        </Text>
        <Icon name="chevron-forward" size="xs" />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  none: { minHeight: sizes.target, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  atEnd: { marginLeft: 'auto' },
});
