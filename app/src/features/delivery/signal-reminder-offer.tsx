import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/button';
import { useEngine } from '../../providers/services';
import { useNotificationPermission } from '../../queries/notification-permission';

/** The reminder to sign in is a notification, and a reporter has had no other reason to allow those. */
export function SignalReminderOffer() {
  const { t } = useTranslation();
  const hasSignal = useStore(useEngine().outbox, (summary) => summary.hasSignal);
  const { permission, ask } = useNotificationPermission();
  if (hasSignal || permission !== 'unasked') return null;
  return (
    <Button variant="quiet" icon="notifications" label={t('outbox.reminder.offer')} onPress={ask} />
  );
}
