import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CropHost } from '@/components/media/crop-host';
import { ViewerHost } from '@/components/media/viewer-host';
import { ReportSheet } from '@/components/safety/report-sheet';
import { BrandMark } from '@/components/shell/brand-mark';
import { MenuHost } from '@/components/shell/menu-host';
import { QuestionHost } from '@/components/shell/question-host';
import { ToastHost } from '@/components/shell/toast-host';
import { APP_NAME } from '@/constants/app';
import { queryClient } from '@/services/query-client';
import { useSessionStore } from '@/stores/session';
import { layout } from '@/styles/primitives';
import { colors, sizes } from '@/styles/tokens';
import { linking } from './navigation/linking';
import { RootStack } from './navigation/root-stack';

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.teal, background: colors.page },
};
const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
};

function Splash(): ReactElement {
  return (
    <View role="progressbar" aria-label="Starting" style={[styles.splash, layout.centre]}>
      <BrandMark side={sizes.avatar.xl} />
    </View>
  );
}

export function AppRoot(): ReactElement {
  const ready = useSessionStore((state) => state.ready);
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="light" />
        {ready ? (
          <NavigationContainer theme={THEME} linking={linking} documentTitle={DOCUMENT_TITLE} fallback={<Splash />}>
            <RootStack />
          </NavigationContainer>
        ) : (
          <Splash />
        )}
        <ViewerHost />
        <CropHost />
        <ReportSheet />
        <MenuHost />
        <QuestionHost />
        <ToastHost />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ splash: { flex: 1, backgroundColor: colors.teal } });
