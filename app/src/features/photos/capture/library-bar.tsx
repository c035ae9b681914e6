import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/button';
import { useCameraAccess } from '../use-camera-access';
import { useLocationAccess } from '../../position/use-location-access';
import type { OffReason } from './camera-off';
import type { OnwardButton } from './shutter-bar';

interface Props {
  reason: OffReason;
  canPick: boolean;
  onPick: () => void;
  onward: OnwardButton;
}

/** Capture's actions when there is no shutter. */
export function LibraryBar({ reason, canPick, onPick, onward }: Props) {
  const { t } = useTranslation();
  const camera = useCameraAccess();
  const location = useLocationAccess();
  const firstStep = onward.variant === 'primary' ? 'secondary' : 'primary';

  async function ask() {
    await camera.request();
    if (location.permission === 'unasked') await location.request();
  }

  return (
    <>
      {reason === 'unasked' && (
        <Button variant={firstStep} label={t('capture.next')} onPress={() => void ask()} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {reason !== 'full' && (
          <Button
            className="max-w-full grow"
            variant={reason === 'unasked' ? 'secondary' : firstStep}
            label={t('capture.pick')}
            disabled={!canPick}
            onPress={onPick}
          />
        )}
        <Button className="max-w-full grow" {...onward} />
      </View>
    </>
  );
}
