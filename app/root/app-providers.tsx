import { useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ThemeScope } from '../src/components/theme-scope';
import { applyCachedLanguage } from '../src/features/language/language-choice';
import { i18n } from '../src/locales/i18n';
import { DeviceContext } from '../src/providers/services';
import type { DeviceServices } from '../src/services/device-services';
import { EngineProvider } from './engine-provider';

export function AppProviders({ device, children }: PropsWithChildren<{ device: DeviceServices }>) {
  // An effect would run after the children have rendered in the system's language.
  useState(() => applyCachedLanguage(device.languageCache));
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
