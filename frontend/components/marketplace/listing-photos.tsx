import type { MediaRef } from '@student-social/contract/common';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/components/media/media-image';
import { Tap } from '@/components/ui/tap';
import { useColumn } from '@/hooks/use-layout';
import { openViewer } from '@/stores/viewer';
import { layout } from '@/styles/primitives';
import { colors, radii, sizes, space } from '@/styles/tokens';

const SHAPE = 3 / 4;
const MAX_HEIGHT = 420;

/** Swipes through the small renditions. The full picture is fetched only when it is opened, since data is prepaid. */
export function ListingPhotos({ photos }: { photos: MediaRef[] }): ReactElement | null {
  const { width } = useColumn();
  const pager = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(0);
  if (photos.length === 0) return null;

  return (
    <View style={styles.photos}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
        style={styles.pager}
      >
        {photos.map((photo, index) => (
          <Tap
            key={photo.path}
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => openViewer(photos, index)}
            style={{ width, height: Math.min(width * SHAPE, MAX_HEIGHT) }}
          >
            <Thumbnail media={photo} contentFit="contain" />
          </Tap>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View style={[layout.centre, styles.strip]}>
          {photos.map((photo, index) => (
            <Tap
              key={photo.path}
              aria-label={`Show photo ${index + 1}`}
              onPress={() => pager.current?.scrollTo({ x: index * width })}
              style={[styles.thumbnail, index === current && styles.current]}
            >
              <Thumbnail media={photo} />
            </Tap>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { gap: space.sm },
  pager: { borderRadius: radii.card, backgroundColor: colors.tag },
  strip: { flexDirection: 'row', gap: space.xs },
  thumbnail: {
    width: sizes.target,
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.rule,
  },
  current: { borderColor: colors.teal },
});
