import { describePosition } from '@tidecall/core/position/describe';
import { formatDegreesMinutes } from '@tidecall/core/position/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Button } from '../../components/button';
import { FullScreen } from '../../components/full-screen';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useLanguage } from '../../hooks/use-language';
import { lengthWords } from '../../locales/length-words';
import { isVague, pinAt, type Pin, type Spot } from '../../models/position/pin';
import { MapText } from '../chart/map-text';
import { SeaMap } from '../chart/sea-map';
import { TypedPositionSheet } from './typed-position-sheet';

/** Drawn smaller than its target, to match the Map/Chart switch beside it. */
function SearchButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      className="absolute right-2 top-0 h-14 justify-center active:opacity-70"
      onPress={onPress}
    >
      <View className="h-10 flex-row items-center gap-1.5 rounded-full border border-edge bg-card px-3">
        <Icon name="search" size={18} colour="accent" />
        <MapText colour="accent">{t('pinPicker.search')}</MapText>
      </View>
    </Pressable>
  );
}

function PinSummary({ pin }: { pin: Pin }) {
  const { t } = useTranslation();
  const description = describePosition(pin, useLanguage());
  const accuracy = t('position.within', { length: lengthWords(t, pin.accuracyM ?? 0) });
  const status = isVague(pin) ? `${accuracy} · ${t('pinPicker.again')}` : accuracy;
  useAnnouncement(`${description}. ${status}`);
  return (
    <>
      {/* The description scrolls, so that large text leaves room for the map. The status never does. */}
      <ScrollView tabIndex={0} className="h-12 grow-0">
        <Text variant="strong">{description}</Text>
        <Text selectable>{formatDegreesMinutes(pin)}</Text>
      </ScrollView>
      <Text variant={isVague(pin) ? 'label' : 'small'} colour={isVague(pin) ? 'warning' : 'muted'}>
        {status}
      </Text>
    </>
  );
}

interface Props {
  /** Read once, on opening: a fix that arrives later must not move the view. */
  start: Spot | null;
  onPlace: (pin: Pin) => void;
  onClose: () => void;
}

/** The form's pin moves only when the button is pressed, so a stray touch costs nothing. */
export function PinPicker({ start, onPlace, onClose }: Props) {
  const { t } = useTranslation();
  const [initialSpot] = useState(start);
  const [placed, setPlaced] = useState<Pin>();
  const [searchResultCount, setSearchResultCount] = useState(0);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');

  function showSearchResult(pin: Pin) {
    setPlaced(pin);
    setSearchResultCount(searchResultCount + 1);
    setIsSearchOpen(false);
  }

  const footer = (
    <>
      {/* Both states have one height, or the map would shift under the finger. */}
      <View className="min-h-[68px] justify-center">
        {placed ? (
          <PinSummary pin={placed} />
        ) : (
          <>
            <Text variant="strong">{t('pinPicker.tap')}</Text>
            <Text variant="small" colour="muted">
              {t('pinPicker.refine')}
            </Text>
          </>
        )}
      </View>
      <Button
        label={t('position.use')}
        disabled={!placed}
        onPress={() => placed && onPlace(placed)}
      />
    </>
  );
  return (
    <FullScreen
      title={t(initialSpot ? 'position.move' : 'position.place')}
      onClose={onClose}
      footer={footer}
    >
      <SeaMap
        viewKey={searchResultCount}
        pin={placed ?? initialSpot}
        onPlace={(spot) => setPlaced(pinAt(spot, 'hand'))}
      />
      <SearchButton onPress={() => setIsSearchOpen(true)} />
      {isSearchOpen && (
        <TypedPositionSheet
          text={searchText}
          onChangeText={setSearchText}
          onPlace={showSearchResult}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </FullScreen>
  );
}
