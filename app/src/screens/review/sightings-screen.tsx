import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { goBack } from '../../components/go-back';
import { Screen } from '../../components/screen';
import { Spinner } from '../../components/spinner';
import { Text } from '../../components/text';
import { LoadFailure } from '../../features/report-view/load-failure';
import type { AnimalCase } from '../../models/review/animal-case';
import { UNCHECKED_SIGHTINGS_QUERY } from '../../models/review/review-filter';
import { useCanReview, useReviewList, type ReviewListing } from '../../queries/review';
import { DecisionSheet, type Decision } from './decision-sheet';
import { ReportRow, toggleId } from './report-row';
import { ReviewList } from './review-list';
import { ReviewersOnly } from './reviewers-only';

const DECISIONS: Decision[] = ['reject', 'correct', 'accept'];

function NoSightings({ listing }: { listing: ReviewListing }) {
  const { t } = useTranslation();
  if (listing.error) return <LoadFailure error={listing.error} retry={listing.refetch} />;
  if (listing.isPending) return <Spinner />;
  return (
    <EmptyState
      scene="all-clear"
      title={t('review.sightings.emptyTitle')}
      message={t('review.sightings.emptyMessage')}
    />
  );
}

function Sightings() {
  const { t } = useTranslation();
  const listing = useReviewList(UNCHECKED_SIGHTINGS_QUERY);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  // The sheet keeps its own copy of the selection, since closed sightings leave the list.
  const [sheet, setSheet] = useState<{ decision: Decision; sightings: ReviewerReport[] }>();
  const sightings = listing.data?.items ?? [];
  const selected = sightings.filter(({ id }) => selectedIds.includes(id));
  const hasSightings = sightings.length > 0;
  const isAllSelected = selected.length === sightings.length;

  const selectAllButton = (
    <Button
      variant="quiet"
      label={isAllSelected ? t('common.clear') : t('review.sightings.selectAll')}
      onPress={() => setSelectedIds(isAllSelected ? [] : sightings.map(({ id }) => id))}
    />
  );
  const footer = (
    <>
      <Text role="status" variant="label" colour="muted">
        {t('review.sightings.selected', { number: selected.length })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {DECISIONS.map((decision) => (
          <Button
            key={decision}
            variant={decision === 'accept' ? 'primary' : 'secondary'}
            className="grow"
            label={t(`review.sightings.${decision}.button`)}
            disabled={selected.length === 0}
            onPress={() => setSheet({ decision, sightings: selected })}
          />
        ))}
      </View>
    </>
  );
  const renderCase = (animalCase: AnimalCase) => (
    <View className="mx-4 border-t border-line py-2">
      <ReportRow
        animalCase={animalCase}
        checkbox={{
          isChecked: selectedIds.includes(animalCase.id),
          onToggle: () => setSelectedIds((ids) => toggleId(ids, animalCase.id)),
        }}
      />
    </View>
  );
  const hint = (
    <Text variant="small" colour="muted">
      {t('review.sightings.hint')}
    </Text>
  );

  return (
    <Screen
      title={t('review.sightings.title')}
      onBack={goBack}
      action={hasSightings && selectAllButton}
      footer={hasSightings && footer}
    >
      <ReviewList
        listing={listing}
        renderCase={renderCase}
        header={hasSightings && hint}
        empty={<NoSightings listing={listing} />}
      />
      {sheet && <DecisionSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}

export function SightingsScreen() {
  return useCanReview() ? <Sightings /> : <ReviewersOnly />;
}
