import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Tap } from '@/components/ui/tap';
import { APP_NAME } from '@/constants/app';
import { useBadges } from '@/hooks/use-badges';
import { useGo } from '@/hooks/use-go';
import { useColumn, useCoveredFoot } from '@/hooks/use-layout';
import { useMe } from '@/hooks/use-me';
import { layout } from '@/styles/primitives';
import { colors, radii, shadows, sizes, space } from '@/styles/tokens';
import { BrandMark } from './brand-mark';
import { Page } from './screen';

interface AddAction {
  label: string;
  onPress(): void;
}

function MainHeader(): ReactElement {
  const go = useGo();
  const me = useMe();
  const { notifications } = useBadges();
  return (
    <>
      <View style={styles.side}>
        <Tap aria-label="Your profile" onPress={() => go.navigate('Tabs', { screen: 'Profile' })} style={layout.centre}>
          <Avatar person={me} size="sm" />
        </Tap>
      </View>
      <View role="heading" aria-label={APP_NAME} accessible>
        <BrandMark />
      </View>
      <View style={[styles.side, styles.end]}>
        <IconButton icon="search" color="surface" label="Find students" onPress={() => go.navigate('FindStudents')} />
        <IconButton
          icon="notifications-outline"
          color="surface"
          label="Notifications"
          unread={notifications}
          onPress={() => go.navigate('Notifications')}
        />
      </View>
    </>
  );
}

function AddButton({ label, onPress }: AddAction): ReactElement {
  const { gutter } = useColumn();
  const place = {
    right: Math.max(sizes.tabBarInset, gutter - sizes.fab - space.lg),
    bottom: useCoveredFoot() + space.lg,
  };
  return (
    <Tap aria-label={label} onPress={onPress} style={[styles.add, layout.centre, place]}>
      <Icon name="add" size="lg" color="tealDeep" />
    </Tap>
  );
}

/** One of the five tabs, under the main header. `add` is its coral "+". */
export function TabScreen({ add, children }: { add?: AddAction; children: ReactNode }): ReactElement {
  return (
    <Page header={<MainHeader />}>
      {add && <AddButton {...add} />}
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  // First in the page, so that a keyboard reaches it before an endless list.
  add: {
    position: 'absolute',
    zIndex: 2,
    width: sizes.fab,
    height: sizes.fab,
    borderRadius: radii.full,
    backgroundColor: colors.coral,
    boxShadow: shadows.floating,
  },
});
