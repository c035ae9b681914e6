import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import type { Pin } from '../../models/position/pin';
import { PinEcho } from './pin-echo';
import { SearchNotice } from './search-notice';
import { useCurrentPosition } from './use-fixes';

interface Props {
  onPlace: (pin: Pin) => void;
  onClose: () => void;
}

/** Moves the pin to where the phone is now, for someone who has stayed with a drifting animal. */
export function HereNowSheet({ onPlace, onClose }: Props) {
  const { t } = useTranslation();
  const pin = useCurrentPosition(true);
  return (
    <Sheet
      title={t('position.hereNowTitle')}
      onClose={onClose}
      footer={
        <Button label={t('position.use')} disabled={!pin} onPress={() => pin && onPlace(pin)} />
      }
    >
      {pin ? <PinEcho spot={pin} /> : <SearchNotice otherwise={t('position.placeOrType')} />}
    </Sheet>
  );
}
