import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { EngineContext, useEngineLoader } from './services';

/** Renders `fallback` until the engine is open. Only `children` may use the engine and queries. */
export function EngineBoundary({
  fallback,
  children,
}: PropsWithChildren<{ fallback?: ReactNode }>) {
  const { state } = useEngineLoader();
  if (state.status !== 'open') return fallback;
  return (
    <EngineContext value={state.engine}>
      <QueryClientProvider client={state.queryClient}>{children}</QueryClientProvider>
    </EngineContext>
  );
}
