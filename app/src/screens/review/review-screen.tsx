import { router, useFocusEffect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { SearchBox } from '../../components/search-box';
import { NotificationsWarning } from '../../features/alerts/notifications-warning';
import { readRefCode, type CodeReading } from '../../models/review/read-ref-code';
import { buildListQuery, type ReviewView } from '../../models/review/review-filter';
import { useReviewList, useUnanswered } from '../../queries/review';
import { useNoticedAlerts } from '../../queries/review-alerts';
import { ExportSheet } from './export-sheet';
import { FilterBar } from './filter-bar';
import { FilterSheet } from './filter-sheet';
import { NothingListed } from './nothing-listed';
import { CaseCard, ReviewList } from './review-list';
import { ReviewMap } from './review-map';

/** A code is looked up whatever the view is. An incomplete code gives no query. */
function chooseQuery(view: ReviewView, code: CodeReading | null) {
  if (!code) return buildListQuery(view);
  return code.ok ? { refCode: code.refCode } : null;
}

/** Coming to Review answers the banner. What arrives afterwards raises it again. */
function useNoticeOnFocus() {
  const unanswered = useUnanswered();
  const { markNoticed } = useNoticedAlerts();
  const isFocused = useIsFocused();
  const markAllNoticed = useEffectEvent(() => markNoticed(unanswered));
  useEffect(() => {
    if (isFocused) markAllNoticed();
  }, [isFocused]);
}

function ResearchLinks() {
  const { t } = useTranslation();
  return (
    <View className="-my-2 flex-row flex-wrap gap-x-5">
      <Button
        variant="quiet"
        icon="images-outline"
        className="min-h-11 px-1"
        label={t('review.sightings.open')}
        onPress={() => router.navigate('/review/sightings')}
      />
      <Button
        variant="quiet"
        icon="bar-chart-outline"
        className="min-h-11 px-1"
        label={t('review.summary.title')}
        onPress={() => router.navigate('/review/summary')}
      />
    </View>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<ReviewView>('unanswered');
  const [searchText, setSearchText] = useState('');
  const [isMap, setIsMap] = useState(false);
  const [sheet, setSheet] = useState<'filter' | 'export' | null>(null);
  const code = isMap ? null : readRefCode(searchText);
  const query = chooseQuery(view, code);
  const listing = useReviewList(query);
  useNoticeOnFocus();

  const showView = useCallback((chosen: ReviewView) => {
    setView(chosen);
    setSearchText('');
  }, []);
  const closeSheet = () => setSheet(null);

  // A push for several alerts opens `/review?show=unanswered`.
  const { show } = useLocalSearchParams<{ show?: string }>();
  useFocusEffect(
    useCallback(() => {
      if (show !== 'unanswered') return;
      showView(show);
      router.setParams({ show: undefined });
    }, [show, showView]),
  );

  const actions = (
    <View className="flex-row">
      <IconButton
        className="max-w-12"
        icon={isMap ? 'list' : 'map-outline'}
        label={isMap ? t('review.showList') : t('review.showMap')}
        onPress={() => setIsMap(!isMap)}
      />
      <IconButton
        className="max-w-12"
        icon="options-outline"
        label={t('review.filter.title')}
        onPress={() => setSheet('filter')}
      />
      <IconButton
        className="max-w-12"
        icon="share-outline"
        label={t('review.export.title')}
        disabled={!listing.data?.items.length}
        onPress={() => setSheet('export')}
      />
    </View>
  );
  const listHeader = (
    <>
      <ResearchLinks />
      <NotificationsWarning />
      <SearchBox
        label={t('review.lookUp')}
        autoCapitalize="characters"
        value={searchText}
        onChangeText={setSearchText}
      />
      {!code && <FilterBar view={view} onChange={showView} />}
    </>
  );

  return (
    <Screen title={t('tabs.review')} action={actions}>
      {isMap ? (
        <>
          <ScrollView
            className="max-h-[35%] grow-0"
            contentContainerClassName="gap-2.5 px-4 pb-3 pt-1"
          >
            <FilterBar view={view} onChange={showView} />
          </ScrollView>
          <ReviewMap listing={listing} />
        </>
      ) : (
        <ReviewList
          listing={listing}
          renderCase={(animalCase) => <CaseCard animalCase={animalCase} />}
          header={listHeader}
          empty={
            <NothingListed
              listing={listing}
              view={view}
              code={code}
              onShowAll={() => showView('all')}
            />
          }
        />
      )}
      {sheet === 'filter' && <FilterSheet view={view} onApply={showView} onClose={closeSheet} />}
      {sheet === 'export' && query && <ExportSheet query={query} onClose={closeSheet} />}
    </Screen>
  );
}
