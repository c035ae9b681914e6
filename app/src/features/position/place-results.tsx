import { removeQualifier, type Place, type PlaceKind } from '@tidecall/core/position/places';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useLanguage } from '../../hooks/use-language';
import { lengthWords } from '../../locales/length-words';

const KIND_ICONS: Record<PlaceKind, IconName> = {
  beach: 'umbrella',
  pier: 'boat',
  village: 'home',
  island: 'location',
  headland: 'flag',
  waters: 'water',
};

function PlaceRow({ place, onPress }: { place: Place; onPress: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  // Signs carry both languages, and the query may have been in either.
  const otherName = place.name[language === 'en' ? 'zh-Hant' : 'en'];
  const accuracy = t('position.within', { length: lengthWords(t, place.radiusM) });
  return (
    <Pressable
      role="button"
      className="min-h-14 flex-row items-center gap-3 border-b border-line py-2 active:opacity-60"
      onPress={onPress}
    >
      <View className="h-10 w-10 items-center justify-center rounded-full bg-accent-tint">
        <Icon name={KIND_ICONS[place.kind]} size={20} colour="accent" />
      </View>
      <View className="flex-1">
        <Text variant="strong">{place.name[language]}</Text>
        <Text variant="small" colour="muted">{`${removeQualifier(otherName)} · ${accuracy}`}</Text>
      </View>
    </Pressable>
  );
}

export function PlaceResults({
  places,
  onSelect,
}: {
  places: Place[];
  onSelect: (place: Place) => void;
}) {
  const { t } = useTranslation();
  useAnnouncement(t('typedPosition.resultCount', { number: places.length }));
  return (
    <View className="-mt-2">
      {places.map((place) => (
        <PlaceRow key={place.name.en} place={place} onPress={() => onSelect(place)} />
      ))}
    </View>
  );
}
