import Ionicons from '@expo/vector-icons/Ionicons';
import { useCallback, useEffect, useState, type ContextType, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ThemeScope } from '../src/components/theme-scope';
import { openEngine } from '../src/engine/create-engine';
import { restoreLanguage } from '../src/features/language/language-choice';
import { i18n } from '../src/locales/i18n';
import { ServicesContext } from '../src/providers/services';
import { restoreSavedContent } from '../src/queries/content';
import { QueryProvider } from '../src/queries/query-provider';
import { FailureScreen } from '../src/screens/shell/failure-screen';
import type { DeviceServices } from '../src/services/device-services';

async function openServices(device: DeviceServices) {
  // Preloaded so that icons draw with the first screen. On failure, each icon loads it again.
  Ionicons.loadFont().catch(() => undefined);
  const engine = await openEngine(device);
  await restoreLanguage(engine);
  return { device, engine };
}

export function AppProviders({ device, children }: PropsWithChildren<{ device: DeviceServices }>) {
  const [services, setServices] = useState<ContextType<typeof ServicesContext> | 'failed'>(null);
  const open = useCallback(() => {
    void openServices(device).then(setServices, () => {
      setServices('failed');
      return restoreSavedContent(device);
    });
  }, [device]);
  useEffect(open, [open]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeScope>
        {services === 'failed' && <FailureScreen dialer={device.dialer} retry={open} />}
        {services && services !== 'failed' && (
          <ServicesContext value={services}>
            <QueryProvider>{children}</QueryProvider>
          </ServicesContext>
        )}
      </ThemeScope>
    </I18nextProvider>
  );
}
