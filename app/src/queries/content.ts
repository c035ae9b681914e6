import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { findReportedSpecies } from '@tidecall/core/content/retired-species';
import type { Content } from '@tidecall/core/content/schemas';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { openContentCache, readSavedContent } from '../engine/content/content-cache';
import { scheduleRefreshes } from '../engine/content/refresh-schedule';
import { useAppActive } from '../hooks/use-app-active';
import { useDevice, useEngine } from '../providers/services';
import type { EngineDevice } from '../services/device-services';
import type { LaunchCache } from '../services/launch-cache/launch-cache';

/** Starts as the bundled copy, so a hotline and tips never wait for the database or the network. */
export const useContent = create<Content>(() => BUNDLED_CONTENT);

/** Null while the server names no operator. */
export const useOperator = () => useContent(({ operator }) => operator);

/** The species that a report names, even if it has since left the guide. */
export const useReportedSpecies = (speciesId: string | null | undefined) =>
  useContent((content) => findReportedSpecies(content, speciesId));

function publishContent(content: Content, cache: LaunchCache) {
  useContent.setState(content);
  const isBundled = isEqual(content.contacts, BUNDLED_CONTENT.contacts);
  cache.write('contacts', isBundled ? '' : JSON.stringify(content.contacts));
}

/** For when the engine fails to open. If the saved copy is unreadable too, `useContent` is unchanged. */
export function restoreSavedContent(device: EngineDevice): Promise<void> {
  return readSavedContent(device).then(
    (content) => useContent.setState(content),
    () => undefined,
  );
}

/** Feeds `useContent` from the phone's copy, and keeps that fresh while the app is in front. */
export function useContentUpkeep(): void {
  const engine = useEngine();
  const device = useDevice();
  const active = useAppActive();
  const [{ refresh }] = useState(() =>
    openContentCache(engine, (content) => publishContent(content, device.launchCache)),
  );
  useEffect(
    () => (active ? scheduleRefreshes(refresh, device) : undefined),
    [active, refresh, device],
  );
}
