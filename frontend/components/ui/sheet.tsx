import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAKES_TOUCHES } from '@/components/media/over-media';
import { useIsWide } from '@/hooks/use-layout';
import { usePullToClose } from '@/hooks/use-pull-to-close';
import { layout } from '@/styles/primitives';
import { colors, LARGE_TEXT, radii, sizes, space } from '@/styles/tokens';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { SectionTitle } from './text';

interface ScrimProps {
  label: string;
  visible: boolean;
  onClose(): void;
  /** iOS only: the modal has left the screen, so another may open. */
  onDismiss?(): void;
  centred: boolean;
  children: ReactNode;
}

/** Dims the screen behind its child. A press outside, Escape and Android's back button close it. */
export function Scrim({ label, visible, onClose, onDismiss, centred, children }: ScrimProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Overlay aria-label={label} visible={visible} onRequestClose={onClose} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, centred && styles.centred, { paddingTop: top }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface SheetProps extends Omit<ScrimProps, 'label' | 'centred'> {
  title: string;
  /** A steady, tall height, for a list or a search. */
  tall?: boolean;
}

function Panel({ title, tall, onClose, children }: Omit<SheetProps, 'visible'>): ReactElement {
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const { offset, grip } = usePullToClose(onClose);
  const place = { paddingBottom: bottom + space.lg, transform: [{ translateY: offset }] };
  return (
    <Animated.View style={[styles.sheet, tall && styles.tall, wide && styles.wide, place]}>
      <View testID="sheet-grip" {...(!wide && grip)} style={[styles.top, !wide && [TAKES_TOUCHES, styles.unclipped]]}>
        {!wide && <View style={styles.handle} />}
        <View style={layout.row}>
          <View style={layout.fill}>
            <SectionTitle numberOfLines={LARGE_TEXT ? 3 : 2}>{title}</SectionTitle>
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
      </View>
      {children}
    </Animated.View>
  );
}

/**
 * Stands at the foot of a phone, where pulling its top down closes it, and in the middle of a wide screen.
 * Its content scrolls itself.
 */
export function Sheet({ title, tall, children, ...scrim }: SheetProps): ReactElement {
  return (
    <Scrim label={title} centred={useIsWide()} {...scrim}>
      <Panel title={title} tall={tall} onClose={scrim.onClose}>
        {children}
      </Panel>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: sizes.form,
    maxHeight: '88%',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  top: { gap: space.xs, paddingTop: space.sm },
  // For the focus ring of Close.
  unclipped: { overflow: 'visible' },
  tall: { height: '88%' },
  wide: { borderRadius: radii.sheet },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: radii.full, backgroundColor: colors.fieldBorder },
});
