import { useSession } from '../../hooks/use-session';
import { ReviewerAlerts } from './reviewer-alerts';
import { useNotificationTaps } from './use-notification-taps';
import { useCanReview } from './use-unanswered';

export function AlertsHost() {
  const { user } = useSession();
  useNotificationTaps();
  return useCanReview() && <ReviewerAlerts key={user?.id} />;
}
