import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { useOverlayStore, type Toast } from '@/stores/overlays';
import { layout } from '@/styles/primitives';
import { borders, colors, radii, shadows, sizes, space } from '@/styles/tokens';

const SHOWN_MS = { plain: 3000, withAction: 6000 };

function dismiss(): void {
  useOverlayStore.setState({ toast: null });
}

function useToastWhileInFront(): Toast | null {
  const id = useId();
  useEffect(() => {
    useOverlayStore.setState(({ toastHosts }) => ({ toastHosts: [...toastHosts, id] }));
    return () =>
      useOverlayStore.setState(({ toastHosts }) => ({ toastHosts: toastHosts.filter((host) => host !== id) }));
  }, [id]);
  return useOverlayStore(({ toast, toastHosts }) => (toastHosts[toastHosts.length - 1] === id ? toast : null));
}

/** Draws `showToast`. A modal covers everything outside it, so each has a host of its own, `atTop` to be clear of its controls. */
export function ToastHost({ atTop }: { atTop?: boolean }): ReactElement {
  const toast = useToastWhileInFront();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, useKeyboardHeight()) + sizes.tabBar + sizes.tabBarInset + space.md;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    dismiss();
    toast?.action?.run();
  }

  return (
    <View role="status" style={[styles.place, atTop ? { top: insets.top + space.md } : { bottom }]}>
      {toast && (
        <View style={[layout.row, styles.toast]}>
          <Text tone="surface" style={[layout.shrink, styles.message]}>
            {toast.message}
          </Text>
          {toast.action && (
            <Tap onPress={runAction}>
              <Text variant="strong" centred style={styles.action}>
                {toast.action.label}
              </Text>
            </Tap>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radii.lg,
    borderWidth: borders.thin,
    borderColor: colors.onTealMuted,
    backgroundColor: colors.tealDeep,
    boxShadow: shadows.floating,
  },
  message: { paddingVertical: space.md },
  action: { color: colors.coral },
});
