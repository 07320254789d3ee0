import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { layout } from '@/styles/primitives';
import { colors, space } from '@/styles/tokens';

export function OfflineBanner(): ReactElement | null {
  if (useOnline()) return null;
  return (
    <View role="status" style={[layout.row, layout.centre, styles.banner]}>
      <Icon name="cloud-offline-outline" size="sm" color="tealDeep" />
      <Text variant="label" tone="tealDeep">
        {"You're offline"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingVertical: space.xs, backgroundColor: colors.coral } });
