import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { RemovedNotice } from '@/components/ui/states';
import { layout } from '@/styles/primitives';
import { colors, space } from '@/styles/tokens';

interface Props {
  label?: string;
  /** The name of the button that clears it away. */
  action: string;
  onPress(): void;
}

/** Stands in a list for something hidden or deleted. */
export function RemovedCard({ label, action, onPress }: Props): ReactElement {
  return (
    <View testID="removed-card" style={[layout.card, layout.row, styles.card]}>
      <View style={layout.fill}>
        <RemovedNotice label={label} />
      </View>
      <IconButton icon="trash-outline" label={action} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingRight: space.sm, borderStyle: 'dashed', borderColor: colors.fieldBorder },
});
