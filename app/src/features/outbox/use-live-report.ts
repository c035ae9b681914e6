import { useQuery } from '@tanstack/react-query';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { useIsFocused } from 'expo-router';
import { useEngine } from '../../providers/services';
import type { LocalReport } from './local-report';
import { useLocalReport } from './use-local-report';

const AWAITING_RESPONDER_MS = 10 * SECOND_MS;

/** `useLocalReport`, kept fresh from the server for as long as its screen is in front. */
export function useLiveReport(id: string): LocalReport | null | undefined {
  const { reports } = useEngine();
  const report = useLocalReport(id);
  const isFocused = useIsFocused();
  const server = report?.server;
  const awaitsResponder = server && isIncident(server.status) && !isAcknowledged(server.state);

  // The answer goes into the phone's store. With no signal, the last one stands.
  useQuery({
    queryKey: ['own-report', id],
    queryFn: () => reports.refreshOne(id).then(() => null),
    enabled: isFocused && (report === null || Boolean(server)),
    refetchInterval: awaitsResponder ? AWAITING_RESPONDER_MS : MINUTE_MS,
    gcTime: 0,
  });
  return report;
}
