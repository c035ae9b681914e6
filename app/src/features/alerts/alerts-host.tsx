import { Fragment, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../providers/services';
import { useNotificationPermission } from '../../queries/notification-permission';
import { useCanReview } from '../../queries/review';
import { useClearNoticedOnSignOut } from '../../queries/review-alerts';
import { useSession } from '../../queries/session';
import { showToast } from '../../stores/toast';
import { PushRegistration } from './push-registration';
import { ReviewerAlerts } from './reviewer-alerts';
import { useNotificationTaps } from './use-notification-taps';

/** The Review tab disappears with the role, so a toast gives the reason. */
function useRevocationToast() {
  const { t } = useTranslation();
  const { session } = useEngine();
  useEffect(
    () =>
      session.subscribe(({ user }, { user: previous }) => {
        const isRevoked =
          previous?.role === 'reviewer' && user?.id === previous.id && user.role !== 'reviewer';
        if (isRevoked) showToast(t('alerts.revoked'), 'danger');
      }),
    [session, t],
  );
}

export function AlertsHost() {
  const { user, expired } = useSession();
  const canReview = useCanReview();
  const { permission = 'unasked' } = useNotificationPermission();
  useNotificationTaps();
  useRevocationToast();
  useClearNoticedOnSignOut();
  if (!user || expired) return null;

  const allowsNotifications = permission !== 'unasked' && permission !== 'denied';
  return (
    <Fragment key={user.id}>
      {(canReview || allowsNotifications) && <PushRegistration />}
      {canReview && <ReviewerAlerts />}
    </Fragment>
  );
}
