import { isFarFromHongKong } from '@tidecall/core/position/charted-area';
import { regionOf } from '@tidecall/core/position/regions';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { lengthWords } from '../../locales/length-words';
import { isRough, isVague, type Pin } from '../../models/position/pin';
import { useDevice } from '../../providers/services';
import { useLocationAccess } from './use-location-access';

interface Props {
  pin: Pin;
  onOpenPicker: () => void;
}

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

/** How to make a wide pin more exact, which depends on where it came from. */
function AccuracyNotice({ pin, onOpenPicker }: Props) {
  const { t } = useTranslation();
  if (!isRough(pin)) return null;
  if (pin.source === 'fix') return <RoughFixNotice />;
  if (pin.source === 'place') return <Notice icon="location" message={t('position.refinePlace')} />;
  if (pin.accuracyM === null) return null;
  if (pin.source !== 'hand')
    return (
      <Notice tone="warning" title={t('position.rough')} message={t('position.roughAdvice')} />
    );
  return (
    isVague(pin) && (
      <Notice
        tone="warning"
        title={t('position.zoomAdvice', { length: lengthWords(t, pin.accuracyM) })}
      >
        <Button variant="secondary" label={t('position.zoomIn')} onPress={onOpenPicker} />
      </Notice>
    )
  );
}

export function PinWarnings({ pin, onOpenPicker }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <AccuracyNotice pin={pin} onOpenPicker={onOpenPicker} />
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
