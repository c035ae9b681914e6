import { useCanReview } from '../../queries/review';
import { useSession } from '../../queries/session';
import { ReviewerAlerts } from './reviewer-alerts';
import { useNotificationTaps } from './use-notification-taps';

export function AlertsHost() {
  const { user } = useSession();
  useNotificationTaps();
  return useCanReview() && <ReviewerAlerts key={user?.id} />;
}
