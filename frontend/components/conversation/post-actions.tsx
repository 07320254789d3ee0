import type { ReactionType } from '@student-social/contract/enums';
import type { Post } from '@student-social/contract/posts';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SaveButton } from '@/components/saved/save-button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useReaction } from '@/hooks/use-reaction';
import { labelOf } from '@/lib/format';
import { layout } from '@/styles/primitives';
import { borders, colors, radii, sizes, space } from '@/styles/tokens';
import { Pop } from './pop';
import { PostTally } from './post-tally';
import { ReachSheet } from './reach-sheet';
import { ReactionEmoji } from './reaction-emoji';
import { ReactionPicker, type Anchor } from './reaction-picker';

/** The foot of a post's card: counts and reach, the rule, then Like, the reactions control, Comment and the save mark. */
export function PostActions({ post, onComment }: { post: Post; onComment(): void }): ReactElement {
  const { tally, react, tapFinger } = useReaction(post);
  const mine = tally.myReaction;
  const row = useRef<View>(null);
  // Each names its post, because the list may hand this cell to another while one is open.
  const [picker, setPicker] = useState<Anchor & { postId: string }>();
  const [reachOf, setReachOf] = useState<string>();
  const pop = useRef<() => void>(null);

  function openPicker(): void {
    tapFinger();
    row.current?.measureInWindow((x, y) => setPicker({ x, y, postId: post.id }));
  }

  function choose(type: ReactionType | null): void {
    setPicker(undefined);
    react(type);
    if (type) pop.current?.();
  }

  return (
    <View>
      <PostTally tally={tally} onPress={() => setReachOf(post.id)} />
      <View style={styles.rule} />
      <View ref={row} style={styles.row}>
        <Tap
          aria-label={labelOf(mine ?? 'like')}
          aria-pressed={mine !== null}
          accessibilityState={{ selected: mine !== null }}
          onPress={() => choose(mine ? null : 'like')}
          onLongPress={openPicker}
        >
          <View style={[styles.action, mine && styles.chosen]}>
            <Pop ref={pop} style={[styles.mark, layout.centre]}>
              {mine ? <ReactionEmoji type={mine} size="sm" /> : <Icon name="thumbs-up-outline" />}
            </Pop>
            <Text variant="label" tone="teal" selectable={false}>
              {labelOf(mine ?? 'like')}
            </Text>
          </View>
        </Tap>
        <IconButton icon="happy-outline" label="Choose a reaction" onPress={openPicker} />
        <Tap aria-label="Comment" onPress={onComment} style={styles.comment}>
          <View style={styles.action}>
            <Icon name="chatbubble-outline" />
            <Text variant="label" tone="teal">
              Comment
            </Text>
          </View>
        </Tap>
        <SaveButton targetType="post" target={post} />
      </View>

      {/* Takes the presses that a modal would otherwise pass up to the card, which opens the post. */}
      <Pressable accessible={false} tabIndex={-1}>
        {picker?.postId === post.id && (
          <ReactionPicker anchor={picker} current={mine} onChoose={choose} onClose={() => setPicker(undefined)} />
        )}
        {reachOf === post.id && <ReachSheet postId={post.id} onClose={() => setReachOf(undefined)} />}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { height: borders.thin, marginVertical: space.xs, backgroundColor: colors.rule },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginHorizontal: -space.sm },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.full,
  },
  chosen: { backgroundColor: colors.coralTint },
  mark: { width: sizes.icon.md, height: sizes.icon.md },
  comment: { marginRight: 'auto' },
});
