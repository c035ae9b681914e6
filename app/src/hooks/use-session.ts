import { useStore } from 'zustand';
import type { SessionState } from '../features/account/account-state';
import { useEngine } from '../providers/services';

export function useSession(): SessionState {
  return useStore(useEngine().session);
}
