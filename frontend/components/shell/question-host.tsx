import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Scrim } from '@/components/ui/sheet';
import { SectionTitle, Text } from '@/components/ui/text';
import { useOverlayStore } from '@/stores/overlays';
import { colors, radii, sizes, space } from '@/styles/tokens';

/** Draws `askToConfirm`. */
export function QuestionHost(): ReactElement | null {
  const question = useOverlayStore((state) => state.question);
  if (!question) return null;

  function answer(confirmed: boolean): void {
    useOverlayStore.setState({ question: null });
    question?.answer(confirmed);
  }

  return (
    <Scrim visible centred label={question.title} onClose={() => answer(false)}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <SectionTitle>{question.title}</SectionTitle>
        <Text>{question.message}</Text>
        <Button
          kind={question.danger ? 'danger' : 'primary'}
          label={question.confirmLabel}
          onPress={() => answer(true)}
        />
        <Button kind="outline" label={question.cancelLabel ?? 'Cancel'} onPress={() => answer(false)} />
      </ScrollView>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: sizes.dialog,
    maxHeight: '88%',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: space.md, padding: space.xl },
});
