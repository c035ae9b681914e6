import { useEffect } from 'react';
import { useAppActive } from '../../hooks/use-app-active';
import { useDevice, useEngine } from '../../providers/services';
import { notifyOfSignal } from './notify-of-signal';

/** Runs the queue for as long as the app does, which includes the call to the hotline. */
export function useOutboxUpkeep() {
  const { queue } = useEngine();
  const device = useDevice();
  const active = useAppActive();

  // Before `start`, so that a launch wakes it only once.
  useEffect(() => {
    if (active) queue.wake();
  }, [queue, active]);

  useEffect(() => {
    queue.start(() => notifyOfSignal(device));
    return () => void queue.stop();
  }, [queue, device]);
}
