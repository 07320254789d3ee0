import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '@/styles/primitives';
import { space, type colors } from '@/styles/tokens';
import { Badge, withUnread } from './badge';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';

interface Props extends Omit<TapProps, 'children'> {
  icon: IconName;
  label: string;
  color?: keyof typeof colors;
  unread?: number;
}

export function IconButton({ icon, label, color, unread, style, ...props }: Props): ReactElement {
  return (
    <Tap aria-label={withUnread(label, unread)} {...props} style={[layout.centre, style]}>
      <Icon name={icon} color={color} />
      <Badge count={unread} style={styles.badge} />
    </Tap>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: space.xxs, right: space.xxs } });
