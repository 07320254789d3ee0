import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { layout } from '@/styles/primitives';
import { colors, LARGE_TEXT, radii, space } from '@/styles/tokens';

const HALF_PILL = 10;

/**
 * Lies across the header's lower edge and takes no room, so a connection that comes and goes moves nothing.
 * With large text it would cover controls there, so it takes a line of its own.
 */
export function OfflineBanner(): ReactElement | null {
  if (useOnline()) return null;
  const pill = (
    <View style={[layout.row, styles.pill]}>
      <Icon name="cloud-offline-outline" size="sm" color="tealDeep" />
      <Text variant="tag" tone="tealDeep">
        {"You're offline"}
      </Text>
    </View>
  );
  if (LARGE_TEXT)
    return (
      <View role="status" style={styles.band}>
        {pill}
      </View>
    );
  return (
    <View role="status" style={styles.edge}>
      <View style={styles.place}>
        <View style={styles.line} />
        {pill}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: 'center', backgroundColor: colors.coral },
  edge: { zIndex: 3, height: 1, marginTop: -1, pointerEvents: 'none' },
  place: { position: 'absolute', left: 0, right: 0, top: -HALF_PILL, alignItems: 'center' },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: HALF_PILL - space.xxs,
    height: space.xs,
    backgroundColor: colors.coral,
  },
  pill: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.coral,
  },
});
