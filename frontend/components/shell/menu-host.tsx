import { useRef, type ReactElement } from 'react';
import { Platform, ScrollView } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useOverlayStore, type MenuAction } from '@/stores/overlays';
import { OverlayBoundary } from './crash-boundary';

function close(): void {
  useOverlayStore.setState({ menu: null });
}

/** Draws `showMenu`. */
export function MenuHost(): ReactElement {
  const menu = useOverlayStore((state) => state.menu);
  const chosen = useRef<MenuAction>(undefined);

  function runChosen(): void {
    const action = chosen.current;
    chosen.current = undefined;
    action?.run();
  }

  function choose(action: MenuAction): void {
    chosen.current = action;
    close();
    // iOS cannot present a dialog or a picker until the sheet has gone.
    if (Platform.OS !== 'ios') runChosen();
  }

  function cancel(): void {
    close();
    menu?.onCancel?.();
  }

  return (
    <OverlayBoundary onClose={cancel}>
      <Sheet title={menu?.title ?? ''} visible={menu !== null} onClose={cancel} onDismiss={runChosen}>
        <ScrollView>
          {menu?.actions.map((action) => (
            <ListRow
              key={action.label}
              label={action.label}
              icon={action.icon}
              danger={action.danger}
              trailing={null}
              onPress={() => choose(action)}
            />
          ))}
        </ScrollView>
      </Sheet>
    </OverlayBoundary>
  );
}
