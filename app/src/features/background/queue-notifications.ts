import { Mutex } from 'async-mutex';
import type { UnsentWarning } from '../../engine/background/background-sending';
import { i18n } from '../../locales/i18n';
import type { Notifications } from '../../services/notifications/notifications';

const UNSENT_WARNING_ID = 'unsent-incident';

export function showSignInReminder(notifications: Notifications): Promise<void> {
  return notifications.show({
    title: i18n.t('outbox.reminder.title'),
    body: i18n.t('outbox.reminder.body'),
    path: '/sign-in',
  });
}

export function createUnsentWarning(notifications: Notifications): UnsentWarning {
  // In call order, so that a cancellation never overtakes the scheduling before it.
  const mutex = new Mutex();
  function runInOrder(task: () => Promise<void>) {
    mutex.runExclusive(task).catch((error: unknown) => {
      console.error(`Notification ${UNSENT_WARNING_ID} could not be changed`, error);
    });
  }

  return {
    schedule(delayMs) {
      const notification = {
        title: i18n.t('background.unsent.title'),
        body: i18n.t('background.unsent.body'),
        path: '/my-reports',
      };
      runInOrder(() => notifications.schedule(UNSENT_WARNING_ID, notification, delayMs));
    },
    cancel: () => runInOrder(() => notifications.cancel(UNSENT_WARNING_ID)),
  };
}
