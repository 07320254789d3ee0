import type { OpenProfile } from '@student-social/contract/profiles';
import { formatCount } from '@student-social/contract/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { layout } from '@/styles/primitives';
import { borders, colors, LARGE_TEXT, radii, space } from '@/styles/tokens';

function Capsule({ count, label, onPress }: { count?: number; label: string; onPress(): void }): ReactElement {
  const shown = count === undefined ? '–' : formatCount(count);
  return (
    <Tap aria-label={`${shown} ${label}`} onPress={onPress} style={styles.capsule}>
      <Text variant="strong" tone="teal" centred>
        {shown}
      </Text>
      <Text variant="tag" tone="muted" centred>
        {label}
      </Text>
    </Tap>
  );
}

interface Props {
  counts: OpenProfile['counts'] | undefined;
  onOpen(list: 'posts' | 'active' | 'sold'): void;
}

/** Each count opens the list that it counts. */
export function CountCapsules({ counts, onOpen }: Props): ReactElement {
  return (
    <View style={[layout.wrap, styles.row]}>
      <Capsule count={counts?.posts} label={counts?.posts === 1 ? 'post' : 'posts'} onPress={() => onOpen('posts')} />
      <Capsule count={counts?.onSale} label="on sale" onPress={() => onOpen('active')} />
      <Capsule count={counts?.sold} label="sold" onPress={() => onOpen('sold')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: space.sm },
  capsule: {
    minWidth: LARGE_TEXT ? 76 : 88,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.sheet + space.xxs,
    borderWidth: borders.strong,
    borderColor: colors.teal,
    backgroundColor: colors.surface,
  },
});
