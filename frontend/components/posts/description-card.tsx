import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/text';
import { layout } from '@/styles/primitives';
import { FoldedText } from './folded-text';

/** The description of a listing or an event, if it has one. */
export function DescriptionCard({ id, description }: { id: string; description: string }): ReactElement | null {
  if (!description) return null;
  return (
    <View style={[layout.card, layout.stack]}>
      <SectionTitle>Description</SectionTitle>
      <FoldedText id={id} text={description} />
    </View>
  );
}
