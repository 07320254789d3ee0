import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Place } from '@student-social/contract/common';
import type { ScreenParams } from '@/lib/screens';

type Navigator = NativeStackNavigationProp<ScreenParams>;

/** The navigator, with our screens' types. */
export function useGo(): Navigator {
  return useNavigation<Navigator>();
}

/** Goes back, or to the first screen when this one was opened from a link. */
export function useGoBack(): () => void {
  const go = useGo();
  return () => (go.canGoBack() ? go.goBack() : go.reset({ routes: [{ name: go.getState().routeNames[0] ?? 'Tabs' }] }));
}

/** Closes the screens above the tabs, and shows a tab narrowed to a place. */
export function useGoToTab(): (screen: 'Home' | 'Events' | 'Marketplace', place: Place) => void {
  const go = useGo();
  return (screen, place) => go.navigate('Tabs', { screen, params: place }, { pop: true });
}
