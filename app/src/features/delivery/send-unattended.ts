import type { DeviceServices } from '../../services/device-services';
import { openEngine } from '../../services/open-engine';
import { restoreLanguage } from '../language/language-choice';
import { notifyOfSignal } from './notify-of-signal';

/** The background task's work. No screen may be mounted, so it opens what it needs. */
export async function sendUnattended(device: DeviceServices): Promise<void> {
  const engine = await openEngine(device);
  await engine.outbox.drainOnce(async () => {
    await restoreLanguage(engine);
    await notifyOfSignal(device);
  });
}
