import { useSegments } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '../../components/go-back';
import { Screen, ScreenScroll } from '../../components/screen';
import { Spinner } from '../../components/spinner';
import { EngineBoundary } from '../../providers/engine-boundary';
import { useEngineLoader } from '../../providers/services';
import { FailureMessage } from './failure-screen';

/** Stands in for a screen while the engine is opening, or has failed to. */
export function EngineFallbackScreen() {
  const { t } = useTranslation();
  const { state } = useEngineLoader();
  const isTab = useSegments()[0] === '(tabs)';
  return (
    <Screen title={t('common.appName')} onBack={isTab ? undefined : goBack}>
      <ScreenScroll>
        <View className="grow justify-center">
          {state.status === 'failed' ? <FailureMessage retry={state.retry} /> : <Spinner />}
        </View>
      </ScreenScroll>
    </Screen>
  );
}

/** For the route of a screen that uses the engine throughout. */
export function requireEngine(ScreenComponent: ComponentType) {
  return function EngineRoute() {
    return (
      <EngineBoundary fallback={<EngineFallbackScreen />}>
        <ScreenComponent />
      </EngineBoundary>
    );
  };
}
