import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/styles/primitives';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** One line of a detail screen, led by its icon. */
export function Fact({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <View style={layout.row}>
      <Icon name={icon} />
      <Text selectable style={layout.fill}>
        {children}
      </Text>
    </View>
  );
}
