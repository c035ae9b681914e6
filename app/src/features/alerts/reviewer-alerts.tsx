import { useRefreshReviewOnPush, useUnanswered } from '../../queries/review';
import { useNoticedAlerts } from '../../queries/review-alerts';
import { AlertBanner } from './alert-banner';
import { FailureBanner } from './failure-banner';

/** Mounted for as long as one reviewer is signed in. */
export function ReviewerAlerts() {
  const { isNoticed, markNoticed } = useNoticedAlerts();
  // A report that was closed before a restore alerts nobody when its phone sends it again.
  const newReports = useUnanswered().filter(
    (report) => !isNoticed(report) && report.lastKnownState !== 'closed',
  );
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
