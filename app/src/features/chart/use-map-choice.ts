import { SECOND_MS } from '@tidecall/core/time';
import { useNetworkState } from 'expo-network';
import { useCallback, useEffect, useState } from 'react';

export const MAP_KINDS = ['map', 'chart'] as const;
export type MapKind = (typeof MAP_KINDS)[number];

// The online map has no error event, so silence is the only sign that it failed.
const LOAD_TIMEOUT_MS = 4 * SECOND_MS;

/** The chart takes over with no key, no data or no tiles. The person's own choice stands. */
export function useMapChoice(hasOnlineMap: boolean) {
  const { isInternetReachable } = useNetworkState();
  const [chosen, choose] = useState<MapKind>();
  const [hasLoaded, setHasLoaded] = useState(false);
  const onLoaded = useCallback(() => setHasLoaded(true), []);

  // Once it has taken over it stays, so that a signal that comes and goes doesn't swap the view.
  if (!chosen && (!hasOnlineMap || isInternetReachable === false)) choose('chart');
  useEffect(() => {
    if (chosen || hasLoaded) return;
    const timer = setTimeout(() => choose('chart'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [chosen, hasLoaded]);

  return { kind: chosen ?? 'map', choose, onLoaded };
}
