import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ThemeScope } from '../src/components/theme-scope';
import { applyCachedContacts } from '../src/features/hotline/cached-contacts';
import { applyCachedLanguage } from '../src/features/language/language-choice';
import { i18n } from '../src/locales/i18n';
import { DeviceContext } from '../src/providers/services';
import type { DeviceServices } from '../src/services/device-services';
import { EngineProvider } from './engine-provider';

export function AppProviders({ device, children }: PropsWithChildren<{ device: DeviceServices }>) {
  // Not an effect, which would run after the children's first render.
  useState(() => {
    applyCachedLanguage(device.launchCache);
    applyCachedContacts(device.launchCache);
  });
  // Loads while the router starts. On failure, each icon loads it again.
  useEffect(() => void Ionicons.loadFont().catch(() => undefined), []);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeScope>
        <DeviceContext value={device}>
          <EngineProvider>{children}</EngineProvider>
        </DeviceContext>
      </ThemeScope>
    </I18nextProvider>
  );
}
