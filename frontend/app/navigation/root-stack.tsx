import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrashBoundary } from '@/components/shell/crash-boundary';
import { ScreenLayer } from '@/components/shell/screen-layer';
import { TabBar, type TabName } from '@/components/shell/tab-bar';
import { useIsWide } from '@/hooks/use-layout';
import type { ScreenParams } from '@/lib/screens';
import { useSessionStore } from '@/stores/session';
import { layout } from '@/styles/primitives';
import { LaterScreen } from './later';
import { MainTabs, tabPress } from './main-tabs';

type Titles = Partial<Record<keyof ScreenParams, string>>;

const VISITOR_SCREENS: Titles = { Welcome: 'Welcome', SignIn: 'Sign in', EmailCode: 'E-mail code' };
const SETUP_SCREENS: Titles = { ProfileSetup: 'Profile setup' };
const MODERATOR_SCREENS: Titles = { Reports: 'Reports' };
const OPEN_SCREENS: Titles = { Legal: 'About', NotFound: 'Not found' };
const STUDENT_SCREENS: Titles = {
  Compose: 'New post',
  PostDetail: 'Post',
  Campus: 'Campus',
  FindStudents: 'Find students',
  Notifications: 'Notifications',
  Student: 'Profile',
  EditProfile: 'Edit profile',
  Settings: 'Settings',
  Password: 'Password',
  VerifyStudent: 'Verify student address',
  BlockedStudents: 'Blocked students',
  DeleteAccount: 'Delete account',
  ListingDetail: 'Listing',
  ListingForm: 'Sell',
  ListingChats: 'Enquiries',
  EventDetail: 'Event',
  EventForm: 'Event form',
  ChatThread: 'Chat',
  StoryViewer: 'Stories',
  AddStory: 'Add story',
};

const Stack = createNativeStackNavigator<ScreenParams>();

function screens(titles: Titles): ReactElement[] {
  return Object.entries(titles).map(([name, title]) => (
    <Stack.Screen key={name} name={name as keyof ScreenParams} component={LaterScreen} options={{ title }} />
  ));
}

interface FrameProps {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

function RailFrame({ state, navigation, children }: FrameProps): ReactElement {
  const wide = useIsWide();
  const tabs = state.routes.find(({ name }) => name === 'Tabs');

  function open(screen: TabName): void {
    tabPress.current?.(screen);
    navigation.dispatch(CommonActions.navigate('Tabs', { screen, merge: true }, { pop: true }));
  }
  return (
    <View style={styles.frame}>
      {wide && tabs && (
        <TabBar shape="rail" active={(getFocusedRouteNameFromRoute(tabs) ?? 'Home') as TabName} onPress={open} />
      )}
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

export function RootStack(): ReactElement {
  const accountId = useSessionStore(({ me }) => me?.id);
  const hasProfile = useSessionStore(({ me }) => me?.hasProfile === true);
  const isModerator = useSessionStore(({ me }) => me?.role === 'moderator');

  return (
    <Stack.Navigator
      // A link opened while signed out is followed after signing in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ headerShown: false }}
      layout={(props) => <RailFrame {...props} />}
      screenLayout={({ children }) => (
        <ScreenLayer>
          <CrashBoundary>{children}</CrashBoundary>
        </ScreenLayer>
      )}
    >
      {hasProfile ? (
        <Stack.Group navigationKey={accountId}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          {screens(STUDENT_SCREENS)}
          {isModerator && screens(MODERATOR_SCREENS)}
        </Stack.Group>
      ) : (
        screens(accountId ? SETUP_SCREENS : VISITOR_SCREENS)
      )}
      <Stack.Group navigationKey={`${accountId}:${hasProfile}`}>{screens(OPEN_SCREENS)}</Stack.Group>
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
