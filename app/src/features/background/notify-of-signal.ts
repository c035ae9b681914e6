import { i18n } from '../../locales/i18n';
import type { DeviceServices } from '../../services/device-services';

export function notifyOfSignal({ notifications }: Pick<DeviceServices, 'notifications'>) {
  return notifications.show({
    title: i18n.t('outbox.reminder.title'),
    body: i18n.t('outbox.reminder.body'),
    path: '/sign-in',
  });
}
