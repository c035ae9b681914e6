import { useStore } from 'zustand';
import type { QueueSummary } from '../engine/queue/queue-summary';
import { useEngine } from '../providers/services';

/** A `selector` that returns a new object needs zustand's `useShallow`. */
export function useQueueSummary<Selected>(selector: (summary: QueueSummary) => Selected): Selected {
  return useStore(useEngine().queue, selector);
}

export function useSendNow(): () => void {
  return useEngine().queue.sendNow;
}
