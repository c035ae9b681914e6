import { QueryClient, focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Engine } from '../engine/create-engine';
import { useAppActive } from '../hooks/use-app-active';
import { invalidateLocalReports, isLocalReportsQuery } from './own-reports';

// The connectivity flag is only a hint, so it never holds a request back.
const ALWAYS_TRY_ONCE = { networkMode: 'always', retry: false } as const;

/** The client stays subscribed to the engine, since both live as long as the app. */
export function createQueryClient({ reports, session }: Engine): QueryClient {
  const client = new QueryClient({
    defaultOptions: { queries: ALWAYS_TRY_ONCE, mutations: ALWAYS_TRY_ONCE },
  });
  // What one person fetched is never shown to the next. Local reads are keyed by viewer.
  session.subscribe(({ user }, before) => {
    if (user?.id === before.user?.id) return;
    client.removeQueries({ predicate: (query) => !isLocalReportsQuery(query) });
  });
  reports.subscribe((ids) => void invalidateLocalReports(client, ids));
  return client;
}

/** Pauses polling while the app is in the background, and refetches when it returns. */
export function useQueryFocus(): void {
  const isActive = useAppActive();
  useEffect(() => focusManager.setFocused(isActive), [isActive]);
}
