import type { Species } from '@tidecall/core/content/schemas';
import { inLanguage } from '@tidecall/core/language';
import { router } from 'expo-router';
import { View } from 'react-native';
import { PressableCard } from '../../components/card';
import { Text } from '../../components/text';
import { SpeciesPicture } from '../../features/content/species-picture';
import { useLanguage } from '../../hooks/use-language';
import { SpeciesBadges } from './species-badges';

export function SpeciesCard({ species }: { species: Species }) {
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
        <SpeciesBadges species={species} />
      </View>
    </PressableCard>
  );
}
