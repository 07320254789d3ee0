import { useDeferredValue, useEffect, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { create } from 'zustand';
import { Page } from '@/components/shell/screen';
import { ErrorState } from '@/components/ui/states';
import { useOnline } from '@/hooks/use-online';
import { unreachable } from '@/lib/api-error';
import { layout } from '@/styles/primitives';
import { colors } from '@/styles/tokens';
import type * as LaterScreens from './later-screens';

export type LaterName = keyof typeof LaterScreens;

const useLaterStore = create<{ screens?: typeof LaterScreens; failed: boolean }>(() => ({ failed: false }));

/** Fetches the code of every screen but Home. Unlike `React.lazy`, it can be tried again after a failure. */
export function loadLaterScreens(): void {
  if (useLaterStore.getState().screens) return;
  useLaterStore.setState({ failed: false });
  import('./later-screens').then(
    (screens) => useLaterStore.setState({ screens }),
    () => useLaterStore.setState({ failed: true }),
  );
}

/** The screen named by its route, once its code has arrived. */
export function LaterScreen(props: { route: { name: string } }): ReactElement {
  const { screens, failed } = useLaterStore();
  const online = useOnline();
  useEffect(loadLaterScreens, [online]);

  if (screens) {
    const Loaded = screens[props.route.name as LaterName] as ComponentType<object>;
    return <Loaded {...props} />;
  }
  return (
    <View style={[layout.fill, layout.centre]}>
      {failed ? (
        <ErrorState error={unreachable()} onRetry={loadLaterScreens} />
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.teal} />
      )}
    </View>
  );
}

/** A tab is costly to draw for the first time, so the tab bar answers the tap over an empty page, and the tab follows. */
export function LaterTab(props: { route: { name: string } }): ReactElement {
  const answered = useDeferredValue(true, false);
  return answered ? <LaterScreen {...props} /> : <Page header={null}>{null}</Page>;
}
