import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Spinner } from '../../components/spinner';
import { BlankReportPage } from '../../features/report-view/blank-report-page';
import { LoadFailure } from '../../features/report-view/load-failure';
import { useCanReview, useReviewedReport } from '../../queries/review';
import { failedWith } from '../../services/api/api-error';
import { ReviewedReport } from './reviewed-report';
import { ReviewersOnly } from './reviewers-only';

function ReportLoader({ id }: { id: string }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useReviewedReport(id);
  // A link that a mail program has cut short fails validation.
  const isGone = failedWith(error, 'not_found', 'report_deleted', 'validation_failed');
  if (isGone) {
    return (
      <BlankReportPage>
        <EmptyState
          scene="no-results"
          title={t('reportView.gone')}
          message={t('review.goneMessage')}
        >
          <Button label={t('review.toReview')} onPress={() => router.dismissTo('/review')} />
        </EmptyState>
      </BlankReportPage>
    );
  }
  if (data) return <ReviewedReport report={data} refreshError={error} />;
  return (
    <BlankReportPage>
      {error ? <LoadFailure error={error} retry={refetch} /> : <Spinner />}
    </BlankReportPage>
  );
}

/** Mail links come here, so the route is open to anyone, and stays put while they sign in. */
export function ReviewDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useCanReview() ? <ReportLoader key={id} id={id} /> : <ReviewersOnly />;
}
