import { isFarFromHongKong } from '@tidecall/core/position/charted-area';
import { readPosition } from '@tidecall/core/position/parse-position';
import { regionOf } from '@tidecall/core/position/regions';
import { searchPlaces } from '@tidecall/core/position/search-places';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { isVague, pinAt, type Pin, type Spot } from '../../models/position/pin';
import { PinEcho } from './pin-echo';
import { PlaceResults } from './place-results';
import { PositionReadout } from './position-readout';

function SpotWarnings({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  if (isFarFromHongKong(spot)) {
    return (
      <Notice tone="warning" title={t('position.far')} message={t('typedPosition.checkFar')} />
    );
  }
  return (
    <>
      {!regionOf(spot) && (
        <Notice
          tone="warning"
          title={t('position.outside')}
          message={t('typedPosition.checkOutside')}
        />
      )}
      {isVague(spot) && (
        <Notice tone="warning" title={t('position.rough')} message={t('typedPosition.vague')} />
      )}
    </>
  );
}

function PlotterOffer({ spot, onAccept }: { spot: Spot; onAccept: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="help-circle"
      title={t('typedPosition.plotter.title')}
      message={t('typedPosition.plotter.message')}
    >
      <PositionReadout position={spot} />
      <Button
        variant="secondary"
        label={t('typedPosition.plotter.useMinutes')}
        onPress={onAccept}
      />
    </Notice>
  );
}

interface Props {
  /** Held by the form, so that closing the sheet loses nothing. */
  text: string;
  onChangeText: (text: string) => void;
  onPlace: (pin: Pin) => void;
  onClose: () => void;
}

/** One box for a place name or coordinates. */
export function TypedPositionSheet({ text, onChangeText, onPlace, onClose }: Props) {
  const { t } = useTranslation();
  // Half-typed text is not yet wrong, so a problem shows only for text that was submitted.
  const [submittedText, setSubmittedText] = useState<string>();
  const reading = readPosition(text);
  const spot = reading.ok ? reading.position : reading.ifSwapped;
  const plotterSpot = reading.ok ? reading.ifMinutes : undefined;
  const isSwapped = spot !== undefined && !reading.ok;
  const isFar = spot !== undefined && isFarFromHongKong(spot);
  const places = spot ? [] : searchPlaces(text);
  const hasPlaces = places.length > 0;
  const problem = reading.ok || spot ? undefined : reading.reason;

  function getHint() {
    if (spot || hasPlaces) return undefined;
    const isUnknownName = problem === 'no_position' && text.trim() !== '';
    return t(isUnknownName ? 'typedPosition.problem.no_position' : 'typedPosition.hint');
  }

  function getError() {
    if (!problem || submittedText !== text) return undefined;
    return hasPlaces && problem === 'no_position'
      ? undefined
      : t(`typedPosition.problem.${problem}`);
  }

  function getButtonLabel() {
    if (isSwapped) return t('typedPosition.useSwapped');
    if (plotterSpot) return t('typedPosition.plotter.useDecimal');
    return t(isFar ? 'typedPosition.useFar' : 'position.use');
  }

  const button = (
    <Button
      variant={isFar || plotterSpot ? 'secondary' : 'primary'}
      label={getButtonLabel()}
      onPress={() => (spot ? onPlace(pinAt(spot, 'typed')) : setSubmittedText(text))}
    />
  );
  return (
    <Sheet
      title={t('typedPosition.title')}
      onClose={onClose}
      // With the keyboard open, a footer would show the button for only one of two readings.
      footer={hasPlaces || plotterSpot ? undefined : button}
    >
      {/* A minimum height keeps the box from moving as results come and go. */}
      <View className={hasPlaces ? 'min-h-[460px] gap-4' : 'min-h-96 gap-4'}>
        <TextField
          label={t('typedPosition.label')}
          hint={getHint()}
          error={getError()}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={() => setSubmittedText(text)}
          // It wraps, so that a position shows whole at large text sizes.
          multiline
          blurOnSubmit
          className="min-h-14 py-4"
          autoFocus
          autoCorrect={false}
          autoComplete="off"
          autoCapitalize="words"
          // On iOS, the default keyboard returns to letters after each space.
          keyboardType={/^\d/.test(text) ? 'numbers-and-punctuation' : 'default'}
          returnKeyType="done"
        />
        {hasPlaces && (
          <PlaceResults
            places={places}
            onSelect={(place) => onPlace(pinAt({ ...place, accuracyM: place.radiusM }, 'place'))}
          />
        )}
        {isSwapped && (
          <Notice
            tone="warning"
            title={t('typedPosition.problem.swapped')}
            message={t('typedPosition.didYouMean')}
          />
        )}
        {plotterSpot && (
          <PlotterOffer spot={plotterSpot} onAccept={() => onPlace(pinAt(plotterSpot, 'typed'))} />
        )}
        {plotterSpot && (
          <Text variant="label" colour="muted" className="-mb-3">
            {t('typedPosition.plotter.otherwise')}
          </Text>
        )}
        {spot && !plotterSpot && <SpotWarnings spot={spot} />}
        {spot && (plotterSpot ? <PositionReadout position={spot} /> : <PinEcho spot={spot} />)}
        {plotterSpot && button}
      </View>
    </Sheet>
  );
}
