import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import type { Content } from '@tidecall/core/content/schemas';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { openContentCache } from '../engine/content/content-cache';
import { scheduleRefreshes } from '../engine/content/refresh-schedule';
import { useAppActive } from '../hooks/use-app-active';
import { useDevice, useEngine } from '../providers/services';

/** Starts as the bundled copy, so a hotline and tips never wait for the database or the network. */
export const useContent = create<Content>(() => BUNDLED_CONTENT);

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
