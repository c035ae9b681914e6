import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/text';
import { ZoomButtons } from '../../../components/zoom-buttons';
import { useDevice } from '../../../providers/services';
import type { ViewfinderProps } from '../../../services/camera/camera';

interface Props extends Omit<ViewfinderProps, 'zoom'> {
  /** What the next shot should show. */
  prompt: string;
  isOn: boolean;
  isShooting: boolean;
  onClosed: () => void;
}

// On Android the bottom of the range changes nothing. The top is too narrow to aim from a boat.
const ZOOMS = [0, 0.2, 0.3, 0.4, 0.5];

export function LiveView({ prompt, isOn, isShooting, onClosed, ...viewfinder }: Props) {
  const { t } = useTranslation();
  const { Viewfinder } = useDevice().camera;
  const [steps, setSteps] = useState(0);
  useEffect(() => (isOn ? onClosed : undefined), [isOn, onClosed]);
  return (
    <View className="min-h-60 grow overflow-hidden rounded-3xl bg-black pb-40">
      {isOn && <Viewfinder {...viewfinder} zoom={ZOOMS[steps] ?? 0} />}
      {isShooting && <View className="absolute inset-0 bg-black opacity-40" />}
      <View className="m-2 self-center rounded-2xl bg-black px-3 py-1.5">
        <Text variant="strong" colour="on-alarm" className="text-center">
          {prompt}
        </Text>
        <Text variant="caption" colour="on-alarm" className="text-center">
          {t('capture.keepBack')}
        </Text>
      </View>
      {isOn && (
        <ZoomButtons
          canZoomIn={steps < ZOOMS.length - 1}
          canZoomOut={steps > 0}
          onZoom={(factor) => setSteps(steps + Math.log2(factor))}
        />
      )}
    </View>
  );
}
