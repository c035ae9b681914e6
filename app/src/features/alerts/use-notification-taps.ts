import { pushDataSchema } from '@tidecall/core/alerts';
import { tryParse } from '@tidecall/core/base-schemas';
import { router } from 'expo-router';
import { useEffect } from 'react';
import * as v from 'valibot';
import { useDevice } from '../../providers/services';

const tapSchema = v.object({
  ...pushDataSchema.entries,
  path: v.optional(v.pipe(v.string(), v.regex(/^\/(?!\/)/))),
});

/** Opens what a push is about, or the route of one of the app's own notifications. */
export function useNotificationTaps() {
  const { notifications } = useDevice();
  useEffect(
    () =>
      notifications.onTap((data) => {
        const { reportId, ownReportId, tab, path } = tryParse(tapSchema, data) ?? {};
        if (reportId) router.navigate(`/review/${reportId}`);
        else if (ownReportId) router.navigate(`/my-reports/${ownReportId}`);
        else if (tab) router.navigate('/review?show=unanswered');
        else if (path) router.navigate(path);
      }),
    [notifications],
  );
}
