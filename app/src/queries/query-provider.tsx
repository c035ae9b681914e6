import { QueryClient, QueryClientProvider, focusManager } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useAppActive } from '../hooks/use-app-active';
import { useEngine } from '../providers/services';
import { invalidateLocalReports, isLocalReportsQuery } from './own-reports';

// The connectivity flag is only a hint, so it never holds a request back.
const ALWAYS_TRY_ONCE = { networkMode: 'always', retry: false } as const;

export function QueryProvider({ children }: PropsWithChildren) {
  const { reports, session } = useEngine();
  const [client] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: ALWAYS_TRY_ONCE, mutations: ALWAYS_TRY_ONCE } }),
  );

  const active = useAppActive();
  useEffect(() => focusManager.setFocused(active), [active]);

  // What one person fetched is never shown to the next. Local reads are keyed by viewer.
  useEffect(
    () =>
      session.subscribe(({ user }, before) => {
        if (user?.id === before.user?.id) return;
        client.removeQueries({ predicate: (query) => !isLocalReportsQuery(query) });
      }),
    [session, client],
  );

  useEffect(
    () => reports.subscribe((ids) => void invalidateLocalReports(client, ids)),
    [reports, client],
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
