import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, withUnread } from '@/components/ui/badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useBadges } from '@/hooks/use-badges';
import type { TabParams } from '@/lib/screens';
import { colors, FIXED_LABEL, radii, shadows, sizes, space } from '@/styles/tokens';

export type TabName = keyof TabParams;

const TABS: { name: TabName; icon: IconName; activeIcon: IconName }[] = [
  { name: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { name: 'Events', icon: 'calendar-outline', activeIcon: 'calendar' },
  { name: 'Marketplace', icon: 'storefront-outline', activeIcon: 'storefront' },
  { name: 'Chats', icon: 'chatbubbles-outline', activeIcon: 'chatbubbles' },
  { name: 'Profile', icon: 'person-outline', activeIcon: 'person' },
];

interface Props {
  shape: 'capsule' | 'rail';
  active: TabName;
  onPress(name: TabName): void;
}

export function TabBar({ shape, active, onPress }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { messages, reports } = useBadges();
  const unread: Partial<Record<TabName, number>> = { Chats: messages, Profile: reports };

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={
        shape === 'rail'
          ? [styles.rail, { width: sizes.rail + left, paddingLeft: left, paddingTop: top, paddingBottom: bottom }]
          : [styles.capsule, { marginBottom: bottom, marginLeft: left, marginRight: right }]
      }
    >
      <View role="tablist" style={shape === 'rail' ? styles.column : styles.row}>
        {TABS.map(({ name, icon, activeIcon }) => {
          const selected = name === active;
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={withUnread(name, unread[name])}
              onPress={() => onPress(name)}
              style={styles.tab}
            >
              <View style={[styles.mark, selected && styles.activeMark]}>
                <Icon name={selected ? activeIcon : icon} color={selected ? 'tealDeep' : 'surface'} />
                <Badge count={unread[name]} style={[styles.badge, selected && styles.badgeOnCoral]} />
              </View>
              <Text tone="surface" allowFontScaling={false} style={FIXED_LABEL}>
                {name}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    zIndex: 1,
    left: sizes.tabBarInset,
    right: sizes.tabBarInset,
    bottom: sizes.tabBarInset,
    height: sizes.tabBar,
    borderRadius: radii.full,
    backgroundColor: colors.teal,
    boxShadow: shadows.floating,
  },
  rail: { justifyContent: 'center', backgroundColor: colors.teal },
  row: { flex: 1, flexDirection: 'row', paddingHorizontal: space.sm },
  column: { gap: space.xl },
  tab: { flexGrow: 1, alignItems: 'center', gap: space.xxs },
  mark: { paddingHorizontal: 11, paddingVertical: 3, borderRadius: radii.full },
  activeMark: { backgroundColor: colors.coral },
  badge: { position: 'absolute', top: -space.xs, right: -space.xs },
  badgeOnCoral: { backgroundColor: colors.surface },
});
