import type { Report } from '@tidecall/core/reports/answer-schemas';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { ReportCard } from '../../features/report-view/report-card';
import { factsOfRecord } from '../../features/report-view/report-facts';
import { ReportList } from '../../features/report-view/report-list';
import { StateBadge } from '../../features/report-view/state-badge';
import type { ReviewListing } from '../../queries/review';

const renderCard = ({ item }: { item: Report }) => (
  <ReportCard
    facts={factsOfRecord(item)}
    badges={<StateBadge standing={item.state} />}
    onPress={() => router.navigate(`/review/${item.id}`)}
  />
);

interface Props {
  listing: ReviewListing;
  header: ReactElement;
  empty: ReactNode;
}

export function ReviewList({ listing, header, empty }: Props) {
  const { t } = useTranslation();
  const { data, hasNextPage, isFetchingNextPage, isError, fetchNextPage, refetch } = listing;
  const loadMore = () => void fetchNextPage({ cancelRefetch: false });
  return (
    <ReportList
      data={data}
      renderItem={renderCard}
      onRefresh={refetch}
      onEndReached={hasNextPage && !isError ? loadMore : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={<View className="px-4">{empty}</View>}
      ListFooterComponent={
        hasNextPage ? (
          <View className="px-4 pb-4">
            <Button
              variant="secondary"
              label={t('review.older')}
              busy={isFetchingNextPage}
              onPress={loadMore}
            />
          </View>
        ) : null
      }
    />
  );
}
