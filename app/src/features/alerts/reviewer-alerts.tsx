import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isLiveIncident } from '@tidecall/core/reports/vocabulary';
import { useEffect } from 'react';
import { useDevice, useEngine } from '../../providers/services';
import {
  ALL_REVIEW_DATA,
  REVIEW_LISTS,
  unansweredQuery,
  useUnanswered,
} from '../../queries/review';
import { AlertBanner } from './alert-banner';
import { forgetNoticed, markNoticed, useNoticed } from './noticed-alerts';

/** Mounted for as long as one reviewer is signed in. */
export function ReviewerAlerts() {
  const { notifications } = useDevice();
  const client = useQueryClient();
  const unanswered = useUnanswered();
  const { isError: isPollFailing } = useQuery(unansweredQuery(useEngine()));
  const noticed = useNoticed();

  useEffect(() => forgetNoticed, []);
  useEffect(
    () => notifications.onArrival(() => void client.invalidateQueries(ALL_REVIEW_DATA)),
    [notifications, client],
  );
  // Refetching when the poll fails makes an open list show the error, not a stale empty state.
  useEffect(() => void client.invalidateQueries(REVIEW_LISTS), [client, unanswered, isPollFailing]);

  const news = unanswered.filter(({ id, status }) => noticed[id] !== status);
  const report = news.find(({ status }) => isLiveIncident(status)) ?? news[0];
  if (!report) return null;
  return (
    <AlertBanner report={report} others={news.length - 1} onDismiss={() => markNoticed(news)} />
  );
}
