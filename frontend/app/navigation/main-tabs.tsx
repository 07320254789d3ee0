import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createRef, useImperativeHandle, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { HomeView } from '@/app/feed/home-screen';
import { CrashBoundary } from '@/components/shell/crash-boundary';
import { LiveChats } from '@/components/shell/live-chats';
import { ScreenLayer } from '@/components/shell/screen-layer';
import { TabBar, type TabName } from '@/components/shell/tab-bar';
import { useAfterFirstCards } from '@/hooks/use-after-first-cards';
import { useLiveBadges } from '@/hooks/use-badges';
import { useCommentResending } from '@/hooks/use-comment-resending';
import { useIsWide } from '@/hooks/use-layout';
import { useOfflineCopy } from '@/hooks/use-offline-copy';
import type { TabParams } from '@/lib/screens';
import { LaterTab, loadLaterScreens } from './later';

const Tab = createBottomTabNavigator<TabParams>();
/** The capsule floats at the foot either way. In a page it comes first, or a keyboard would have an endless list to cross. */
const TAB_BAR_ORDER = Platform.OS === 'web' ? 'top' : 'bottom';

/** Tells a tab's lists that it was pressed, so that they scroll to their top. The rail is outside the navigator. */
export const tabPress = createRef<(name: TabName) => void>();

function Capsule({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const routeOf = (name: TabName) => state.routes.find((route) => route.name === name);
  function announce(name: TabName): void {
    navigation.emit({ type: 'tabPress', target: routeOf(name)?.key, canPreventDefault: true });
  }
  useImperativeHandle(tabPress, () => announce);

  // A wide screen has the rail instead, which stays beside every screen.
  if (useIsWide()) return null;

  function open(name: TabName): void {
    announce(name);
    navigation.navigate(name, routeOf(name)?.params);
  }
  return <TabBar shape="capsule" active={state.routes[state.index]?.name as TabName} onPress={open} />;
}

export function MainTabs(): ReactElement {
  useLiveBadges();
  useCommentResending();
  useOfflineCopy();
  useAfterFirstCards(loadLaterScreens);

  return (
    <>
      <LiveChats />
      <Tab.Navigator
        backBehavior="history"
        tabBar={(props) => <Capsule {...props} />}
        screenOptions={({ route }) => ({ headerShown: false, title: route.name, tabBarPosition: TAB_BAR_ORDER })}
        screenLayout={({ children }) => (
          <ScreenLayer>
            <CrashBoundary>{children}</CrashBoundary>
          </ScreenLayer>
        )}
      >
        <Tab.Screen name="Home" component={HomeView} />
        <Tab.Screen name="Events" component={LaterTab} />
        <Tab.Screen name="Marketplace" component={LaterTab} />
        <Tab.Screen name="Chats" component={LaterTab} />
        <Tab.Screen name="Profile" component={LaterTab} />
      </Tab.Navigator>
    </>
  );
}
