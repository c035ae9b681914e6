import { useEffect, useState } from 'react';
import { useAppActive } from '../../hooks/use-app-active';
import { useDevice, useEngine } from '../../providers/services';
import { openContentCache } from './content-cache';
import { scheduleRefreshes } from './refresh-schedule';
import { useContent } from './use-content';

/** Feeds `useContent` from the phone's copy, and keeps that fresh while the app is in front. */
export function useContentUpkeep(): void {
  const engine = useEngine();
  const device = useDevice();
  const active = useAppActive();
  const [{ refresh }] = useState(() =>
    openContentCache(engine, (content) => useContent.setState(content)),
  );
  useEffect(
    () => (active ? scheduleRefreshes(refresh, device) : undefined),
    [active, refresh, device],
  );
}
