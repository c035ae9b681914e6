import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { SessionState } from '../models/session-state';
import { useEngine } from '../providers/services';

export function useSession(): SessionState {
  return useStore(useEngine().session);
}

export function useWipeDeletedAccount() {
  const { session } = useEngine();
  return useMutation({ mutationFn: () => session.wipeDeletedAccount() });
}
