import type { MediaRef } from '@student-social/contract/common';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Tap } from '@/components/ui/tap';
import { clamp } from '@/lib/zoom';
import { openViewer } from '@/stores/viewer';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';
import { Thumbnail } from './media-image';
import { VideoTile } from './video-tile';

/** Width over height. A lone picture beyond these is cropped in the list, and whole in the viewer. */
const SHAPES = { tallest: 4 / 5, widest: 2.4, pair: 3 / 2, grid: 4 / 3 };
/** Lets a 4:3 photo fill the widest card. */
const MAX_HEIGHT = 580;

/** The pictures in each of the two columns, by how many there are. */
const COLUMNS = [
  [[0]],
  [[0], [1]],
  [[0], [1, 2]],
  [
    [0, 2],
    [1, 3],
  ],
];

function shapeOf({ width, height }: MediaRef, count: number): ViewStyle {
  const several = count === 2 ? SHAPES.pair : SHAPES.grid;
  const aspectRatio = count === 1 ? clamp(width / height, SHAPES.tallest, SHAPES.widest) : several;
  return { aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio };
}

function Photo({ media, index }: { media: MediaRef[]; index: number }): ReactElement {
  return (
    <Tap
      aria-label={media.length === 1 ? 'Open photo' : `Open photo ${index + 1} of ${media.length}`}
      onPress={() => openViewer(media, index)}
      style={[layout.fill, styles.tile]}
    >
      <Thumbnail media={media[index]!} />
    </Tap>
  );
}

/** 1 to 4 images or one video, as wide as its parent, holding its height before it loads. A tap opens the viewer or plays. */
export function MediaGallery({ media }: { media: MediaRef[] }): ReactElement | null {
  const [first] = media;
  if (!first) return null;
  const columns = COLUMNS[Math.min(media.length, COLUMNS.length) - 1]!;

  return (
    <View testID="media-gallery" style={[styles.gallery, shapeOf(first, media.length)]}>
      {first.kind === 'video' ? (
        <VideoTile media={first} />
      ) : (
        columns.map((column) => (
          <View key={column[0]} style={[layout.fill, styles.column]}>
            {column.map((index) => (
              <Photo key={index} media={media} index={index} />
            ))}
          </View>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { width: '100%', flexDirection: 'row', gap: space.xxs, overflow: 'hidden', borderRadius: radii.md },
  column: { gap: space.xxs },
  tile: { backgroundColor: colors.tag },
});
