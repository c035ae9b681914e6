import { useEffect, useEffectEvent } from 'react';
import { useDevice, useEngine } from '../../providers/services';
import type { PickedPhoto } from '../../services/photo-library/photo-library';
import { useDraft } from '../draft/use-draft';
import { OPEN_PICKER } from './use-return-from-picker';

/** Gives the function that opens the library for the open draft, and collects a pick that a restart cut off. */
export function usePicker(onPicked: (picking: Promise<PickedPhoto[]>) => Promise<void>) {
  const { photoLibrary } = useDevice();
  const { preferences } = useEngine();
  const { identity, save } = useDraft();

  async function collect(picking: Promise<PickedPhoto[]>) {
    await onPicked(picking);
    await preferences.set(OPEN_PICKER, undefined).catch(() => undefined);
  }

  const recover = useEffectEvent(() => {
    if (preferences.get(OPEN_PICKER)?.reportId === identity.id)
      void collect(photoLibrary.recoverPicked());
  });
  useEffect(() => recover(), []);

  return async (limit: number) => {
    const note = { reportId: identity.id, openedAt: Date.now() };
    await Promise.allSettled([save(), preferences.set(OPEN_PICKER, note)]);
    await collect(photoLibrary.pick(limit));
  };
}
