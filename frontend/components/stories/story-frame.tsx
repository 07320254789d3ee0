import { useIsFocused } from '@react-navigation/native';
import type { Story } from '@student-social/contract/stories';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { CampusTag } from '@/components/campuses/campus-label';
import { MediaImage } from '@/components/media/media-image';
import { VideoSurface } from '@/components/media/video-surface';
import { Button } from '@/components/ui/button';
import { Tag } from '@/components/ui/tag';
import { useGoBack } from '@/hooks/use-go';
import { useKeys } from '@/hooks/use-keys';
import { countView } from '@/hooks/use-stories';
import { useStoryClock } from '@/hooks/use-story-clock';
import { counted } from '@/lib/format';
import { useOverlayStore } from '@/stores/overlays';
import { useReportTargetStore } from '@/stores/report-target';
import { layout } from '@/styles/primitives';
import { colors, space } from '@/styles/tokens';
import { StoryBars } from './story-bars';
import { StoryHeader } from './story-header';
import { StoryNotice } from './story-notice';

const HOLD_MS = 250;

interface Props {
  story: Story;
  index: number;
  count: number;
  onPrevious(): void;
  onNext(): void;
}

/** Plays one story. A tap skips, and a finger held down pauses. */
export function StoryFrame({ story, index, count, onPrevious, onNext }: Props): ReactElement {
  const { id, media, seen, viewCount, campusId } = story;
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const [held, setHeld] = useState(false);
  const [stopped, setStopped] = useState(false);
  const [videoProgress, setVideoProgress] = useState(0);

  const menuOpen = useOverlayStore(({ menu, question }) => menu !== null || question !== null);
  const reporting = useReportTargetStore(({ target }) => target !== null);
  const covered = !useIsFocused() || menuOpen || reporting;
  const paused = covered || held || stopped;
  const isImage = media.kind === 'image';
  const imageProgress = useStoryClock(isImage && state === 'shown' && !paused, onNext);
  const goBack = useGoBack();
  useKeys(covered ? {} : { ArrowLeft: onPrevious, ArrowRight: onNext, Escape: goBack });

  function onShown(): void {
    setState('shown');
    if (!seen) countView(id);
  }
  const onFailed = (): void => setState('failed');

  // With a long-press handler, letting go after a hold is not a tap.
  const holding = {
    delayLongPress: HOLD_MS,
    onPressIn: () => setHeld(true),
    onLongPress: () => setHeld(true),
    onPressOut: () => setHeld(false),
  };

  return (
    <View style={layout.fill}>
      <View style={styles.top}>
        <StoryBars count={count} index={index} progress={isImage ? imageProgress : videoProgress} />
        <StoryHeader story={story} stopped={stopped} setStopped={setStopped} />
      </View>

      <View style={layout.fill}>
        {state !== 'failed' &&
          (isImage ? (
            <MediaImage
              testID="story-image"
              path={media.path}
              blurhash={media.blurhash}
              accessibilityLabel={`Photo by ${story.author.displayName}`}
              contentFit="contain"
              onLoad={onShown}
              onError={onFailed}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <VideoSurface
              media={media}
              paused={paused}
              onReady={onShown}
              onProgress={setVideoProgress}
              onEnd={onNext}
              onError={onFailed}
            />
          ))}
        <View style={styles.zones}>
          <Pressable role="button" aria-label="Previous story" onPress={onPrevious} {...holding} style={layout.fill} />
          <Pressable role="button" aria-label="Next story" onPress={onNext} {...holding} style={styles.next} />
        </View>
        {state === 'loading' && isImage && (
          <StoryNotice>
            <ActivityIndicator aria-label="Loading the photo" color={colors.surface} />
          </StoryNotice>
        )}
        {state === 'failed' && (
          <StoryNotice message="This story didn't load. It may have ended">
            <Button kind="outline" icon="refresh" label="Retry" onPress={() => setState('loading')} />
          </StoryNotice>
        )}
      </View>

      <View style={[layout.wrap, styles.foot]}>
        <CampusTag campusId={campusId} />
        {viewCount !== null && <Tag icon="eye-outline" label={counted(viewCount, 'view')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingVertical: space.sm, paddingHorizontal: space.md },
  zones: { flex: 1, flexDirection: 'row' },
  next: { flex: 2 },
  foot: { justifyContent: 'space-between', rowGap: space.xs, padding: space.md },
});
