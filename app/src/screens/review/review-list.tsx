import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { IconLine, ReportCard } from '../../features/report-view/report-card';
import { getCaseFacts } from '../../features/report-view/report-facts';
import { ReportList } from '../../features/report-view/report-list';
import { ReportThumbnail, findCoverPhoto } from '../../features/report-view/report-thumbnail';
import { TIMELINE_STYLES } from '../../features/report-view/report-timeline';
import { StaleNotice } from '../../features/report-view/stale-notice';
import { StateBadge } from '../../features/report-view/state-badge';
import {
  findLatestComment,
  groupIntoCases,
  type AnimalCase,
} from '../../models/review/animal-case';
import type { ReviewListing } from '../../queries/review';
import { CaseBadges } from './case-badges';
import { UnreadableNotice } from './unreadable-notice';

export function CaseCard({ animalCase }: { animalCase: AnimalCase }) {
  const { t } = useTranslation();
  const { report, reports } = animalCase;
  const facts = getCaseFacts(animalCase);
  const photo = findCoverPhoto([report, ...reports]);
  const { kind = 'update', change, text = facts.notes } = findLatestComment(animalCase) ?? {};
  const comment = [change && t(`reportView.change.${change}`), text].filter(Boolean).join(' · ');
  const badges = (
    <>
      <StateBadge standing={report.state} />
      <CaseBadges report={report} />
    </>
  );
  return (
    <ReportCard
      facts={facts}
      badges={badges}
      thumbnail={photo && <ReportThumbnail photo={photo} />}
      onPress={() => router.navigate(`/review/${report.id}`)}
    >
      {comment !== '' && (
        <IconLine icon={TIMELINE_STYLES[kind].icon} text={comment} numberOfLines={2} />
      )}
    </ReportCard>
  );
}

interface Props {
  listing: ReviewListing;
  renderCase: (animalCase: AnimalCase) => ReactElement;
  header: ReactNode;
  empty: ReactNode;
}

/** One row for each animal, a page at a time. */
export function ReviewList({ listing, renderCase, header, empty }: Props) {
  const { t } = useTranslation();
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = listing;
  const cases = useMemo(() => groupIntoCases(data?.items ?? []), [data?.items]);
  // Cancels a poll in flight, which would otherwise make this call a no-op.
  const loadMore = () => void fetchNextPage({ cancelRefetch: !isFetchingNextPage });
  return (
    <ReportList
      data={cases}
      renderItem={({ item }) => renderCase(item)}
      onRefresh={refetch}
      onEndReached={hasNextPage && !error ? loadMore : undefined}
      ListHeaderComponent={
        <View className="gap-2.5 px-4 pb-3 pt-1">
          {header}
          {cases.length > 0 && <StaleNotice error={error} />}
          <UnreadableNotice reports={data?.unreadable} />
        </View>
      }
      ListEmptyComponent={<View className="px-4">{!data?.unreadable.length && empty}</View>}
      ListFooterComponent={
        hasNextPage ? (
          <View className="px-4 pb-4">
            <Button
              variant="secondary"
              label={t('review.loadMore')}
              busy={isFetchingNextPage}
              onPress={loadMore}
            />
          </View>
        ) : null
      }
    />
  );
}
