import { useEffect } from 'react';
import { useAppActive } from '../../hooks/use-app-active';
import { useDevice, useEngine } from '../../providers/services';
import { notifyOfSignal } from './notify-of-signal';

/** Runs the outbox for as long as the app does, which includes the call to the hotline. */
export function useOutboxUpkeep() {
  const { outbox } = useEngine();
  const device = useDevice();
  const active = useAppActive();

  // Before `start`, so that a launch wakes it only once.
  useEffect(() => {
    if (active) outbox.wake();
  }, [outbox, active]);

  useEffect(() => {
    outbox.start(() => notifyOfSignal(device));
    return () => void outbox.stop();
  }, [outbox, device]);
}
