import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { SeaMap } from '../../features/chart/sea-map';
import { factsOfRecord } from '../../features/report-view/report-facts';
import { useReportWords } from '../../features/report-view/use-report-words';
import { useErrorWords } from '../../hooks/use-error-words';
import type { ReviewListing } from '../../queries/review';

function MapCaption({ listing }: { listing: ReviewListing }) {
  const { t } = useTranslation();
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = listing;
  const failure = useErrorWords().forError(error);
  const extent = hasNextPage ? 'newest' : 'all';
  const tally = data
    ? t(`review.mapTally.${extent}`, { number: data.length })
    : t('common.loading');
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-line bg-card px-4">
      <Text
        role="status"
        variant="small"
        colour={failure ? 'danger' : 'muted'}
        className="shrink py-2"
      >
        {failure ?? tally}
      </Text>
      {(error || hasNextPage) && (
        <Button
          variant="quiet"
          className="px-0"
          label={error ? t('common.tryAgain') : t('review.older')}
          busy={isFetching}
          onPress={() => void (error ? refetch() : fetchNextPage())}
        />
      )}
    </View>
  );
}

export function ReviewMap({ listing }: { listing: ReviewListing }) {
  const wordsOf = useReportWords();
  const markers = useMemo(
    () =>
      listing.data?.map((report) => {
        const { id, lat, lng, status, group } = report;
        const label = Object.values(wordsOf(factsOfRecord(report))).join(', ');
        return { id, lat, lng, status, group, label };
      }),
    [listing.data, wordsOf],
  );
  return (
    <View className="flex-1 border-t border-line">
      <SeaMap markers={markers} onMarkerPress={(id) => router.navigate(`/review/${id}`)} />
      <MapCaption listing={listing} />
    </View>
  );
}
