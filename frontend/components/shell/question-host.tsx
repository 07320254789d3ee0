import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Scrim } from '@/components/ui/sheet';
import { SectionTitle, Text } from '@/components/ui/text';
import { useOverlayStore } from '@/stores/overlays';
import { layout } from '@/styles/primitives';
import { colors, radii, sizes, space } from '@/styles/tokens';
import { OverlayBoundary } from './crash-boundary';

/** Draws `askToConfirm`. */
export function QuestionHost(): ReactElement | null {
  const question = useOverlayStore((state) => state.question);
  if (!question) return null;

  function answer(confirmed: boolean): void {
    useOverlayStore.setState({ question: null });
    question?.answer(confirmed);
  }

  return (
    <OverlayBoundary onClose={() => answer(false)}>
      <Scrim visible centred label={question.title} onClose={() => answer(false)}>
        <View style={styles.dialog}>
          {/* Only the words scroll, so that large text never hides the answers. */}
          <ScrollView contentContainerStyle={layout.stack}>
            <SectionTitle>{question.title}</SectionTitle>
            <Text>{question.message}</Text>
          </ScrollView>
          <Button
            kind={question.danger ? 'danger' : 'primary'}
            label={question.confirmLabel}
            onPress={() => answer(true)}
          />
          <Button kind="outline" label={question.cancelLabel ?? 'Cancel'} onPress={() => answer(false)} />
        </View>
      </Scrim>
    </OverlayBoundary>
  );
}

const styles = StyleSheet.create({
  dialog: {
    gap: space.md,
    padding: space.xl,
    width: '88%',
    maxWidth: sizes.dialog,
    maxHeight: '88%',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
