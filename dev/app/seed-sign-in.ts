import { openEngine } from '@tidecall/app/src/engine/create-engine';
import type { EngineDevice } from '@tidecall/app/src/services/device-services';

const STORAGE_KEY = 'seeded-credentials';

/** Signs in once with the credentials that a test left in `localStorage`, if there are any. */
export async function seedSignIn(device: EngineDevice): Promise<void> {
  const credentials = localStorage.getItem(STORAGE_KEY);
  if (!credentials) return;
  localStorage.removeItem(STORAGE_KEY);
  const { session } = await openEngine(device);
  await session.signIn(JSON.parse(credentials));
}
