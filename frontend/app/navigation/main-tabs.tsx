import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { HomeView } from '@/app/feed/home-screen';
import { LiveChats } from '@/components/shell/live-chats';
import { ScreenLayer } from '@/components/shell/screen-layer';
import { TabBar, type TabName } from '@/components/shell/tab-bar';
import { useLiveBadges } from '@/hooks/use-badges';
import { useIsWide } from '@/hooks/use-layout';
import type { TabParams } from '@/lib/screens';
import { LaterScreen, loadLaterScreens } from './later';

/** Long enough for the first cards and their pictures to have the link to themselves. */
const PREFETCH_AFTER_MS = 3000;

const Tab = createBottomTabNavigator<TabParams>();

function Capsule({ state, navigation }: BottomTabBarProps): ReactElement | null {
  // A wide screen has the rail instead, which stays beside every screen.
  if (useIsWide()) return null;

  function open(name: TabName): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    // Lists listen for this, to scroll to their top.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(name, route?.params);
  }
  return <TabBar shape="capsule" active={state.routes[state.index]?.name as TabName} onPress={open} />;
}

export function MainTabs(): ReactElement {
  useLiveBadges();
  useEffect(() => {
    const timer = setTimeout(loadLaterScreens, PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <LiveChats />
      <Tab.Navigator
        backBehavior="history"
        tabBar={(props) => <Capsule {...props} />}
        screenOptions={({ route }) => ({ headerShown: false, title: route.name })}
        screenLayout={({ children }) => <ScreenLayer>{children}</ScreenLayer>}
      >
        <Tab.Screen name="Home" component={HomeView} />
        <Tab.Screen name="Events" component={LaterScreen} />
        <Tab.Screen name="Marketplace" component={LaterScreen} />
        <Tab.Screen name="Chats" component={LaterScreen} />
        <Tab.Screen name="Profile" component={LaterScreen} />
      </Tab.Navigator>
    </>
  );
}
