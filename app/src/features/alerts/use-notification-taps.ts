import { pushDataSchema } from '@tidecall/core/alerts';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { useDevice } from '../../providers/services';

const tapSchema = pushDataSchema.extend({
  path: z
    .string()
    .regex(/^\/(?!\/)/)
    .optional(),
});

/** Opens what a push is about, or the route of one of the app's own notifications. */
export function useNotificationTaps() {
  const { notifications } = useDevice();
  useEffect(
    () =>
      notifications.onTap((data) => {
        const { reportId, ownReportId, tab, path } = tapSchema.safeParse(data).data ?? {};
        if (reportId) router.navigate(`/review/${reportId}`);
        else if (ownReportId) router.navigate(`/my-reports/${ownReportId}`);
        else if (tab) router.navigate('/review?show=unanswered');
        else if (path) router.navigate(path);
      }),
    [notifications],
  );
}
