import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import { useCallback, useEffect } from 'react';
import * as v from 'valibot';
import { getAlertKey } from '../models/review/banner-alerts';
import { useEngine } from '../providers/services';

const MAX_ALERT_KEYS = 2000;
const QUERY_KEY = ['noticed-alerts'];
const NOTICED_ALERTS = { key: 'noticed-alerts', schema: v.array(v.string()) };

/** The alerts that this phone's reviewer has seen. They persist, so a restart repeats none. */
export function useNoticedAlerts() {
  const { preferences } = useEngine();
  const client = useQueryClient();
  const readKeys = useCallback(() => preferences.get(NOTICED_ALERTS) ?? [], [preferences]);
  const { data: keys } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: readKeys,
    initialData: readKeys,
    staleTime: Infinity,
  });

  const markNoticed = useCallback(
    (reports: ReviewerReport[]) => {
      const storedKeys = readKeys();
      const newKeys = reports.map(getAlertKey).filter((key) => !storedKeys.includes(key));
      if (newKeys.length === 0) return;
      const nextKeys = [...storedKeys, ...newKeys].slice(-MAX_ALERT_KEYS);
      client.setQueryData(QUERY_KEY, nextKeys);
      // If the write fails, the keys still hold until the app exits.
      preferences.set(NOTICED_ALERTS, nextKeys).catch(() => undefined);
    },
    [client, preferences, readKeys],
  );
  return { isNoticed: (report: ReviewerReport) => keys.includes(getAlertKey(report)), markNoticed };
}

/** The next reviewer to use this phone has seen none of the alerts. */
export function useClearNoticedOnSignOut() {
  const { preferences, session } = useEngine();
  useEffect(
    () =>
      session.subscribe(({ user }, previous) => {
        if (user?.id !== previous.user?.id && preferences.get(NOTICED_ALERTS))
          preferences.set(NOTICED_ALERTS, undefined).catch(() => undefined);
      }),
    [preferences, session],
  );
}
