import { applyCorrections } from '@tidecall/core/reports/current-report';
import { getUrgencyRank } from '@tidecall/core/reports/urgency';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { SeaMap } from '../../features/chart/sea-map';
import { getCaseFacts } from '../../features/report-view/report-facts';
import { useReportWords } from '../../features/report-view/use-report-words';
import { useErrorWords } from '../../hooks/use-error-words';
import { getCasePosition, groupIntoCases, listTracks } from '../../models/review/animal-case';
import type { ReviewListing } from '../../queries/review';

function MapCaption({ listing }: { listing: ReviewListing }) {
  const { t } = useTranslation();
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = listing;
  const failure = useErrorWords().forError(error);
  const extent = hasNextPage ? 'partial' : 'all';
  const tally = data
    ? t(`review.mapTally.${extent}`, { number: data.items.length })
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
          label={error ? t('common.tryAgain') : t('review.loadMore')}
          busy={error ? isFetching : listing.isFetchingNextPage}
          onPress={() => void (error ? refetch() : fetchNextPage())}
        />
      )}
    </View>
  );
}

export function ReviewMap({ listing }: { listing: ReviewListing }) {
  const formatReport = useReportWords();
  const reports = listing.data?.items;
  const cases = useMemo(() => groupIntoCases(reports ?? []), [reports]);
  const tracks = useMemo(() => listTracks(cases), [cases]);
  const markers = useMemo(
    () =>
      cases.map((animalCase) => {
        const report = applyCorrections(animalCase.report);
        const { id, status, group } = report;
        const { lat, lng } = getCasePosition(animalCase);
        const label = Object.values(formatReport(getCaseFacts(animalCase))).join(', ');
        return { id, lat, lng, status, group, label, urgencyRank: getUrgencyRank(report) };
      }),
    [cases, formatReport],
  );
  return (
    <View className="flex-1 border-t border-line">
      <SeaMap
        markers={markers}
        tracks={tracks}
        onMarkerPress={(id) => router.navigate(`/review/${id}`)}
      />
      <MapCaption listing={listing} />
    </View>
  );
}
