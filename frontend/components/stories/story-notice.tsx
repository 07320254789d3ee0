import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { layout } from '@/styles/primitives';
import { space } from '@/styles/tokens';

/** Lies over the viewer's dark ground while there is nothing to play. */
export function StoryNotice({ message, children }: { message?: string; children: ReactNode }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, layout.centre, styles.notice]}>
      {message !== undefined && (
        <Text tone="surface" centred>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: space.lg, padding: space.xl, pointerEvents: 'box-none' } });
