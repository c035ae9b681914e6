import { isFarFromHongKong } from '@tidecall/core/position/charted-area';
import { regionOf } from '@tidecall/core/position/regions';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { isRough, type Pin } from '../../models/position/pin';
import { useDevice } from '../../providers/services';
import { useLocationAccess } from './use-location-access';

function RoughFixNotice() {
  const { t } = useTranslation();
  const { locator } = useDevice();
  const { permission, request } = useLocationAccess();

  // Android offers the change in a prompt. iOS has it only in Settings.
  async function askForPrecise() {
    if ((await request()) !== 'precise') await locator.openSettings('app');
  }

  return (
    <Notice tone="warning" title={t('position.rough')} message={t('position.roughAdvice')}>
      {permission === 'approximate' && (
        <Button
          variant="secondary"
          label={t('position.allowPrecise')}
          onPress={() => void askForPrecise()}
        />
      )}
    </Notice>
  );
}

export function PinWarnings({ pin }: { pin: Pin }) {
  const { t } = useTranslation();
  return (
    <>
      {pin.source === 'fix' && isRough(pin) && <RoughFixNotice />}
      {!regionOf(pin) && (
        <Notice
          tone="warning"
          title={t(isFarFromHongKong(pin) ? 'position.far' : 'position.outside')}
          message={t('position.outsideAdvice')}
        />
      )}
    </>
  );
}
