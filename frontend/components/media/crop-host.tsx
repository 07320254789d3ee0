import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OverlayBoundary } from '@/components/shell/crash-boundary';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useKeys } from '@/hooks/use-keys';
import { useZoom } from '@/hooks/use-zoom';
import { areaInFrame, fitted, MAX_ZOOM } from '@/lib/zoom';
import { useCropStore, type CropRequest } from '@/stores/crop';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';
import { TAKES_TOUCHES, zoomStyle } from './over-media';

const FRAME = { width: 260, height: 260 };
const ZOOM_STEP = 1.25;

function Cropper({ uri, answer, ...picture }: CropRequest): ReactElement {
  const shown = fitted(picture, FRAME, 'cover');
  const { zoom, zoomBy, moveBy, gestures } = useZoom({ frame: FRAME, shown });
  useKeys({
    ArrowLeft: () => moveBy({ x: -space.md, y: 0 }),
    ArrowRight: () => moveBy({ x: space.md, y: 0 }),
    ArrowUp: () => moveBy({ x: 0, y: -space.md }),
    ArrowDown: () => moveBy({ x: 0, y: space.md }),
  });

  return (
    <Sheet visible title="Crop your photo" onClose={() => answer(null)}>
      <ScrollView contentContainerStyle={layout.stack}>
        <View {...gestures} testID="crop-frame" style={[layout.centre, styles.frame, TAKES_TOUCHES]}>
          <View style={[shown, zoomStyle(zoom)]}>
            <Image source={uri} accessibilityLabel="Your photo" style={layout.fill} />
          </View>
        </View>
        <View style={[layout.row, layout.centre]}>
          <IconButton
            icon="remove"
            label="Zoom out"
            disabled={zoom.scale === 1}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <Text variant="caption" tone="muted" centred style={layout.shrink}>
            Drag to move the photo
          </Text>
          <IconButton icon="add" label="Zoom in" disabled={zoom.scale === MAX_ZOOM} onPress={() => zoomBy(ZOOM_STEP)} />
        </View>
        <Button label="Use photo" onPress={() => answer(areaInFrame(zoom, picture, FRAME))} />
      </ScrollView>
    </Sheet>
  );
}

/** Draws `askToCrop`. */
export function CropHost(): ReactElement | null {
  const request = useCropStore((state) => state.request);
  return (
    request && (
      <OverlayBoundary onClose={() => request.answer(null)}>
        <Cropper {...request} />
      </OverlayBoundary>
    )
  );
}

const styles = StyleSheet.create({
  frame: { ...FRAME, alignSelf: 'center', borderRadius: radii.full, backgroundColor: colors.tag },
});
