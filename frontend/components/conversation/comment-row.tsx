import type { Comment, CommentOrRemoved } from '@student-social/contract/conversation';
import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Byline } from '@/components/people/byline';
import { LinkedText } from '@/components/posts/linked-text';
import { IconButton } from '@/components/ui/icon-button';
import { RemovedNotice } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { useAge } from '@/hooks/use-age';
import { isSending } from '@/hooks/use-comment-thread';
import { useMe } from '@/hooks/use-me';
import { blockAction, reportAction } from '@/hooks/use-safety';
import { showMenu } from '@/stores/overlays';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';

interface Props<Shown> {
  comment: Shown;
  onReply(handle: string): void;
  onDelete(id: string): void;
}

function VisibleComment({ comment, onReply, onDelete }: Props<Comment>): ReactElement {
  const { id, author } = comment;
  const own = useMe().id === author.id;
  const age = useAge(comment.createdAt);
  const sending = isSending(comment);

  function openMenu(): void {
    showMenu(own ? 'Your comment' : `${author.displayName}'s comment`, [
      own && { label: 'Delete', icon: 'trash-outline', danger: true, run: () => onDelete(id) },
      !own && { label: 'Reply', icon: 'arrow-undo-outline', run: () => onReply(author.handle) },
      !own && reportAction('comment', id),
      !own && blockAction(author),
    ]);
  }

  return (
    <>
      <Byline person={author} campusId={comment.campusId} note={sending ? 'Sending…' : age}>
        <IconButton
          icon="ellipsis-horizontal"
          color="muted"
          label="Comment options"
          disabled={sending}
          onPress={openMenu}
          style={styles.menu}
        />
      </Byline>
      {comment.status === 'hidden' && <Tag kind="accent" icon="eye-off-outline" label="Hidden" />}
      <LinkedText text={comment.text} testID="comment-text" />
    </>
  );
}

export function CommentRow({ comment, ...actions }: Props<CommentOrRemoved>): ReactElement {
  return (
    <View role="article" testID="comment" style={[layout.card, styles.comment]}>
      {isRemoved(comment) ? <RemovedNotice /> : <VisibleComment comment={comment} {...actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { gap: space.sm, paddingVertical: space.md, borderRadius: radii.bubble, borderColor: colors.rule },
  menu: { marginHorizontal: -space.sm },
});
