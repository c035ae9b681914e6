import { createHash } from 'node:crypto';
import type { PushDevice } from '@tidecall/core/accounts/schemas';
import type { Language } from '@tidecall/core/language';
import { MINUTE_MS } from '@tidecall/core/time';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { MailRejected, NoSuchMailbox } from '../mail/mailer';
import type { PushOutcome } from '../push/gateway';
import type { AlertMessage } from './wording';

export const MAIL_CHANNEL = 'mail';
/** Quick retries after a 5xx reply can get the sender suspended. */
const REJECTED_MAIL_DELAY_MS = 5 * MINUTE_MS;

/** One way to reach one user. */
export interface Channel<Message = AlertMessage> {
  /** Stands in job payloads, so it is neither an address nor a token. */
  id: string;
  medium: 'mail' | PushDevice['platform'];
  send: (message: Message) => Promise<PushOutcome>;
}
type PushChannel = Channel<Pick<AlertMessage, 'push'>>;

export interface Reviewer {
  id: string;
  displayName: string;
  login: string | null;
  language: Language;
  channels: Channel[];
}

function createMailChannel({ mailer }: ServerContext, to: string): Channel {
  const send: Channel['send'] = async ({ mail }) => {
    try {
      await mailer.send({ to, ...mail });
      return { result: 'sent' };
    } catch (error) {
      if (error instanceof NoSuchMailbox) return { result: 'refused', reason: error.message };
      if (error instanceof MailRejected) {
        return { result: 'deferred', reason: error.message, retryAfterMs: REJECTED_MAIL_DELAY_MS };
      }
      throw error;
    }
  };
  return { id: MAIL_CHANNEL, medium: 'mail', send };
}

/** Leaves out the devices of a platform that the server has no credentials for. */
function createPushChannels({ db, push }: ServerContext, devices: PushDevice[]): PushChannel[] {
  return devices.flatMap(({ platform, token }) => {
    const gateway = push[platform];
    if (!gateway) return [];
    const send: PushChannel['send'] = async (message) => {
      const outcome = await gateway.send(token, message.push);
      if (outcome.result === 'dead_token') {
        await db.deleteFrom('devices').where('token', '=', token).execute();
      }
      return outcome;
    };
    return { id: createHash('sha256').update(token).digest('base64url'), medium: platform, send };
  });
}

function selectUsersWithDevices(db: Database) {
  return db
    .selectFrom('users')
    .select(['id', 'displayName', 'login', 'language', 'email'])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('devices').select(['platform', 'token']).whereRef('userId', '=', 'users.id'),
      ).as('devices'),
    );
}

/** Every reviewer as of now, or just the one with `userId`. */
export async function readReviewers(context: ServerContext, userId?: string): Promise<Reviewer[]> {
  const query = selectUsersWithDevices(context.db)
    .where('role', '=', 'reviewer')
    .orderBy('createdAt');
  const rows = await (userId ? query.where('id', '=', userId) : query).execute();
  return rows.map(({ email, devices, ...reviewer }) => ({
    ...reviewer,
    channels: [
      ...(email ? [createMailChannel(context, email)] : []),
      ...createPushChannels(context, devices),
    ],
  }));
}

/** The language and push channels of any user. Undefined if the account is deleted. */
export async function findPushRecipient(context: ServerContext, userId: string) {
  const user = await selectUsersWithDevices(context.db).where('id', '=', userId).executeTakeFirst();
  return user && { language: user.language, channels: createPushChannels(context, user.devices) };
}

export function isAnyoneReachable(reviewers: Reviewer[]): boolean {
  return reviewers.some(({ channels }) => channels.length > 0);
}
