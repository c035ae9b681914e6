import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Notice } from '../../components/notice';
import { Spinner } from '../../components/spinner';
import { LoadFailure } from '../../features/report-view/load-failure';
import type { ReviewListing } from '../../queries/review';
import type { CodeReading } from '../../models/review/read-ref-code';
import type { ReviewView } from '../../models/review/review-filter';

const SCENES = {
  unanswered: 'all-clear',
  underWay: 'all-clear',
  all: 'no-reports',
  filtered: 'no-results',
  code: 'no-results',
} as const;

interface Props {
  listing: ReviewListing;
  view: ReviewView;
  code: CodeReading | null;
  onShowAll: () => void;
}

/** Why the list has no rows. */
export function NothingListed({ listing, view, code, onShowAll }: Props) {
  const { t } = useTranslation();
  if (code && !code.ok) {
    const tone = code.problem === 'too_short' ? 'info' : 'warning';
    return <Notice tone={tone} message={t(`review.codeProblem.${code.problem}`)} />;
  }
  if (listing.error) return <LoadFailure error={listing.error} retry={listing.refetch} />;
  if (listing.isPending) return <Spinner />;

  const viewName = typeof view === 'string' ? view : 'filtered';
  const reason = code ? 'code' : viewName;
  return (
    <EmptyState
      scene={SCENES[reason]}
      title={t(`review.emptyTitle.${reason}`)}
      message={t(`review.emptyMessage.${reason}`)}
    >
      {reason !== 'all' && (
        <Button variant="secondary" label={t('review.showAll')} onPress={onShowAll} />
      )}
    </EmptyState>
  );
}
