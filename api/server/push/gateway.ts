import type { PushDevice } from '@tidecall/core/accounts/schemas';
import type { PushData } from '@tidecall/core/alerts';

export const GATEWAY_TIMEOUT_MS = 10_000;

export interface PushMessage {
  title: string;
  body: string;
  urgent: boolean;
  data: PushData;
}

/** `refused` keeps the token: the fault may be in the server's own credentials. */
export type PushOutcome =
  | { result: 'sent' }
  | { result: 'dead_token' }
  | { result: 'refused'; reason: string }
  | { result: 'deferred'; reason: string; retryAfterMs: number };

export interface PushGateway {
  /** Throws when the same message may go through on a later try. */
  send(token: string, message: PushMessage): Promise<PushOutcome>;
  close?(): Promise<void>;
}

/** A platform is missing when the server has no credentials for it. */
export type PushGateways = Partial<Record<PushDevice['platform'], PushGateway>>;
