import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { useNotificationPermission } from '../../queries/notification-permission';

export function NotificationsWarning() {
  const { t } = useTranslation();
  const { permission, ask } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;

  const problem = permission === 'unasked' || permission === 'denied' ? 'off' : permission;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t(`alerts.${problem}.title`)}
      message={t(`alerts.${problem}.message`)}
    >
      <Button
        variant="secondary"
        label={permission === 'unasked' ? t('alerts.continue') : t('common.openSettings')}
        onPress={ask}
      />
    </Notice>
  );
}
