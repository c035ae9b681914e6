import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Icon, type IconName } from '../../../components/icon';
import { Heading, Text } from '../../../components/text';
import { useCameraAccess } from '../use-camera-access';
import { useLocationAccess } from '../../position/use-location-access';
import { useDevice } from '../../../providers/services';

export type OffReason = 'unasked' | 'denied' | 'failed' | 'full';

const ICONS: Record<OffReason, IconName> = {
  unasked: 'camera',
  denied: 'lock-closed',
  failed: 'alert-circle',
  full: 'checkmark-done',
};

function Line({ children }: { children: ReactNode }) {
  return (
    <Text variant="small" colour="muted" className="text-center">
      {children}
    </Text>
  );
}

/** Stands where the viewfinder would, and says why it is not there. */
export function CameraOff({ reason, onRetry }: { reason: OffReason; onRetry: () => void }) {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const access = useCameraAccess();
  const location = useLocationAccess();

  // Android may say "denied" and still be willing to ask, so Settings opens only if asking fails.
  async function askAgain() {
    if ((await access.request()) !== 'granted') await camera.openSettings();
  }

  return (
    <Card className="grow justify-center">
      <View className="self-center rounded-full bg-accent-tint p-4">
        <Icon name={ICONS[reason]} size={36} />
      </View>
      <Heading className="text-center">
        {t(`capture.off.${reason}.title`, { number: MAX_PHOTOS })}
      </Heading>
      <Line>{t(`capture.off.${reason}.message`)}</Line>
      {reason === 'unasked' && location.permission === 'unasked' && (
        <Line>{t('capture.locationNext')}</Line>
      )}
      {reason === 'denied' && (
        <Button
          variant="secondary"
          label={t('common.openSettings')}
          onPress={() => void askAgain()}
        />
      )}
      {reason === 'failed' && (
        <Button variant="secondary" label={t('common.tryAgain')} onPress={onRetry} />
      )}
    </Card>
  );
}
