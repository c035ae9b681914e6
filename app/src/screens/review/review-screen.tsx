import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { SearchBox } from '../../components/search-box';
import { markNoticed } from '../../features/alerts/noticed-alerts';
import { NotificationsWarning } from '../../features/alerts/notifications-warning';
import { StaleNotice } from '../../features/report-view/stale-notice';
import { useUnanswered, useReviewList } from '../../queries/review';
import { ExportSheet } from './export-sheet';
import { FilterBar } from './filter-bar';
import { FilterSheet } from './filter-sheet';
import { NothingListed } from './nothing-listed';
import { readRefCode, type CodeReading } from '../../models/review/read-ref-code';
import { PRESETS, toReportFilter, type ReviewFilter } from './review-filter';
import { ReviewList } from './review-list';
import { ReviewMap } from './review-map';

/** A code is looked up whatever the filter says. Half a code asks for nothing. */
function requestOf(filter: ReviewFilter, code: CodeReading | null) {
  if (!code) return toReportFilter(filter);
  return code.ok ? { refCode: code.refCode } : null;
}

/** Coming to Review answers the banner. What arrives afterwards raises it again. */
function useNoticeOnEntry() {
  const unanswered = useUnanswered();
  const isFocused = useIsFocused();
  const notice = useEffectEvent(() => markNoticed(unanswered));
  useEffect(() => {
    if (isFocused) notice();
  }, [isFocused]);
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(PRESETS.unanswered);
  const [typed, setTyped] = useState('');
  const [isMap, setIsMap] = useState(false);
  const [sheet, setSheet] = useState<'filter' | 'export' | null>(null);
  const code = isMap ? null : readRefCode(typed);
  const request = requestOf(filter, code);
  const listing = useReviewList(request);
  const hasRows = Boolean(listing.data?.length);
  useNoticeOnEntry();

  function show(chosen: ReviewFilter) {
    setFilter(chosen);
    setTyped('');
  }
  const closeSheet = () => setSheet(null);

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
        disabled={!hasRows}
        onPress={() => setSheet('export')}
      />
    </View>
  );
  const listHeader = (
    <View className="gap-2.5 px-4 pb-3 pt-1">
      <NotificationsWarning />
      <SearchBox
        label={t('review.lookUp')}
        autoCapitalize="characters"
        value={typed}
        onChangeText={setTyped}
      />
      {!code && <FilterBar filter={filter} onChange={show} />}
      {hasRows && <StaleNotice error={listing.error} />}
    </View>
  );

  return (
    <Screen title={t('tabs.review')} action={actions}>
      {isMap ? (
        <>
          <ScrollView
            className="max-h-[35%] grow-0"
            contentContainerClassName="gap-2.5 px-4 pb-3 pt-1"
          >
            <FilterBar filter={filter} onChange={show} />
          </ScrollView>
          <ReviewMap listing={listing} />
        </>
      ) : (
        <ReviewList
          listing={listing}
          header={listHeader}
          empty={
            <NothingListed
              listing={listing}
              filter={filter}
              code={code}
              onShowAll={() => show(PRESETS.all)}
            />
          }
        />
      )}
      {sheet === 'filter' && <FilterSheet filter={filter} onApply={show} onClose={closeSheet} />}
      {sheet === 'export' && request && <ExportSheet filter={request} onClose={closeSheet} />}
    </Screen>
  );
}
