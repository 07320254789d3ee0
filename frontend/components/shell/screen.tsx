import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/hooks/use-go';
import { useColumn, useCoveredFoot } from '@/hooks/use-layout';
import { layout } from '@/styles/primitives';
import { borders, colors, sizes, space } from '@/styles/tokens';
import { OfflineBanner } from './offline-banner';

/** The teal bar, the offline banner and the page under them, clear of the status bar and the keyboard. */
export function Page({ header, children }: { header: ReactNode; children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const { gutter } = useColumn();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        role="banner"
        style={[
          styles.header,
          { paddingTop: top, minHeight: top + sizes.header, paddingHorizontal: gutter - space.xs },
        ]}
      >
        {header}
      </View>
      <OfflineBanner />
      <View role="main" style={layout.fill}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps {
  title: string;
  /** At the header's right end. Icon buttons there take `color="surface"`. */
  actions?: ReactNode;
  back?: boolean;
  children: ReactNode;
}

/** A screen on top of the tabs. */
export function Screen({ title, actions, back = true, children }: ScreenProps): ReactElement {
  const goBack = useGoBack();
  const header = (
    <>
      {back && <IconButton icon="arrow-back" color="surface" label="Back" onPress={goBack} />}
      <Text
        role="heading"
        variant="title"
        tone="surface"
        numberOfLines={1}
        style={[layout.fill, !back && styles.indented]}
      >
        {title}
      </Text>
      {actions}
    </>
  );
  return <Page header={header}>{children}</Page>;
}

/** Scrolling content in the centred column. `narrow` suits forms. */
export function ScrollBody({
  narrow,
  contentContainerStyle,
  ...props
}: ScrollViewProps & { narrow?: boolean }): ReactElement {
  const { gutter } = useColumn(narrow ? sizes.form : sizes.content);
  const padding = { paddingHorizontal: gutter + (narrow ? space.xs : 0), paddingBottom: useCoveredFoot() + space.xxl };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.body, padding, contentContainerStyle]}
    />
  );
}

/** Stays at the foot of a screen, above the keyboard: a message box or the main button. */
export function FootBar({ narrow, children }: { narrow?: boolean; children: ReactNode }): ReactElement {
  const { gutter } = useColumn(narrow ? sizes.form : sizes.content);
  return (
    <View style={[styles.foot, { paddingHorizontal: gutter, paddingBottom: useCoveredFoot() + space.sm }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, backgroundColor: colors.teal },
  indented: { paddingLeft: space.sm },
  body: { gap: space.lg, paddingTop: space.lg },
  foot: {
    gap: space.xs,
    paddingTop: space.sm,
    borderTopWidth: borders.thin,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
});
