import type { Post, PostOrRemoved } from '@student-social/contract/posts';
import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PostActions } from '@/components/conversation/post-actions';
import { MediaGallery } from '@/components/media/media-gallery';
import { Byline } from '@/components/people/byline';
import { IconButton } from '@/components/ui/icon-button';
import { RemovedNotice } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { useAge } from '@/hooks/use-age';
import { useGo } from '@/hooks/use-go';
import { usePostMenu } from '@/hooks/use-post-menu';
import { layout } from '@/styles/primitives';
import { space } from '@/styles/tokens';
import { FoldedText } from './folded-text';
import { LinkedText } from './linked-text';

interface Props<Shown> {
  post: Shown;
  /** For Post detail: all the text, and no link to itself. */
  whole?: boolean;
  onDeleted?(): void;
  onComment?(): void;
}

function VisiblePost({ post, whole, onDeleted, onComment }: Props<Post>): ReactElement {
  const go = useGo();
  const age = useAge(post.createdAt);
  const openMenu = usePostMenu(post, onDeleted);
  const openPost = (): void => go.navigate('PostDetail', { id: post.id });

  const content = (
    <>
      <Byline person={post.author} campusId={post.campusId} note={age}>
        <IconButton
          icon="ellipsis-horizontal"
          color="muted"
          label="Post options"
          onPress={openMenu}
          style={styles.menu}
        />
      </Byline>
      {post.status === 'hidden' && <Tag kind="accent" icon="eye-off-outline" label="Hidden" />}
      {post.text !== '' &&
        (whole ? (
          <LinkedText text={post.text} testID="post-text" />
        ) : (
          <FoldedText id={post.id} text={post.text} testID="post-text" />
        ))}
      {post.media.length > 0 && <MediaGallery media={post.media} />}
      <PostActions post={post} onComment={onComment ?? openPost} />
    </>
  );

  return whole ? (
    <View role="article" testID="post-card" style={[layout.card, styles.card]}>
      {content}
    </View>
  ) : (
    // A shortcut for fingers. Keyboards and screen readers open the post with its Comment button.
    <Pressable
      role="article"
      accessible={false}
      tabIndex={-1}
      testID="post-card"
      onPress={openPost}
      style={[layout.card, styles.card]}
    >
      {content}
    </Pressable>
  );
}

/** The card of Home, campus pages, profiles, Saved and Post detail. */
export function PostCard({ post, ...props }: Props<PostOrRemoved>): ReactElement {
  if (!isRemoved(post)) return <VisiblePost post={post} {...props} />;
  return (
    <View role="article" testID="post-card" style={layout.card}>
      <RemovedNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingBottom: space.xs },
  menu: { marginRight: -space.sm, marginLeft: -space.sm },
});
