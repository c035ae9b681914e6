import { MINUTE_MS } from '@tidecall/core/time';
import { useCallback, useSyncExternalStore } from 'react';

/** Whether a moment, in milliseconds since 1970, has come. Renders again when it does. */
export function useHasPassed(moment: number): boolean {
  const subscribe = useCallback(
    (onPassed: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function wait() {
        const leftMs = moment - Date.now();
        if (leftMs > 0) timer = setTimeout(wait, Math.min(leftMs, MINUTE_MS));
        else onPassed();
      }
      wait();
      return () => clearTimeout(timer);
    },
    [moment],
  );
  return useSyncExternalStore(subscribe, () => Date.now() >= moment);
}
