import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { useDevice } from '../../providers/services';

/** Asks again whenever the app comes back, which is when the person returns from Settings. */
export function NotificationsWarning() {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.permission(),
  });
  if (!permission || permission === 'granted') return null;

  const problem = permission === 'silenced' ? 'silenced' : 'off';
  const canAsk = permission === 'unasked';
  const fix = () => (canAsk ? notifications.requestPermission() : notifications.openSettings());
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t(`alerts.${problem}.title`)}
      message={t(`alerts.${problem}.message`)}
    >
      <Button
        variant="secondary"
        label={canAsk ? t('alerts.turnOn') : t('common.openSettings')}
        onPress={() => void fix().finally(() => void refetch())}
      />
    </Notice>
  );
}
