import { Stack, usePathname } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard, guardAgainstDoubleTap } from '../../components/double-tap-guard';
import { ToastHost } from '../../components/toast-host';
import { useProfileUpkeep } from '../../features/account/use-profile-upkeep';
import { useReturnToSignIn } from '../../features/account/use-return-to-sign-in';
import { useSharedFileCleanup } from '../../features/account/use-shared-file-cleanup';
import { AlertsHost } from '../../features/alerts/alerts-host';
import { useQueueLifecycle } from '../../features/background/use-queue-lifecycle';
import { AdoptQuestion } from '../../features/delivery/adopt-question';
import { QueueBanner } from '../../features/delivery/queue-banner';
import { usePalette } from '../../hooks/use-palette';
import { EngineBoundary } from '../../providers/engine-boundary';
import { useEngineLoader } from '../../providers/services';
import { useContentUpkeep } from '../../queries/content';
import { useQueryFocus } from '../../queries/query-client';

function AppWideTasks() {
  useQueryFocus();
  useQueueLifecycle();
  useProfileUpkeep();
  useContentUpkeep();
  useReturnToSignIn();
  useSharedFileCleanup();
  return null;
}

/** Keeps every screen clear of the status bar and the keyboard, and runs what is app-wide. */
export function RootLayout() {
  const { page } = usePalette();
  const { top } = useSafeAreaInsets();
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => hideSplash(), []);
  const pathname = usePathname();
  useLayoutEffect(() => guardAgainstDoubleTap(), [pathname]);
  const { loadEngine } = useEngineLoader();
  // In an effect, so that the first screen is drawn before any module of the engine is evaluated.
  useEffect(() => void loadEngine(), [loadEngine]);

  return (
    <DoubleTapGuard>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
        <StatusBar style="auto" />
        <View style={{ height: top }} />
        <EngineBoundary>
          <AppWideTasks />
          <QueueBanner />
          <AlertsHost />
        </EngineBoundary>
        <View className="flex-1">
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }} />
          <EngineBoundary>
            <AdoptQuestion />
          </EngineBoundary>
          <ToastHost />
        </View>
      </KeyboardAvoidingView>
    </DoubleTapGuard>
  );
}
