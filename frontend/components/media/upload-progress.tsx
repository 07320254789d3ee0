import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { Attachments } from '@/hooks/use-attachments';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';

/** A bar with Cancel, while uploading. */
export function UploadProgress({ uploads: { progress, cancel } }: { uploads: Attachments }): ReactElement | null {
  if (progress === null) return null;
  const percent = Math.floor(progress * 100);
  return (
    <View style={[layout.row, styles.progress]}>
      <View
        role="progressbar"
        aria-label="Uploading"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[layout.fill, styles.meter]}
      >
        <Text variant="label" tone="teal">
          {percent < 100 ? `Uploading ${percent}%` : 'Uploaded. Getting it ready…'}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button kind="quiet" label="Cancel" aria-label="Cancel upload" onPress={cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.md, borderRadius: radii.md, backgroundColor: colors.tag },
  meter: { gap: space.xs, paddingVertical: space.sm },
  track: { overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.surface },
  bar: { height: space.sm, backgroundColor: colors.teal },
});
