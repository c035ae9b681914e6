import { openEngine } from '../src/engine/create-engine';
import { showSignInReminder } from '../src/features/background/queue-notifications';
import { restoreLanguage } from '../src/features/language/language-choice';
import type { DeviceServices } from '../src/services/device-services';

/** The background task's work. No screen may be mounted, so it opens what it needs. */
export async function sendUnattended(device: DeviceServices): Promise<void> {
  const engine = await openEngine(device);
  await engine.queue.drainOnce(async () => {
    await restoreLanguage(engine);
    await showSignInReminder(device.notifications);
  });
}
