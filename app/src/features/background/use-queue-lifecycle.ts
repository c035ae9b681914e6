import { useEffect } from 'react';
import { startBackgroundSending } from '../../engine/background/background-sending';
import { useAppActive } from '../../hooks/use-app-active';
import { useDevice, useEngine } from '../../providers/services';
import { createUnsentWarning, showSignInReminder } from './queue-notifications';

/** Runs the queue for as long as the system lets the app run. */
export function useQueueLifecycle() {
  const engine = useEngine();
  const device = useDevice();
  const isActive = useAppActive();

  // Before `start`, so that a launch wakes it only once.
  useEffect(() => {
    if (isActive) engine.queue.wake();
  }, [engine, isActive]);

  useEffect(() => {
    const { notifications } = device;
    engine.queue.start(() => showSignInReminder(notifications));
    const stopBackgroundSending = startBackgroundSending(
      engine,
      device,
      createUnsentWarning(notifications),
    );
    return () => {
      stopBackgroundSending();
      void engine.queue.stop();
    };
  }, [engine, device]);
}
