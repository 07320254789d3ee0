import type { FlashListRef } from '@shopify/flash-list';
import type { CommentOrRemoved } from '@student-social/contract/conversation';
import type { Post } from '@student-social/contract/posts';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { PostCard } from '@/components/posts/post-card';
import { PagedList } from '@/components/ui/paged-list';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { SectionTitle } from '@/components/ui/text';
import { useReadingOf } from '@/hooks/use-bell';
import { useCommentThread } from '@/hooks/use-comment-thread';
import { useGoBack } from '@/hooks/use-go';
import { keepCommentDraft, useCommentDrafts } from '@/stores/comment-drafts';
import { space } from '@/styles/tokens';
import { CommentBox } from './comment-box';
import { CommentRow } from './comment-row';

/** A whole post, its comments, and the box for the next one. */
export function PostThread({ post }: { post: Post }): ReactElement {
  const goBack = useGoBack();
  const thread = useCommentThread(post.id);
  const list = useRef<FlashListRef<CommentOrRemoved>>(null);
  const box = useRef<TextInput>(null);
  const open = post.status === 'visible';
  useReadingOf(post.id);

  // Keeps a comment that was just sent in view, also while the pages before it load.
  const { sentIndex } = thread;
  useEffect(() => {
    if (sentIndex >= 0) void list.current?.scrollToIndex({ index: sentIndex, animated: true });
  }, [sentIndex]);

  function replyTo(handle: string): void {
    keepCommentDraft(post.id, { text: `@${handle} ${useCommentDrafts.getState().byPost[post.id]?.text ?? ''}` });
    box.current?.focus();
  }

  return (
    <>
      <PagedList
        ref={list}
        list={thread.list}
        skeleton={<RowsSkeleton />}
        ListHeaderComponent={
          <View style={styles.header}>
            <PostCard whole post={post} onDeleted={goBack} onComment={() => box.current?.focus()} />
            <SectionTitle>Comments</SectionTitle>
          </View>
        }
        renderItem={({ item }) => <CommentRow comment={item} onReply={replyTo} onDelete={thread.remove} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No comments yet"
            message={open ? 'Start the conversation.' : undefined}
          />
        }
        contentContainerStyle={styles.content}
      />
      {open && <CommentBox ref={box} postId={post.id} thread={thread} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingBottom: space.sm },
  content: { paddingBottom: space.lg },
});
