import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { isVague, pinAt, type Pin, type Spot } from '../../models/position/pin';
import { FullScreenMap } from '../chart/full-screen-map';
import { PositionReadout } from './position-readout';

interface Props {
  start: Spot | null;
  onPlace: (pin: Pin) => void;
  onClose: () => void;
}

/** The form's pin moves only when the button is pressed, so a stray touch costs nothing. */
export function PinPicker({ start, onPlace, onClose }: Props) {
  const { t } = useTranslation();
  const [placed, setPlaced] = useState<Spot>();
  const footer = (
    <>
      {/* Its height is fixed, or the map would shift under the finger as the words change. */}
      <ScrollView
        tabIndex={0}
        className="h-19 grow-0"
        contentContainerClassName="grow justify-center"
      >
        {placed ? (
          <PositionReadout
            isLive
            position={placed}
            advice={isVague(placed) ? t('position.picker.again') : undefined}
          />
        ) : (
          <>
            <Text variant="strong">{t('position.picker.tap')}</Text>
            <Text variant="small" colour="muted">
              {t('position.picker.refine')}
            </Text>
          </>
        )}
      </ScrollView>
      <Button
        label={t('position.use')}
        disabled={!placed}
        onPress={() => placed && onPlace(pinAt(placed, 'hand'))}
      />
    </>
  );
  return (
    <FullScreenMap
      title={t(start ? 'position.move' : 'position.place')}
      pin={placed ?? start}
      onPlace={setPlaced}
      onClose={onClose}
      footer={footer}
    />
  );
}
