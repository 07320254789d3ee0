import { TEXT_LIMITS } from '@student-social/contract/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampusTag } from '@/components/campuses/campus-label';
import { AttachmentStrip } from '@/components/media/attachment-strip';
import { UploadProgress } from '@/components/media/upload-progress';
import { FootBar, Screen, ScrollBody } from '@/components/shell/screen';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { CharacterCount, ErrorText, Input } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useComposer, type Composer } from '@/hooks/use-composer';
import { useMe } from '@/hooks/use-me';
import { useOnline } from '@/hooks/use-online';
import { layout } from '@/styles/primitives';
import { sizes, lines, space } from '@/styles/tokens';

function PostingAs(): ReactElement {
  const me = useMe();
  return (
    <View style={[layout.row, styles.author]}>
      <Avatar person={me} />
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={lines(1)}>
          {me.displayName}
        </Text>
        <View style={layout.wrap}>
          <Text variant="caption" tone="muted">
            Posting from
          </Text>
          <CampusTag campusId={me.campusId} />
        </View>
      </View>
    </View>
  );
}

/** Stays above the keyboard, so the counter and any refusal are always in sight. */
function ComposerBar({ composer }: { composer: Composer }): ReactElement {
  const { draft, problem, sending, uploads, attach, send } = composer;
  const online = useOnline();
  const noMedia = !online || sending;
  return (
    <FootBar narrow>
      <ErrorText message={problem?.message} />
      {!online && (
        <Text variant="caption" tone="muted">
          Photos and videos need a connection. You can keep writing: your draft is saved.
        </Text>
      )}
      <UploadProgress uploads={uploads} />
      <View style={layout.wrap}>
        <IconButton
          icon="images-outline"
          label="Add photos or a video"
          disabled={noMedia}
          onPress={() => attach('library')}
        />
        <IconButton icon="camera-outline" label="Use the camera" disabled={noMedia} onPress={() => attach('camera')} />
        <View style={styles.end}>
          <CharacterCount text={draft.text} limit={TEXT_LIMITS.post.max} />
        </View>
        <Button label={problem?.canRetry ? 'Retry' : 'Post'} busy={sending} onPress={send} style={styles.post} />
      </View>
    </FootBar>
  );
}

export function ComposeView(): ReactElement {
  const composer = useComposer();
  const { draft, problem, sending } = composer;
  const started = draft.text !== '' || draft.attachments.length > 0;
  const discard = started && !sending && (
    <IconButton icon="trash-outline" color="surface" label="Discard draft" onPress={composer.discard} />
  );

  return (
    <Screen title="New post" actions={discard}>
      <ScrollBody narrow contentContainerStyle={styles.body}>
        <PostingAs />
        {draft.restored && (
          <Input
            label="Post text"
            placeholder="What's happening on campus?"
            multiline
            autoFocus
            readOnly={sending}
            invalid={problem?.at === 'text'}
            value={draft.text}
            onChangeText={composer.setText}
            style={styles.text}
          />
        )}
        <AttachmentStrip attachments={draft.attachments} onRemove={composer.remove} />
      </ScrollBody>
      <ComposerBar composer={composer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.md, paddingBottom: space.md },
  author: { gap: space.md },
  text: { flexGrow: 1, flexBasis: 0, minHeight: 3 * sizes.target, paddingVertical: space.md, textAlignVertical: 'top' },
  end: { flexGrow: 1 },
  post: { minWidth: 2 * sizes.target },
});
