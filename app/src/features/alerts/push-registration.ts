import { skipToken, useQuery } from '@tanstack/react-query';
import type { PushDevice } from '@tidecall/core/accounts/schemas';
import { useEffect, useState } from 'react';
import { useAppActive } from '../../hooks/use-app-active';
import { useLanguage } from '../../hooks/use-language';
import { useDevice, useEngine } from '../../providers/services';

/** Keeps the push token registered while mounted. The server removes it at sign-out. */
export function PushRegistration() {
  const { notifications } = useDevice();
  const { api } = useEngine();
  const active = useAppActive();
  const language = useLanguage();
  const [device, setDevice] = useState<PushDevice>();

  // Watching afresh retries a token that failed to come, and renames Android's channels.
  useEffect(() => {
    if (active) return notifications.watchPushToken(setDevice);
  }, [notifications, active, language]);

  // A query, since it must repeat until it gets through, and again each time the app comes back.
  useQuery({
    queryKey: ['push-registration', device],
    queryFn: device ? () => api.registerDevice(device).then(() => device) : skipToken,
    retry: true,
  });
  return null;
}
