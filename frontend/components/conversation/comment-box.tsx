import { TEXT_LIMITS } from '@student-social/contract/limits';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { FootBar } from '@/components/shell/screen';
import { CharacterCount, ErrorText, Input } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import type { CommentThread } from '@/hooks/use-comment-thread';
import { keepCommentDraft, useCommentDrafts } from '@/stores/comment-drafts';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';

interface Props {
  postId: string;
  thread: CommentThread;
  ref: Ref<TextInput>;
}

export function CommentBox({ postId, thread: { error, clearError, send }, ref }: Props): ReactElement {
  const text = useCommentDrafts(({ byPost }) => byPost[postId]?.text ?? '');

  function type(typed: string): void {
    keepCommentDraft(postId, { text: typed });
    clearError();
  }

  return (
    <FootBar>
      <View style={styles.row}>
        <Input
          ref={ref}
          label="Add a comment"
          placeholder="Add a comment"
          multiline
          invalid={error !== undefined}
          value={text}
          onChangeText={type}
          style={layout.fill}
        />
        <IconButton
          icon="send"
          color="tealDeep"
          label="Send"
          disabled={text.trim() === ''}
          onPress={send}
          style={styles.send}
        />
      </View>
      <ErrorText message={error} />
      <CharacterCount text={text} limit={TEXT_LIMITS.comment.max} />
    </FootBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  send: { borderRadius: radii.full, backgroundColor: colors.coral },
});
