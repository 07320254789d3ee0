import { TEXT_LIMITS } from '@student-social/contract/limits';
import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';
import { FootBar } from '@/components/shell/screen';
import { CharacterCount, ErrorText } from '@/components/ui/field';
import { SendBox } from '@/components/ui/send-box';
import type { CommentThread } from '@/hooks/use-comment-thread';
import { keepCommentDraft, useCommentDrafts } from '@/stores/comment-drafts';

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
      <SendBox
        ref={ref}
        label="Add a comment"
        invalid={error !== undefined}
        value={text}
        onChangeText={type}
        onSend={send}
      />
      <ErrorText message={error} />
      <CharacterCount text={text} limit={TEXT_LIMITS.comment.max} />
    </FootBar>
  );
}
