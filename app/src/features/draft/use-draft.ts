import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Draft } from './draft-store';

export const DraftContext = createContext<StoreApi<Draft> | null>(null);

/** The report that the flow's screens share. */
export function useDraft(): Draft {
  const store = use(DraftContext);
  if (!store) throw new Error('This component must be inside the report stack');
  return useStore(store);
}
