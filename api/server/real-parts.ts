import type { ServerParts } from './context';
import { createLogger } from './logger';
import { createMailer } from './mail/mailer';
import { openPhotoDirectory } from './photos/photo-store';
import { openPushGateways } from './push/open-gateways';
import type { Settings } from './settings';

export async function realParts(settings: Settings): Promise<ServerParts> {
  return {
    clock: () => new Date(),
    photoStore: await openPhotoDirectory(settings.PHOTO_DIR),
    mailer: createMailer(settings),
    push: await openPushGateways(settings),
    logger: createLogger(),
  };
}
