import { listBannerReports } from '../../models/review/banner-alerts';
import { useRecentlyUpdated, useRefreshReviewOnPush, useUnanswered } from '../../queries/review';
import { useNoticedAlerts } from '../../queries/review-alerts';
import { AlertBanner } from './alert-banner';
import { FailureBanner } from './failure-banner';

/** Mounted for as long as one reviewer is signed in. */
export function ReviewerAlerts() {
  const { isNoticed, markNoticed } = useNoticedAlerts();
  const reports = listBannerReports(useUnanswered(), useRecentlyUpdated());
  const newReports = reports.filter((report) => !isNoticed(report));
  useRefreshReviewOnPush();

  const [mostUrgent] = newReports;
  return (
    <>
      {mostUrgent && (
        <AlertBanner
          report={mostUrgent}
          others={newReports.length - 1}
          onDismiss={() => markNoticed(newReports)}
        />
      )}
      <FailureBanner />
    </>
  );
}
