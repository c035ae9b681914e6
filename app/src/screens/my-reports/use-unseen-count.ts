import { useQuery } from '@tanstack/react-query';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { MINUTE_MS } from '@tidecall/core/time';
import { senderOf } from '../../features/account/account-state';
import type { Reports } from '../../features/outbox/reports';
import { useReportsReading } from '../../features/outbox/use-reports-reading';
import { useSession } from '../../hooks/use-session';
import { useEngine } from '../../providers/services';
import { recentReportsQuery } from './recent-reports-query';

const WATCHED_REPORTS = 10;

async function readNews(reports: Reports) {
  const newest = await reports.list({ limit: WATCHED_REPORTS });
  const open = newest.flatMap(({ server }) => (server && server.state !== 'closed' ? server : []));
  return {
    unseen: await reports.countUnseen(),
    mayChange: open.length > 0,
    hasOpenIncident: open.some(({ status }) => isIncident(status)),
  };
}

/** For the tab. It spends signal on asking the server only while a report may yet move on. */
export function useUnseenCount(): number {
  const news = useReportsReading(readNews);
  useQuery({
    ...recentReportsQuery(useEngine(), senderOf(useSession())),
    enabled: news?.mayChange ?? false,
    staleTime: MINUTE_MS,
    refetchInterval: news?.hasOpenIncident ? MINUTE_MS : false,
  });
  return news?.unseen ?? 0;
}
