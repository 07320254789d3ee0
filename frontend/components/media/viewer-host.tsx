import type { MediaRef } from '@student-social/contract/common';
import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayBoundary } from '@/components/shell/crash-boundary';
import { Overlay } from '@/components/ui/overlay';
import { useKeys } from '@/hooks/use-keys';
import { useZoom } from '@/hooks/use-zoom';
import { fitted, MAX_ZOOM, UNZOOMED, type Point } from '@/lib/zoom';
import { closeViewer, useViewerStore } from '@/stores/viewer';
import { layout } from '@/styles/primitives';
import { colors, space } from '@/styles/tokens';
import { MediaImage } from './media-image';
import { MediaButton, MediaLabel, TAKES_TOUCHES, zoomStyle } from './over-media';

const SWIPE = { toTurn: 60, toClose: 120, settleMs: 180 };

function Viewer({ images, index }: { images: MediaRef[]; index: number }): ReactElement {
  const frame = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [drag] = useState(() => new Animated.ValueXY());
  const { zoom, zoomBy, reset, gestures } = useZoom({
    frame,
    shown: fitted(images[index]!, frame, 'contain'),
    centre: { x: frame.width / 2, y: frame.height / 2 },
    onSwipe: swipe,
  });

  /** Slides on from where the finger left the picture. A step of 0, or past either end, slides it back. */
  function turn(step: number, draggedX = 0): void {
    if (step !== 0 && images[index + step]) {
      reset();
      useViewerStore.setState({ index: index + step });
      drag.setValue({ x: draggedX + step * frame.width, y: 0 });
    }
    Animated.timing(drag, { toValue: { x: 0, y: 0 }, duration: SWIPE.settleMs, useNativeDriver: false }).start();
  }

  function swipe({ x, y }: Point, released: boolean): void {
    const sideways = Math.abs(x) >= Math.abs(y);
    if (!released) drag.setValue(sideways ? { x, y: 0 } : { x: 0, y });
    else if (!sideways && Math.abs(y) > SWIPE.toClose) closeViewer();
    else turn(sideways && Math.abs(x) > SWIPE.toTurn ? -Math.sign(x) : 0, x);
  }

  const [previous, next, zoomIn, zoomOut] = [() => turn(-1), () => turn(1), () => zoomBy(2), () => zoomBy(0.5)];
  useKeys({ ArrowLeft: previous, ArrowRight: next, '+': zoomIn, '=': zoomIn, '-': zoomOut });
  const sides = { left: left + space.md, right: right + space.md };
  const several = images.length > 1;

  return (
    <View style={[layout.fill, styles.backdrop]}>
      <View {...gestures} style={[layout.fill, TAKES_TOUCHES]}>
        <Animated.View style={[layout.fill, { transform: drag.getTranslateTransform() }]}>
          {images.map((image, place) => (
            <View
              key={image.path}
              aria-hidden={place !== index}
              style={[
                styles.page,
                { left: (place - index) * frame.width },
                zoomStyle(place === index ? zoom : UNZOOMED),
              ]}
            >
              {/* The small rendition is on the device already. Only the photo in view costs its full size. */}
              <MediaImage path={image.thumbPath ?? image.path} contentFit="contain" style={StyleSheet.absoluteFill} />
              {place === index && (
                <MediaImage
                  path={image.path}
                  contentFit="contain"
                  allowDownscaling={false}
                  accessibilityLabel={`Photo ${index + 1} of ${images.length}`}
                  style={StyleSheet.absoluteFill}
                />
              )}
            </View>
          ))}
        </Animated.View>
      </View>
      <View style={[layout.row, styles.bar, sides, { top: top + space.md }]}>
        <MediaButton icon="close" label="Close" onPress={closeViewer} />
        {several && <MediaLabel>{`${index + 1} of ${images.length}`}</MediaLabel>}
      </View>
      <View style={[layout.row, styles.bar, styles.tools, sides, { bottom: bottom + space.lg }]}>
        {several && (
          <MediaButton icon="chevron-back" label="Previous photo" disabled={index === 0} onPress={previous} />
        )}
        <MediaButton icon="remove" label="Zoom out" disabled={zoom.scale === 1} onPress={zoomOut} />
        <MediaButton icon="add" label="Zoom in" disabled={zoom.scale === MAX_ZOOM} onPress={zoomIn} />
        {several && (
          <MediaButton
            icon="chevron-forward"
            label="Next photo"
            disabled={index === images.length - 1}
            onPress={next}
          />
        )}
      </View>
    </View>
  );
}

/** Draws `openViewer`. Escape, Android's back button and a swipe up or down close it. */
export function ViewerHost(): ReactElement | null {
  const { images, index } = useViewerStore();
  if (!images[index]) return null;
  return (
    <OverlayBoundary onClose={closeViewer}>
      <Overlay aria-label="Photo viewer" onRequestClose={closeViewer}>
        <Viewer images={images} index={index} />
      </Overlay>
    </OverlayBoundary>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.black },
  page: { position: 'absolute', width: '100%', height: '100%' },
  bar: { position: 'absolute', justifyContent: 'space-between', pointerEvents: 'box-none' },
  tools: { justifyContent: 'center', gap: space.lg },
});
