import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Field } from '../../components/field';
import { IconButton } from '../../components/icon-button';
import { HereNowSheet } from '../../features/position/here-now-sheet';
import { PinPicker } from '../../features/position/pin-picker';
import { PositionReadout } from '../../features/position/position-readout';
import type { Spot } from '../../models/position/pin';

interface Props {
  position: Spot | null;
  /** Where the map opens. */
  reportPosition: Spot | null;
  onChange: (position: Spot | null) => void;
}

/** A position is never added unasked: the reporter may no longer be with the animal. */
export function UpdatePosition({ position, reportPosition, onChange }: Props) {
  const { t } = useTranslation();
  const [picker, setPicker] = useState<'fix' | 'map' | null>(null);
  const pickerProps = {
    onClose: () => setPicker(null),
    onPlace({ lat, lng, accuracyM }: Spot) {
      setPicker(null);
      onChange({ lat, lng, accuracyM });
    },
  };
  return (
    <Field label={t('update.position.label')}>
      {position ? (
        <View className="flex-row items-center rounded-2xl bg-sunken py-2 pl-3">
          <View className="flex-1">
            <PositionReadout position={position} />
          </View>
          <IconButton
            icon="close"
            colour="muted"
            label={t('update.position.remove')}
            onPress={() => onChange(null)}
          />
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            className="grow px-2"
            icon="locate"
            label={t('update.position.here')}
            onPress={() => setPicker('fix')}
          />
          <Button
            variant="secondary"
            className="grow px-2"
            icon="map"
            label={t('update.position.map')}
            onPress={() => setPicker('map')}
          />
        </View>
      )}
      {picker === 'fix' && <HereNowSheet {...pickerProps} />}
      {picker === 'map' && <PinPicker start={reportPosition} {...pickerProps} />}
    </Field>
  );
}
