import { Stack, usePathname } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useDeferredValue, useEffect, useLayoutEffect } from 'react';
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
import { useContentUpkeep } from '../../queries/content';

function AppWideTasks() {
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
  // The first screen is drawn before the queue, the alerts and their modules are evaluated.
  const isFirstScreenDrawn = useDeferredValue(true, false);

  return (
    <DoubleTapGuard>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
        <StatusBar style="auto" />
        <View style={{ height: top }} />
        {isFirstScreenDrawn && (
          <>
            <AppWideTasks />
            <QueueBanner />
            <AlertsHost />
          </>
        )}
        <View className="flex-1">
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }} />
          {isFirstScreenDrawn && <AdoptQuestion />}
          <ToastHost />
        </View>
      </KeyboardAvoidingView>
    </DoubleTapGuard>
  );
}
