import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { IncomingFilesReceiver } from '@/features/local-files';
import { LockGate } from '@/features/master-password';
import { useWorkspace } from '@/features/navigation';
import { ListingSync } from '@/features/remote-browser';
import { DialogHost, ToastHost, useDialogs, useTheme } from '@/ui';

import { ErrorBoundary } from './recovery';
import { ServiceProviders } from './service-providers';
import { useSplashScreenEnd } from './splash-screen';

/** Screens draw their own headers. None is a native modal, which would cover the lock screen. */
const SCREEN_OPTIONS = { headerShown: false };

// From iOS 26 a swipe anywhere goes back, which would take the drags of the editors and the viewer.
const ROOT_SCREEN_OPTIONS = { ...SCREEN_OPTIONS, fullScreenGestureEnabled: false };

/** A failed screen is replaced, while the services above it keep their transfers and drafts. */
function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  const dialogs = useDialogs();
  const workspace = useWorkspace();

  function resetScreens() {
    dialogs.dismissAll();
    workspace.setState(workspace.getInitialState());
    router.replace('/');
  }

  return <ErrorBoundary onRetry={resetScreens}>{children}</ErrorBoundary>;
}

export function RootLayout() {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const theme = isDark ? DarkTheme : DefaultTheme;
    return { ...theme, colors: { ...theme.colors, background: colors.background } };
  }, [isDark, colors]);
  useSplashScreenEnd();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="auto" />
          <ServiceProviders>
            <IncomingFilesReceiver />
            <ListingSync />
            <LockGate>
              <ScreenErrorBoundary>
                <DialogHost>
                  <Stack screenOptions={ROOT_SCREEN_OPTIONS} />
                </DialogHost>
              </ScreenErrorBoundary>
              <ToastHost />
            </LockGate>
          </ServiceProviders>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function SectionStack() {
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}
