import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { SessionState } from '../models/session-state';
import { useEngine, useOptionalEngine } from '../providers/services';

export function useSession(): SessionState {
  return useStore(useEngine().session);
}

const subscribeToNothing = () => () => undefined;

/** For components outside an `EngineBoundary`. Undefined until the engine is open. */
export function useOptionalSession(): SessionState | undefined {
  const session = useOptionalEngine()?.session;
  return useSyncExternalStore(session?.subscribe ?? subscribeToNothing, () => session?.getState());
}

export function useWipeDeletedAccount() {
  const { session } = useEngine();
  return useMutation({ mutationFn: () => session.wipeDeletedAccount() });
}
