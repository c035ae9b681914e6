import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { senderOf } from '../../features/account/account-state';
import { useErrorWords } from '../../hooks/use-error-words';
import { useSession } from '../../hooks/use-session';
import { useEngine } from '../../providers/services';
import { showToast } from '../../stores/toast';
import { recentReportsQuery } from './recent-reports-query';

const RETRY_MS = 10_000;

/** Opening the tab fetches the newest reports, and a pull fetches them all. */
export function useListRefresh() {
  const engine = useEngine();
  const client = useQueryClient();
  const { forError } = useErrorWords();
  const recent = recentReportsQuery(engine, senderOf(useSession()));
  const { error, isLoading } = useQuery({
    ...recent,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : false),
  });

  async function refreshAll() {
    try {
      await engine.reports.refresh('all');
      client.setQueryData(recent.queryKey, null);
    } catch (failure) {
      showToast(forError(failure) ?? '', 'danger');
    }
  }

  return { error, isLoading, refreshAll };
}
