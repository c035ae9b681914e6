import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../providers/services';

/** Read again whenever the app comes back, which is when the person returns from Settings. */
export function useNotificationPermission() {
  const { notifications } = useDevice();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.permission(),
  });
  function request() {
    if (permission === 'unasked') return notifications.requestPermission();
    if (permission === 'do_not_disturb') return notifications.openUrgentChannelSettings();
    return notifications.openSettings();
  }
  return { permission, ask: () => void request().finally(() => void refetch()) };
}
