import type { Species } from '@tidecall/core/content/schemas';
import { inLanguage } from '@tidecall/core/language';
import { router } from 'expo-router';
import { View } from 'react-native';
import { PressableCard } from '../../components/card';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { SpeciesPicture } from '../../features/content/species-picture';
import { useLanguage } from '../../hooks/use-language';
import { SpeciesBadges } from './species-badges';

interface Props {
  species: Species;
  /** The field mark by which a search found it. */
  fieldMark?: string;
}

export function SpeciesCard({ species, fieldMark }: Props) {
  const language = useLanguage();
  return (
    <PressableCard className="gap-2 p-2" onPress={() => router.push(`/species/${species.id}`)}>
      <SpeciesPicture species={species} />
      <View className="gap-2 px-2 pb-2">
        <View>
          <Text variant="heading">{inLanguage(species.commonName, language)}</Text>
          <Text variant="small" colour="muted" className="italic">
            {species.scientificName}
          </Text>
        </View>
        {fieldMark !== undefined && (
          <View className="flex-row items-center gap-2">
            <Icon name="eye-outline" colour="accent" />
            <Text className="flex-1">{fieldMark}</Text>
          </View>
        )}
        <SpeciesBadges species={species} />
      </View>
    </PressableCard>
  );
}
