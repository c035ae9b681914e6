import { FlashList } from '@shopify/flash-list';
import { findFieldMark, searchSpecies } from '@tidecall/core/content/search-species';
import { SPECIES_GROUPS, type SpeciesGroup } from '@tidecall/core/reports/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Chip } from '../../components/chip';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { SearchBox } from '../../components/search-box';
import { useContent } from '../../queries/content';
import { SpeciesCard } from './species-card';

export function GuideScreen() {
  const { t } = useTranslation();
  const { species } = useContent();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<SpeciesGroup | null>(null);
  const found = searchSpecies(species, query).filter((each) => !group || each.group === group);

  function showAll() {
    setQuery('');
    setGroup(null);
  }

  return (
    <Screen title={t('guide.title')}>
      <FlashList
        data={found}
        renderItem={({ item }) => (
          <View className="px-4 pb-3">
            <SpeciesCard species={item} fieldMark={findFieldMark(item, query)} />
          </View>
        )}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        // A widened search must not scroll the box away to keep a card in its place.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-2.5 px-4 pb-3 pt-1">
            <SearchBox label={t('guide.search')} value={query} onChangeText={setQuery} />
            <View
              role="radiogroup"
              aria-label={t('guide.filterLabel')}
              className="flex-row flex-wrap gap-2"
            >
              {[null, ...SPECIES_GROUPS].map((each) => (
                <Chip
                  key={each}
                  label={t(`guide.filter.${each ?? 'all'}`)}
                  selected={each === group}
                  onPress={() => setGroup(each)}
                />
              ))}
            </View>
          </View>
        }
        ListEmptyComponent={
          <View className="px-4">
            <EmptyState
              scene="no-results"
              title={t('guide.empty.title')}
              message={t('guide.empty.message')}
            >
              <Button variant="secondary" label={t('guide.showAll')} onPress={showAll} />
            </EmptyState>
          </View>
        }
      />
    </Screen>
  );
}
