import { createHash } from 'node:crypto';
import type { PushDevice } from '@tidecall/core/accounts/schemas';
import type { Language } from '@tidecall/core/language';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ServerContext } from '../context';
import { NoSuchMailbox } from '../mail/mailer';
import type { PushOutcome } from '../push/gateway';
import type { AlertMessage } from './wording';

export const MAIL_CHANNEL = 'mail';

/** One way to reach one reviewer. */
export interface Channel {
  /** Stands in job payloads, so it is neither an address nor a token. */
  id: string;
  medium: 'mail' | PushDevice['platform'];
  send(message: AlertMessage): Promise<PushOutcome>;
}

export interface Reviewer {
  id: string;
  displayName: string;
  login: string | null;
  language: Language;
  channels: Channel[];
}

function mailChannel({ mailer }: ServerContext, to: string | null): Channel[] {
  if (!to) return [];
  const send: Channel['send'] = async ({ mail }) => {
    try {
      await mailer.send({ to, ...mail });
      return { result: 'sent' };
    } catch (error) {
      if (error instanceof NoSuchMailbox) return { result: 'refused', reason: error.message };
      throw error;
    }
  };
  return [{ id: MAIL_CHANNEL, medium: 'mail', send }];
}

function pushChannel({ db, push }: ServerContext, { platform, token }: PushDevice): Channel[] {
  const gateway = push[platform];
  if (!gateway) return [];
  const send: Channel['send'] = async (message) => {
    const outcome = await gateway.send(token, message.push);
    if (outcome.result === 'dead_token') {
      await db.deleteFrom('devices').where('token', '=', token).execute();
    }
    return outcome;
  };
  return [{ id: createHash('sha256').update(token).digest('base64url'), medium: platform, send }];
}

/** Every reviewer as of now, or just the one with `userId`. */
export async function readReviewers(context: ServerContext, userId?: string): Promise<Reviewer[]> {
  const everyone = context.db
    .selectFrom('users')
    .select(['id', 'displayName', 'login', 'language', 'email'])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('devices').select(['platform', 'token']).whereRef('userId', '=', 'users.id'),
      ).as('devices'),
    )
    .where('role', '=', 'reviewer')
    .orderBy('createdAt');
  const rows = await (userId ? everyone.where('id', '=', userId) : everyone).execute();
  return rows.map(({ email, devices, ...reviewer }) => ({
    ...reviewer,
    channels: [
      ...mailChannel(context, email),
      ...devices.flatMap((device) => pushChannel(context, device)),
    ],
  }));
}

export function isAnyoneReachable(reviewers: Reviewer[]): boolean {
  return reviewers.some(({ channels }) => channels.length > 0);
}
