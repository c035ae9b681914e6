import { inLanguage } from '@tidecall/core/language';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { goBack } from '../../components/go-back';
import { Screen, ScreenScroll } from '../../components/screen';
import { Heading, Text } from '../../components/text';
import { reportSpecies } from '../../features/draft/open-report';
import { useLanguage } from '../../hooks/use-language';
import { useContent } from '../../queries/content';
import { FieldMarks } from './field-marks';
import { SpeciesBadges } from './species-badges';
import { SpeciesCard } from './species-card';
import { SpeciesFacts } from './species-facts';
import { SpeciesPortrait } from './species-portrait';

function UnlistedSpecies() {
  const { t } = useTranslation();
  return (
    <Screen title={t('guide.title')} onBack={goBack}>
      <ScreenScroll>
        <EmptyState
          scene="no-results"
          title={t('species.gone.title')}
          message={t('species.gone.message')}
        >
          <Button label={t('guide.showAll')} onPress={() => router.dismissTo('/guide')} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

export function SpeciesScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const listed = useContent().species;
  const species = listed.find((each) => each.id === id);
  if (!species) return <UnlistedSpecies />;
  const lookAlikes = listed.filter((each) => species.lookAlikeIds.includes(each.id));

  return (
    <Screen
      title={inLanguage(species.commonName, language)}
      onBack={goBack}
      footer={
        <Button
          icon="add-circle"
          label={t('species.report')}
          onPress={() => reportSpecies(species)}
        />
      }
    >
      <ScreenScroll>
        <Card className="gap-2 p-2">
          <SpeciesPortrait species={species} />
          <View className="gap-2 px-2 pb-2">
            <Text className="italic">{species.scientificName}</Text>
            <SpeciesBadges species={species} />
          </View>
        </Card>
        <FieldMarks species={species} />
        <SpeciesFacts species={species} />
        {lookAlikes.length > 0 && (
          <View className="gap-3">
            <Heading className="px-1">{t('species.lookAlikes')}</Heading>
            {lookAlikes.map((other) => (
              <SpeciesCard key={other.id} species={other} />
            ))}
          </View>
        )}
      </ScreenScroll>
    </Screen>
  );
}
