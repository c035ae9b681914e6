import { isFarFromHongKong } from '@tidecall/core/position/charted-area';
import { readPosition } from '@tidecall/core/position/parse-position';
import { regionOf } from '@tidecall/core/position/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { isVague, pinAt, type Pin } from '../../models/position/pin';
import { PinEcho } from './pin-echo';

interface Props {
  /** Held by the form, so that closing the sheet loses nothing. */
  text: string;
  onChangeText: (text: string) => void;
  onPlace: (pin: Pin) => void;
  onClose: () => void;
}

export function TypedPositionSheet({ text, onChangeText, onPlace, onClose }: Props) {
  const { t } = useTranslation();
  // Half-typed text is not yet wrong, so a problem shows only for text that was offered.
  const [offeredText, setOfferedText] = useState<string>();
  const reading = readPosition(text);
  const spot = reading.ok ? reading.position : reading.ifSwapped;
  const problem = !reading.ok && !spot && offeredText === text ? reading.reason : undefined;
  const isSwapped = spot !== undefined && !reading.ok;
  const isFar = spot !== undefined && isFarFromHongKong(spot);
  const agreement = isFar ? t('position.typed.useFar') : t('position.use');

  return (
    <Sheet
      title={t('position.typed.title')}
      onClose={onClose}
      footer={
        <Button
          variant={isFar ? 'secondary' : 'primary'}
          label={isSwapped ? t('position.typed.useSwapped') : agreement}
          onPress={() => (spot ? onPlace(pinAt(spot, 'typed')) : setOfferedText(text))}
        />
      }
    >
      <TextField
        label={t('position.typed.label')}
        hint={spot ? undefined : t('position.typed.hint')}
        error={problem && t(`position.problem.${problem}`)}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={() => setOfferedText(text)}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="characters"
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
      />
      {isSwapped && (
        <Notice
          tone="warning"
          title={t('position.problem.swapped')}
          message={t('position.typed.didYouMean')}
        />
      )}
      {isFar && (
        <Notice tone="warning" title={t('position.far')} message={t('position.typed.checkFar')} />
      )}
      {spot && !isFar && !regionOf(spot) && (
        <Notice
          tone="warning"
          title={t('position.outside')}
          message={t('position.typed.checkOutside')}
        />
      )}
      {spot && isVague(spot) && !isFar && (
        <Notice
          tone="warning"
          title={t('position.rough')}
          message={t('position.typed.moreDigits')}
        />
      )}
      {spot && <PinEcho spot={spot} />}
    </Sheet>
  );
}
