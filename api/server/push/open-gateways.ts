import { createPrivateKey } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { createApnsGateway } from './apns';
import { createFcmGateway, serviceAccountSchema } from './fcm';
import type { PushGateway, PushGateways } from './gateway';

async function openApns(settings: Settings): Promise<PushGateway | undefined> {
  const { APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_BUNDLE_ID } = settings;
  if (!APNS_KEY_FILE && !APNS_KEY_ID && !APNS_TEAM_ID && !APNS_BUNDLE_ID) return undefined;
  if (!APNS_KEY_FILE || !APNS_KEY_ID || !APNS_TEAM_ID || !APNS_BUNDLE_ID) {
    throw new OperatorError(
      'Set all of APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID, or none.',
    );
  }
  try {
    return createApnsGateway(APNS_BUNDLE_ID, {
      token: { key: await readFile(APNS_KEY_FILE), keyId: APNS_KEY_ID, teamId: APNS_TEAM_ID },
      production: settings.APNS_ENVIRONMENT === 'production',
    });
  } catch {
    throw new OperatorError('APNS_KEY_FILE must be the path of a readable .p8 key from Apple.');
  }
}

async function openFcm({ FCM_KEY_FILE }: Settings): Promise<PushGateway | undefined> {
  if (!FCM_KEY_FILE) return undefined;
  try {
    const text = new TextDecoder().decode(await readFile(FCM_KEY_FILE));
    const account = v.parse(serviceAccountSchema, JSON.parse(text));
    // A damaged key shows now, and not at the first alert.
    createPrivateKey(account.private_key);
    return createFcmGateway(account, fetch);
  } catch {
    throw new OperatorError(
      "FCM_KEY_FILE must be the path of a Firebase service account's readable JSON key.",
    );
  }
}

export async function openPushGateways(settings: Settings): Promise<PushGateways> {
  return { ios: await openApns(settings), android: await openFcm(settings) };
}
